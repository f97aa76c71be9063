import type { Transaction } from 'firebase-admin/firestore';

import { db, toStored, type Writer } from '@/functions/core/firestore';
import { toHttpsError, type EagerHandler, type Handler } from '@/functions/core/serve';
import { fileGone, fileRef } from '@/functions/media/files';
import { changeSample, hasHandled, sampleNotFound } from '@/functions/samples/change-samples';
import { readSamples } from '@/functions/samples/records';
import { updateReportAccess } from '@/functions/samples/report-access';
import { toRefusal, type Refusal } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import { parseMediaPath } from '@/lib/media/paths';
import { publishReport } from '@/lib/reports/changes';
import type { reportCalls } from '@/lib/reports/contract';
import { reportSchema } from '@/lib/reports/report';
import type { Sample } from '@/lib/samples/sample';

import { findDoubt } from './match';
import { alreadyUsed } from './own-upload';
import { findUpload, forgetPrepared, prepareUpload } from './prepare';

export function writeReport(writer: Writer, before: Sample, after: Sample) {
  const { id: sampleId, clientAccountId, report } = after;
  const id = `${sampleId}_${report?.version}`;
  const record = reportSchema.parse({ ...report, id, sampleId, clientAccountId });
  writer.create(db.collection('reports').doc(id), toStored(record));
  updateReportAccess(writer, before, after);
}

/** Read in the transaction, so that one upload can never become two patients' reports. */
async function checkUnclaimed(tx: Transaction, path: string) {
  const [upload] = await tx.getAll(fileRef(path), { fieldMask: ['state', 'expiresAt'] });
  if (upload?.get('state') !== 'ready' || !upload.get('expiresAt')) throw alreadyUsed();
  if (upload.get('expiresAt').toMillis() < Date.now()) throw fileGone();
}

/** An upload is published once, so its id also tells a repeated request from a new one. */
const requestIdOf = (path: string) => parseMediaPath(path).fileId;

/** Nothing that a client can see changes before the one transaction at the end. */
const tryToPublish: EagerHandler<typeof reportCalls.publish> = async (input, checking) => {
  const { sampleId, path } = input;
  const requestId = requestIdOf(path);
  const [caller, samples, upload] = await Promise.all([
    checking,
    readSamples(db, [sampleId]),
    findUpload(path),
  ]);
  const sample = samples.get(sampleId);
  if (!sample) throw sampleNotFound();
  if (hasHandled(sample, requestId)) return { doubt: null };

  const draft = { ...input, plainPath: path, letterheadPath: path, confirmedByAgent: false };
  // A dry run, to refuse before the slow work.
  publishReport(sample, draft, Date.now());

  const { text, letterheadPath, keep } = await prepareUpload(upload, caller);
  let doubt: string | null = null;
  const { changed } = await changeSample(sampleId, {
    requestId,
    caller,
    async decide(current, now, tx) {
      [doubt] = await Promise.all([findDoubt(text, current.code), checkUnclaimed(tx, path)]);
      if (doubt && !input.confirmed) return null;
      return publishReport(
        current,
        { ...draft, letterheadPath, confirmedByAgent: doubt !== null },
        now
      );
    },
    alsoWrite(tx, before, after) {
      writeReport(tx, before, after);
      forgetPrepared(tx, path);
    },
  });
  if (changed) return { doubt: null };
  await keep();
  return { doubt };
};

export const publish: EagerHandler<typeof reportCalls.publish> = (input, caller) =>
  tryToPublish(input, caller).catch(async error => {
    // A repeat can be overtaken by its own first try, which then holds the upload.
    const sample = (await readSamples(db, [input.sampleId])).get(input.sampleId);
    if (!sample || !hasHandled(sample, requestIdOf(input.path))) throw error;
    return { doubt: null };
  });

export const publishMany: Handler<typeof reportCalls.publishMany> = ({ reports }, caller) =>
  Promise.all(
    reports.map(report =>
      publish(report, caller).then(
        ({ doubt }) => (doubt ? toRefusal(new AppError('conflict', doubt)) : null),
        error => toHttpsError(error, { userId: caller.id }).details as Refusal
      )
    )
  );
