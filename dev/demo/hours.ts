import { openFrom, weekOf } from '@/dev/lab/hours';
import { setLabSettings } from '@/dev/lab/settings';
import { clockAt, dateOf } from '@/lib/laboratory/time-zone';
import { ownZone } from '@/lib/laboratory/zone-choices';

/** Long hours on this computer's clock, so that a promise is never far off, whenever one looks. */
export function seedHours() {
  const timeZone = ownZone();
  const today = clockAt(Date.now(), timeZone).day;
  return setLabSettings({
    timeZone,
    hours: weekOf(openFrom(7, 23), openFrom(8, 20)),
    closedDays: [17, 45].map(ahead => dateOf(today + ahead)),
  });
}
