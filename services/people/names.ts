import { nameSchema, STAFF_TEAM, teamOf } from '@/lib/people/profile';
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
