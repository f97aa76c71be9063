import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { voidRecalls } from '@/lib/samples/handovers';
import { isCancelled, type OrderedTest } from '@/lib/samples/ordered-test';
import { REPORT_TO_FOLLOW } from '@/lib/samples/results';
import { dotted } from '@/lib/text';
import { formatDue, formatDueDay } from '@/lib/time';
import type { Tone } from '@/lib/tone';

import { because, inBrief, type Line, type Point } from './line';
import { delivery, recalls } from './report-lines';
import { lateness, type Standing } from './standing';

const always = (text: string, tone: Tone): Point => ({ text, tone, brief: text });

const reasonsFor = (tests: OrderedTest[]) => uniq(compact(tests.map(it => it.reason))).join(', ');

/** "by 3:30 pm", but only "on Tuesday" for a time that is days away. */
const roughly = (time: number, now: number) =>
  differenceInCalendarDays(time, now) > 1
    ? `on ${formatDueDay(time, now)}`
    : `by ${formatDue(time, now)}`;

const readyCount = ({ ready, inPlay, preliminary }: Standing) =>
  ready.length > 0
    ? `${ready.length} of ${inPlay.length} ready`
    : preliminary.length > 0
      ? 'Preliminary out'
      : undefined;

/** Why work on the whole sample has stopped. */
function stop({ sample, rejected }: Standing): Point | null {
  const { status, statusReason, replacedBy } = sample;
  if (sample.holdAnswered) return { text: because('Still on hold', statusReason), tone: 'info' };
  if (status === 'on_hold') return { text: statusReason ?? 'On hold', tone: 'warning' };
  if (status !== 'rejected') return null;
  if (isCancelled(sample)) return { text: because('Cancelled', statusReason), tone: 'neutral' };
  const reason = reasonsFor(rejected) || statusReason || 'Rejected';
  const ending = replacedBy ? `re-collected as ${replacedBy.code}` : 'dealt with';
  return !sample.resolved
    ? { text: reason, tone: 'bad' }
    : { text: dotted(reason, ending), tone: 'neutral' };
}

function openRejection({ sample, toRedraw }: Standing): Point[] {
  const brief = `${inBrief(toRedraw)} rejected`;
  const part: Point = { text: because(brief, reasonsFor(toRedraw)), brief, tone: 'bad' };
  return compact([
    toRedraw.length > 0 && sample.status !== 'rejected' && part,
    voidRecalls(sample).length > 0 && always('Recall the earlier report', 'bad'),
  ]);
}

function delay(standing: Standing): Point | null {
  const { status, lateAt } = standing.sample;
  const missing = status === 'collected' && lateAt !== null && lateAt <= standing.now;
  const text = missing ? 'Not arrived a day after collection' : lateness(standing);
  return text ? always(text, 'warning') : null;
}

/** When the first results come, for a sample that has none yet. */
type Outlook = (standing: Standing, next: NonNullable<Standing['next']>) => string;

const forClient: Outlook = ({ togetherBy, allBy, now }, next) =>
  togetherBy
    ? `Expected by ${formatDue(togetherBy, now)}`
    : dotted(`First ${roughly(next.dueAt, now)}`, allBy !== null && `last ${roughly(allBy, now)}`);

const forDesk: Outlook = ({ now }, next) => `${next.name} by ${formatDue(next.dueAt, now)}`;

function progress(standing: Standing, outlook: Outlook): Point {
  const { sample, next, now } = standing;
  if (sample.status === 'report_ready') return delivery(sample);
  if (sample.status === 'collected') return { text: 'On its way to the lab', tone: 'neutral' };
  const brief = readyCount(standing);
  if (standing.allTested) return always(dotted(brief, REPORT_TO_FOLLOW), 'info');
  if (!brief) return { text: next ? outlook(standing, next) : 'Being tested', tone: 'info' };
  return { text: dotted(brief, next && `next ${roughly(next.dueAt, now)}`), brief, tone: 'info' };
}

function rowWith(standing: Standing, outlook: Outlook, extra?: Point | false) {
  const { sample, rejected, toRedraw } = standing;
  const usual = progress(standing, outlook);
  const settled = rejected.length > 0 && toRedraw.length === 0 && sample.status !== 'rejected';
  const points = compact([
    stop(standing),
    ...recalls(sample),
    ...openRejection(standing),
    delay(standing),
    usual,
    extra,
    settled && always(`${inBrief(rejected)} rejected`, 'neutral'),
    sample.askedAt !== null && always('Request waiting', 'info'),
  ]);
  const [{ brief: _, ...line } = usual, ...rest] = uniqBy(points, point => point.text);
  const marks = compact([
    sample.criticalAt !== null && 'Critical result',
    sample.urgent && 'Urgent',
  ]).map((text): Line => ({ text, tone: 'bad' }));
  const also = rest.flatMap(({ brief, tone }): Line[] => (brief ? [{ text: brief, tone }] : []));
  return { marks, line, also };
}

/** A row's last line: its marks, the point that matters most, and each other point in brief. */
export function rowOf(standing: Standing) {
  const { toSend, status } = standing.sample;
  const unsent = toSend && status === 'received' && always('Part to send', 'info');
  return rowWith(standing, forClient, unsent);
}

/** The same for the laboratory, which wants to know what to run next. */
export const deskRowOf = (standing: Standing) => rowWith(standing, forDesk);
