import { uniq } from 'es-toolkit/array/uniq';

import { deliveries, HANDOVER_LABELS, reachesPatient } from '@/lib/samples/handovers';
import { testsLeft } from '@/lib/samples/ordered-test';
import { testsOfPart, type Handover, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

import { because, inBrief, type Point } from './line';

export type Delivered = ReturnType<typeof deliveries>[number];

/** "Version 1 was printed" */
export const whatLeft = ({ version, kind }: Handover, what = `Version ${version}`): string =>
  `${what} was ${HANDOVER_LABELS[kind].toLowerCase()}`;

/** Such a part is simply "the report", and needs no test named. */
export const isWholeReport = (sample: Sample, part: ReportPart): boolean =>
  !part.preliminary && testsOfPart(sample, part).length === testsLeft(sample).length;

/** The tests that a recall is about. A corrected PDF may since have been joined to others. */
export function recalledTests(sample: Sample, { part, state, handover }: Delivered) {
  const wrong = state === 'outdated' && part.earlier.find(it => it.version === handover.version);
  return wrong
    ? sample.tests.filter(test => wrong.testCodes.includes(test.code))
    : testsOfPart(sample, part);
}

function recallOf(sample: Sample, delivered: Delivered): Point {
  const { part, state, handover } = delivered;
  if (state === 'wrong_mobile') {
    const brief = 'Mobile corrected';
    return { text: `${brief}; send the report again`, brief, tone: 'warning' };
  }
  const whole = isWholeReport(sample, part);
  const what = whole ? 'Report' : inBrief(recalledTests(sample, delivered));
  if (state === 'outdated') {
    const brief = `${what} corrected`;
    const text = whole
      ? `${whatLeft(handover)}; send the corrected report`
      : `${brief}; send the new report`;
    return { text, brief, tone: 'warning' };
  }
  const brief = `${what} withdrawn`;
  const text =
    whole && sample.status === 'report_ready'
      ? dotted(part.withdrawnReason, handover ? whatLeft(handover) : 'Awaiting correction')
      : dotted(because(brief, part.withdrawnReason), handover && whatLeft(handover, 'the PDF'));
  return { text, brief, tone: 'bad' };
}

/** What is wrong with each part, or with where it went. The most harmful comes first. */
export const recalls = (sample: Sample): Point[] =>
  ['recalled', 'outdated', 'wrong_mobile', 'withdrawn']
    .flatMap(state => deliveries(sample).filter(it => it.state === state))
    .map(it => recallOf(sample, it));

function stillToSend(sample: Sample, unsent: Delivered[], isAll: boolean): Point {
  const [kind, ...others] = uniq(unsent.map(it => it.handover?.kind));
  const tests = unsent.flatMap(it => testsOfPart(sample, it.part));
  const all = kind && others.length === 0 ? `${HANDOVER_LABELS[kind]}, not sent` : 'To send';
  const text = isAll ? all : `${inBrief(tests)} to send`;
  const asked = unsent.some(it => it.state === 'to_send');
  return asked ? { text, brief: text, tone: 'info' } : { text, tone: 'neutral' };
}

/** Whether a finished report has reached its patient. It is "Sent" only when every part has. */
export function delivery(sample: Sample): Point {
  const all = deliveries(sample);
  const unsent = all.filter(
    it => it.state === 'to_send' || (it.state === 'done' && !reachesPatient(it.handover))
  );
  if (unsent.length > 0) return stillToSend(sample, unsent, unsent.length === all.length);
  const done = all.flatMap(it => (it.state === 'done' ? [it.handover] : []));
  const [first] = done;
  if (!first || done.length < all.length) return { text: 'Report ready', tone: 'neutral' };
  return {
    text: done.every(it => it.kind === first.kind)
      ? HANDOVER_LABELS[first.kind]
      : 'Sent or given by hand',
    tone: 'neutral',
    ...(done.every(it => it.actorId === first.actorId) && { actorId: first.actorId }),
  };
}
