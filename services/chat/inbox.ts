import { inboxCalls } from '@/lib/chat/contract';
import type { HandlerMove } from '@/lib/chat/handler';
import type { Session } from '@/services/session/session';

import { messagesOf } from './stores';

export const handleThread = ({ call }: Session, clientAccountId: string, move: HandlerMove) =>
  call(inboxCalls.handle, { clientAccountId, move });

export const handThreadOn = ({ call }: Session, clientAccountId: string, userId: string) =>
  call(inboxCalls.handOn, { clientAccountId, userId });

/** The thread's messages that this phone has from the server. One just sent has only a guessed time. */
export const receivedMessages = (session: Session, accountId: string) =>
  messagesOf(session, accountId)
    .rows.all()
    .filter(message => message.updatedAt > 0);

/** When the newest of them was sent. */
export const receivedUpTo = (session: Session, accountId: string) =>
  receivedMessages(session, accountId).reduce((at, { sentAt }) => Math.max(at, sentAt), 0);

export const markDone = ({ call }: Session, clientAccountId: string, upTo: number) =>
  call(inboxCalls.markDone, { clientAccountId, upTo });

export const reopenThread = ({ call }: Session, clientAccountId: string) =>
  call(inboxCalls.reopen, { clientAccountId });

export const markUnread = ({ call }: Session, clientAccountId: string, unread: boolean) =>
  call(inboxCalls.markUnread, { clientAccountId, unread });
