import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { publishReport } from '@/lib/reports/publish';
import { applyChange, registerSample, sampleAfter } from '@/lib/samples/change';
import { moveSample } from '@/lib/samples/moves';
import { versionOf } from '@/lib/samples/report-part';

export const MORNING = new Date(2027, 0, 8, 8, 0).getTime();

const act = at => ({ id: `request-${at}`, actorId: 'agent', at });

/** A sample in memory, collected in the morning, whose tests take these hours. */
export const newSample = (fields = {}, turnarounds = [6, 4]) =>
  registerSample(
    {
      id: 's1',
      clientAccountId: 'a1',
      code: 'LV-12',
      patientName: 'Mira Rao',
      collectedAt: MORNING,
      ...fields,
    },
    turnarounds.map((turnaroundHours, n) => ({
      code: `T${n}`,
      name: `Test ${n}`,
      sampleType: 'Serum',
      turnaroundHours,
    })),
    act(MORNING),
    DEFAULT_LAB_SETTINGS
  ).sample;

export const changed = (sample, change, at = MORNING) =>
  sampleAfter(applyChange(sample, change, act(at), DEFAULT_LAB_SETTINGS));

export const moved = (sample, move, at = MORNING) =>
  changed(sample, moveSample(sample, { move, seen: sample.status, reason: 'Clotted' }, at), at);

export function published(sample, reason = 'Typing error', fields = {}) {
  const seenVersion = versionOf(sample);
  const paths = {
    plainPath: `plain-${seenVersion + 1}`,
    letterheadPath: `stamped-${seenVersion + 1}`,
  };
  return changed(
    sample,
    publishReport(
      sample,
      { ...paths, seenVersion, reason, confirmedByAgent: false, ...fields },
      MORNING
    )
  );
}
