import type { InputOf } from '@/lib/contract';
import { deletionCalls } from '@/lib/deletion/contract';
import { deletionRequestSchema } from '@/lib/deletion/deletion-request';
import { can } from '@/lib/roles';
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
  can(session.user, 'processDeletions')
    ? liveStore(session, { ...SOURCE, name: 'deletion-requests', scope: [] })
    : ownRequestsOf(session);

export const countPersonalData = ({ call }: Session, userId: string) =>
  call(deletionCalls.countPersonalData, { userId });

export const requestDeletion = ({ call }: Session) => call(deletionCalls.requestDeletion, {});

export const withdrawDeletion = ({ call }: Session, id: string) =>
  call(deletionCalls.withdrawDeletion, { id });

/** For a request that came by phone or email. */
export const recordDeletion = (
  { call }: Session,
  request: InputOf<typeof deletionCalls.recordDeletion>
) => call(deletionCalls.recordDeletion, request);

export const correctDeletion = (
  { call }: Session,
  correction: InputOf<typeof deletionCalls.correctDeletion>
) => call(deletionCalls.correctDeletion, correction);

export const markRefusalRead = ({ call }: Session, id: string) =>
  call(deletionCalls.markRefusalRead, { id });

export const refuseDeletion = ({ call }: Session, id: string, reason: string) =>
  call(deletionCalls.refuseDeletion, { id, reason });

export async function runDeletion({ call }: Pick<Session, 'call'>, id: string) {
  for (let done = false; !done;) ({ done } = await call(deletionCalls.processDeletion, { id }));
}
