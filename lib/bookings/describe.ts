import { LATE_IN_TRANSIT } from '@/lib/samples/turnaround';
import type { Tone } from '@/lib/tone';

import { stateForClient, type Booking } from './booking';
import { isNewBooking, type BookingChange, type ShownBooking } from './unsent';

export const isLate = ({ state, collectedAt }: Booking, now: number): boolean =>
  state === 'booked' && now >= collectedAt + LATE_IN_TRANSIT;

/** A booking's first version can arrive unheard, so the stored one has the last word. */
export const neverArrived = (change: BookingChange, booking: Booking): boolean =>
  isNewBooking(change) && booking.revision === 0;

/** What a refused change failed to do. */
export function notDone(change: BookingChange, booking: Booking): string {
  if (change.booking.state === 'withdrawn') return 'Not withdrawn';
  return neverArrived(change, booking) ? 'Not booked' : 'Not changed';
}

interface Standing {
  text: string;
  tone: Tone;
  advice: string;
}

const standing = (text: string, tone: Tone, advice: string): Standing => ({ text, tone, advice });

/** Where a booking stands, for its row and its page. */
export function describeBooking({ booking, unsent, clash }: ShownBooking, now: number): Standing {
  if (stateForClient(booking) === 'accepted') {
    return standing('At the laboratory', 'neutral', 'It is a sample now.');
  }
  if (booking.state === 'withdrawn') {
    return standing('Withdrawn', 'neutral', 'It will not be tested, and its label is free again.');
  }
  if (unsent && neverArrived(unsent.payload, booking)) {
    return unsent.failure
      ? standing(
          'Only on this phone',
          'bad',
          'The laboratory does not have it. Change it, or discard it.'
        )
      : standing('Waiting to be sent', 'neutral', 'It is saved on this phone, and goes by itself.');
  }
  if (clash) return standing('Label used twice', 'bad', `${clash} Change or withdraw one.`);
  if (booking.missing) {
    return standing('Not in its box', 'warning', 'Send it in the next box, or withdraw it.');
  }
  if (isLate(booking, now)) {
    return standing('Late: not accepted yet', 'warning', 'Find the tube, or withdraw the booking.');
  }
  const advice = 'It can be changed or withdrawn until the laboratory accepts it.';
  return standing(booking.boxId ? 'On its way in a box' : 'For the next box', 'neutral', advice);
}
