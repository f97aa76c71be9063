import { getDocsFromServer } from 'firebase/firestore';

import type { InputOf } from '@/lib/contract';
import { reportCalls } from '@/lib/reports/contract';
import { letterheadSchema } from '@/lib/reports/report';
import { readStored } from '@/lib/stored';
import { buildQuery } from '@/services/live/build-query';
import type { Session } from '@/services/session/session';

export async function activeLetterhead({ db }: Session) {
  const { docs } = await getDocsFromServer(
    buildQuery(db, { collection: 'letterheads', orderBy: [['activeFrom', 'desc']], limit: 1 })
  );
  return docs[0] ? readStored(letterheadSchema, docs[0]) : null;
}

/** Resolves to the uploaded image with a specimen report that carries it. */
export const previewLetterhead = async ({ call }: Session, imagePath: string) => ({
  imagePath,
  ...(await call(reportCalls.previewLetterhead, { imagePath })),
});

export const activateLetterhead = (
  { call }: Session,
  previewed: InputOf<typeof reportCalls.activateLetterhead>
) => call(reportCalls.activateLetterhead, previewed);
