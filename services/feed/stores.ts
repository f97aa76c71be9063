import { feedMessageSchema } from '@/lib/feed/message';
import { feedQuestionSchema, rememberedSchema } from '@/lib/feed/question';
import { sourceSchema } from '@/lib/feed/source';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

export const feedSourcesOf = (session: Session) =>
  liveStore(session, {
    name: 'feed-sources',
    collection: 'feedSources',
    scope: [],
    schema: sourceSchema,
    keep: 30,
  });

export const feedQuestionsOf = (session: Session) =>
  liveStore(session, {
    name: 'feed-questions',
    collection: 'feedQuestions',
    scope: [],
    schema: feedQuestionSchema,
    keep: 60,
  });

export const feedMessagesOf = (session: Session) =>
  liveStore(session, {
    name: 'feed-messages',
    collection: 'feedMessages',
    scope: [],
    schema: feedMessageSchema,
    keep: 30,
  });

export const feedAnswersOf = (session: Session) =>
  liveStore(session, {
    name: 'feed-answers',
    collection: 'feedAnswers',
    scope: [],
    schema: rememberedSchema,
    keep: 100,
  });
