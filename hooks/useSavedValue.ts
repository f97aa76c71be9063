import type { z } from 'zod';

import { useSession } from '@/contexts/AppContext';
import { savedValue } from '@/services/session/saved-value';

import { useShowError } from './useShowError';
import { useSignal } from './useSignal';

/** Like `useState`, but shared by name and kept across restarts until sign-out. */
export function useSavedValue<T>(name: string, schema: z.ZodType<T>, initial: T) {
  const kept = savedValue(useSession(), name, schema, initial);
  const { value, loaded } = useSignal(kept);
  const showError = useShowError();
  return [value, (next: T) => void kept.set(next).catch(showError), loaded] as const;
}
