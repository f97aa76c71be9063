import type { View } from '@/lib/live/row-set';
import { nameMatches } from '@/lib/name-search';
import { nameSchema, STAFF_TEAM, teamOf, type Name } from '@/lib/people/profile';
import { isStaff } from '@/lib/roles';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

export function namesOf(session: Session) {
  return liveStore(session, {
    name: 'names',
    collection: 'names',
    scope: isStaff(session.user) ? [] : [['team', 'in', [STAFF_TEAM, teamOf(session.user)]]],
    schema: nameSchema,
    keep: 500,
  });
}

/**
 * Users A to Z, by any words of the name or else by id. Users write their own names, which
 * therefore carry no search keys, so the phone does the matching.
 */
export const usersByName = (query: string, withStaff: boolean, alsoId?: string): View<Name> => ({
  orderBy: [['displayName', 'asc']],
  pageSize: 200,
  matches: ({ id, displayName, team, former }) =>
    !former &&
    (withStaff || team !== STAFF_TEAM) &&
    (id === alsoId || nameMatches(displayName, query)),
});
