import type { Filter } from '@/lib/live/query';
import type { View } from '@/lib/live/view';

import type { FeedMessage } from './message';
import type { FeedQuestion, Remembered } from './question';
import type { Source } from './source';

const of = (sourceId: string): Filter => ['sourceId', '==', sourceId];

export const ALL_SOURCES: View<Source> = { orderBy: [['createdAt', 'asc']] };

const questions = (...where: Filter[]): View<FeedQuestion> => ({
  where,
  orderBy: [['askedAt', 'asc']],
});

/** Oldest first: one source's, or everyone's. */
export const openQuestions = (sourceId?: string) =>
  questions(['open', '==', true], ...(sourceId ? [of(sourceId)] : []));

/** For the Desk. A closed question is never critical. */
export const CRITICAL_QUESTIONS = questions(['critical', '==', true]);

export const messagesOf = (sourceId: string): View<FeedMessage> => ({
  where: [of(sourceId)],
  orderBy: [['order', 'desc']],
});

export const messagesWaitingOn = (questionId: string): View<FeedMessage> => ({
  where: [['questionId', '==', questionId]],
  orderBy: [['order', 'asc']],
});

export const answersOf = (sourceId: string): View<Remembered> => ({
  where: [of(sourceId)],
  orderBy: [['sentCode', 'asc']],
});
