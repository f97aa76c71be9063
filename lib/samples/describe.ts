import { dotted, safeFileName } from '@/lib/text';
import { formatSpan, formatWhen } from '@/lib/time';
import type { Tone } from '@/lib/tone';

import { deliveryOf, HANDOVER_LABELS, reachesPatient } from './handovers';
import { reportOf, type Handover } from './report-part';
import type { Sample } from './sample';
import { expectedAt, timeLeft } from './turnaround';

export interface Line {
  text: string;
  tone: Tone;
  /** Who did what the text tells. A screen adds their name. */
  actorId?: string;
}

/** "Version 1 was printed" */
export const whatLeft = ({ version, kind }: Handover): string =>
  `Version ${version} was ${HANDOVER_LABELS[kind].toLowerCase()}`;

/** "Sent by Priya Sharma", or "Sent" while the name loads. */
export const doneBy = (what: string, name: string): string => (name ? `${what} by ${name}` : what);

function reportLine(sample: Sample): Line {
  const report = reportOf(sample);
  if (!report) return { text: 'Report ready', tone: 'good' };
  const { state, handover } = deliveryOf(report, sample.patientMobile);
  switch (state) {
    case 'withdrawn':
    case 'recalled':
      return {
        text: dotted(report.withdrawnReason, handover ? whatLeft(handover) : 'Awaiting correction'),
        tone: 'bad',
      };
    case 'outdated':
      return { text: `${whatLeft(handover)}; send the corrected report`, tone: 'warning' };
    case 'wrong_mobile':
      return { text: 'Mobile corrected; send the report again', tone: 'warning' };
  }
  const tone = state === 'done' ? 'good' : 'info';
  if (!handover) return { text: 'To send', tone };
  const text = HANDOVER_LABELS[handover.kind];
  return reachesPatient(handover)
    ? { text, tone, actorId: handover.actorId }
    : { text: `${text}, not sent`, tone };
}

/** The one line about a sample that matters now. */
export function headline(sample: Sample, now: number): Line {
  const late = sample.lateAt !== null && sample.lateAt <= now;
  const due = expectedAt(sample);
  const when = due && formatWhen(due, now);
  switch (sample.status) {
    case 'collected':
      return late
        ? { text: 'Not arrived a day after collection', tone: 'warning' }
        : { text: 'On its way to the lab', tone: 'neutral' };
    case 'received':
      return late
        ? { text: when ? `Overdue since ${when}` : 'Taking longer than usual', tone: 'warning' }
        : { text: when ? `Expected by ${when}` : 'Being tested', tone: 'info' };
    case 'on_hold':
      return { text: sample.statusReason ?? 'On hold', tone: 'warning' };
    case 'rejected': {
      const ending = sample.replacedBy ? `re-collected as ${sample.replacedBy.code}` : 'dealt with';
      const text = dotted(sample.statusReason, sample.resolved && ending);
      return { text, tone: sample.resolved ? 'neutral' : 'bad' };
    }
    case 'report_ready':
      return reportLine(sample);
  }
}

/** When to expect the report of a sample that has none yet. */
export function reportOutlook(sample: Sample, now: number): string {
  const left = timeLeft(sample);
  if (left === null) return 'The laboratory has not given a time for these tests';
  if (sample.status === 'received') return headline(sample, now).text;
  const start = sample.receivedAt ? 'the hold is released' : 'it reaches the lab';
  return `${left > 0 ? `About ${formatSpan(left)}` : 'Soon'} after ${start}`;
}

/** "Thyroid Profile · Vitamin D · +2" */
export function testSummary({ tests, testCodes }: Sample, shown = 2): string {
  const names = tests.length > 0 ? tests.map(test => test.name) : testCodes;
  return dotted(...names.slice(0, shown), names.length > shown && `+${names.length - shown}`);
}

/** How many of collected, received and report ready lie behind the sample. */
export const stepsDone = ({ status, receivedAt }: Sample): number =>
  status === 'report_ready' ? 3 : status === 'received' || receivedAt ? 2 : 1;

export function reportFileName(sample: Sample, version: number, plain: boolean): string {
  const parts = [
    safeFileName(sample.patientName, 45),
    sample.code.replace(/\//g, '-'),
    version > 1 && `v${version}`,
    plain && 'plain',
  ];
  return `${parts.filter(Boolean).join(' ')}.pdf`;
}
