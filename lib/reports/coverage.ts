import { isOpen, testsLeft, testsWithCodes, type OrderedTest } from '@/lib/samples/ordered-test';
import { holdsVersion, partOfTest, testsOfPart, versionOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

/** Whether the test has had its final result, even one that was withdrawn. */
export const hadFinal = (sample: Sample, { code }: OrderedTest) =>
  partOfTest(sample, code)?.preliminary === false;

/**
 * What a PDF on these tests would do to the sample's report. With no codes it covers every test
 * that is left. The Publish screen asks its questions from this, and the server checks the answers.
 */
export function coverageOf(sample: Sample, testCodes?: string[]) {
  const tests = testCodes ? testsWithCodes(sample, testCodes) : testsLeft(sample);
  const touched = sample.parts.filter(part => tests.some(it => part.testCodes.includes(it.code)));
  const replaced = touched.filter(part =>
    testsOfPart(sample, part).every(it => tests.includes(it))
  );
  return {
    tests,
    /** Covering these is a correction, unless their results are said to be unchanged. */
    again: tests.filter(test => hadFinal(sample, test)),
    /** The parts whose place it takes, since it covers all their tests. */
    replaced,
    /** The parts in use that share some tests with it, and hold others too. */
    overlapped: touched.filter(part => !replaced.includes(part) && !part.withdrawnReason),
    /** The tests that would still be open after it, if it is final. */
    stillOpen: sample.tests.filter(test => isOpen(test) && !tests.includes(test)),
  };
}

export type Coverage = ReturnType<typeof coverageOf>;

/** A withdrawn result is never taken as unchanged, nor is the part that staff came to correct. */
export const mustCorrect = ({ again, replaced, overlapped }: Coverage, corrects?: number | null) =>
  again.some(test => test.state !== 'ready') ||
  [...replaced, ...overlapped].some(part => holdsVersion(part, corrects ?? 0));

/** A part that holds a final result which is being corrected cannot stay in use. */
export const overlapFor = ({ again, overlapped }: Coverage, corrects: boolean) =>
  corrects && (again.length === 0 || overlapped.some(part => !part.preliminary))
    ? ('withdraw' as const)
    : ('keep' as const);

/** Whether a PDF that the agent has not seen bears on these tests. One on other tests does not. */
export const isOvertaken = (
  sample: Sample,
  { seenVersion, testCodes = sample.testCodes }: { seenVersion: number; testCodes?: string[] }
) =>
  seenVersion > versionOf(sample) ||
  sample.parts.some(
    part => part.version > seenVersion && part.testCodes.some(code => testCodes.includes(code))
  );
