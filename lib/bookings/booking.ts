import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { orNull, time } from '@/lib/fields';
import { storedDetails } from '@/lib/samples/patient-details';

/** The lengths are the menu's. */
export const bookedTestSchema = z.object({
  code: z.string().max(60),
  name: z.string().max(300),
  sampleType: z.string().max(400),
  tube: orNull(z.string().max(120)),
});

export type BookedTest = z.infer<typeof bookedTestSchema>;

/** The part of a booking that its creator chooses. */
export const bookingContentSchema = z.object({
  /** What is on the tube. It becomes the sample's code, unless another sample has that. */
  code: z.string(),
  ...storedDetails,
  /**
   * For display. The sample takes each test from the menu, by its code. A booking with an
   * unsound list must still be there to withdraw.
   */
  tests: z.array(bookedTestSchema).catch([]),
  note: orNull(z.string()),
  collectedAt: time,
  /** The sample with rejected tests that this was drawn for. */
  replacesId: orNull(z.string()),
});

export type BookingContent = z.infer<typeof bookingContentSchema>;

export const contentOf = (fields: object): BookingContent => bookingContentSchema.parse(fields);

export const sameContent = (a: BookingContent, b: BookingContent): boolean =>
  isEqual(contentOf(a), contentOf(b));

/** A client's requisition. Its creator writes it, until the laboratory makes it a sample. */
export const bookingSchema = z.object({
  id: z.string(),
  clientAccountId: z.string(),
  createdBy: z.string(),
  ...bookingContentSchema.shape,
  /** Rises with each of its owner's writes. */
  revision: z.number().int(),
  state: z.enum(['booked', 'withdrawn', 'accepted']),
  // Only the server sets these, and the state `accepted`.
  /** The colleague who withdrew it. */
  withdrawnBy: orNull(z.string()),
  /** The sample that staff had already typed in for this order. The booking is then `withdrawn`. */
  gaveWayTo: orNull(z.string()),
  boxId: orNull(z.string()),
  /** Its box was closed without it. */
  missing: z.boolean().default(false),
  createdAt: time,
  updatedAt: time,
});

export type Booking = z.infer<typeof bookingSchema>;

/** Known ahead, so that a booking can become only one sample, which takes its row. */
export const sampleIdOfBooking = (bookingId: string) => `booked-${bookingId}`;

/** The sample that has taken a booking's place, if one has. */
export const sampleInPlaceOf = ({ id, state, gaveWayTo }: Booking): string | null =>
  state === 'accepted' ? sampleIdOfBooking(id) : gaveWayTo;

/** To its client, a booking that gave way to a typed sample was accepted: its tests go on. */
export const stateForClient = (booking: Booking): Booking['state'] =>
  sampleInPlaceOf(booking) ? 'accepted' : booking.state;
