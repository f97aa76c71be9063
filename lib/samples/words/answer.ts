import { deliveries, recallsOf } from '@/lib/samples/handovers';
import { isCancelled } from '@/lib/samples/ordered-test';
import { REPORT_TO_FOLLOW } from '@/lib/samples/results';
import { estimatedAt } from '@/lib/samples/turnaround';
import { countOf, dotted } from '@/lib/text';
import { formatDue } from '@/lib/time';

import { inBrief } from './line';
import { delivery } from './report-lines';
import { lateness, type Standing } from './standing';
import { ifWorkBegins } from './test-line';

const NEW_SAMPLE = 'A new sample is needed';
const CORRECTION = 'Awaiting correction';

/** The large line, and a sentence to go under it. */
type Answer = [title: string, below?: string | null | false];

/** "1 of 3 tests ready · 1 rejected" */
function tally({ inPlay, ready, preliminary, withdrawn, rejected }: Standing): string {
  const tests = countOf(inPlay.length, 'test');
  const some = ({ length }: unknown[], what: string) => length > 0 && `${length} ${what}`;
  if (inPlay.length === 0) {
    return rejected.length > 0
      ? `${countOf(rejected.length, 'test')} rejected`
      : 'No test will be run';
  }
  const share = ready.length < inPlay.length ? `${ready.length} of ${tests}` : tests;
  return dotted(
    ready.length > 0 ? `${share} ready` : tests,
    ready.length === 0 && some(preliminary, 'preliminary'),
    some(withdrawn, 'withdrawn'),
    some(rejected, 'rejected')
  );
}

function estimate({ sample, now, lab }: Standing): string | null {
  const at = lab && estimatedAt(sample, now, lab);
  return at && at > now ? `Report by ${formatDue(at, now)} ${ifWorkBegins(sample)}.` : null;
}

function whileTesting(standing: Standing): Answer {
  const { next, togetherBy, ready, inPlay, running, now } = standing;
  const late = lateness(standing);
  if (standing.allTested) return [REPORT_TO_FOLLOW, late ? `${late}.` : 'Testing is finished.'];
  if (late) return [late, next && `${next.name} is due by ${formatDue(next.dueAt, now)}.`];
  const untimed = running.filter(test => test.dueAt === null);
  const noTime = untimed.length > 0 && `The laboratory has given no time for ${inBrief(untimed)}.`;
  if (!next) return [running.length > 0 ? 'Being tested' : CORRECTION, noTime];
  if (ready.length === 0 && togetherBy) return [`Report by ${formatDue(togetherBy, now)}`];
  const which = inPlay.every(test => test.state === 'pending') ? 'First' : 'Next';
  return [`${which} by ${formatDue(next.dueAt, now)}`, noTime];
}

function onceReported({ sample, withdrawn, toRedraw }: Standing): Answer {
  if (withdrawn.length > 0) return [CORRECTION];
  if (deliveries(sample).some(it => it.state === 'outdated')) return ['A correction to send'];
  if (recallsOf(sample).length > 0) return ['To send again'];
  if (sample.attention === 'resend') return ['A report to recall'];
  if (sample.toSend) return ['Ready to send'];
  if (toRedraw.length > 0) return [NEW_SAMPLE];
  const { text } = delivery(sample);
  return [text === 'Sent' ? 'Report sent' : text];
}

function mainAnswer(standing: Standing): Answer {
  const { sample, now } = standing;
  const { lateAt, replacedBy, resolved } = sample;
  switch (sample.status) {
    case 'collected':
      return lateAt !== null && lateAt <= now
        ? ['Not arrived after a day', 'Check with whoever carried it.']
        : ['On its way to the lab', estimate(standing)];
    case 'on_hold':
      return [
        sample.holdAnswered ? 'Answered, awaiting release' : 'Waiting for an answer',
        estimate(standing),
      ];
    case 'received':
      return whileTesting(standing);
    case 'report_ready':
      return onceReported(standing);
    case 'rejected':
      if (isCancelled(sample)) return ['Cancelled', dotted(sample.statusReason, sample.statusNote)];
      if (!resolved) return [NEW_SAMPLE];
      return [replacedBy ? `Re-collected as ${replacedBy.code}` : 'No report will come'];
  }
}

/** What Sample Detail opens with: when the report comes, or what is wrong. */
export function answerOf(standing: Standing) {
  const { sample, toRedraw } = standing;
  const [title, below] = mainAnswer(standing);
  const redraw =
    toRedraw.length > 0 && sample.status !== 'rejected'
      ? `${inBrief(toRedraw)} must be drawn again.`
      : null;
  return {
    above: dotted(sample.urgent && 'Urgent', tally(standing)),
    title,
    below: [below, redraw].filter(Boolean).join(' '),
  };
}
