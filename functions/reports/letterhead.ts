import { audit } from '@/functions/core/audit';
import { db, serverTime } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { claimFile, readBytes, readyFile, storeFile } from '@/functions/media/files';
import { checkLetterhead } from '@/functions/pdf/letterhead-image';
import { specimenReport } from '@/functions/pdf/specimen-report';
import { stampLetterhead } from '@/functions/pdf/stamp-letterhead';
import { MIME } from '@/lib/media/file-types';
import { parseMediaPath } from '@/lib/media/paths';
import type { reportCalls } from '@/lib/reports/contract';

import { ownUpload } from './own-upload';

export async function activeLetterheadPath(): Promise<string | null> {
  const { docs } = await db.collection('letterheads').orderBy('activeFrom', 'desc').limit(1).get();
  return docs[0]?.get('imagePath') ?? null;
}

/** A path never holds another file, so the last image can stay in memory. */
let lastUsed: { path: string; image: Buffer } | null = null;

export async function letterheadAt(path: string): Promise<Buffer> {
  if (lastUsed?.path !== path) lastUsed = { path, image: await readBytes(await readyFile(path)) };
  return lastUsed.image;
}

export const previewLetterhead: Handler<typeof reportCalls.previewLetterhead> = async (
  { imagePath },
  caller
) => {
  const image = await readBytes(await ownUpload(imagePath, 'letterhead', caller));
  await checkLetterhead(image);
  const preview = await stampLetterhead(await specimenReport(), image);
  return { previewPath: await storeFile('letterhead', caller.id, preview, MIME.pdf) };
};

export const activateLetterhead: Handler<typeof reportCalls.activateLetterhead> = async (
  { imagePath, previewPath },
  caller
) => {
  const ref = db.collection('letterheads').doc(parseMediaPath(imagePath).fileId);
  if ((await ref.get()).exists) return;
  await ownUpload(previewPath, 'letterhead', caller);
  await checkLetterhead(await readBytes(await ownUpload(imagePath, 'letterhead', caller)));

  const batch = db.batch();
  batch.create(ref, { imagePath, previewPath, activeFrom: serverTime() });
  claimFile(batch, imagePath, null);
  claimFile(batch, previewPath, null);
  audit(batch, {
    actorId: caller.id,
    subject: 'letterhead',
    targetId: ref.id,
    summary: 'Changed the letterhead',
  });
  await batch.commit();
};
