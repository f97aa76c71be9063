import { chunk } from 'es-toolkit/array/chunk';
import { zip } from 'es-toolkit/array/zip';
import { getDocsFromServer } from 'firebase/firestore';
import pLimit from 'p-limit';

import type { KnownSample, ManifestPlan } from '@/lib/desk/manifest';
import { toAppError } from '@/lib/errors';
import { accountSchema } from '@/lib/people/account';
import { type CodeHolder, sampleCalls } from '@/lib/samples/contract';
import { type SliceOptions } from '@/lib/slices';
import { readKnown } from '@/lib/stored';
import { inRowOrder, type Problem } from '@/lib/tables';
import { buildQuery } from '@/services/live/build-query';
import type { Session } from '@/services/session/session';

import { registerManifest, SAMPLES_PER_CALL } from './registration';
import { correctDetails } from './sample-changes';

const CALLS_AT_ONCE = 4;

/** What the server holds under each of these codes. */
export async function checkCodes(
  { call }: Session,
  codes: string[],
  { signal, onProgress }: Pick<SliceOptions, 'signal' | 'onProgress'> = {}
) {
  const holders = new Map<string, CodeHolder>();
  const limit = pLimit(CALLS_AT_ONCE);
  async function check(some: string[]) {
    if (signal?.aborted) throw new Error('The check was stopped.');
    const answers = await call(sampleCalls.checkCodes, { codes: some });
    for (const [code, holder] of zip(some, answers)) holders.set(code, holder);
    if (holders.size < codes.length) onProgress?.(holders.size / codes.length);
  }
  const checks = chunk(codes, SAMPLES_PER_CALL).map(some => limit(check, some));
  await Promise.all(checks).finally(limit.clearQueue);
  return holders;
}

/** Every account that can take samples, for a manifest that names its clients. */
export async function fetchActiveAccounts({ db }: Session) {
  const { docs } = await getDocsFromServer(buildQuery(db, { collection: 'clientAccounts' }));
  return readKnown(accountSchema, docs).filter(account => account.active);
}

export interface ManifestWork {
  plan: ManifestPlan;
  /** Those of the plan's changes that the agent accepted. */
  updates: KnownSample[];
}

export interface Tally {
  registered: number;
  updated: number;
  /** Registered before, and left as they were. */
  already: number;
  problems: Problem[];
}

const overtaken = (row: number, code: string): Problem => ({
  row,
  message: `${code} has changed since the preview, so this row was not applied. Add the file again to compare.`,
});

/** Does what a preview showed. Running it again under the same id does only what is left. */
export async function applyManifest(
  session: Session,
  { plan, updates }: ManifestWork,
  requestId: string,
  onProgress: (fraction: number) => void
): Promise<Tally> {
  const { fresh, same, kept, changed } = plan;
  const problems = [...plan.problems];
  let [registered, updated, tried] = [0, 0, fresh.length];
  const report = (done: number) => onProgress(done / (fresh.length + updates.length));

  const entries = fresh.map(it => it.registration);
  const answers = await registerManifest(session, entries, requestId, report);
  for (const [{ row, registration }, answer] of zip(fresh, answers)) {
    if (answer.outcome === 'refused') problems.push({ row, message: answer.refusal.message });
    else if (answer.outcome === 'already') problems.push(overtaken(row, registration.code));
    else registered += 1;
  }

  const limit = pLimit(CALLS_AT_ONCE);
  async function update({ row, sample, details }: KnownSample) {
    const { id: sampleId, detailsVersion: seenVersion } = sample;
    try {
      await correctDetails(session, {
        requestId,
        sampleId,
        details,
        seenVersion,
        onlyIfOpen: true,
      });
      updated += 1;
    } catch (thrown) {
      const { kind, message } = toAppError(thrown);
      if (kind !== 'conflict' && kind !== 'invalid') throw thrown;
      problems.push(kind === 'conflict' ? overtaken(row, sample.code) : { row, message });
    }
    report(++tried);
  }
  await Promise.all(updates.map(known => limit(update, known))).finally(limit.clearQueue);

  const already = same.length + kept.length + changed.length - updates.length;
  return { registered, updated, already, problems: inRowOrder(problems) };
}
