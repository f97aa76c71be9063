import { openFrom, weekOf } from '@/dev/lab/hours';
import type { LabCalendar } from '@/lib/laboratory/settings';
import { clockAt, dateOf, weekdayOf } from '@/lib/laboratory/time-zone';
import { ownZone } from '@/lib/laboratory/zone-choices';

const [OPENS, CLOSES] = [7, 22];
const HOURS_WORKED = 5;

/**
 * The demo's hours, on this computer's clock. One day is stretched over the last few hours, so that
 * its samples are as far along, and one is late, at whatever time it is started.
 */
export function demoHours(now = Date.now()): LabCalendar {
  const timeZone = ownZone();
  const { day, minutes } = clockAt(now, timeZone);
  const hour = Math.floor(minutes / 60);
  const hours = weekOf(openFrom(OPENS, CLOSES), openFrom(8, 14));
  if (hour < OPENS) hours[weekdayOf(day - 1)] = openFrom(OPENS, hour + 1);
  else {
    const closes = Math.max(CLOSES, hour + 1) % 24;
    hours[weekdayOf(day)] = openFrom(Math.min(OPENS, hour - HOURS_WORKED), closes);
  }
  return { timeZone, hours, closedDays: [17, 45].map(ahead => dateOf(day + ahead)) };
}
