import { db, toStored, type Writer } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { fileRef, readBytes, storeFile } from '@/functions/media/files';
import { prepareLetterhead } from '@/functions/pdf/letterhead-image';
import { readReport } from '@/functions/pdf/read-report';
import { stampSurveyed } from '@/functions/pdf/stamp-letterhead';
import { changeSample, hasHandled, sampleNotFound } from '@/functions/samples/change-samples';
import { readSamples } from '@/functions/samples/records';
import { updateReportAccess } from '@/functions/samples/report-access';
import type { reportCalls } from '@/lib/contract/reports';
import { MIME } from '@/lib/media/file-types';
import { parseMediaPath } from '@/lib/media/paths';
import { publishReport } from '@/lib/samples/report-changes';
import { reportSchema } from '@/lib/schemas/report';
import type { Sample } from '@/lib/schemas/sample';

import { activeLetterhead } from './letterhead';
import { findDoubt } from './match';
import { alreadyUsed, ownUpload } from './own-upload';

export function writeReport(writer: Writer, before: Sample, after: Sample) {
  const { id: sampleId, clientAccountId, report } = after;
  const id = `${sampleId}_${report?.version}`;
  const record = reportSchema.parse({ ...report, id, sampleId, clientAccountId });
  writer.create(db.collection('reports').doc(id), toStored(record));
  updateReportAccess(writer, before, after);
}

/** Nothing that a client can see changes before the one transaction at the end. */
export const publish: Handler<typeof reportCalls.publish> = async (input, caller) => {
  const { sampleId, path } = input;
  // An upload is published once, so its id also tells a repeated request from a new one.
  const requestId = parseMediaPath(path).fileId;
  const sample = (await readSamples(db, [sampleId])).get(sampleId);
  if (!sample) throw sampleNotFound();
  if (hasHandled(sample, requestId)) return { doubt: null };

  const draft = { ...input, plainPath: path, letterheadPath: path, confirmedByAgent: false };
  // A dry run, to refuse before the slow work.
  publishReport(sample, draft, Date.now());

  const [pdf, letterhead] = await Promise.all([
    ownUpload(path, 'report', caller).then(readBytes),
    activeLetterhead(),
  ]);
  const { survey, text } = await readReport(pdf);
  const doubt = await findDoubt(text, sample.code);
  if (doubt && !input.confirmed) return { doubt };

  const letterheadPath = letterhead
    ? await storeFile(
        'report',
        caller.id,
        await stampSurveyed(survey, await prepareLetterhead(letterhead)),
        MIME.pdf
      )
    : path;
  await changeSample(sampleId, {
    requestId,
    caller,
    async decide(current, now, tx) {
      // Checked again here, so that one upload can never become two patients' reports.
      const upload = await tx.get(fileRef(path));
      if (upload.get('state') !== 'ready' || !upload.get('expiresAt')) throw alreadyUsed();
      return publishReport(
        current,
        { ...draft, letterheadPath, confirmedByAgent: doubt !== null },
        now
      );
    },
    alsoWrite: writeReport,
  });
  return { doubt: null };
};
