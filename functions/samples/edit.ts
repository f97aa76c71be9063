import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { db } from '@/functions/core/firestore';
import type { CheckedActor, Work } from '@/functions/core/operation';
import { AppError } from '@/lib/errors';
import { withdrawReport } from '@/lib/reports/changes';
import { identityOf } from '@/lib/reports/patient-check/identity';
import type { Change } from '@/lib/samples/change';
import type { sampleCalls } from '@/lib/samples/contract';
import { editDetails, newsOfEdit } from '@/lib/samples/edit-details';
import { editSameTube } from '@/lib/samples/edit-same-tube';
import { isFinished } from '@/lib/samples/moves';
import { NO_LONGER_MATCHES } from '@/lib/samples/reasons';
import { currentParts, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { changeSample, sampleNotFound } from './change-samples';
import { planCopies } from './edit-copies';
import { readMenu } from './order';
import { readSameTube, readSamples } from './records';

/** What becomes of a published part whose patient or code is corrected. */
type ReportFate = 'fits' | 'keep' | 'withdraw' | 'undecided';
type Judge = (edited: Sample, part: ReportPart) => ReportFate;

/** The sample, and then the others on its tube, which a correction reaches too. */
export async function readTube(sampleId: string, actor: CheckedActor): Promise<Sample[]> {
  const sample = (await readSamples(db, [sampleId])).get(sampleId);
  if (!sample || !actor.reaches(sample.clientAccountId)) throw sampleNotFound();
  return [sample, ...(await readSameTube(db, sample))];
}

/** One sample's share of a correction. */
async function planEdit(tx: Transaction, sample: Sample, change: Change, judge: Judge) {
  const edited = { ...sample, ...change.set };
  const updateCopies = await planCopies(tx, sample, edited);
  const atStake = identityOf(edited) === identityOf(sample) ? [] : currentParts(sample);
  const fates = atStake.map(part => judge(edited, part));
  const partsTo = (fate: ReportFate) => atStake.filter((_, n) => fates[n] === fate);
  const leaving = partsTo('withdraw');
  // Its news must not ask for another send of a part that is about to be withdrawn.
  const parts = sample.parts.map(part =>
    leaving.includes(part) ? { ...part, withdrawnReason: NO_LONGER_MATCHES } : part
  );
  const news = newsOfEdit({ ...sample, parts }, { ...edited, parts });
  const event = { ...change.event, ...(fates.includes('keep') && { confirmedByAgent: true }) };
  return {
    id: sample.id,
    change: { ...change, event, news },
    leaving: leaving.map(part => part.version),
    undecided: partsTo('undecided'),
    updateCopies,
  };
}

/**
 * Corrects a sample and the others on its tube, and settles all their parts, in one transaction.
 * Gives the first part that is undecided, if one is, and then nothing has changed.
 */
export async function editSample(
  input: z.output<typeof sampleCalls.edit.input>,
  actor: CheckedActor,
  tube: Sample[],
  judge: Judge
): Promise<ReportPart | undefined> {
  const { requestId, sampleId, details, code, collectedAt, seenVersion } = input;
  const orderTests = await readMenu(details.testCodes);
  const alongside = tube.map(it => it.id);
  let plans: Awaited<ReturnType<typeof planEdit>>[] = [];
  const planOf = ({ id }: Sample) => plans.find(plan => plan.id === id);
  const undecided = () => plans.flatMap(plan => plan.undecided)[0];

  async function planTube(tx: Transaction, sample: Sample) {
    if (input.onlyIfOpen && isFinished(sample)) throw new AppError('conflict');
    if (sample.detailsVersion !== seenVersion) throw new AppError('conflict');
    const tests = orderTests(details.testCodes, sample.tests);
    const change = editDetails(sample, { ...details, code, collectedAt }, tests);
    if (!change) return [];
    const planned = [await planEdit(tx, sample, change, judge)];
    for (const other of await readSameTube(tx, sample)) {
      if (!alongside.includes(other.id)) throw new AppError('conflict');
      const carried = editSameTube(other, sample, { ...sample, ...change.set });
      if (carried) planned.push(await planEdit(tx, other, carried, judge));
    }
    return planned;
  }

  const { changed } = await changeSample(sampleId, {
    requestId,
    actor,
    alongside,
    async decide(sample, _now, tx) {
      if (sample.id === sampleId) {
        // A refusal must not leave the others with an earlier try's plans.
        plans = [];
        plans = await planTube(tx, sample);
      }
      return undecided() ? null : (planOf(sample)?.change ?? null);
    },
    andThen(edited) {
      const part = currentParts(edited).find(it => planOf(edited)?.leaving.includes(it.version));
      return part ? withdrawReport(edited, part.version, NO_LONGER_MATCHES) : null;
    },
    alsoWrite(_tx, before, _after, event) {
      if (event.kind === 'edit') planOf(before)?.updateCopies();
    },
  });
  return changed ? undefined : undecided();
}

/** This function cannot read a PDF, so it leaves a correction that needs one read to `editReported`. */
export const edit: Work<typeof sampleCalls.edit> = async (input, actor) => {
  const tube = await readTube(input.sampleId, actor);
  return { needsReportCheck: Boolean(await editSample(input, actor, tube, () => 'undecided')) };
};
