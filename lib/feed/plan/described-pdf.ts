import { union } from 'es-toolkit/array/union';

import { hadFinal } from '@/lib/reports/coverage';
import { isDropped, namesOf } from '@/lib/samples/ordered-test';
import { partOfTest } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { reasonOr, type Facts, type Pdf, type Steps } from './facts';
import type { TestNews } from './mapping';
import { CORRECTED, hasPublished, notPublished, publishingSteps } from './publishing';
import { isLater, isRetracted, since, stampOfPart, voids } from './stamps';

/** Each of these results that is for this sample, beside the part that its test has now. */
const claimsOn = (sample: Sample, results: TestNews[], { heard }: Facts) =>
  results.flatMap(({ stamp, reason }) => {
    const test = sample.tests.find(it => it.code === stamp.testCode && !isDropped(it));
    const part = partOfTest(sample, stamp.testCode);
    const published = stampOfPart(heard, part, stamp.testCode);
    if (!test || (published && isLater(published, stamp))) return [];
    return { test, stamp, reason, part, isNewer: !published || isLater(stamp, published) };
  });

function* stepsOn(facts: Facts, sample: Sample, pdf: Pdf, results: TestNews[]): Steps {
  const own = results.filter(it => sample.testCodes.includes(it.test.code));
  if (own.length === 0 || hasPublished(sample, pdf)) return;
  const preliminary = own.some(it => it.stamp.state === 'preliminary');
  const claims = claimsOn(sample, own, facts).filter(
    it => !(preliminary && hadFinal(sample, it.test))
  );
  const standing = preliminary ? 'preliminary' : 'ready';
  if (claims.every(it => it.test.state === standing && it.part?.plainPath.includes(pdf.hash))) {
    const why = claims.length > 0 ? 'it is out already' : 'none of its tests is waiting for it';
    return yield { do: 'pass', why: notPublished(why) };
  }

  const correction = claims.find(it => it.stamp.state === 'corrected' && it.isNewer);
  const addsNothing = !correction && claims.every(it => it.test.state === 'ready');
  // It was printed again for a follow-on's sake.
  if (addsNothing && own.length < results.length) return;
  if (addsNothing && claims.every(it => !it.isNewer && it.part!.testCodes.length > own.length)) {
    return yield { do: 'pass', why: notPublished('a fuller one has the same results') };
  }

  const claimedBack = claims
    .filter(
      it => isRetracted(facts.heard, it.test.code) || (it.test.state === 'withdrawn' && !it.isNewer)
    )
    .map(it => it.test);
  const retracted = sample.tests.filter(it => isRetracted(facts.heard, it.code));
  yield* publishingSteps(facts, sample, pdf, reading => {
    // A PDF often repeats the results of tests that its message does not list.
    const takenBack = union(
      claimedBack,
      retracted.filter(it => reading.testCodes.includes(it.code))
    );
    return {
      testCodes: claims.map(it => it.test.code),
      preliminary: preliminary || reading.preliminary,
      reason: correction ? reasonOr(correction.reason, CORRECTED) : null,
      question:
        [
          reading.preliminary &&
            !preliminary &&
            'The results are final, but the PDF says that it is not.',
          addsNothing && 'It would replace a final report, and the message corrects nothing new.',
          takenBack.length > 0 &&
            `It may hold the result of ${namesOf(takenBack)} that was taken back.`,
        ]
          .filter(Boolean)
          .join(' ') || null,
    };
  });
}

/** For a PDF whose message says which results it holds. */
export function* describedPdfSteps(facts: Facts, pdf: Pdf, results: TestNews[]): Steps {
  if (results.some(it => since(facts.heard, it.stamp).some(voids))) {
    if (facts.samples.some(it => hasPublished(it, pdf))) return;
    return yield { do: 'pass', why: notPublished('a result in it was corrected or retracted') };
  }
  for (const sample of facts.samples) yield* stepsOn(facts, sample, pdf, results);
}
