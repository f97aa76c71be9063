import { doc, getDocFromServer } from 'firebase/firestore';
import pLimit from 'p-limit';
import { z } from 'zod';

import { serverNow } from '@/lib/clock';
import { AppError } from '@/lib/errors';
import { MIME } from '@/lib/media/file-types';
import { currentReportPaths } from '@/lib/reports/changes';
import { can } from '@/lib/roles';
import { sampleCalls } from '@/lib/samples/contract';
import { reportFileName } from '@/lib/samples/describe';
import { formatMobile } from '@/lib/samples/patient';
import { reportOf } from '@/lib/samples/report-part';
import { sampleSchema, type Sample } from '@/lib/samples/sample';
import { readStored } from '@/lib/stored';
import type { NamedFile } from '@/ports/device';
import { downloadsOf } from '@/services/media/downloads';
import { outboxOf, type OutboxKind } from '@/services/outbox/outbox';
import type { Session } from '@/services/session/session';

export const MAX_REPORTS_AT_ONCE = 30;
const DOWNLOADS_AT_ONCE = 3;

export const reportPath = (
  report: { plainPath: string; letterheadPath: string },
  plain: boolean
) => (plain ? report.plainPath : report.letterheadPath);

export interface HandoverRequest {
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

const whatTheUserSaw = (sample: Sample) =>
  [...currentReportPaths(sample), sample.patientName, sample.patientMobile].join();

/** The mirror can be behind, and no withdrawn report or old number may go out on its word. */
async function checkUnchanged({ db }: Session, sample: Sample) {
  const latest = readStored(sampleSchema, await getDocFromServer(doc(db, 'samples', sample.id)));
  if (whatTheUserSaw(latest) !== whatTheUserSaw(sample)) {
    throw new AppError('conflict', `${sample.code} has just changed. Look at it again.`);
  }
}

async function reportFiles(session: Session, { samples, plain, stillWanted }: HandoverRequest) {
  const limit = pLimit(DOWNLOADS_AT_ONCE);
  const files = await Promise.all(samples.map(it => limit(() => reportFile(session, it, plain))));
  // After the downloads, which can take minutes.
  await Promise.all(samples.map(sample => checkUnchanged(session, sample)));
  return stillWanted() ? files : null;
}

const handoverSchema = sampleCalls.recordHandover.input
  .omit({ requestId: true })
  .extend({ id: z.string() });

type Handover = z.infer<typeof handoverSchema>;

/** Through the outbox, because a recall depends on knowing which version left the app. */
export const HANDOVERS: OutboxKind<Handover> = {
  name: 'handovers',
  schema: handoverSchema,
  whenLost: {
    one: 'record of a shared or saved report',
    many: 'records of shared or saved reports',
    advice: 'A report that you sent may not be marked as shared.',
  },
  laneOf: ({ id }) => id,
  keepsTrying: true,
  send: ({ call }, { id, ...handover }) =>
    call(sampleCalls.recordHandover, { ...handover, requestId: id }),
};

export const handoverOutbox = (session: Session) => outboxOf(session, HANDOVERS);

async function recordHandover(session: Session, kind: Handover['kind'], handed: Sample[]) {
  if (!can(session.user, 'handOverReports')) return;
  const samples = handed.flatMap(({ id, parts, patientMobile }) => {
    const mobile = handed.length === 1 ? patientMobile : null;
    return parts.map(({ id: partId, version }) => ({ id, partId, version, mobile }));
  });
  await handoverOutbox(session).add({ id: session.ports.newId(), kind, at: serverNow(), samples });
}

/** Opens the share sheet. One report's text is its patient's mobile number. */
export async function shareReports(session: Session, handing: HandoverRequest) {
  const { samples } = handing;
  const mobile = samples.length === 1 && samples[0]?.patientMobile;
  const files = await reportFiles(session, handing);
  const text = mobile ? formatMobile(mobile) : undefined;
  const shared =
    files !== null && (await session.ports.device.sharing.share(files, text)) !== 'cancelled';
  if (shared) await recordHandover(session, 'send', samples);
  return shared;
}

/** Resolves to where they were saved, or null if the user backed out. */
export async function saveReports(session: Session, handing: HandoverRequest) {
  const files = await reportFiles(session, handing);
  const place = files && (await session.ports.device.sharing.save(files));
  if (place) await recordHandover(session, 'download', handing.samples);
  return place;
}
