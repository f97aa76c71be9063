import { doc, getDocFromServer } from 'firebase/firestore';
import pLimit from 'p-limit';

import { serverNow } from '@/lib/clock';
import { AppError, toAppError } from '@/lib/errors';
import { MIME } from '@/lib/media/file-types';
import { formatPhone } from '@/lib/phone';
import { whatIsChecked, type HandedReport } from '@/lib/reports/handed-report';
import { reportFileName } from '@/lib/reports/part-names';
import { can } from '@/lib/roles';
import { partsToSend } from '@/lib/samples/handovers';
import { currentParts, type HandoverKind, type ReportPart } from '@/lib/samples/report-part';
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
  /** For one sample, the parts that go. Every current part does, if this is left out. */
  versions?: number[];
  plain: boolean;
  /** False once the user has left: a late share sheet would open over another patient's screen. */
  stillWanted(): boolean;
}

interface Going {
  sample: Sample;
  parts: ReportPart[];
}

const whatGoes = ({ samples, versions }: Pick<HandoverRequest, 'samples' | 'versions'>): Going[] =>
  samples.map(sample => {
    const parts = currentParts(sample).filter(it => versions?.includes(it.version) ?? true);
    if (parts.length === 0) throw hasChanged(sample);
    return { sample, parts };
  });

/** A chat and a printer take one file at a time, so only that one may be recorded. */
const firstPartOf = (request: HandoverRequest): HandoverRequest => ({
  ...request,
  versions: (request.versions ?? request.samples.flatMap(currentParts).map(it => it.version)).slice(
    0,
    1
  ),
});

const hasChanged = ({ code }: Sample) =>
  new AppError('conflict', `${code} has just changed. Look at it again.`);

/** The mirror can be behind, and no withdrawn report or old number may go out on its word. */
async function checkUnchanged({ db }: Session, { sample, parts }: Going, kind: HandoverKind) {
  const latest = await getDocFromServer(doc(db, 'samples', sample.id)).then(
    found => readStored(sampleSchema, found),
    error => {
      // The rules refuse a sample that has left the account.
      if (toAppError(error).kind !== 'forbidden') throw error;
    }
  );
  if (!latest || whatIsChecked(latest) !== whatIsChecked(sample)) throw hasChanged(sample);
  // A hold may be about who the patient is.
  if (latest.status === 'on_hold' && sample.status !== 'on_hold') throw hasChanged(sample);
  const isDue = (of: Sample, { version }: ReportPart) =>
    partsToSend(of).some(it => it.version === version);
  if (kind === 'send' && parts.some(part => isDue(sample, part) && !isDue(latest, part))) {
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
  going: Going[],
  { kind, mobile = null }: Way,
  at = serverNow()
) =>
  (can(user, 'handOverReports') ? going : []).map(({ sample, parts }): HandedReport => ({
    id: ports.newId(),
    kind,
    at,
    mobile,
    sampleId: sample.id,
    code: sample.code,
    versions: parts.map(part => part.version),
    paths: parts.map(part => part.plainPath),
  }));

async function handOver(
  session: Session,
  request: HandoverRequest,
  way: Way,
  open: (files: [NamedFile, ...NamedFile[]]) => Promise<Outcome>
): Promise<Outcome> {
  const { plain, stillWanted } = request;
  const going = whatGoes(request);
  const limit = pLimit(DOWNLOADS_AT_ONCE);
  const fileOf = async (sample: Sample, part: ReportPart): Promise<NamedFile> => ({
    uri: await downloadsOf(session).open(reportPath(part, plain)),
    name: reportFileName(sample, part, plain),
    mime: MIME.pdf,
  });
  const [first, ...others] = await Promise.all(
    going.flatMap(({ sample, parts }) => parts.map(part => limit(fileOf, sample, part)))
  )
    // After the downloads, which can take minutes. A change is also why one may have failed.
    .finally(() => Promise.all(going.map(it => checkUnchanged(session, it, way.kind))));
  if (!first) return 'cancelled';

  const records = handoverRecords(session);
  const reports = recordsFor(session, going, way);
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
  const going = app && mobile ? firstPartOf(request) : request;
  return handOver(session, going, { kind: 'send', mobile }, files =>
    app && mobile
      ? sharing.shareToChat(files[0], mobile, app)
      : sharing.share(files, mobile ? formatPhone(mobile) : undefined)
  );
}

/** Shares reports with one recipient. Unless the user counts that as sending, they are only copies. */
export const shareTogether = (session: Session, request: HandoverRequest, asSent: boolean) =>
  handOver(session, request, { kind: asSent ? 'send' : 'download' }, files =>
    session.ports.device.sharing.share(files)
  );

export const printReport = (session: Session, request: HandoverRequest) =>
  handOver(session, firstPartOf(request), { kind: 'print' }, ([file]) =>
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
export const recordGivenByHand = (session: Session, sample: Sample, versions?: number[]) =>
  handoverRecords(session).settle(
    recordsFor(session, whatGoes({ samples: [sample], versions }), { kind: 'by_hand' })
  );
