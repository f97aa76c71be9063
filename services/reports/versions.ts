import { getDocsFromServer } from 'firebase/firestore';

import { reportSchema } from '@/lib/reports/report';
import { readStored } from '@/lib/stored';
import { buildQuery } from '@/services/live/build-query';
import type { Session } from '@/services/session/session';

/** Every version of a sample's report, newest first. Only staff can open the older ones. */
export async function reportVersions({ db }: Session, sampleId: string) {
  const { docs } = await getDocsFromServer(
    buildQuery(db, { collection: 'reports', where: [['sampleId', '==', sampleId]] })
  );
  return docs.map(it => readStored(reportSchema, it)).sort((a, b) => b.version - a.version);
}
