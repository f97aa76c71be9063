import type { Work } from '@/functions/core/operation';
import { AppError } from '@/lib/errors';
import { recordHandover } from '@/lib/reports/changes';
import type { sampleCalls } from '@/lib/samples/contract';
import { handoversKept, newsOfLeaving, partsFor } from '@/lib/samples/moved-sample';
import type { Sample } from '@/lib/samples/sample';

import { changeSamples } from './change-samples';
import { changeMovedSample } from './moved-samples';
import { plainPathsOf } from './report-files';

/** An outbox can bring a handover after its sample has left the account. It is then a recall. */
export const handOver: Work<typeof sampleCalls.recordHandover> = async (input, actor) => {
  const { requestId, kind, at, samples } = input;
  // A PDF that a restore lost has nothing to be recorded on, even if another now has its version.
  const stored = await plainPathsOf(samples);
  const handed = samples.filter(({ path }, n) => stored[n] && (!path || path === stored[n]));
  const decide = (sample: Sample, now: number) =>
    recordHandover(
      sample,
      { kind, actorId: actor.id, at: Math.min(at ?? now, now) },
      handed.filter(it => it.id === sample.id)
    );

  const recordOnSamples = (ids: string[]) => changeSamples(ids, { requestId, actor, decide });
  const recordOnMoved = (id: string) =>
    changeMovedSample(id, {
      requestId,
      actor,
      decide(moved, sample, now) {
        const change = decide({ ...sample, parts: partsFor(sample.parts, moved) }, now);
        if (!change) return null;
        const set = handoversKept(change.set.parts);
        const news = moved.recall === 'open' ? undefined : newsOfLeaving({ ...moved, ...set });
        return { set, event: change.event, news };
      },
    });

  for (const [id, result] of await recordOnSamples(handed.map(it => it.id))) {
    // If it is in neither place, it may have come back between the two looks.
    if (result instanceof AppError && !(await recordOnMoved(id))) await recordOnSamples([id]);
  }
};
