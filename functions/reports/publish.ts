import { memoize } from 'es-toolkit/function/memoize';
import type { Transaction } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { toSafeError } from '@/functions/core/failures';
import { db, toStored, type Writer } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import { fileGone, fileRef } from '@/functions/media/files';
import { changeSample, sampleNotFound } from '@/functions/samples/change-samples';
import { readForRequest } from '@/functions/samples/records';
import { reportRef } from '@/functions/samples/report-files';
import { toRefusal, type ResultOf } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import { parseMediaPath } from '@/lib/media/paths';
import type { reportCalls } from '@/lib/reports/contract';
import { checkPublishable, publishReport, type Publication } from '@/lib/reports/publish';
import { expectedTests, questionOfTests, type Reading } from '@/lib/reports/reading';
import { reportSchema } from '@/lib/reports/report';
import { codesOf } from '@/lib/samples/ordered-test';
import { versionOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { alreadyUsed } from './own-upload';
import { findUpload, forgetPrepared, prepareUpload } from './prepare';
import { evidenceInUpload, questionAboutUpload } from './question';
import { readingFor } from './read-tests';

/** Records the PDF that the sample has just been given. */
export function writeReport(writer: Writer, sample: Sample) {
  const { id: sampleId, clientAccountId, parts } = sample;
  const ref = reportRef({ id: sampleId, version: versionOf(sample) });
  const record = reportSchema.parse({ ...parts.at(-1), id: ref.id, sampleId, clientAccountId });
  writer.create(ref, toStored(record));
}

/** Read in the transaction, so that one upload can never become two patients' reports. */
async function checkUnclaimed(tx: Transaction, path: string) {
  const [upload] = await tx.getAll(fileRef(path), { fieldMask: ['state', 'expiresAt'] });
  if (upload?.get('state') !== 'ready' || !upload.get('expiresAt')) throw alreadyUsed();
  if (upload.get('expiresAt').toMillis() < Date.now()) throw fileGone();
}

/** An upload is published once, so its id also tells a repeated request from a new one. */
const requestIdOf = (path: string) => parseMediaPath(path).fileId;

/** The tests to publish, or null if the request leaves open what the PDF does not make plain. */
function testsMeant(sample: Sample, request: Publication, reading: Reading | null) {
  const { testCodes, preliminary, corrects } = request;
  if (reading?.preliminary && preliminary === undefined) return null;
  if (testCodes || !reading) return testCodes ?? null;
  const question = questionOfTests(sample, { ...reading, preliminary: false }, corrects);
  return question ? null : codesOf(expectedTests(sample, corrects));
}

/** Nothing that a client can see changes before the one transaction at the end. */
const tryToPublish: Work<typeof reportCalls.publish> = async (input, actor) => {
  const { sampleId, path } = input;
  const requestId = requestIdOf(path);
  const [{ samples, handled }, upload] = await Promise.all([
    readForRequest(db, [sampleId], requestId),
    findUpload(path),
  ]);
  const sample = samples.get(sampleId);
  if (!sample || !actor.reaches(sample.clientAccountId)) throw sampleNotFound();
  if (handled.has(sampleId)) return { doubt: null };

  const draft = { ...input, plainPath: path, letterheadPath: path, confirmedByAgent: false };
  // A dry run, to refuse before the slow work.
  (input.testCodes ? publishReport : checkPublishable)(sample, draft, Date.now());

  const { pages, letterheadPath, keep } = await prepareUpload(upload, actor);
  const isSaid = input.testCodes && input.preliminary !== undefined;
  const reading = isSaid ? null : await readingFor(pages, sample);
  let questions: ResultOf<typeof reportCalls.publish> = { doubt: null };
  const { changed } = await changeSample(sampleId, {
    requestId,
    actor,
    async decide(current, now, tx) {
      const [evidence] = await Promise.all([
        evidenceInUpload(upload.record, pages),
        checkUnclaimed(tx, path),
      ]);
      checkPublishable(current, draft, now);
      const doubt = await questionAboutUpload(path, evidence, current);
      const testCodes = testsMeant(current, draft, reading);
      questions = { doubt, ...(!testCodes && reading && { reading }) };
      if (!testCodes || (doubt && doubt.key !== input.vouchedFor)) return null;
      return publishReport(
        current,
        { ...draft, testCodes, letterheadPath, confirmedByAgent: doubt !== null },
        now
      );
    },
    alsoWrite(tx, before, after) {
      if (versionOf(before) === versionOf(after)) return;
      writeReport(tx, after);
      forgetPrepared(tx, path);
    },
  });
  if (changed) return { doubt: null };
  await keep();
  return questions;
};

export const publish: Work<typeof reportCalls.publish> = (input, actor) =>
  tryToPublish(input, actor).catch(async error => {
    // A repeat can be overtaken by its own first try, which then holds the upload.
    const { handled } = await readForRequest(db, [input.sampleId], requestIdOf(input.path));
    if (!handled.has(input.sampleId)) throw error;
    return { doubt: null };
  });

const TESTS_UNCLEAR = 'Say which tests this PDF covers, and whether it is preliminary.';

export const publishMany: Work<typeof reportCalls.publishMany> = ({ reports }, actor) => {
  // The parts of one sample take turns, since their transactions would only fight over it.
  const turnsOf = memoize((_sampleId: string) => pLimit(1));
  return Promise.all(
    reports.map(report =>
      turnsOf(report.sampleId)(() => publish(report, actor)).then(
        ({ doubt, reading }) =>
          doubt || reading
            ? toRefusal(new AppError('conflict', doubt?.message ?? TESTS_UNCLEAR))
            : null,
        error => toRefusal(toSafeError(error, { actorId: actor.id }))
      )
    )
  );
};
