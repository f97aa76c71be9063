import type { Order } from '@/lib/live/query';
import type { View } from '@/lib/live/row-set';

import type { Message } from './message';
import type { Thread } from './thread';

export const HISTORY: View<Message> = { orderBy: [['sentAt', 'desc']] };

export const FILES: View<Message> = {
  ...HISTORY,
  where: [['attachmentKind', 'in', ['image', 'document']]],
};

const NEWEST: Order = ['lastAt', 'desc'];
/** A row also reads its account and a name or two. */
const INBOX_PAGE = { pageSize: 15 };

export const INBOX_VIEWS = {
  all: { orderBy: [['awaitingRead', 'desc'], NEWEST], ...INBOX_PAGE },
  unread: { where: [['awaitingRead', '==', true]], orderBy: [NEWEST], ...INBOX_PAGE },
  awaitingReply: {
    where: [['awaitingReply', '==', true]],
    orderBy: [['askedAt', 'asc']],
    ...INBOX_PAGE,
  },
} satisfies Record<string, View<Thread>>;

export type InboxViewName = keyof typeof INBOX_VIEWS;

/** Nothing clears a handler that has lapsed, so those come last and the reader leaves them out. */
export const handledBy = (userId: string): View<Thread> => ({
  where: [['handlerId', '==', userId]],
  orderBy: [['lapsesAt', 'desc']],
  ...INBOX_PAGE,
});
