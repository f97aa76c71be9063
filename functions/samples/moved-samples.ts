import type { Transaction } from 'firebase-admin/firestore';

import { db, serverTime, toStored, type Writer } from '@/functions/core/firestore';
import type { CheckedActor, Work } from '@/functions/core/operation';
import type { Change } from '@/lib/samples/change';
import type { sampleCalls } from '@/lib/samples/contract';
import { movedSampleId, movedSampleSchema, type MovedSample } from '@/lib/samples/moved-sample';
import type { Sample } from '@/lib/samples/sample';
import { readStored } from '@/lib/stored';

import { sampleNotFound } from './change-samples';
import { notify, readUsers } from './notify';
import { parseRequestReads, requestPaths, writeEvent } from './records';

const movedSamples = db.collection('movedSamples');

export const movedSampleRef = (sampleId: string, accountId: string) =>
  movedSamples.doc(movedSampleId(sampleId, accountId));

export async function readMovedSample(tx: Transaction, sampleId: string, accountId: string) {
  const stored = await tx.get(movedSampleRef(sampleId, accountId));
  return stored.exists ? readStored(movedSampleSchema, stored) : null;
}

export const writeMovedSample = (writer: Writer, moved: MovedSample) =>
  writer.set(movedSamples.doc(moved.id), { ...toStored(moved), updatedAt: serverTime() });

interface Plan {
  requestId: string;
  actor: CheckedActor;
  decide(
    moved: MovedSample,
    sample: Sample,
    now: number
  ): (Omit<Change, 'set'> & { set: Partial<MovedSample> }) | null;
}

/**
 * Records an act of an account that has lost the sample. The event joins the sample's full record,
 * and the account that has it now sees nothing. False if the actor's account has not lost it.
 */
export const changeMovedSample = (sampleId: string, { requestId, actor, decide }: Plan) =>
  actor.transact(requestPaths([sampleId], requestId), async (tx, read) => {
    const { samples, handled } = parseRequestReads(read);
    const sample = samples.get(sampleId);
    if (!sample || actor.reaches(sample.clientAccountId)) return false;
    const before = (await tx.get(movedSamples.where('sampleId', '==', sampleId))).docs
      .map(stored => readStored(movedSampleSchema, stored))
      .find(moved => actor.reaches(moved.clientAccountId));
    if (!before) return false;

    const at = Date.now();
    const change = handled.has(sampleId) ? null : decide(before, sample, at);
    if (!change) return true;
    const { clientAccountId } = before;
    const audience = await readUsers(tx, change.news ? [clientAccountId] : []);
    const event = {
      ...{ id: requestId, actorId: actor.id, at, status: sample.status, reason: null, note: null },
      ...change.event,
      formerAccountId: clientAccountId,
    };
    writeMovedSample(tx, { ...before, ...change.set });
    writeEvent(tx, sampleId, event);
    notify(tx, { sample: { ...before, id: sampleId }, event, news: change.news }, audience);
    return true;
  });

export const markRecall: Work<typeof sampleCalls.markRecall> = async (input, actor) => {
  const { requestId, sampleId, recall } = input;
  const kind = recall === 'closed' ? 'close_recall' : 'reopen_recall';
  const found = await changeMovedSample(sampleId, {
    requestId,
    actor,
    decide: moved =>
      moved.recall && moved.recall !== recall ? { set: { recall }, event: { kind } } : null,
  });
  if (!found) throw sampleNotFound();
};
