import { doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import pLimit from 'p-limit';

import { backoff, sleep } from '@/lib/backoff';
import { sampleCalls } from '@/lib/contract/samples';
import { AppError, toAppError } from '@/lib/errors';
import { MIME } from '@/lib/media/file-types';
import { parseMediaPath } from '@/lib/media/paths';
import { formatMobile } from '@/lib/patient';
import { reportFileName } from '@/lib/samples/describe';
import { currentReportPaths } from '@/lib/samples/report-changes';
import { letterheadSchema, reportSchema } from '@/lib/schemas/report';
import { sampleSchema, type Sample } from '@/lib/schemas/sample';
import { readStored } from '@/lib/stored';
import type { NamedFile } from '@/ports/device';

import { downloadsOf } from './downloads';
import { buildQuery } from './live/build-query';
import { samplesOf } from './samples';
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

async function recordHandover(session: Session, kind: 'share' | 'download', handed: Sample[]) {
  if (session.user.role !== 'client') return;
  const samples = handed.map(({ id, report }) => ({ id, version: report?.version ?? 0 }));
  const request = { requestId: session.ports.newId(), kind, samples };
  for (let failures = 0; !session.ended; await sleep(backoff(++failures))) {
    const error = await session.call(sampleCalls.recordHandover, request).catch(toAppError);
    if (!error?.retryable) return;
  }
}

/** Opens the share sheet. One report's text is its patient's mobile number. */
export async function shareReports(session: Session, samples: Sample[], plain: boolean) {
  const mobile = samples.length === 1 && samples[0]?.patientMobile;
  const files = await reportFiles(session, samples, plain);
  const shared = await session.ports.device.sharing.share(
    files,
    mobile ? formatMobile(mobile) : undefined
  );
  if (shared) recordHandover(session, 'share', samples);
  return shared;
}

/** Resolves to where they were saved, or null if the user backed out. */
export async function saveReports(session: Session, samples: Sample[], plain: boolean) {
  const place = await session.ports.device.sharing.save(await reportFiles(session, samples, plain));
  if (place) recordHandover(session, 'download', samples);
  return place;
}

/** Drops a client's copy of any report that is no longer current, for as long as this runs. */
export function dropStaleReports(session: Session): () => void {
  const store = samplesOf(session);
  const downloads = downloadsOf(session);
  async function sweep() {
    const copies = (await downloads.paths()).filter(
      path => parseMediaPath(path).purpose === 'report'
    );
    if (copies.length === 0 || !store.opened) return;
    const current = new Set(store.rows.all().flatMap(currentReportPaths));
    await Promise.allSettled(copies.filter(path => !current.has(path)).map(downloads.drop));
  }
  const stops = [store.hold(), store.updated.subscribe(sweep)];
  return () => stops.forEach(stop => stop());
}

/** Every version of a sample's report, newest first. Only staff can open the older ones. */
export async function reportVersions({ db }: Session, sampleId: string) {
  const { docs } = await getDocsFromServer(
    buildQuery(db, { collection: 'reports', where: [['sampleId', '==', sampleId]] })
  );
  return docs.map(it => readStored(reportSchema, it)).sort((a, b) => b.version - a.version);
}

export async function activeLetterhead({ db }: Session) {
  const { docs } = await getDocsFromServer(
    buildQuery(db, { collection: 'letterheads', orderBy: [['activeFrom', 'desc']], limit: 1 })
  );
  return docs[0] ? readStored(letterheadSchema, docs[0]) : null;
}
