import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { queryState } from '@/hooks/query-state';
import type { LiveList } from '@/hooks/useLive';
import { userMatches } from '@/lib/people/name-keys';
import type { Profile } from '@/lib/people/profile';
import {
  oneUser,
  planUserSearch,
  someUsers,
  type Followed,
  type UserQuery,
} from '@/services/people/find-users';

const USERS = 'users';

/** A read that then stays live. While more of the same subject loads, what it had stays up. */
function useFollowed<T extends object | null>(
  source: Followed<T> | null,
  subject: string,
  limit?: number
) {
  const queries = useQueryClient();
  useEffect(
    () => source?.follow(latest => queries.setQueryData([USERS, subject, limit], latest)),
    [source, queries, subject, limit]
  );
  return useQuery<T>({
    queryKey: [USERS, subject, limit],
    queryFn: source?.fetch ?? skipToken,
    placeholderData: (shown, earlier) => (earlier?.queryKey[1] === subject ? shown : undefined),
  });
}

/** Null for a user who has been deleted. */
export function useUser(id: string) {
  const session = useSession();
  const source = useMemo(() => oneUser(session, id), [session, id]);
  return useFollowed(source, id);
}

function useUsers(query: UserQuery | null, limit?: number) {
  const session = useSession();
  const subject = query ? JSON.stringify(query) : '';
  const source = useMemo(
    () => (subject ? someUsers(session, { ...JSON.parse(subject), limit }) : null),
    [session, subject, limit]
  );
  return useFollowed(source, subject, limit);
}

/** An account's users or, with no account, the staff. */
export const useTeam = (accountId: string | null) =>
  useUsers({ where: [['clientAccountId', '==', accountId]] });

/** The users whom this one may manage, by any words of the name or the email address. */
export function useUserSearch(query: string): LiveList<Profile> {
  const session = useSession();
  const plan = useQuery({
    queryKey: ['user search', query],
    queryFn: () => planUserSearch(session, query),
  });
  const [longer, setLonger] = useState<{ query: string; limit: number }>();
  const limit = longer?.query === query ? longer.limit : (plan.data?.limit ?? 0);
  const found = useUsers(plan.data ?? null, limit);
  const { data, isPlaceholderData } = found;
  const { loading, error, retry } = queryState(plan.data ? found : plan);
  const answered = data !== undefined && !isPlaceholderData && !error;
  const complete = answered && data.length < limit;
  return {
    rows: useMemo(() => data?.filter(user => userMatches(user, query)) ?? [], [data, query]),
    subject: query,
    loading: loading || isPlaceholderData,
    error,
    complete,
    retry,
    // A longer list is read from its top. Doubling keeps the total under twice its length.
    loadMore: () => void (answered && !complete && setLonger({ query, limit: limit * 2 })),
    refresh: async () => void (await (plan.data ? found : plan).refetch({ throwOnError: true })),
  };
}
