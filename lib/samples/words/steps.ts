import { isSameDay } from 'date-fns/isSameDay';

import { formatClock, formatDate, formatDay, formatDue } from '@/lib/time';

import type { Standing } from './standing';

export interface ProgressStep {
  label: string;
  detail: string;
  /** From 0 to 1. */
  done: number;
}

export const past = (time: number, now: number) =>
  isSameDay(time, now) ? formatClock(time) : formatDay(time, now);

function reportDetail({ sample, ready, withdrawn, late, allBy, now }: Standing): string {
  if (sample.status === 'on_hold') return 'after the hold';
  if (withdrawn.length > 0) return 'once corrected';
  if (sample.status === 'report_ready') {
    return past(Math.max(0, ...ready.map(test => test.readyAt ?? 0)) || sample.updatedAt, now);
  }
  if (late.length > 0) return 'running late';
  if (!allBy) return sample.status === 'received' ? 'no time given' : 'not yet';
  return `by ${isSameDay(allBy, now) ? formatDue(allBy, now) : formatDate(allBy, now)}`;
}

/** Collected, received and report ready. The last fills test by test. A closed sample has none. */
export function stepsOf(standing: Standing): ProgressStep[] {
  const { sample, ready, inPlay, now } = standing;
  const { collectedAt, receivedAt } = sample;
  if (sample.status === 'rejected') return [];
  return [
    { label: 'Collected', detail: past(collectedAt, now), done: 1 },
    {
      label: 'Received',
      detail: receivedAt === null ? 'not yet' : past(receivedAt, now),
      done: receivedAt === null ? 0 : 1,
    },
    {
      label: 'Report ready',
      detail: reportDetail(standing),
      done: ready.length / Math.max(1, inPlay.length),
    },
  ];
}
