import { gunzipSync, gzipSync } from 'node:zlib';

import { FieldValue, GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import type { Writer } from '@/functions/core/firestore';
import type { CheckedActor, Work } from '@/functions/core/operation';
import { fileRef, readBytes, storeFile } from '@/functions/media/files';
import { prepareLetterhead } from '@/functions/pdf/letterhead-image';
import { readReport } from '@/functions/pdf/read-report';
import { stampSurveyed } from '@/functions/pdf/stamp-letterhead';
import { MIME } from '@/lib/media/file-types';
import type { reportCalls } from '@/lib/reports/contract';
import type { PageReading } from '@/lib/reports/patient-check/read-pages';

import { activeLetterheadPath, letterheadAt } from './letterhead';
import { ownUpload } from './own-upload';

interface Upload {
  path: string;
  record: DocumentSnapshot;
  imagePath: string | null;
}

/** An upload that has been read and stamped. It is not yet any sample's. */
interface Prepared {
  pages: PageReading[];
  letterheadPath: string;
  /** Notes the work on the upload's record, so that no later request repeats it. */
  keep(): Promise<void>;
}

/** Each file can take an engine's whole memory, and one request can bring many files. */
export const fewAtOnce = pLimit(4);
/** A record holds 1 MiB. A file with more text than this, packed, is read again. */
const MOST_TEXT_KEPT = 900_000;

async function readAndStamp({ path, record, imagePath }: Upload, actor: CheckedActor) {
  const [{ survey, pages }, letterhead] = await Promise.all([
    ownUpload(path, 'report', actor, record).then(readBytes).then(readReport),
    imagePath ? letterheadAt(imagePath).then(prepareLetterhead) : null,
  ]);
  const letterheadPath = letterhead
    ? await storeFile('report', actor.id, await stampSurveyed(survey, letterhead), MIME.pdf)
    : path;
  return { pages, letterheadPath };
}

/** An upload's record, and the letterhead that it would get now. */
export async function findUpload(path: string): Promise<Upload> {
  const [record, imagePath] = await Promise.all([fileRef(path).get(), activeLetterheadPath()]);
  return { path, record, imagePath };
}

/** The stamped copy is unclaimed like the upload, and younger, so it is never swept before it. */
export async function prepareUpload(upload: Upload, actor: CheckedActor): Promise<Prepared> {
  const { path, record, imagePath } = upload;
  const madeFor = [path, imagePath, actor.id].join(' ');
  const kept = record.get('prepared');
  if (kept?.madeFor === madeFor && kept.pages) {
    const pages = JSON.parse(gunzipSync(kept.pages).toString());
    return { pages, letterheadPath: kept.letterheadPath, keep: async () => {} };
  }

  const made = await fewAtOnce(readAndStamp, upload, actor);
  async function keep() {
    const prepared = { ...made, pages: gzipSync(JSON.stringify(made.pages)), madeFor };
    if (!record.updateTime || prepared.pages.length > MOST_TEXT_KEPT) return;
    await record.ref.update({ prepared }, { lastUpdateTime: record.updateTime }).catch(error => {
      // The upload was published or removed meanwhile.
      if (![GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code)) throw error;
    });
  }
  return { ...made, keep };
}

export const forgetPrepared = (writer: Writer, path: string) =>
  writer.update(fileRef(path), { prepared: FieldValue.delete() });

export const prepare: Work<typeof reportCalls.prepare> = async ({ path }, actor) =>
  (await prepareUpload(await findUpload(path), actor)).keep();
