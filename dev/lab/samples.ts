import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit/array/chunk';

import { DEMO_MENU } from '@/dev/demo/menu';
import { demoReport } from '@/dev/demo/report-pdf';
import { actorOf } from '@/functions/core/actor';
import { newIncrements } from '@/functions/core/counters';
import { db } from '@/functions/core/firestore';
import { readLabSettings } from '@/functions/laboratory/settings';
import { storeFile } from '@/functions/media/files';
import { stampLetterhead } from '@/functions/pdf/stamp-letterhead';
import { activeLetterheadPath, letterheadAt } from '@/functions/reports/letterhead';
import { writeReport } from '@/functions/reports/publish';
import { countSample } from '@/functions/samples/month-counts';
import { sampleOperations } from '@/functions/samples/operations';
import { codeRef, sampleRef, storedSample, writeEvent } from '@/functions/samples/records';
import { updateReportAccess } from '@/functions/samples/report-access';
import type { LabSettings } from '@/lib/laboratory/settings';
import { MIME } from '@/lib/media/file-types';
import { monthKeysOf } from '@/lib/month/tally';
import type { Profile } from '@/lib/people/profile';
import { recordHandover, withdrawReport } from '@/lib/reports/changes';
import { publishReport } from '@/lib/reports/publish';
import { applyChange, registerSample, type Change, type Changed } from '@/lib/samples/change';
import { editDetails } from '@/lib/samples/edit-details';
import { resolveRejection } from '@/lib/samples/follow-ups';
import { moveSample, type Move } from '@/lib/samples/moves';
import { testsWithCodes } from '@/lib/samples/ordered-test';
import { ageAndSex } from '@/lib/samples/patient';
import { isHandover, versionOf, type HandoverKind } from '@/lib/samples/report-part';
import type { Registration, Sample } from '@/lib/samples/sample';
import { storedKeys } from '@/lib/samples/stored-keys';
import { HOUR, MINUTE } from '@/lib/time';

/** Any other change, as the function in lib/ that decides it. */
type Rule = (sample: Sample, at: number) => Change | null;

export interface Step {
  do: Move | HandoverKind | 'resolve' | 'withdraw' | 'correct' | 'correct_mobile' | Rule;
  /** Minutes after the step before. */
  after?: number;
  reason?: string;
  note?: string;
  actorId?: string;
  /** The tests that a publication or a rejection is about. All of them, if left out. */
  testCodes?: string[];
  preliminary?: boolean;
}

/** A sample and what has happened to it so far. */
export type Story = Partial<Registration> & {
  clientAccountId: string;
  steps?: (Step | Exclude<Step['do'], Rule>)[];
};

const SEED_ACTOR = 'seed';

export const reportFor = (sample: Sample, testCodes = sample.testCodes) =>
  demoReport({
    ...sample,
    ageAndSex: ageAndSex(sample),
    doctor: sample.referringDoctor ?? 'Self',
    testNames: testsWithCodes(sample, testCodes).map(test => test.name),
  });

async function changeFor(
  sample: Sample,
  step: Step,
  at: number,
  letterhead: Buffer | null
): Promise<Change | null> {
  const { reason, note, testCodes, preliminary, actorId = SEED_ACTOR } = step;
  if (typeof step.do === 'function') return step.do(sample, at);
  if (step.do === 'resolve') return resolveRejection(sample);
  const version = versionOf(sample);
  if (step.do === 'withdraw') return withdrawReport(sample, version, reason ?? 'Wrong result');
  if (step.do === 'correct_mobile') {
    return editDetails(sample, { ...sample, patientMobile: '+919123456789' }, sample.tests);
  }
  if (isHandover(step.do)) {
    const handed = { version, mobile: sample.patientMobile };
    return recordHandover(sample, { kind: step.do, actorId, at }, [handed]);
  }
  if (step.do !== 'publish' && step.do !== 'correct') {
    const usual = step.do === 'hold' ? 'Paperwork incomplete' : 'Haemolysed';
    return moveSample(
      sample,
      { move: step.do, seen: sample.status, reason: reason ?? usual, note, testCodes },
      at
    );
  }
  const store = (pdf: Uint8Array) => storeFile('report', actorId, pdf, MIME.pdf);
  const pdf = await reportFor(sample, testCodes);
  const plainPath = await store(pdf);
  const letterheadPath = letterhead
    ? await store(await stampLetterhead(pdf, letterhead))
    : plainPath;
  return publishReport(
    sample,
    {
      plainPath,
      letterheadPath,
      seenVersion: version,
      testCodes,
      preliminary,
      reason: reason ?? 'A unit was wrong',
      confirmedByAgent: false,
    },
    at
  );
}

