import { compact } from 'es-toolkit/array/compact';

import { legalMoves } from '@/lib/samples/moves';
import { isOpen, namesOf, type OrderedTest } from '@/lib/samples/ordered-test';
import type { ProblemMove } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/samples/sample';

export const allowsMove = ({ status, tests }: Sample, move: ProblemMove) =>
  legalMoves(status).includes(move) && (move === 'hold' || tests.some(isOpen));

const isReady = (test: OrderedTest) => test.state === 'ready';

/** A test with its final result is never rejected, so such a sample cannot be rejected whole. */
export const keepsResults = ({ tests }: Sample) => tests.some(isReady);

/** What an agent should know before rejecting the tests with these codes. */
export function rejectionNotes({ tests }: Sample, codes: string[]): string[] {
  const about = (words: string, fits: (test: OrderedTest) => boolean) =>
    tests.some(fits) && `${words}: ${namesOf(tests.filter(fits))}`;
  return compact([
    about('These go on', test => isOpen(test) && !codes.includes(test.code)),
    about('These have results, and stay', isReady),
    about(
      'The preliminary report is withdrawn too',
      test => test.state === 'preliminary' && codes.includes(test.code)
    ),
  ]);
}
