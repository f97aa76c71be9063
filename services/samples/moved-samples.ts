import type { InputOf } from '@/lib/contract';
import { sampleCalls } from '@/lib/samples/contract';
import { movedSampleSchema } from '@/lib/samples/moved-sample';
import { accountScope } from '@/services/live/account-scope';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

export const movedSamplesOf = (session: Session) =>
  liveStore(session, {
    name: 'moved-samples',
    collection: 'movedSamples',
    scope: accountScope(session),
    schema: movedSampleSchema,
    keep: 100,
  });

export const markRecall = ({ call }: Session, input: InputOf<typeof sampleCalls.markRecall>) =>
  call(sampleCalls.markRecall, input);
