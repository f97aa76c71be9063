import { compact } from 'es-toolkit/array/compact';

import { stands } from '@/lib/samples/critical';
import { canMove } from '@/lib/samples/moves';
import { codesOf, isOpen, namesOf, type OrderedTest } from '@/lib/samples/ordered-test';
import type { ProblemMove } from '@/lib/samples/reasons';
import { partsShowing, testsOfPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

export const allowsMove = (sample: Sample, move: ProblemMove) =>
  canMove(sample, move) && (move === 'hold' || sample.tests.some(isOpen));

const isReady = (test: OrderedTest) => test.state === 'ready';

/** A test with its final result is never rejected, so such a sample cannot be rejected whole. */
export const keepsResults = ({ tests }: Sample) => tests.some(isReady);

/** What an agent should know before rejecting the tests with these codes. */
export function rejectionNotes(sample: Sample, codes: string[]): string[] {
  const { tests } = sample;
  const withdrawn = codesOf(partsShowing(sample, codes).flatMap(part => testsOfPart(sample, part)));
  const critical = sample.criticals.filter(stands).map(it => it.testCode);
  const about = (words: string, fits: (test: OrderedTest) => boolean) =>
    tests.some(fits) && `${words}: ${namesOf(tests.filter(fits))}`;
  return compact([
    about('Not rejected', test => isOpen(test) && !codes.includes(test.code)),
    about('Already reported, and kept', test => isReady(test) && !withdrawn.includes(test.code)),
    about('The report on these is withdrawn too', test => withdrawn.includes(test.code)),
    about(
      'The critical result stands until you retract it',
      test => codes.includes(test.code) && critical.includes(test.code)
    ),
  ]);
}
