import type { InputOf } from '@/lib/contract';
import { feedCalls } from '@/lib/feed/contract';
import { type SourceSettings, sourceSettingsSchema } from '@/lib/feed/source';
import { ask } from '@/services/people/ask';
import type { Session } from '@/services/session/session';

export const saveSource = ({ call }: Session, sourceId: string, settings: SourceSettings) =>
  ask(call(feedCalls.saveSource, { sourceId, settings: sourceSettingsSchema.parse(settings) }));

export const issueKey = ({ call }: Session, sourceId: string) =>
  ask(call(feedCalls.issueKey, { sourceId }));

export const revokeKey = ({ call }: Session, sourceId: string) =>
  ask(call(feedCalls.revokeKey, { sourceId }));

export const answerQuestion = ({ call }: Session, answer: InputOf<typeof feedCalls.answer>) =>
  call(feedCalls.answer, answer);

export const changeAnswer = ({ call }: Session, change: InputOf<typeof feedCalls.changeAnswer>) =>
  ask(call(feedCalls.changeAnswer, change));

export const catchUp = ({ call }: Session, sourceId: string) =>
  call(feedCalls.catchUp, { sourceId });
