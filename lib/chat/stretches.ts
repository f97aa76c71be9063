import type { View } from '@/lib/live/view';

import type { Message } from './message';
import { HISTORY } from './views';

/** For a list that is not wanted yet. */
export const NO_MESSAGES: View<Message> = { ...HISTORY, where: [['sentAt', '<', 0]], empty: true };

const PAGE_SIZE = 20;

/** A thread read outwards from a moment, so that an old message costs no more than a new one. */
export const messagesAround = (at: number): Record<'earlier' | 'later', View<Message>> => ({
  earlier: { where: [['sentAt', '<', at]], orderBy: [['sentAt', 'desc']], pageSize: PAGE_SIZE },
  later: { where: [['sentAt', '>=', at]], orderBy: [['sentAt', 'asc']], pageSize: PAGE_SIZE },
});

export const messagesAbout = (sampleId: string): View<Message> => ({
  ...HISTORY,
  where: [['sampleId', '==', sampleId]],
  pageSize: 10,
});
