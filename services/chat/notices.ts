import { chatNewsTitle } from '@/lib/chat/banner';
import { handlerAt } from '@/lib/chat/handler';
import { messageSchema, type Message } from '@/lib/chat/message';
import { sideOf, unreadBy } from '@/lib/chat/sides';
import { threadSchema, type Thread } from '@/lib/chat/thread';
import { serverNow } from '@/lib/clock';
import type { Notice } from '@/lib/notifications/notice';
import { createSignal } from '@/lib/signal';
import { MINUTE } from '@/lib/time';
import { accountScope } from '@/services/live/account-scope';
import { readRow } from '@/services/live/read-row';
import type { NoticeSource } from '@/services/notifications/notice-source';
import { accountsOf } from '@/services/people/accounts';
import type { Session } from '@/services/session/session';

/** The threads in view, whose messages raise no notice. Two overlap as one opens over another. */
export const threadsInView = (session: Session) =>
  session.own('threads in view', () => new Set<{ accountId: string }>());

export const isThreadInView = (session: Session, accountId: string) =>
  [...threadsInView(session)].some(thread => thread.accountId === accountId);

export const inboxInView = (session: Session) =>
  session.own('inbox in view', () => createSignal(false));

/** For a banner in the app. A system notification names nobody. */
export const clientName = async (session: Session, accountId: string) =>
  (await readRow(accountsOf(session), accountId))?.name ?? 'a client';

const noticeOf = ({ clientAccountId, side, sentAt, call }: Message): Notice => ({
  // A flurry of messages rings once a minute.
  id: `chat-${clientAccountId}-${Math.floor(sentAt / MINUTE)}`,
  title: chatNewsTitle(
    call ? 'call' : 'message',
    side === 'client' ? 'a client' : 'the laboratory'
  ),
  body: call ? 'Open the chat to call back.' : 'Open the chat to read it.',
  tone: 'info',
  link: `/thread/${clientAccountId}`,
  ...(side === 'client' && {
    fromClient: { accountId: clientAccountId, kind: call ? 'call' : 'message' },
  }),
});

export const messageNotices = (session: Session): NoticeSource<Message> => ({
  collection: 'messages',
  where: [...accountScope(session), ...unreadBy(sideOf(session.user))],
  schema: messageSchema,
  timeField: 'sentAt',
  toNotices(fresh) {
    const unseen = fresh.filter(message => !isThreadInView(session, message.clientAccountId));
    const newestByThread = new Map(unseen.map(message => [message.clientAccountId, message]));
    return [...newestByThread.values()].map(noticeOf);
  },
});

const handedNotice = ({ id, handedAt }: Thread): Notice => ({
  id: `handed-${id}-${handedAt}`,
  title: chatNewsTitle('handed', 'a client'),
  body: 'It is under Mine in the Inbox.',
  tone: 'info',
  link: `/thread/${id}`,
  fromClient: { accountId: id, kind: 'handed' },
});

/** The threads that a colleague hands to this user. */
export const handedNotices = ({ user }: Session): NoticeSource<Thread> => ({
  collection: 'threads',
  where: [
    ['handlerId', '==', user.id],
    ['handedAt', '>', 0],
  ],
  schema: threadSchema,
  timeField: 'handedAt',
  toNotices: fresh => fresh.filter(thread => handlerAt(thread, serverNow())).map(handedNotice),
});
