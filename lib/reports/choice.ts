import { codesOf, isDropped, namesOf, testsLeft } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';
import { countOf } from '@/lib/text';

import { coverageOf, hadFinal, mustCorrect, overlapFor } from './coverage';
import { expectedTests, expectsCorrection, sharesTube, testsRead, type Reading } from './reading';

/** What the agent says of a PDF. `Publication` explains each, and null is a question still open. */
export interface Choice {
  testCodes: string[];
  preliminary: boolean;
  corrects: number | null;
  unchanged: boolean | null;
  overlap: 'keep' | 'withdraw' | null;
}

/** What is ticked to begin with: the tests that the PDF names, or else those that are awaited. */
export function firstChoice(
  sample: Sample,
  reading: Reading | null,
  corrects: number | null = null
): Choice {
  const named = reading ? testsRead(sample, reading) : [];
  const preliminary = reading?.preliminary ?? false;
  const isRead = named.length > 0 || (reading && sharesTube(sample));
  const tests = (isRead ? named : expectedTests(sample, corrects)).filter(
    // An interim report often repeats results that are already final.
    test => !isDropped(test) && !(preliminary && hadFinal(sample, test))
  );
  const unchanged = expectsCorrection(sample, corrects) ? false : null;
  return { testCodes: codesOf(tests), preliminary, corrects, unchanged, overlap: null };
}

const WORDS = {
  whole: { verb: 'Publish', done: 'Report published' },
  part: { verb: 'Publish part', done: 'Part report published' },
  last: { verb: 'Publish', done: 'Last part published' },
  preliminary: { verb: 'Publish preliminary', done: 'Preliminary report published' },
  correction: { verb: 'Publish correction', done: 'Corrected report published' },
  repeat: { verb: 'Publish again', done: 'Report issued again' },
};

/** What publishing would do with this choice, what must still be asked, and the words for both. */
export function planOf(sample: Sample, choice: Choice) {
  const left = testsLeft(sample);
  const ticked = codesOf(left).filter(code => choice.testCodes.includes(code));
  const coverage = coverageOf(sample, ticked);
  const { tests, again, overlapped, stillOpen } = coverage;
  const forced = mustCorrect(coverage, choice.corrects);
  const asksUnchanged = again.length > 0 && !forced && !choice.preliminary;
  const corrects = forced || (asksUnchanged && choice.unchanged === false);
  const undecided = asksUnchanged && choice.unchanged === null;
  const overlap = overlapped.length > 0 && !undecided ? overlapFor(coverage, corrects) : null;

  function kindOf(): keyof typeof WORDS {
    if (corrects) return 'correction';
    if (choice.preliminary) return 'preliminary';
    if (tests.length > 0 && again.length === tests.length) return 'repeat';
    if (stillOpen.length > 0) return 'part';
    return tests.length < left.length ? 'last' : 'whole';
  }

  function whatIsMissing(): string | null {
    if (tests.length === 0) return 'Tick at least one test.';
    if (choice.preliminary && again.length > 0) {
      return `A preliminary report cannot replace the final one of ${namesOf(again)}.`;
    }
    if (undecided) return 'Say whether the earlier results are unchanged or corrected.';
    return overlap && overlap !== choice.overlap
      ? 'Confirm what becomes of the earlier PDF.'
      : null;
  }

  const lost = (overlap === 'withdraw' ? left : []).filter(
    test => !tests.includes(test) && overlapped.some(part => part.testCodes.includes(test.code))
  );
  const owed = new Set([...stillOpen, ...lost, ...(choice.preliminary ? tests : [])]).size;
  const covers = left.length > 1 ? `Covers ${tests.length} of ${left.length} tests. ` : '';
  const after = owed ? `${countOf(owed, 'final result')} still to come.` : 'Nothing more to come.';
  const kind = kindOf();
  return {
    ...coverage,
    ...WORDS[kind],
    kind,
    asksUnchanged,
    corrects,
    overlap,
    missing: whatIsMissing(),
    outcome: covers + after,
  };
}
