import type { UseQueryResult } from '@tanstack/react-query';

import { toAppError } from '@/lib/errors';

/** A one-off query in the terms that live lists use, so that one component shows both. */
export const queryState = ({ isPending, error, refetch }: UseQueryResult) => ({
  loading: isPending,
  error: error && toAppError(error),
  retry: () => void refetch(),
});
