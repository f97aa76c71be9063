import { differenceBy } from 'es-toolkit/array/differenceBy';
import { z } from 'zod';

import { namesOf } from '@/lib/samples/ordered-test';
import { patientInWords } from '@/lib/samples/patient-details';
import { formatClock, formatDate } from '@/lib/time';

import {
  bookingContentSchema,
  bookingSchema,
  contentOf,
  sameContent,
  stateForClient,
  type Booking,
  type BookingContent,
} from './booking';

/** A booking as its creator wants it, on its way to the server. Its id is not the booking's. */
export const bookingChangeSchema = z.object({
  id: z.string(),
  booking: bookingSchema,
  /** The versions that the user knew of when they made it. Null is no booking at all. */
  replaces: z.array(bookingContentSchema.nullable()),
});

export type BookingChange = z.infer<typeof bookingChangeSchema>;

export interface UnsentChange {
  payload: BookingChange;
  failure: string | null;
}

/** A booking as this phone shows it. */
export interface ShownBooking {
  booking: Booking;
  /** The change to it that the server does not have. */
  unsent?: UnsentChange;
  /** Who else in the account has its label, as a sentence. */
  clash?: string | null;
}

/** It was refused before the laboratory had any version of it, and will not go by itself. */
export const wasNeverBooked = ({ booking, unsent }: ShownBooking): boolean =>
  booking.revision === 0 && Boolean(unsent?.failure);

export const awaitsBox = (shown: ShownBooking): boolean =>
  shown.booking.state === 'booked' && shown.booking.boxId === null && !wasNeverBooked(shown);

/** The server has never confirmed any version of it. */
export const isNewBooking = ({ replaces }: BookingChange) => replaces.includes(null);

/** A change shows at once. Once it is refused or too late, what the laboratory has shows again. */
export function withChange(stored: Booking | null | undefined, unsent: UnsentChange): Booking {
  const { booking } = unsent.payload;
  if (!stored) return booking;
  if (unsent.failure || stored.state !== 'booked') return stored;
  return { ...stored, ...contentOf(booking), state: booking.state };
}

const inWords = (booking: BookingContent): Record<string, string> => ({
  Label: booking.code,
  ...patientInWords(booking),
  Collected: `${formatDate(booking.collectedAt, 0)}, ${formatClock(booking.collectedAt)}`,
  Note: booking.note ?? '',
});

/** A line for each thing that is wanted and that the stored booking lacks. */
function differences(stored: BookingContent, wanted: BookingContent): string[] {
  const before = inWords(stored);
  const tests = (verb: string, from: BookingContent, other: BookingContent) => {
    const only = differenceBy(from.tests, other.tests, test => test.code);
    return only.length > 0 ? [`${verb} ${namesOf(only)}`] : [];
  };
  return [
    ...tests('Add', wanted, stored),
    ...tests('Remove', stored, wanted),
    ...Object.entries(inWords(wanted))
      .filter(([label, words]) => words !== before[label])
      .map(([label, words]) => `${label}: ${words || 'none'}`),
  ];
}

const OVERTAKEN: Record<Booking['state'], string> = {
  accepted: 'The laboratory accepted it first.',
  withdrawn: 'It was withdrawn first.',
  booked: 'It was changed on another phone first.',
};

/** Whether the server has this change already, as after a lost answer. */
export const hasArrived = ({ booking }: BookingChange, stored: Booking): boolean =>
  booking.state === 'withdrawn'
    ? stateForClient(stored) === 'withdrawn'
    : sameContent(booking, stored);

/** A listener can bring a change before its answer comes, and it then no longer shows as unsent. */
export const unlessArrived = (stored: Booking | null | undefined, unsent?: UnsentChange) =>
  stored && unsent && !unsent.failure && hasArrived(unsent.payload, stored) ? undefined : unsent;

/** Why a change cannot go over the stored booking, with what did not arrive, or null if it can. */
export function whyOvertaken({ booking, replaces }: BookingChange, stored: Booking): string | null {
  if (booking.state === 'withdrawn') {
    return stateForClient(stored) === 'accepted'
      ? `${OVERTAKEN.accepted} To stop its tests, open the sample and ask to cancel them.`
      : null;
  }
  if (stored.state === 'booked' && replaces.some(it => it && sameContent(it, stored))) return null;
  const lines = differences(stored, booking);
  return [`${OVERTAKEN[stateForClient(stored)]} This did not arrive:`, ...lines].join('\n');
}
