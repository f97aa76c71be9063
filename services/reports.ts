import { getDocsFromServer } from 'firebase/firestore';

import { sleep } from '@/lib/backoff';
import { reportCalls, type PublishRequest } from '@/lib/contract/reports';
import { parseMediaPath } from '@/lib/media/paths';
import { currentReportPaths } from '@/lib/samples/report-changes';
import { letterheadSchema, reportSchema } from '@/lib/schemas/report';
import { readStored } from '@/lib/stored';

import { downloadsOf } from './downloads';
import { buildQuery } from './live/build-query';
import { samplesOf } from './samples';
import type { Session } from './session/session';
import type { Sending } from './uploads';

/** How long a tap waits for work already begun, whose answer a weak network may have lost. */
const PATIENCE = 4000;

/** Has the server read and stamp an upload while the agent looks at it, so that the tap is quick. */
export function draftReport({ call }: Session, { path, firstTry, sent }: Sending) {
  let tapped = false;
  const prepared = firstTry
    .then(arrived => (arrived && !tapped ? call(reportCalls.prepare, { path }) : undefined))
    // Publishing does whatever is left undone, and says why if it cannot.
    .catch(() => {});
  return {
    prepared,
    async publish(request: Omit<PublishRequest, 'path'>) {
      tapped = true;
      await Promise.race([prepared, sleep(PATIENCE)]).then(sent);
      return call(reportCalls.publish, { ...request, path });
    },
  };
}

export type ReportDraft = ReturnType<typeof draftReport>;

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
