import { isVoided, testsToRedraw } from '@/lib/samples/ordered-test';
import { testsOfPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

export type NextStep = 'receive' | 'release' | 'publish' | 'correct' | 'view' | 'redraw';

/** A withdrawn final report that tests are still waiting on. A preliminary one is just followed. */
export const partToCorrect = (sample: Sample) =>
  sample.parts.find(
    part => part.withdrawnReason && !part.preliminary && testsOfPart(sample, part).length > 0
  );

/** What staff usually do with a sample next. */
export function nextStep(sample: Sample): NextStep | null {
  const { status } = sample;
  if (status === 'collected') return 'receive';
  if (status === 'on_hold') return 'release';
  if (status === 'rejected' || isVoided(sample))
    return testsToRedraw(sample).length > 0 ? 'redraw' : null;
  if (partToCorrect(sample)) return 'correct';
  return status === 'received' ? 'publish' : 'view';
}
