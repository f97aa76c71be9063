import { narrowedByTests, type Candidate } from '@/lib/reports/batch';
import { firstChoice } from '@/lib/reports/choice';
import { questionOfTests, testsRead, type Reading } from '@/lib/reports/reading';
import { isDropped, namesOf, testsWithCodes } from '@/lib/samples/ordered-test';
import { currentParts, partOfTest } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { whichSample } from './asks';
import {
  examinedKey,
  reasonOr,
  replyTo,
  stampFor,
  type Facts,
  type Pdf,
  type Steps,
} from './facts';
import {
  CORRECTED,
  hasPublished,
  notPublished,
  publishingSteps,
  type Proposal,
} from './publishing';
import { isLater, isRetracted, since, stampOfPart, stampsOf, voids } from './stamps';

function propose(
  facts: Facts,
  sample: Sample,
  pdf: Pdf,
  read: Reading
): Proposal | { why: string } {
  const { message, heard, update } = facts;
  const named = testsRead(sample, read);
  const saidOf = (code: string) => stampsOf(heard, code).find(it => it.messageId === message.id);
  const sentAsPreliminary =
    message.item === 'preliminary-report' ||
    update.report === 'preliminary' ||
    named.some(test => saidOf(test.code)?.state === 'preliminary');
  const preliminary = sentAsPreliminary || read.preliminary;
  const isOut = currentParts(sample).some(
    part => part.plainPath.includes(pdf.hash) && part.preliminary === preliminary
  );
  if (isOut) return { why: notPublished('it is out already') };

  const { testCodes } = firstChoice(sample, { ...read, preliminary });
  const isClear = named.length > 0 && !named.some(isDropped) && preliminary === sentAsPreliminary;
  if (isClear && testCodes.length === 0) return { why: notPublished('the final report is out') };

  const state = preliminary ? 'preliminary' : (update.report ?? 'final');
  const time = update.report ? update.sentAt : null;
  const claims = testsWithCodes(sample, testCodes).map(test => {
    const stamp = saidOf(test.code) ?? stampFor(facts, { testCode: test.code, state, time });
    return {
      ...test,
      stamp,
      published: stampOfPart(heard, partOfTest(sample, test.code), test.code),
    };
  });
  const isOvertaken = claims.every(it => it.published && isLater(it.published, it.stamp));
  if (isClear && preliminary && isOvertaken) return { why: notPublished('a later one is out') };
  const corrects = claims.some(it => it.stamp.state === 'corrected');
  const replaced = claims.filter(it => it.state === 'ready' && !corrects);
  const takenBack = claims.filter(
    ({ code, stamp }) => isRetracted([...heard, stamp], code) || since(heard, stamp).some(voids)
  );
  const sentences = [
    !isClear && questionOfTests(sample, read),
    replaced.length > 0 && `It would replace the final report of ${namesOf(replaced)}.`,
    takenBack.length > 0 && `It may hold the result of ${namesOf(takenBack)} that was taken back.`,
  ];
  const question = sentences.filter(Boolean).join(' ') || null;
  const reason = corrects ? reasonOr(update.reason, CORRECTED) : null;
  return { testCodes, preliminary, reason, question, stamps: claims.map(it => it.stamp) };
}

/** For a PDF whose own text must say which tests it covers, as when staff publish many at once. */
export function* barePdfSteps(facts: Facts, pdf: Pdf): Steps {
  const { samples, label, message } = facts;
  const { path } = pdf;
  if (samples.some(it => hasPublished(it, pdf))) return;
  const candidates: Candidate[] = [];
  for (const sample of samples) {
    const examined = facts.examined.get(examinedKey(path, sample));
    if (examined === undefined) yield { do: 'examine', sample, path, original: path };
    if (!examined) return;
    candidates.push({ sample, ...examined });
  }

  const likely = narrowedByTests(candidates).map(it => it.sample);
  const codes = likely.map(it => it.code);
  const why = `${codes.join(' and ')} share a tube, and the tests in the PDF do not settle it.`;
  const ask = { ...whichSample(`this PDF of ${label} for`, why, codes), key: path, pdfPath: path };
  const chosen = samples.find(it => it.code === replyTo(message, path, 'sample')?.code);
  const [sample, rival] = chosen ? [chosen] : likely;
  if (!sample || rival) return yield { do: 'ask', ask };
  yield* publishingSteps(facts, sample, pdf, reading => propose(facts, sample, pdf, reading));
}
