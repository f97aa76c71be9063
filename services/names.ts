import { nameSchema, STAFF_TEAM } from '@/lib/schemas/profile';

import { liveStore } from './live/live-store';
import type { Session } from './session/session';

export function namesOf(session: Session) {
  const { clientAccountId } = session.user;
  return liveStore(session, {
    name: 'names',
    collection: 'names',
    scope: clientAccountId ? [['team', 'in', [STAFF_TEAM, clientAccountId]]] : [],
    schema: nameSchema,
    keep: 500,
  });
}
