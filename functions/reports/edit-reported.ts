import { db } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import { readBytes, readyFile } from '@/functions/media/files';
import { readReport } from '@/functions/pdf/read-report';
import { sampleNotFound } from '@/functions/samples/change-samples';
import { editSample } from '@/functions/samples/edit';
import { readSamples } from '@/functions/samples/records';
import { AppError } from '@/lib/errors';
import type { reportCalls } from '@/lib/reports/contract';
import type { Question } from '@/lib/reports/patient-check/doubt';
import { reportOf } from '@/lib/samples/report-part';

import { fewAtOnce } from './prepare';
import { evidenceIn, questionAbout } from './question';

/** Nothing of a report's text is kept once it is published, so the PDF is read again. */
export async function evidenceInPublished(path: string) {
  const { pages } = await fewAtOnce(() => readyFile(path).then(readBytes).then(readReport));
  return evidenceIn(pages);
}

export const editReported: Work<typeof reportCalls.editReported> = async (input, actor) => {
  const { sampleId, answer } = input;
  const before = (await readSamples(db, [sampleId])).get(sampleId);
  if (!before || !actor.reaches(before.clientAccountId)) throw sampleNotFound();
  const path = reportOf(before)?.plainPath;
  if (!path) throw new AppError('invalid', `${before.code} has no report.`);
  const evidence = await evidenceInPublished(path);

  let doubt: Question | null = null;
  const { sample, undecided } = await editSample(input, actor, edited => {
    if (reportOf(edited)?.plainPath !== path) throw new AppError('conflict');
    doubt = questionAbout(path, evidence, edited);
    if (!doubt) return 'fits';
    return answer?.key === doubt.key ? answer.choice : 'undecided';
  });
  return { path, doubt: undecided ? doubt : null, withdrawn: sample.awaitsCorrection };
};
