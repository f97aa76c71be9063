import { messageSchema } from '@/lib/schemas/message';
import { threadSchema } from '@/lib/schemas/thread';
import { liveStore } from '@/services/live/live-store';
import { accountScope } from '@/services/samples';
import type { Session } from '@/services/session/session';

export const messagesOf = (session: Session, accountId: string) =>
  liveStore(session, {
    name: `messages/${accountId}`,
    collection: 'messages',
    scope: [['clientAccountId', '==', accountId]],
    schema: messageSchema,
    // Staff keep many threads, and a client one.
    keep: session.user.role === 'client' ? 500 : 60,
  });

export const threadsOf = (session: Session) =>
  liveStore(session, {
    name: 'threads',
    collection: 'threads',
    scope: accountScope(session),
    schema: threadSchema,
    keep: 200,
  });
