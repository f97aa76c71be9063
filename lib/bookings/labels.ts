import { append } from '@/lib/multimap';
import type { Sample } from '@/lib/samples/sample';

import { sampleIdOfBooking, type Booking } from './booking';

/** Says who has a label already, or null if it is free. A booking does not clash with itself. */
export type LabelCheck = (code: string, bookingId?: string) => string | null;

/** For one account's samples and bookings. A withdrawn booking frees its label. */
export function labelsInUse(samples: Sample[], bookings: Booking[]): LabelCheck {
  const holders = new Map<string, (Sample | Booking)[]>();
  for (const holder of [...samples, ...bookings.filter(it => it.state !== 'withdrawn')]) {
    append(holders, holder.code, holder);
  }
  return (code, bookingId = '') => {
    const own = [bookingId, sampleIdOfBooking(bookingId)];
    const other = holders.get(code)?.find(({ id }) => !own.includes(id));
    if (!other) return null;
    const how = 'state' in other && other.state === 'booked' ? 'booked' : 'registered';
    return `${code} is already ${how} for ${other.patientName}.`;
  };
}
