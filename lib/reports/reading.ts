import {
  codesOf,
  isDropped,
  isOpen,
  namesOf,
  testsLeft,
  type OrderedTest,
} from '@/lib/samples/ordered-test';
import { partHolding, testsOfPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { coverageOf, hadFinal } from './coverage';

/** What a PDF's own text says of one sample's tests. */
export interface Reading {
  /** Those that it gives a result for. */
  testCodes: string[];
  preliminary: boolean;
}

/** Another sample has the same label on its tube, so only the tests say whose a PDF is. */
export const sharesTube = ({ tubeLabel, followOnIds }: Sample) =>
  tubeLabel !== null || followOnIds.length > 0;

/** The tests that a PDF is awaited for: those of the part that it corrects, or the open ones. */
export function expectedTests(sample: Sample, corrects?: number | null): OrderedTest[] {
  const part = partHolding(sample, corrects);
  const tests = part ? testsOfPart(sample, part) : sample.tests.filter(isOpen);
  return tests.length > 0 ? tests : testsLeft(sample);
}

/** Whether the PDF that is awaited can only be a correction. */
export const expectsCorrection = (sample: Sample, corrects?: number | null) =>
  Boolean(corrects) || expectedTests(sample).every(test => hadFinal(sample, test));

/** The tests that a PDF seems to cover. A sample's only test need not be named. */
export function testsRead(sample: Sample, { testCodes }: Reading): OrderedTest[] {
  const named = sample.tests.filter(test => testCodes.includes(test.code));
  const left = testsLeft(sample);
  return named.length === 0 && left.length === 1 && !sharesTube(sample) ? left : named;
}

/** Why the agent must say what a PDF covers, or null if it is plainly the one that is awaited. */
export function questionOfTests(sample: Sample, reading: Reading, corrects?: number | null) {
  const named = testsRead(sample, reading);
  const expected = expectedTests(sample, corrects);
  const covered = named.filter(test => !isDropped(test));
  const { again, overlapped } = coverageOf(sample, codesOf(covered));
  const repeated = again.filter(
    it => !expected.includes(it) || !expectsCorrection(sample, corrects)
  );
  const about = (tests: OrderedTest[], sentence: (names: string) => string) =>
    tests.length > 0 && sentence(tests.length > 3 ? `${tests.length} tests` : namesOf(tests));

  const sentences = [
    reading.preliminary && 'This PDF says that it is not final.',
    named.length === 0
      ? `No test of ${sample.code} could be read in this PDF.`
      : about(
          expected.filter(test => !named.includes(test)),
          names => `No result was found for ${names}.`
        ),
    named.length === 0 && sharesTube(sample) && 'It may be for another sample from the same tube.',
    about(named.filter(isDropped), names => `It has a result for ${names}, no longer on order.`),
    about(repeated, names => `It covers ${names} again.`),
    about(
      covered.filter(test => !expected.includes(test) && !again.includes(test)),
      names => `It also covers ${names}.`
    ),
    overlapped.length > 0 && 'It covers only some tests of an earlier PDF.',
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
