import { doc, getDocFromServer } from 'firebase/firestore';
import pLimit from 'p-limit';
import type { z } from 'zod';

import { sampleCalls } from '@/lib/contract/samples';
import { AppError } from '@/lib/errors';
import { MIME } from '@/lib/media/file-types';
import { formatMobile } from '@/lib/patient';
import { reportFileName } from '@/lib/samples/describe';
import { currentReportPaths } from '@/lib/samples/report-changes';
import { sampleSchema, type Sample } from '@/lib/schemas/sample';
import { readStored } from '@/lib/stored';
import type { NamedFile } from '@/ports/device';

import { downloadsOf } from './downloads';
import { outboxOf } from './outbox/outbox';
import type { Session } from './session/session';

export const MAX_REPORTS_AT_ONCE = 30;
const DOWNLOADS_AT_ONCE = 3;

export const reportPath = (
  report: { plainPath: string; letterheadPath: string },
  plain: boolean
) => (plain ? report.plainPath : report.letterheadPath);

async function reportFile(session: Session, sample: Sample, plain: boolean): Promise<NamedFile> {
  const { id, code, report } = sample;
  if (!report) throw new AppError('not_found');
  const path = reportPath(report, plain);
  // The mirror can be behind, and a withdrawn report must never leave the app on its word.
  const latest = readStored(sampleSchema, await getDocFromServer(doc(session.db, 'samples', id)));
  if (!currentReportPaths(latest).includes(path)) {
    throw new AppError('conflict', `The report for ${code} has just changed. Look at it again.`);
  }
  const uri = await downloadsOf(session).open(path);
  return { uri, name: reportFileName(latest, report.version, plain), mime: MIME.pdf };
}

function reportFiles(session: Session, samples: Sample[], plain: boolean) {
  const limit = pLimit(DOWNLOADS_AT_ONCE);
  return Promise.all(samples.map(sample => limit(() => reportFile(session, sample, plain))));
}

type Handover = Omit<z.input<typeof sampleCalls.recordHandover.input>, 'requestId'> & {
  id: string;
};

/** Through the outbox, because a recall depends on knowing which version left the app. */
export const handoverOutbox = (session: Session) =>
  outboxOf<Handover>(session, {
    name: 'handovers',
    laneOf: () => 'all',
    send: ({ call }, { id, ...handover }) =>
      call(sampleCalls.recordHandover, { ...handover, requestId: id }),
  });

async function recordHandover(session: Session, kind: Handover['kind'], handed: Sample[]) {
  if (session.user.role !== 'client') return;
  const samples = handed.map(({ id, report }) => ({ id, version: report?.version ?? 0 }));
  await handoverOutbox(session).add({ id: session.ports.newId(), kind, samples });
}

/** Opens the share sheet. One report's text is its patient's mobile number. */
export async function shareReports(session: Session, samples: Sample[], plain: boolean) {
  const mobile = samples.length === 1 && samples[0]?.patientMobile;
  const files = await reportFiles(session, samples, plain);
  const shared = await session.ports.device.sharing.share(
    files,
    mobile ? formatMobile(mobile) : undefined
  );
  if (shared) await recordHandover(session, 'share', samples);
  return shared;
}

/** Resolves to where they were saved, or null if the user backed out. */
export async function saveReports(session: Session, samples: Sample[], plain: boolean) {
  const place = await session.ports.device.sharing.save(await reportFiles(session, samples, plain));
  if (place) await recordHandover(session, 'download', samples);
  return place;
}
