import type { Transaction } from 'firebase-admin/firestore';

import { db, serverTime } from '@/functions/core/firestore';
import type { CheckedActor, Work } from '@/functions/core/operation';
import { sha256Of } from '@/functions/media/files';
import { AppError } from '@/lib/errors';
import type { LabSettings } from '@/lib/laboratory/settings';
import type { Change } from '@/lib/samples/change';
import type { Added, sampleCalls } from '@/lib/samples/contract';
import { addFollowOn, followOnCodes } from '@/lib/samples/follow-on';
import { addTests as addToOpenSample, checkAddable } from '@/lib/samples/order-changes';
import type { Sample } from '@/lib/samples/sample';

import { changeSample } from './change-samples';
import { readMenu } from './order';
import { lookUpCodes, readSameTube, readSamples, sampleRef, writeChange } from './records';

interface Moment {
  now: number;
  tx: Transaction;
  lab: LabSettings;
}

type Decide = (
  sample: Sample,
  tools: Moment & { add(codes: string[]): Promise<Change> }
) => Change | Promise<Change>;

/** Makes a change that may add tests: to the sample while it is open, and then to a follow-on. */
export async function changeOrder(
  { requestId, sampleId }: { requestId: string; sampleId: string },
  actor: CheckedActor,
  decide: Decide
): Promise<Added> {
  // It comes from the request, so that a repeat finds the follow-on that the first try made.
  const id = sha256Of(Buffer.from(`${sampleId}/${requestId}`)).slice(0, 20);
  let writeFollowOn: (() => void) | undefined;

  async function add(sample: Sample, codes: string[], { now, tx, lab }: Moment) {
    const [orderTests, sameTube] = await Promise.all([readMenu(codes), readSameTube(tx, sample)]);
    const tests = orderTests(codes);
    if (sample.status !== 'report_ready') return addToOpenSample(sample, tests, now, sameTube);

    checkAddable(sample, tests, sameTube);
    const taken = await lookUpCodes(tx, followOnCodes(sample));
    const code = followOnCodes(sample).find(it => !taken.has(it));
    if (!code) throw new AppError('invalid', 'This tube takes no more. Register a new sample.');
    const act = { id: requestId, actorId: actor.id, at: now };
    const { change, steps } = addFollowOn(sample, { id, code, tests }, act, lab);
    const first = sameTube.find(it => it.id === sample.followsId);
    writeFollowOn = () => {
      steps.forEach(step => writeChange(tx, step));
      if (!first) return;
      const followOnIds = [...first.followOnIds, id];
      tx.update(sampleRef(first.id), { followOnIds, updatedAt: serverTime() });
    };
    return change;
  }

  const { sample } = await changeSample(sampleId, {
    requestId,
    actor,
    decide: (current, now, tx, lab) =>
      decide(current, { now, tx, lab, add: codes => add(current, codes, { now, tx, lab }) }),
    alsoWrite(_tx, _before, _after, event) {
      if (event.kind === 'follow_on') writeFollowOn?.();
    },
  });
  const made = sample.status === 'report_ready' && (await readSamples(db, [id])).get(id);
  return { followOn: made ? { id, code: made.code } : null };
}

export const addTests: Work<typeof sampleCalls.addTests> = (input, actor) =>
  changeOrder(input, actor, (_sample, { add }) => add(input.testCodes));
