import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useEffect, useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useOffline } from '@/hooks/useOffline';
import { AppError, toAppError } from '@/lib/errors';
import { nameMatches } from '@/lib/name-search';
import { REFERRERS, type ReferrerKind } from '@/lib/samples/referrers';
import { ALPHABET, usedReferrers } from '@/services/samples/referrers';
import { samplesOf } from '@/services/samples/store';

/** An account's doctors or wards, as a list. Those on the phone's samples show at once. */
export function useReferrers(kind: ReferrerKind, client: string | undefined, typed: string) {
  const session = useSession();
  const accountId = client ?? session.user.clientAccountId ?? '';
  const offline = useOffline();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['referrers', accountId, kind],
    queryFn: ({ pageParam }) => usedReferrers(session, accountId, kind, pageParam),
    initialPageParam: ALPHABET,
    getNextPageParam: ({ left }) => (left.length > 0 ? left : null),
    enabled: !offline,
  });

  const rows = useMemo(() => {
    const { field, keyOf } = REFERRERS[kind];
    const saved = samplesOf(session)
      .rows.all()
      .flatMap(sample => (sample.clientAccountId === accountId && sample[field]) || []);
    const names = [...new Set([...saved, ...(data?.pages.flatMap(page => page.names) ?? [])])];
    return uniqBy(names, keyOf)
      .map(name => ({ id: keyOf(name) ?? '', name, updatedAt: 0 }))
      .filter(({ id, name }) => id && (id.includes(keyOf(typed) ?? '') || nameMatches(name, typed)))
      .sort((a, b) => a.id.localeCompare(b.id));
  }, [session, accountId, kind, data, typed]);

  // Someone who types a name wants it looked for among them all.
  const readsOn = typed !== '' && hasNextPage && !isFetching && !error && !offline;
  useEffect(() => {
    if (readsOn) fetchNextPage();
  }, [readsOn, fetchNextPage, data]);

  const complete = data !== undefined && !hasNextPage;
  return {
    rows,
    complete,
    subject: typed,
    loading: isFetching && !offline,
    error: offline && !complete ? new AppError('offline') : error && toAppError(error),
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    retry: () => void refetch(),
    refresh: async () => void (await refetch()),
  };
}
