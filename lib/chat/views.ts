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
const UNREAD_FIRST: Order[] = [['awaitingRead', 'desc'], NEWEST];

export const INBOX_VIEWS = {
  all: { orderBy: UNREAD_FIRST },
  unread: { where: [['awaitingRead', '==', true]], orderBy: [NEWEST] },
  awaitingReply: { where: [['awaitingReply', '==', true]], orderBy: UNREAD_FIRST },
} satisfies Record<string, View<Thread>>;

export type InboxViewName = keyof typeof INBOX_VIEWS;
