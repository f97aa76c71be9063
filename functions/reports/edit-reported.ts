import type { Work } from '@/functions/core/operation';
import { readBytes, readyFile } from '@/functions/media/files';
import { readReport } from '@/functions/pdf/read-report';
import { editSample, readTube } from '@/functions/samples/edit';
import { AppError } from '@/lib/errors';
import type { reportCalls } from '@/lib/reports/contract';
import type { Question } from '@/lib/reports/patient-check/doubt';
import { NO_LONGER_MATCHES } from '@/lib/samples/reasons';
import { currentParts } from '@/lib/samples/report-part';

import { fewAtOnce } from './prepare';
import { evidenceIn, questionAbout } from './question';

/** Nothing of a report's text is kept once it is published, so the PDF is read again. */
export async function evidenceInPublished(path: string) {
  const { pages } = await fewAtOnce(() => readyFile(path).then(readBytes).then(readReport));
  return evidenceIn(pages);
}

export const editReported: Work<typeof reportCalls.editReported> = async (input, actor) => {
  const { sampleId, answer, earlierAnswers = [] } = input;
  const answers = answer ? [answer, ...earlierAnswers] : [];
  const tube = await readTube(sampleId, actor);
  const [first] = tube.flatMap(sample => sample.parts);
  if (!first) throw new AppError('invalid', `${tube[0]?.code} has no report.`);
  const paths = tube.flatMap(currentParts).map(part => part.plainPath);
  const evidences = await Promise.all(paths.map(evidenceInPublished));

  const doubts = new Map<string, Question>();
  const undecided = await editSample(input, actor, tube, (edited, { plainPath }) => {
    const evidence = evidences[paths.indexOf(plainPath)];
    if (!evidence) throw new AppError('conflict');
    const doubt = questionAbout(plainPath, evidence, edited);
    if (!doubt) return 'fits';
    doubts.set(plainPath, doubt);
    return answers.find(it => it.key === doubt.key)?.choice ?? 'undecided';
  });
  const path = (undecided ?? first).plainPath;
  const withdrawn =
    answers.some(it => it.choice === 'withdraw') &&
    (await readTube(sampleId, actor))
      .flatMap(sample => sample.parts)
      .some(part => part.withdrawnReason === NO_LONGER_MATCHES);
  return { path, doubt: (undecided && doubts.get(path)) ?? null, withdrawn };
};
