import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveList, useLiveRow } from '@/hooks/useLive';
import { useSignal } from '@/hooks/useSignal';
import type { Account } from '@/lib/people/account';
import { FORMER_USER, STAFF_TEAM } from '@/lib/people/profile';
import { isStaff } from '@/lib/roles';
import {
  accountsByName,
  accountsNamed,
  accountsOf,
  ownAccountOf,
} from '@/services/people/accounts';
import { namesOf } from '@/services/people/names';

export const useProfile = () => useSignal(useSession().profile);

export const useIsStaff = () => isStaff(useSession().user);

/** A client's own account: null for staff, and until it has loaded. */
export const useOwnAccount = () => useSignal(ownAccountOf(useSession())).value;

/** Any account, for staff. */
export const useAccount = (id: string | null) => useLiveRow(accountsOf(useSession()), id);

export function useAccountSearch(query: string) {
  return useLiveList(
    accountsOf(useSession()),
    useMemo(() => accountsByName(query), [query])
  );
}

/** Other accounts with this one's name, which earlier releases allowed. */
export function useNamesakes({ id, sortName }: Account) {
  const view = useMemo(() => accountsNamed(sortName), [sortName]);
  return useLiveList(accountsOf(useSession()), view).rows.filter(other => other.id !== id);
}

/** A colleague's or staff member's name: empty while it loads. */
export function useName(userId: string | null): string {
  const { row, loading, error } = useLiveRow(namesOf(useSession()), userId);
  return row?.displayName ?? (loading || error || !userId ? '' : FORMER_USER);
}

/** For staff: the name of a user's account, or that they are staff too. Empty while it loads. */
export function useTeamName(userId: string): string {
  const team = useLiveRow(namesOf(useSession()), userId).row?.team ?? null;
  const account = useAccount(team === STAFF_TEAM ? null : team).row;
  return team === STAFF_TEAM ? 'Laboratory staff' : (account?.name ?? '');
}
