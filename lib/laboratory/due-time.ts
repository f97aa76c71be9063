import { z } from 'zod';

import { HOUR } from '@/lib/time';

import type { LabSettings } from './settings';

/** What decides when a test is due. A sample keeps these as the menu had them. */
export const timingSchema = z.object({ turnaroundHours: z.number().nullable() });

export type Timing = z.infer<typeof timingSchema>;

export interface Due {
  startsAt: number;
  /** Null where the laboratory has given no turnaround. */
  dueAt: number | null;
}

/** When work starts on a test that the laboratory has from this time, and when it is due. */
export function dueFrom({ turnaroundHours }: Timing, from: number, _lab: LabSettings): Due {
  return { startsAt: from, dueAt: turnaroundHours && from + turnaroundHours * HOUR };
}

/** The same for a test that was promised, and then held until now. */
export function dueAfterHold(
  test: Timing & Due,
  heldAt: number,
  now: number,
  lab: LabSettings
): Due {
  if (test.startsAt > heldAt) return dueFrom(test, now, lab);
  const pause = now - heldAt;
  return { startsAt: test.startsAt + pause, dueAt: test.dueAt && test.dueAt + pause };
}
