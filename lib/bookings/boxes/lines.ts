import { sortBy } from 'es-toolkit/array/sortBy';

import { sampleIdOfBooking, type Booking } from '@/lib/bookings/booking';
import { isAwaited } from '@/lib/samples/moves';
import type { Sample } from '@/lib/samples/sample';
import { tubeOf } from '@/lib/samples/scanned';

import { tubeOfBooking, type BoxTube } from './answer';
import { labelOnArrival } from './new-code';

/** One patient on a box's list: a booking at first, and then its sample. */
export interface Line {
  /** The sample's id, from the start. */
  id: string;
  /** What is on the tube. */
  label: string;
  /** `off` was withdrawn, cancelled or rejected before it came. */
  state: 'awaited' | 'arrived' | 'off';
  tube: BoxTube;
  testNames: string[];
  sample: Sample | null;
}

const STATES = { booked: 'awaited', accepted: 'arrived', withdrawn: 'off' } as const;

const lineOfBooking = (booking: Booking): Line => ({
  id: sampleIdOfBooking(booking.id),
  label: booking.code,
  state: STATES[booking.state],
  tube: tubeOfBooking(booking),
  testNames: booking.tests.map(test => test.name),
  sample: null,
});

const lineOfSample = (sample: Sample, label: string, note?: string | null): Line => ({
  id: sample.id,
  label,
  state: isAwaited(sample) ? 'awaited' : sample.receivedAt === null ? 'off' : 'arrived',
  tube: { ...tubeOf(sample), note },
  testNames: sample.tests.map(test => test.name),
  sample,
});

/** A row keeps its identity until it changes, so a scan works out one line and not the whole box. */
const known = new WeakMap<Booking | Sample, Line>();

function once(row: Booking | Sample, make: () => Line) {
  const line = known.get(row) ?? make();
  known.set(row, line);
  return line;
}

export function linesOf(bookings: Booking[], samples: Sample[]): Line[] {
  const lines = new Map<string, Line>();
  for (const booking of bookings) {
    const line = once(booking, () => lineOfBooking(booking));
    lines.set(line.id, line);
  }
  for (const sample of samples) {
    const booked = lines.get(sample.id)?.tube;
    const label = labelOnArrival(sample.code, booked?.code);
    const make = () => lineOfSample(sample, label, booked?.note);
    const addsToSample = booked?.note || label !== sample.code;
    lines.set(sample.id, addsToSample ? make() : once(sample, make));
  }
  return sortBy([...lines.values()], ['label', 'id']);
}

export const linesThat = (state: Line['state'], lines: Line[]) =>
  lines.filter(line => line.state === state);
