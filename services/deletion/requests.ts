import { deletionCalls } from '@/lib/contract/deletion';
import { deletionRequestSchema } from '@/lib/schemas/deletion-request';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

const SOURCE = { collection: 'deletionRequests', schema: deletionRequestSchema, keep: 100 };

export const ownRequestsOf = (session: Session) =>
  liveStore(session, {
    ...SOURCE,
    name: 'own-deletion-requests',
    scope: [['userId', '==', session.user.id]],
  });

/** Every request that this user may read: for an admin, everyone's. */
export const requestsOf = (session: Session) =>
  session.user.role === 'admin'
    ? liveStore(session, { ...SOURCE, name: 'deletion-requests', scope: [] })
    : ownRequestsOf(session);

export async function processToTheEnd({ call }: Pick<Session, 'call'>, id: string) {
  for (let done = false; !done;) ({ done } = await call(deletionCalls.processDeletion, { id }));
}
