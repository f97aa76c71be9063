import { doc, getDocFromServer } from 'firebase/firestore';
import pLimit from 'p-limit';

import { serverNow } from '@/lib/clock';
import { AppError, toAppError } from '@/lib/errors';
import { MIME } from '@/lib/media/file-types';
import { whatIsChecked, type HandedReport } from '@/lib/reports/handed-report';
import { can } from '@/lib/roles';
import { reportFileName } from '@/lib/samples/describe';
import { formatMobile } from '@/lib/samples/patient';
import { currentParts, reportOf, type HandoverKind } from '@/lib/samples/report-part';
import { sampleSchema, type Sample } from '@/lib/samples/sample';
import { readStored } from '@/lib/stored';
import type { ChatApp, NamedFile, Outcome } from '@/ports/device';
import { downloadsOf } from '@/services/media/downloads';
import type { Session } from '@/services/session/session';

import { handoverRecords } from './handover-records';

export const MAX_REPORTS_AT_ONCE = 30;
const DOWNLOADS_AT_ONCE = 3;

export const reportPath = (
  report: { plainPath: string; letterheadPath: string },
  plain: boolean
) => (plain ? report.plainPath : report.letterheadPath);

export interface HandoverRequest {
  /** As the user saw them when they agreed. */
  samples: Sample[];
  plain: boolean;
  /** False once the user has left: a late share sheet would open over another patient's screen. */
  stillWanted(): boolean;
}

async function reportFile(session: Session, sample: Sample, plain: boolean): Promise<NamedFile> {
  const report = reportOf(sample);
  if (!report) throw new AppError('not_found');
  const uri = await downloadsOf(session).open(reportPath(report, plain));
  return { uri, name: reportFileName(sample, report.version, plain), mime: MIME.pdf };
}

/** The mirror can be behind, and no withdrawn report or old number may go out on its word. */
async function checkUnchanged({ db }: Session, sample: Sample, kind: HandoverKind) {
  const latest = await getDocFromServer(doc(db, 'samples', sample.id)).then(
    found => readStored(sampleSchema, found),
    error => {
      // The rules refuse a sample that has left the account.
      if (toAppError(error).kind !== 'forbidden') throw error;
    }
  );
  if (!latest || whatIsChecked(latest) !== whatIsChecked(sample)) {
    throw new AppError('conflict', `${sample.code} has just changed. Look at it again.`);
  }
  if (kind === 'send' && sample.attention && !latest.attention) {
    throw new AppError('conflict', `${sample.code} has just been sent or given by hand.`);
  }
}

interface Way {
  kind: HandoverKind;
  mobile?: string | null;
}

/** What to record. The laboratory's own copies are not recorded. */
const recordsFor = (
  { user, ports }: Session,
  samples: Sample[],
  { kind, mobile = null }: Way,
  at = serverNow()
) =>
  (can(user, 'handOverReports') ? samples : []).map((sample): HandedReport => ({
    id: ports.newId(),
    kind,
    at,
    mobile,
    sampleId: sample.id,
    code: sample.code,
    versions: currentParts(sample).map(part => part.version),
  }));

async function handOver(
  session: Session,
  { samples, plain, stillWanted }: HandoverRequest,
  way: Way,
  open: (files: [NamedFile, ...NamedFile[]]) => Promise<Outcome>
): Promise<Outcome> {
  const limit = pLimit(DOWNLOADS_AT_ONCE);
  const [first, ...others] = await Promise.all(
    samples.map(it => limit(() => reportFile(session, it, plain)))
  )
    // After the downloads, which can take minutes. A change is also why one may have failed.
    .finally(() => Promise.all(samples.map(it => checkUnchanged(session, it, way.kind))));
  if (!first) return 'cancelled';

  const records = handoverRecords(session);
  const reports = recordsFor(session, samples, way);
  // If even this cannot be stored, nothing leaves: no recall could find it.
  await records.note(reports);
  let outcome: Outcome = 'cancelled';
  try {
    if (stillWanted()) outcome = await open([first, ...others]);
  } finally {
    if (outcome === 'cancelled') await records.forget(reports);
  }
  if (outcome === 'unknown') records.ask(reports);
  if (outcome === 'done') await records.settle(reports).catch(() => records.ask(reports));
  return outcome;
}

/** Sends one report: to its patient's chat in `app`, or by the share sheet with the number as its text. */
export function sendToPatient(session: Session, request: HandoverRequest, app?: ChatApp) {
  const { sharing } = session.ports.device;
  const mobile = request.samples[0]?.patientMobile;
  return handOver(session, request, { kind: 'send', mobile }, files =>
    app && mobile
      ? sharing.shareToChat(files[0], mobile, app)
      : sharing.share(files, mobile ? formatMobile(mobile) : undefined)
  );
}

/** Shares reports with one recipient. Unless the user counts that as sending, they are only copies. */
export const shareTogether = (session: Session, request: HandoverRequest, asSent: boolean) =>
  handOver(session, request, { kind: asSent ? 'send' : 'download' }, files =>
    session.ports.device.sharing.share(files)
  );

export const printReport = (session: Session, request: HandoverRequest) =>
  handOver(session, request, { kind: 'print' }, ([file]) =>
    session.ports.device.sharing.print(file)
  );

/** Resolves to where they were saved, or null if the user backed out. */
export async function saveReports(
  session: Session,
  request: HandoverRequest
): Promise<string | null> {
  let place: string | null = null;
  await handOver(session, request, { kind: 'download' }, async files => {
    place = await session.ports.device.sharing.save(files);
    return place ? 'done' : 'cancelled';
  });
  return place;
}

/** It has already happened, so it needs neither the file nor the network. */
export const recordGivenByHand = (session: Session, sample: Sample) =>
  handoverRecords(session).settle(recordsFor(session, [sample], { kind: 'by_hand' }));
