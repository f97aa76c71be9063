import type { DocumentData } from 'firebase-admin/firestore';

import { toStored } from '@/functions/core/firestore';
import { names } from '@/functions/core/records';
import { fileRef } from '@/functions/media/files';
import type { Pass, PassContext } from '@/functions/migration/pass';
import { evidenceInPublished } from '@/functions/reports/edit-reported';
import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { STAFF_TEAM, systemId } from '@/lib/people/profile';
import { currentReportPaths, withdrawReport } from '@/lib/reports/changes';
import { checkReport } from '@/lib/reports/patient-check/check-report';
import { applyChange, sampleAfter } from '@/lib/samples/change';
import { NO_LONGER_MATCHES } from '@/lib/samples/reasons';
import type { ReportPart } from '@/lib/samples/report-part';
import { sampleSchema, type Sample } from '@/lib/samples/sample';
import type { TimelineEvent } from '@/lib/samples/sample-event';
import { readStored } from '@/lib/stored';

import { readEvents } from './old-events';

const IDENTIFYING = ['Name', 'Age', 'Sex'];
const UPGRADE = { id: systemId('upgrade'), displayName: 'Vialine upgrade', team: STAFF_TEAM };
const NOTE = 'This was done when Vialine was upgraded, later than the time shown.';

const isPublication = ({ kind }: DocumentData) => kind === 'publish' || kind === 'correct_report';

/** Spares nearly every sample a read of its events. A timeline loses only its start. */
function mayBeCorrected({ parts, timeline = [] }: DocumentData) {
  const last = timeline
    .filter((it: DocumentData) => isPublication(it) || it.kind === 'edit')
    .at(-1);
  return parts.length > 0 && !(last && isPublication(last));
}

async function stillFits(sample: Sample, report: ReportPart, events: TimelineEvent[]) {
  const publication = events.filter(isPublication).at(-1);
  const corrected = events
    .filter(event => event.at >= report.publishedAt)
    .flatMap(event => event.edits?.map(edit => edit.label) ?? [])
    .filter(label => IDENTIFYING.includes(label));
  if (corrected.length === 0) return true;

  const evidence = await evidenceInPublished(report.plainPath).catch((error: Error) => {
    throw new Error(`The report of ${sample.code} could not be checked. ${error.message}`);
  });
  const doubt = checkReport(evidence, sample);
  if (!doubt) return true;
  const differing = doubt.comparisons.flatMap(it => it.details).filter(it => it.differs);
  // An agent's word covers all that the PDF leaves unproved, but not a detail that changed after it.
  if (publication?.confirmedByAgent) return !differing.some(it => corrected.includes(it.label));
  // A PDF must show the name, but need not show an age or a sex.
  return differing.length === 0 && !corrected.includes('Name');
}

function withdraw(before: Sample, report: ReportPart, at: number, context: PassContext) {
  const { ref, alsoSet, alsoUpdate } = context;
  const change = withdrawReport(before, report.version, NO_LONGER_MATCHES);
  if (!change) return null;
  const steps = applyChange(
    before,
    { ...change, event: { ...change.event, note: NOTE } },
    { id: 'withdrawn-at-format-2', actorId: UPGRADE.id, at },
    DEFAULT_LAB_SETTINGS
  );
  for (const { event } of steps) {
    alsoSet(ref.collection('events').doc(event.id), { ...toStored(event), sampleId: ref.id });
  }
  alsoSet(names.doc(UPGRADE.id), toStored({ ...UPGRADE, updatedAt: at }));
  for (const path of currentReportPaths(before)) {
    alsoUpdate(fileRef(path), { clientAccountId: null });
  }
  const { id, parts, tests, timeline } = sampleAfter(steps);
  return toStored({ id, parts, tests, timeline });
}

/** Format 1 let a patient be corrected without a second look at the report that was published. */
export const correctedPatients: Pass = {
  summary: 'Withdraw each report that does not fit its corrected patient',
  collection: 'samples',
  async update(old, context) {
    if (!mayBeCorrected(old)) return null;
    const sample = readStored(sampleSchema, { id: context.ref.id, data: () => old });
    const [report] = sample.parts;
    if (!report || report.withdrawnReason) return null;
    const events = await readEvents(context.ref);
    if (await stillFits(sample, report, events)) return null;
    // Not the clock's time, so that every run writes the same.
    return withdraw(sample, report, Math.max(...events.map(event => event.at)) + 1, context);
  },
};
