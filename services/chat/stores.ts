import { getDocsFromServer } from 'firebase/firestore';

import { messageSchema } from '@/lib/chat/message';
import { threadSchema } from '@/lib/chat/thread';
import { HISTORY } from '@/lib/chat/views';
import { isStaff } from '@/lib/roles';
import { readKnown } from '@/lib/stored';
import { accountScope } from '@/services/live/account-scope';
import { buildQuery } from '@/services/live/build-query';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

export const messagesOf = (session: Session, accountId: string) =>
  liveStore(session, {
    name: `messages/${accountId}`,
    collection: 'messages',
    scope: [['clientAccountId', '==', accountId]],
    schema: messageSchema,
    // Staff keep many threads, and a client one.
    keep: isStaff(session.user) ? 60 : 500,
  });

/** When a thread's newest message was sent, as the server has it now. */
export async function lastSentAt(session: Session, accountId: string): Promise<number> {
  const { collection, scope } = messagesOf(session, accountId).source;
  const newest = { collection, where: scope, orderBy: HISTORY.orderBy, limit: 1 };
  const { docs } = await getDocsFromServer(buildQuery(session.db, newest));
  return readKnown(messageSchema, docs)[0]?.sentAt ?? 0;
}

export const threadsOf = (session: Session) =>
  liveStore(session, {
    name: 'threads',
    collection: 'threads',
    scope: accountScope(session),
    schema: threadSchema,
    keep: 200,
  });
