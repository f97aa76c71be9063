import { dotted, safeFileName } from '@/lib/text';
import { formatSpan, formatWhen } from '@/lib/time';
import type { Tone } from '@/lib/tone';

import type { Sample } from './sample';
import { expectedAt, timeLeft } from './turnaround';

export interface Line {
  text: string;
  tone: Tone;
}

function reportLine({ report, attention }: Sample): Line {
  if (report?.withdrawnReason) return { text: 'Withdrawn; a corrected one is coming', tone: 'bad' };
  if (attention === 'resend') {
    const text = `Version ${report?.sharedVersion} was shared; send the corrected report`;
    return { text, tone: 'warning' };
  }
  return attention ? { text: 'Not shared yet', tone: 'good' } : { text: 'Shared', tone: 'neutral' };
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
