import type { Change } from './change';
import { codesOf, isOpen, testsWithCodes, type OrderedTest } from './ordered-test';
import type { Sample } from './sample';

export const REPORT_TO_FOLLOW = 'Report to follow';

/** The laboratory has its final result, but no PDF of that has been published. */
export const reportFollows = ({ state, resultAt }: OrderedTest) =>
  resultAt !== null && (state === 'pending' || state === 'preliminary');

/** Records that these open tests have their final results, or with null that they no longer do. */
export function noteResults(sample: Sample, codes: string[], at: number | null): Change | null {
  const changing = testsWithCodes(sample, codes).filter(
    test => isOpen(test) && (test.resultAt === null) !== (at === null)
  );
  if (changing.length === 0) return null;
  return {
    set: { tests: sample.tests.map(it => (changing.includes(it) ? { ...it, resultAt: at } : it)) },
    event: { kind: at === null ? 'retract_result' : 'result', testCodes: codesOf(changing) },
  };
}
