import { sideOf, unreadBy } from '@/lib/chat/sides';
import type { Notice } from '@/lib/notice';
import { messageSchema, type Message } from '@/lib/schemas/message';
import { MINUTE } from '@/lib/time';
import type { Feed } from '@/services/push/feed';
import { accountScope } from '@/services/samples';
import type { Session } from '@/services/session/session';

/** The account whose thread the user is looking at. Its messages raise no notice. */
export const openThreadOf = (session: Session) =>
  session.own<{ accountId: string | null }>('open thread', () => ({ accountId: null }));

const noticeOf = ({ clientAccountId, side, sentAt }: Message): Notice => ({
  // A flurry of messages rings once a minute.
  id: `chat-${clientAccountId}-${Math.floor(sentAt / MINUTE)}`,
  title: side === 'client' ? 'New message from a client' : 'New message from the laboratory',
  body: 'Open the chat to read it.',
  tone: 'info',
  link: `/thread/${clientAccountId}`,
});

export const messageFeed = (session: Session): Feed<Message> => ({
  collection: 'messages',
  where: [...accountScope(session), ...unreadBy(sideOf(session.user))],
  schema: messageSchema,
  timeField: 'sentAt',
  toNotices(fresh) {
    const unseen = fresh.filter(it => it.clientAccountId !== openThreadOf(session).accountId);
    const newestByThread = new Map(unseen.map(message => [message.clientAccountId, message]));
    return [...newestByThread.values()].map(noticeOf);
  },
});
