import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit/array/chunk';
import { union } from 'es-toolkit/array/union';

import { db } from '@/functions/core/firestore';
import { criticalOperations } from '@/functions/samples/criticals';
import { sampleOperations } from '@/functions/samples/operations';
import { readSamples } from '@/functions/samples/records';
import type { DatedAct } from '@/lib/lasting-act';
import { append } from '@/lib/multimap';
import { firstIdOf, stands } from '@/lib/samples/critical';
import { RESTORED_WRONG } from '@/lib/samples/reasons';
import { currentParts, versionOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { countOf } from '@/lib/text';

import { reapplyCorrections } from './corrections';
import { actsOfKind, lastActs, type LaterSample } from './record';
import type { Run } from './run';

const KINDS = ['report', 'critical', 'correction', 'move'];
const READ_AT_ONCE = 200;

const about = ({ id }: Sample) => ({ requestId: randomUUID(), sampleId: id });
const readAgain = async (sample: Sample) =>
  (await readSamples(db, [sample.id])).get(sample.id) ?? sample;

/** Withdraws each part in use that is given a reason. Resolves to the sample as it then is. */
async function withdraw(run: Run, sample: Sample, reasonFor: (version: number) => string | null) {
  let now = sample;
  for (const { version } of currentParts(sample)) {
    const reason = reasonFor(version);
    if (!reason) continue;
    // The backup does not know who has sent it since, so no recall can be counted on.
    run.leave(
      `${sample.code}: publish the right report, and ask the client who got the withdrawn one.`
    );
    await run.step(`${sample.code}: withdraw version ${version} of the report`, async () => {
      await sampleOperations.withdrawReport.run(run.actor, { ...about(sample), version, reason });
      now = await readAgain(sample);
    });
  }
  return now;
}

async function retractCriticals({ actor, step }: Run, sample: Sample, acts: DatedAct[]) {
  const retracted = actsOfKind(acts, 'critical').map(it => it.criticalId);
  for (const critical of sample.criticals.filter(stands)) {
    if (!retracted.includes(firstIdOf(critical))) continue;
    const retraction = { ...about(sample), criticalId: critical.id, reason: RESTORED_WRONG };
    await step(`${sample.code}: retract a critical result`, () =>
      criticalOperations.retractCritical.run(actor, retraction)
    );
  }
}

async function reapplyTo(run: Run, found: Sample, acts: DatedAct[], later?: LaterSample) {
  const reports = actsOfKind(acts, 'report');
  await retractCriticals(run, found, acts);
  const sample = await withdraw(run, found, version => {
    const act = reports.find(it => it.version === version);
    return act ? (act.reason ?? RESTORED_WRONG) : null;
  });
  const withdrawAll = async () => withdraw(run, await readAgain(sample), () => RESTORED_WRONG);
  await reapplyCorrections(run, sample, { acts, later }, withdrawAll);

  const [move] = lastActs(acts, 'move');
  if (!move || move.accountId === sample.clientAccountId) return;
  const moved = await run.step(`${sample.code}: move to the account ${move.accountId}`, () =>
    sampleOperations.transfer.run(run.actor, { ...about(sample), clientAccountId: move.accountId })
  );
  if (!moved) await withdrawAll();
}

/** What is lost with the old database, and can do harm if nobody hears of it. */
function leaveLostWarnings(
  { leave }: Run,
  id: string,
  acts: DatedAct[],
  sample?: Sample,
  later?: LaterSample
) {
  const name = later?.details.code ?? sample?.code ?? `The sample ${id}`;
  const raised = sample?.criticals.map(firstIdOf) ?? [];
  if (later?.openCriticalIds.some(it => !raised.includes(it))) {
    leave(`${name}: ring the client now. A critical result that nobody had acknowledged is lost.`);
  }
  if (actsOfKind(acts, 'report').some(it => it.version > (sample ? versionOf(sample) : 0))) {
    leave(`${name}: a wrong report was published after the backup. Its recall, if any, is lost.`);
  }
}

/** Resolves to the lines that list the samples whose later work is lost. */
export async function reapplyToSamples(run: Run): Promise<string[]> {
  const { acts, samples } = run.record;
  const laterOf = new Map(samples.map(it => [it.id, it]));
  const actsOf = new Map<string, DatedAct[]>();
  for (const act of acts.filter(it => KINDS.includes(it.kind))) append(actsOf, act.id, act);

  const [missing, behind]: [string[], string[]] = [[], []];
  for (const ids of chunk(union([...actsOf.keys()], [...laterOf.keys()]), READ_AT_ONCE)) {
    const found = await readSamples(db, ids);
    for (const id of ids) {
      const [sample, later, own = []] = [found.get(id), laterOf.get(id), actsOf.get(id)];
      leaveLostWarnings(run, id, own, sample, later);
      if (later) (sample ? behind : missing).push(later.details.code);
      if (!sample) continue;
      // A move or a correction reaches every sample on its tube, so this one may have changed.
      const sharesTube = sample.followsId || sample.followOnIds.length > 0;
      await reapplyTo(run, sharesTube ? await readAgain(sample) : sample, own, later);
    }
  }
  const listed = (codes: string[], what: string) =>
    codes.length > 0
      ? [`${what} ${countOf(codes.length, 'sample')}: ${codes.sort().join(', ')}.`]
      : [];
  return [...listed(missing, 'Register again'), ...listed(behind, 'Repeat the later work on')];
}
