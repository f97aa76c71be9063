import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { tubeOfTest } from '@/lib/menu/tube';
import { isAskedFor } from '@/lib/samples/client-request';
import { openCriticals } from '@/lib/samples/critical';
import { deliveryOf, HANDOVER_LABELS, partsToSend } from '@/lib/samples/handovers';
import { isDropped, type OrderedTest } from '@/lib/samples/ordered-test';
import { partOfTest, type ReportPart } from '@/lib/samples/report-part';
import { REPORT_TO_FOLLOW, reportFollows } from '@/lib/samples/results';
import type { Sample } from '@/lib/samples/sample';
import { estimateFor } from '@/lib/samples/turnaround';
import { dotted } from '@/lib/text';
import { formatDue, formatSpan, formatWhen } from '@/lib/time';

import { because, type Line } from './line';
import { isWholeReport } from './report-lines';
import type { Standing } from './standing';

export const ifWorkBegins = ({ status, receivedAt }: Sample): string =>
  status === 'collected'
    ? 'if it arrives now'
    : `if it ${receivedAt === null ? 'arrives and ' : ''}is released now`;

/** "at 2:10 pm", "yesterday, 2:10 pm", "on 7 Jan, 2:10 pm" */
function at(time: number, now: number): string {
  const days = Math.abs(differenceInCalendarDays(now, time));
  return `${['at ', ''][days] ?? 'on '}${formatWhen(time, now)}`;
}

/** When a test's final result comes, for the middle of a sentence. */
function outlook(test: OrderedTest, { sample, late, now, lab }: Standing): string {
  const { dueAt } = test;
  if (late.includes(test))
    return dueAt ? `${formatSpan(now - dueAt)} late` : 'taking longer than usual';
  if (sample.status === 'received')
    return dueAt ? `by ${formatDue(dueAt, now)}` : 'under way, with no time given';
  const estimate = lab && estimateFor(test, sample, now, lab);
  if (estimate && estimate > now) return `by ${formatDue(estimate, now)} ${ifWorkBegins(sample)}`;
  return `waiting for the ${sample.status === 'on_hold' ? 'hold to be released' : 'sample'}`;
}

function rejection({ reason, redrawId }: OrderedTest, open: boolean, sample: Sample): Line {
  const text = because('Rejected', reason);
  if (open) return { text, tone: 'bad' };
  const as = sample.replacedBy?.id === redrawId ? ` as ${sample.replacedBy.code}` : '';
  return { text: dotted(text, redrawId ? `re-collected${as}` : 'dealt with'), tone: 'neutral' };
}

function lineOf(test: OrderedTest, part: ReportPart | null, standing: Standing): Line {
  const { sample, late, toRedraw, now } = standing;
  switch (test.state) {
    case 'cancelled':
      return { text: because('Cancelled', test.reason), tone: 'neutral' };
    case 'rejected':
      return rejection(test, toRedraw.includes(test), sample);
    case 'withdrawn':
      return { text: because('Withdrawn', part?.withdrawnReason), tone: 'bad' };
    case 'ready': {
      const readyAt = test.readyAt ?? sample.updatedAt;
      return part?.correctedReason && part.publishedAt > readyAt
        ? { text: `Ready again ${at(part.publishedAt, now)}, after a correction`, tone: 'info' }
        : { text: `Ready ${at(readyAt, now)}`, tone: 'good' };
    }
  }
  const when = outlook(test, standing);
  if (reportFollows(test) && sample.status === 'received') {
    const isLate = late.includes(test);
    const what =
      test.state === 'preliminary' ? 'Preliminary out · final report to follow' : REPORT_TO_FOLLOW;
    return { text: dotted(what, isLate && when), tone: isLate ? 'warning' : 'info' };
  }
  const text =
    test.state === 'preliminary'
      ? `Preliminary out · final ${when}`
      : when.replace(/^./, letter => letter.toUpperCase());
  return { text, tone: late.includes(test) ? 'warning' : 'neutral' };
}

/** Whether this part has reached the patient. For a whole report, the headline says that. */
function sending(sample: Sample, part: ReportPart): string | false {
  if (isWholeReport(sample, part)) return false;
  const { state, handover } = deliveryOf(part, sample.patientMobile);
  if (state === 'done') return HANDOVER_LABELS[handover.kind].toLowerCase();
  return sample.toSend && partsToSend(sample).includes(part) && 'to send';
}

/** One test's row on Sample Detail. */
export function describeTest(test: OrderedTest, standing: Standing) {
  const { sample, now } = standing;
  const { code, name, addedAt } = test;
  const part = partOfTest(sample, code);
  const viewable = part !== null && !part.withdrawnReason && !isDropped(test);
  const tube = tubeOfTest(test);
  const line = lineOf(test, part, standing);
  const critical: Line = { text: dotted('Critical result', line.text), tone: 'bad' };
  return {
    code,
    name,
    cap: tube.cap,
    viewable,
    line: openCriticals(sample).some(it => it.testCode === code) ? critical : line,
    notes: dotted(
      tube.name ?? (test.sampleType || 'Tube not stated'),
      addedAt !== null && `added ${at(addedAt, now)}`,
      viewable && sending(sample, part),
      isAskedFor(sample, 'cancel', code) && 'asked to cancel'
    ),
  };
}
