import { randomUUID } from 'node:crypto';

import { uniq } from 'es-toolkit/array/uniq';

import { reportOperations } from '@/functions/reports/operations';
import { sampleOperations } from '@/functions/samples/operations';
import type { DatedAct } from '@/lib/lasting-act';
import { correctableSchema, fieldsThatDiffer, type Correctable } from '@/lib/samples/lasting-acts';
import { patientOf } from '@/lib/samples/patient-details';
import type { Sample } from '@/lib/samples/sample';

import { actsOfKind, type LaterSample } from './record';
import type { Run } from './run';

const FIELD_NAMES: Record<string, string> = {
  code: 'code',
  collectedAt: 'collection time',
  patientName: 'name',
  patientAge: 'age',
  patientSex: 'sex',
  patientMobile: 'mobile',
  referringDoctor: 'doctor',
  hospitalNumber: 'hospital number',
  ward: 'ward',
} satisfies Record<keyof Correctable, string>;

/** With one of these wrong, a report may be another patient's. */
const IDENTIFYING = ['code', 'patientName', 'patientAge', 'patientSex'];

const inWords = (fields: string[]) => fields.map(it => FIELD_NAMES[it] ?? it).join(', ');

/** Corrects as the Desk does. A report that the patient check doubts stays only if it did before. */
async function correct({ actor }: Run, sample: Sample, to: Correctable, keptPaths: string[]) {
  const { code, collectedAt, ...patient } = to;
  const input = {
    ...{ requestId: randomUUID(), sampleId: sample.id, seenVersion: sample.detailsVersion },
    details: { ...patientOf(sample), ...patient, testCodes: sample.testCodes },
    ...(code !== sample.code && { code }),
    ...(collectedAt !== sample.collectedAt && { collectedAt }),
  };
  if (!(await sampleOperations.edit.run(actor, input)).needsReportCheck) return;
  for (const answers: { key: string; choice: 'keep' | 'withdraw' }[] = []; ;) {
    const [answer, ...earlierAnswers] = answers;
    const { path, doubt } = await reportOperations.editReported.run(actor, {
      ...input,
      answer,
      earlierAnswers,
    });
    if (!doubt) return;
    answers.unshift({ key: doubt.key, choice: keptPaths.includes(path) ? 'keep' : 'withdraw' });
  }
}

/**
 * Repeats a sample's corrections. The log says only which details were wrong, so without the old
 * database the sample is made safe and left to staff. `withdrawAll` takes its reports out of use.
 */
export async function reapplyCorrections(
  run: Run,
  sample: Sample,
  { acts, later }: { acts: DatedAct[]; later?: LaterSample },
  withdrawAll: () => Promise<Sample>
) {
  const logged = actsOfKind(acts, 'correction').filter(
    it => it.detailsVersion > sample.detailsVersion
  );
  const newest = Math.max(sample.detailsVersion + 1, ...logged.map(it => it.detailsVersion));
  const known = later && later.detailsVersion >= newest ? later : null;
  const fields: string[] = known
    ? fieldsThatDiffer(sample, known.details)
    : uniq(logged.flatMap(it => it.fields));
  if (fields.length === 0) return;

  const { code } = sample;
  if (known) {
    const keptPaths = run.record.samples.flatMap(it => it.reportPaths);
    const work = () => correct(run, sample, known.details, keptPaths);
    if (await run.step(`${code}: correct the ${inWords(fields)}`, work)) return;
  }
  run.leave(`${code}: correct the ${inWords(fields)} again. The backup has the wrong details.`);
  const safe = fields.some(it => IDENTIFYING.includes(it)) ? await withdrawAll() : sample;
  if (fields.includes('patientMobile') && safe.patientMobile) {
    await run.step(`${code}: remove the wrong mobile`, () =>
      correct(run, safe, { ...correctableSchema.parse(safe), patientMobile: null }, [])
    );
  }
}
