import type { LabSettings } from '@/lib/laboratory/settings';
import { dotted } from '@/lib/text';

import { testsLeft, testsToRedraw } from './ordered-test';
import type { Sample } from './sample';
import { answerOf } from './words/answer';
import type { Line } from './words/line';
import { deskRowOf, rowOf } from './words/row';
import { labelOf, standingOf } from './words/standing';
import { stepsOf } from './words/steps';
import { describeTest } from './words/test-line';

/**
 * All that a sample says now, for every screen that shows one. Given the laboratory's settings, it
 * also estimates the times of a sample that is on its way or on hold.
 */
export function describeSample(sample: Sample, now: number, lab?: LabSettings) {
  const standing = standingOf(sample, now, lab);
  return {
    label: labelOf(sample),
    row: rowOf(standing),
    deskRow: deskRowOf(standing),
    answer: answerOf(standing),
    steps: stepsOf(standing),
    tests: sample.tests.map(test => describeTest(test, standing)),
    /** Rejected tests that have no new sample yet. */
    redraw: testsToRedraw(sample),
    /** Some results wait to be sent while the rest are still being worked on. */
    partToSend: sample.toSend && sample.status === 'received',
  };
}

export type SampleWords = ReturnType<typeof describeSample>;

/** Only `describeSample`'s row, for a client or for the Desk. A list draws many. */
export const describeRow = (sample: Sample, now: number, atDesk = false) =>
  (atDesk ? deskRowOf : rowOf)(standingOf(sample, now));

/** The one line about a sample that matters most now. */
export const headline = (sample: Sample, now: number): Line => describeRow(sample, now).line;

/** "Sent by Priya Sharma", or "Sent" while the name loads. */
export const doneBy = (what: string, name: string): string => (name ? `${what} by ${name}` : what);

/** "Thyroid Profile · Vitamin D · +2". Dropped tests are left out, unless there is no other. */
export function testSummary(sample: Sample, shown = 2): string {
  const tests = [testsLeft(sample), sample.tests].find(list => list.length > 0);
  return firstFew(tests?.map(test => test.name) ?? sample.testCodes, shown);
}

export const firstFew = (names: string[], shown = 2): string =>
  dotted(...names.slice(0, shown), names.length > shown && `+${names.length - shown}`);
