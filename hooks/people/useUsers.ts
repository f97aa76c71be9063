import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { queryState } from '@/hooks/query-state';
import { useDebounced } from '@/hooks/useDebounced';
import { useLiveList } from '@/hooks/useLive';
import { email as emailSchema } from '@/lib/fields';
import type { Filter } from '@/lib/live/query';
import { can } from '@/lib/roles';
import { namesOf, usersByName } from '@/services/people/names';
import { fetchUser, fetchUsers } from '@/services/people/users';

const USERS = 'users';

/** Null for a user who has been deleted. */
export function useUser(id: string) {
  const session = useSession();
  return useQuery({ queryKey: [USERS, id], queryFn: () => fetchUser(session, id) });
}

function useUsers(filter: Filter | null) {
  const session = useSession();
  return useQuery({
    queryKey: [USERS, filter],
    queryFn: filter ? () => fetchUsers(session, filter) : skipToken,
  });
}

/** An account's users or, with no account, the staff. */
export const useTeam = (accountId: string | null) => useUsers(['clientAccountId', '==', accountId]);

/** The users whom this one may manage, by any words of the name, or by the whole email address. */
export function useUserSearch(typed: string) {
  const session = useSession();
  const withStaff = can(session.user, 'manageStaff');
  const query = useDebounced(typed);
  const email = emailSchema.safeParse(query).data;
  const byEmail = useUsers(email ? ['email', '==', email] : null);
  const id = byEmail.data?.[0]?.id;
  const list = useLiveList(
    namesOf(session),
    useMemo(() => usersByName(query, withStaff, id), [query, withStaff, id])
  );
  return email && !byEmail.data ? { ...list, ...queryState(byEmail) } : list;
}

export function useRefreshUsers() {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: [USERS] });
}
