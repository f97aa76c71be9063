import { audit } from '@/functions/core/audit';
import { db, serverTime } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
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

export const previewLetterhead: Work<typeof reportCalls.previewLetterhead> = async (
  { imagePath },
  actor
) => {
  const image = await readBytes(await ownUpload(imagePath, 'letterhead', actor));
  await checkLetterhead(image);
  const preview = await stampLetterhead(await specimenReport(), image);
  return { previewPath: await storeFile('letterhead', actor.id, preview, MIME.pdf) };
};

export const activateLetterhead: Work<typeof reportCalls.activateLetterhead> = async (
  { imagePath, previewPath },
  actor
) => {
  const ref = db.collection('letterheads').doc(parseMediaPath(imagePath).fileId);
  if ((await ref.get()).exists) return;
  await ownUpload(previewPath, 'letterhead', actor);
  await checkLetterhead(await readBytes(await ownUpload(imagePath, 'letterhead', actor)));

  await actor.transact([], async tx => {
    tx.create(ref, { imagePath, previewPath, activeFrom: serverTime() });
    claimFile(tx, imagePath, null);
    claimFile(tx, previewPath, null);
    audit(tx, {
      actorId: actor.id,
      subject: 'letterhead',
      targetId: ref.id,
      summary: 'Changed the letterhead',
    });
  });
};
