import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { LabSettings } from '@/lib/laboratory/settings';
import { isVoided, testsLeft, testsToRedraw, type OrderedTest } from '@/lib/samples/ordered-test';
import { reportFollows } from '@/lib/samples/results';
import type { Sample } from '@/lib/samples/sample';
import { statusLabel } from '@/lib/samples/sample-event';
import { expectedAt, testLateAt } from '@/lib/samples/turnaround';
import { formatSpan, HOUR } from '@/lib/time';

/** Routine tests that are due this close together are awaited as one report. */
const ONE_REPORT = 4 * HOUR;

/** The rejected tests that nobody has dealt with. */
export function openRejections(sample: Sample): OrderedTest[] {
  if (sample.resolved) return [];
  const undrawn = testsToRedraw(sample);
  // A sample that changes account leaves its redraw behind, and its rejection opens again.
  return undrawn.length > 0 ? undrawn : sample.tests.filter(test => test.state === 'rejected');
}

/** Its status, unless that would mislead: a cancellation, an answer and a withdrawal have none. */
export function labelOf(sample: Sample): string {
  const { status, awaitsCorrection, tests } = sample;
  if (sample.holdAnswered) return 'Answered';
  if (status !== 'report_ready' || !awaitsCorrection) return statusLabel(sample);
  return tests.some(test => test.state === 'ready') ? 'Part withdrawn' : 'Withdrawn';
}

/** Where a sample's tests stand at this moment. All its words are made from this. */
export function standingOf(stored: Sample, now: number, lab?: LabSettings) {
  // With no report left to come, it reads as a rejected sample does.
  const sample: Sample = isVoided(stored) ? { ...stored, status: 'rejected' } : stored;
  const thatAre = (...states: OrderedTest['state'][]) =>
    sample.tests.filter(test => states.includes(test.state));
  const lateFrom = (test: OrderedTest) => testLateAt(test) ?? Infinity;
  const running = sample.status === 'received' ? thatAre('pending', 'preliminary') : [];
  const [late, inTime] = partition(sortBy(running, [lateFrom]), test => lateFrom(test) <= now);
  const [next] = inTime.flatMap(({ name, dueAt }) => (dueAt === null ? [] : [{ name, dueAt }]));
  const allBy = late.length === 0 ? expectedAt(sample) : null;
  const spread = next && allBy ? allBy - next.dueAt : Infinity;
  return {
    sample,
    now,
    lab,
    inPlay: testsLeft(sample),
    ready: thatAre('ready'),
    preliminary: thatAre('preliminary'),
    withdrawn: thatAre('withdrawn'),
    rejected: thatAre('rejected'),
    toRedraw: openRejections(sample),
    running,
    /** Testing is over, and only PDFs are awaited. */
    allTested: running.length > 0 && running.every(reportFollows),
    /** The most overdue first. */
    late,
    /** The first test that is promised and not yet late. */
    next,
    /** When the whole report is promised, while that promise can be believed. */
    allBy,
    /** The same, if one time is enough for all the tests. */
    togetherBy: spread <= (sample.urgent ? 0 : ONE_REPORT) ? allBy : null,
  };
}

export type Standing = ReturnType<typeof standingOf>;

/** "HbA1c is 40 min late", or null if no test is. */
export function lateness({ late, now }: Standing): string | null {
  const [first] = late;
  if (!first) return null;
  const span = first.dueAt && formatSpan(now - first.dueAt);
  const how = span ? `${span} late` : 'taking longer than usual';
  return late.length === 1
    ? `${first.name} is ${how}`
    : `${late.length} tests are ${span ? 'up to ' : ''}${how}`;
}
