import { messageSchema, type Message } from '@/lib/chat/message';
import { sideOf, unreadBy } from '@/lib/chat/sides';
import type { Notice } from '@/lib/notifications/notice';
import { MINUTE } from '@/lib/time';
import { accountScope } from '@/services/live/account-scope';
import type { NoticeSource } from '@/services/notifications/notice-source';
import type { Session } from '@/services/session/session';

/** The threads in view, whose messages raise no notice. Two overlap as one opens over another. */
export const threadsInView = (session: Session) =>
  session.own('threads in view', () => new Set<{ accountId: string }>());

const noticeOf = ({ clientAccountId, side, sentAt, call }: Message): Notice => ({
  // A flurry of messages rings once a minute.
  id: `chat-${clientAccountId}-${Math.floor(sentAt / MINUTE)}`,
  title: `${call ? 'Missed call' : 'New message'} from ${side === 'client' ? 'a client' : 'the laboratory'}`,
  body: call ? 'Open the chat to call back.' : 'Open the chat to read it.',
  tone: 'info',
  link: `/thread/${clientAccountId}`,
});

export const messageNotices = (session: Session): NoticeSource<Message> => ({
  collection: 'messages',
  where: [...accountScope(session), ...unreadBy(sideOf(session.user))],
  schema: messageSchema,
  timeField: 'sentAt',
  toNotices(fresh) {
    const inView = [...threadsInView(session)].map(thread => thread.accountId);
    const unseen = fresh.filter(message => !inView.includes(message.clientAccountId));
    const newestByThread = new Map(unseen.map(message => [message.clientAccountId, message]));
    return [...newestByThread.values()].map(noticeOf);
  },
});