async function tell({ steps = [], ...fields }: Story, letterhead: Buffer | null, lab: LabSettings) {
  const id = randomUUID();
  const registration = {
    id,
    code: `LV-${parseInt(id.slice(0, 8), 16)}`,
    patientName: 'Mira Rao',
    patientAge: '34',
    patientSex: 'F' as const,
    patientMobile: '+919876543210',
    referringDoctor: null,
    hospitalNumber: null,
    ward: null,
    urgent: false,
    testCodes: ['LIP', 'A1C'],
    collectedAt: Date.now() - HOUR,
    ...fields,
  };
  const tests = registration.testCodes.flatMap(code =>
    DEMO_MENU.filter(test => test.code === code)
  );
  let at = registration.collectedAt;
  let { sample } = registerSample(
    registration,
    tests,
    { id: randomUUID(), actorId: SEED_ACTOR, at },
    lab
  );
  const history: Changed[] = [];
  for (const step of steps.map((it): Step => (typeof it === 'string' ? { do: it } : it))) {
    at = Math.min(Date.now(), at + (step.after ?? 5) * MINUTE);
    const change = await changeFor(sample, step, at, letterhead);
    const act = { id: randomUUID(), actorId: step.actorId ?? SEED_ACTOR, at };
    if (change) history.push(...applyChange(sample, change, act, lab));
    sample = history.at(-1)?.sample ?? sample;
  }
  return { sample, history };
}

/**
 * Writes samples with a past, by the same rules as the server. Their times lie in the past too, so
 * a phone that is already listening does not hear of them: add them before it signs in.
 */
export async function addSamples(stories: Story[]): Promise<Sample[]> {
  const imagePath = await activeLetterheadPath();
  const letterhead = imagePath ? await letterheadAt(imagePath) : null;
  const lab = await readLabSettings(db);
  const added: Sample[] = [];
  for (const group of chunk(stories, 50)) {
    const batch = db.batch();
    const increments = newIncrements();
    const told = await Promise.all(group.map(story => tell(story, letterhead, lab)));
    for (const { sample, history } of told) {
      const ref = sampleRef(sample.id);
      batch.create(ref, storedSample(sample));
      batch.create(codeRef(sample.code), { sampleId: sample.id });
      for (const event of sample.timeline) writeEvent(batch, sample.id, event);
      for (const { before, sample: after } of history) {
        if (versionOf(after) > versionOf(before)) writeReport(batch, after);
        updateReportAccess(batch, before, after);
      }
      countSample(increments, sample);
      const { referrerKeys } = storedKeys(sample);
      added.push({ ...sample, referrerKeys, monthKeys: monthKeysOf(sample) });
    }
    increments.writeTo(batch);
    await batch.commit();
  }
  return added;
}

export const addSample = async (story: Story) => (await addSamples([story]))[0] as Sample;

/** Moves a sample to another account now, through the server's own code. */
export const transferSample = (agent: Profile, { id }: Sample, clientAccountId: string) =>
  sampleOperations.transfer.run(actorOf(agent), {
    requestId: randomUUID(),
    sampleId: id,
    clientAccountId,
  });
