import { formatCount } from '@/lib/money';
import { past, type ProgressStep } from '@/lib/samples/words/steps';
import { countOf, dotted } from '@/lib/text';
import { formatClock, formatDay, formatSpan, formatWhen } from '@/lib/time';
import type { Tone } from '@/lib/tone';

import { isLate, type Box, type Tally } from './box';

export const boxTitle = ({ source, handedOverAt }: Box): string =>
  `The ${formatClock(handedOverAt)} ${source === 'manifest' ? 'manifest' : 'box'}`;

export const boxOrigin = ({ handedOverAt, courier }: Box, now: number): string =>
  dotted(formatDay(handedOverAt, now), courier && `handed to ${courier}`);

export const outOf = (some: number, all: number) => `${formatCount(some)} of ${formatCount(all)}`;

/** "2 missing, 1 not on the list", or nothing for a box that was as its list said. */
export const discrepancies = ({ missing, strangers }: Box): string =>
  [
    missing > 0 && `${formatCount(missing)} missing`,
    strangers.length > 0 && `${formatCount(strangers.length)} not on the list`,
  ]
    .filter(Boolean)
    .join(', ');

/** For the boxes that are not closed. One that the laboratory has opened is no longer on its way. */
export function onTheirWay(boxes: Box[]): string {
  const travelling = boxes.filter(box => box.state === 'on_its_way').length;
  return travelling > 0
    ? countOf(travelling, 'box on its way', 'boxes on their way')
    : `${countOf(boxes.length, 'box', 'boxes')} being counted`;
}

export function boxChip(box: Box, now: number): { label: string; tone: Tone } {
  if (isLate(box, now)) return { label: 'Late', tone: 'warning' };
  if (box.state === 'on_its_way') return { label: 'On its way', tone: 'neutral' };
  if (box.state === 'open') return { label: 'Opened', tone: 'info' };
  if (box.missing > 0) return { label: `${formatCount(box.missing)} missing`, tone: 'warning' };
  return box.count > 0
    ? { label: 'Checked in', tone: 'good' }
    : { label: 'Empty', tone: 'neutral' };
}

/** For a row: "60 samples · left 2 h ago". */
export function boxSummary(box: Box, now: number): string {
  const { count, source, handedOverAt, closedAt } = box;
  const when = closedAt ? formatWhen(handedOverAt, now) : `${formatSpan(now - handedOverAt)} ago`;
  return dotted(countOf(count, 'sample'), `${source === 'manifest' ? 'listed' : 'left'} ${when}`);
}

function standing(box: Box, now: number): string {
  const { openedAt, closedAt, closedBy, handedOverAt } = box;
  if (openedAt) return `Opened at the laboratory, ${formatWhen(openedAt, now)}`;
  if (closedAt) {
    return closedBy
      ? `Closed by the laboratory, ${formatWhen(closedAt, now)}`
      : 'No longer awaited';
  }
  const age = formatSpan(now - handedOverAt);
  return isLate(box, now) ? `Late: not opened after ${age}` : `On its way for ${age}`;
}

/** A box's headline. `tally` is null while the phone does not have its whole list. */
export function describeBox(box: Box, tally: Tally | null, now: number) {
  const { openedAt, closedAt, moved } = box;
  const total = tally ? tally.arrived + tally.awaited : box.count;
  const arrived = tally?.arrived ?? (closedAt ? box.count - box.missing : null);
  const isCounted = arrived !== null && (arrived > 0 || closedAt !== null);
  const step = (label: string, at: number | null, done = at ? 1 : 0): ProgressStep => ({
    label,
    detail: at ? past(at, now) : 'not yet',
    done,
  });
  const title = isCounted ? `${outOf(arrived, total)} arrived` : countOf(total, 'sample');
  return {
    above: standing(box, now),
    title: total === 0 ? 'Nothing left in it' : title,
    below: moved > 0 ? `${formatCount(moved)} more moved to a later box` : undefined,
    steps: [
      step(box.source === 'manifest' ? 'Listed' : 'Handed over', box.handedOverAt),
      step('Opened', openedAt),
      step('Checked in', openedAt && closedAt, (arrived ?? 0) / Math.max(1, total)),
    ],
  };
}
