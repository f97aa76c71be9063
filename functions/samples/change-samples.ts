import { uniq } from 'es-toolkit/array/uniq';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { logActs } from '@/functions/core/act-log';
import { toSafeError } from '@/functions/core/failures';
import type { CheckedActor } from '@/functions/core/operation';
import { AppError } from '@/lib/errors';
import type { LabSettings } from '@/lib/laboratory/settings';
import type { Profile } from '@/lib/people/profile';
import { applyChange, sampleAfter, type Change, type Changed } from '@/lib/samples/change';
import { actsBetween } from '@/lib/samples/lasting-acts';
import { isAwaited } from '@/lib/samples/moves';
import type { Sample } from '@/lib/samples/sample';
import type { SampleEvent } from '@/lib/samples/sample-event';

import { planBookedCopies } from './booked-copies';
import type { BoxChange } from './box-count';
import { inCommits, SAMPLES_PER_COMMIT } from './commits';
import { notify, readAudience } from './notify';
import { parseRequestReads, requestPaths, writeChange } from './records';
import { planRejectedSample } from './redraws';
import { updateReportAccess } from './report-access';
import { wrongFilesOf } from './report-files';

export interface Plan {
  requestId: string;
  actor: CheckedActor;
  /** May read through the transaction. Null leaves the sample as it is; an AppError refuses it. */
  decide(
    sample: Sample,
    now: number,
    tx: Transaction,
    lab: LabSettings
  ): Change | null | Promise<Change | null>;
  /** Further changes, asked for until it gives none. Each has an event and news of its own. */
  andThen?(sample: Sample, now: number): Change | null;
  /** Writes that must land together with the change. It is called for each of its steps. */
  alsoWrite?(tx: Transaction, before: Sample, after: Sample, event: SampleEvent): void;
  /** Narrows who is notified. */
  tells?(user: Profile): boolean;
}

export interface Result {
  sample: Sample;
  /** Whether this request changed the sample, now or on an earlier try. */
  changed: boolean;
  told: number;
}

export const sampleNotFound = () => new AppError('not_found', 'This sample could not be found.');

/** The paths that `changeSamples` reads first. */
export const firstPaths = (ids: string[], requestId: string) =>
  requestPaths(uniq(ids).slice(0, SAMPLES_PER_COMMIT), requestId);

async function changeGroup(tx: Transaction, ids: string[], read: DocumentSnapshot[], plan: Plan) {
  const { samples, handled, lab } = parseRequestReads(read);
  const act = { id: plan.requestId, actorId: plan.actor.id, at: Date.now() };
  const results = new Map<string, Result | AppError>();
  const changes: Changed[] = [];
  const inBoxes: BoxChange[] = [];

  function stepsOf(before: Sample, change: Change, count = 0): Changed[] {
    const id = count > 0 ? `${act.id}-${count}` : act.id;
    const steps = applyChange(before, change, { ...act, id }, lab);
    const further = plan.andThen?.(sampleAfter(steps), act.at);
    return further ? [...steps, ...stepsOf(sampleAfter(steps), further, count + 1)] : steps;
  }

  for (const id of ids) {
    try {
      const sample = samples.get(id);
      if (!sample || !plan.actor.reaches(sample.clientAccountId)) throw sampleNotFound();
      const repeat = handled.has(id);
      // The earlier try may have ended before it came to the box.
      if (repeat) inBoxes.push(sample);
      const change = repeat ? null : await plan.decide(sample, act.at, tx, lab);
      if (!change) {
        results.set(id, { sample, changed: repeat, told: 0 });
        continue;
      }
      const steps = stepsOf(sample, change);
      const rejected = await planRejectedSample(tx, sample, sampleAfter(steps));
      changes.push(
        ...steps,
        ...(rejected ? applyChange(rejected.sample, rejected.change, act, lab) : [])
      );
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      results.set(id, error);
    }
  }

  const audience = (await readAudience(tx, changes)).filter(user => plan.tells?.(user) ?? true);
  const updateBookedCopies = await planBookedCopies(tx, changes);
  updateBookedCopies();
  for (const changed of changes) {
    const { before, sample, event } = changed;
    writeChange(tx, changed);
    updateReportAccess(tx, before, sample);
    plan.alsoWrite?.(tx, before, sample, event);
    results.set(sample.id, { sample, changed: true, told: notify(tx, changed, audience) });
    if (before.boxId !== sample.boxId) inBoxes.push({ boxId: before.boxId });
    else if (isAwaited(before) !== isAwaited(sample)) inBoxes.push(sample);
  }
  return { results, inBoxes, changes };
}

/**
 * The one way that a registered sample changes. The sample, its event and its notifications land
 * in one transaction, and a refused sample does not hold back the others.
 */
export async function changeSamples(ids: string[], plan: Plan) {
  const commits = await inCommits(plan.actor, uniq(ids), async group => {
    const paths = requestPaths(group, plan.requestId);
    const done = await plan.actor.transact(paths, (tx, read) => changeGroup(tx, group, read, plan));
    const acts = done.changes.flatMap(({ before, sample }) => actsBetween(before, sample));
    logActs(acts);
    // The change has landed, so a failure here must not pass for its refusal.
    await wrongFilesOf(acts).then(logActs, error => toSafeError(error, { actorId: plan.actor.id }));
    return done;
  });
  return new Map(commits.flatMap(it => [...it.results]));
}

/** Any samples `alongside` are decided after it, in the same transaction. */
export async function changeSample(
  id: string,
  { alongside = [], ...plan }: Plan & { alongside?: string[] }
): Promise<Result> {
  const result = (await changeSamples([id, ...alongside], plan)).get(id) ?? sampleNotFound();
  if (result instanceof AppError) throw result;
  return result;
}
