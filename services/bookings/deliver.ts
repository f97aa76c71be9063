import { doc, serverTimestamp, Timestamp, type Transaction } from 'firebase/firestore';

import { bookingSchema, contentOf, type Booking } from '@/lib/bookings/booking';
import { bookingCalls } from '@/lib/bookings/contract';
import { labelsInUse } from '@/lib/bookings/labels';
import {
  bookingChangeSchema,
  hasArrived,
  isNewBooking,
  whyOvertaken,
  withChange,
  type BookingChange,
  type UnsentChange,
} from '@/lib/bookings/unsent';
import { CHECKED_BY_RULES } from '@/lib/checked-lists';
import { AppError } from '@/lib/errors';
import { readStored } from '@/lib/stored';
import { outboxOf, type OutboxKind } from '@/services/outbox/outbox';
import { tryOnce } from '@/services/outbox/try-once';
import { isRefusal, withFormat } from '@/services/session/format';
import type { Session } from '@/services/session/session';

import { fetchLabelHolders } from './labels';
import { bookingsOf } from './store';

const MICROSECOND = 0.001;
/** A spreadsheet's hundreds go a few at a time. */
const LANES = 4;

const versionFields = ({ state, revision }: Booking) =>
  withFormat({ state, revision, updatedAt: serverTimestamp() });

const storedFields = (booking: Booking) => ({
  ...contentOf(booking),
  collectedAt: Timestamp.fromMillis(booking.collectedAt),
  ...versionFields(booking),
});

/** A booking's first version, as its creator writes it. */
export const firstVersion = (booking: Booking) => ({
  ...storedFields({ ...booking, revision: 1 }),
  clientAccountId: booking.clientAccountId,
  createdBy: booking.createdBy,
  boxId: null,
  missing: false,
  createdAt: serverTimestamp(),
});

/** Resolves to null if the rules refuse the work. They also refuse to read what is not there. */
const tryTo = async <T>(session: Session, work: (tx: Transaction) => Promise<T>) =>
  tryOnce(session, work).catch(error => (isRefusal(error) ? null : Promise.reject(error)));

async function labelClash(session: Session, { booking, replaces }: BookingChange) {
  const { id, code, state } = booking;
  if (state !== 'booked' || replaces.every(known => known?.code === code)) return null;
  // A change in another lane may be about to free the label.
  const unsent = unsentChanges(session);
  const { samples, bookings } = await fetchLabelHolders(session, [code]);
  const changed = bookings.map(stored => {
    const change = unsent.get(stored.id);
    return change ? withChange(stored, change) : stored;
  });
  return labelsInUse(samples, changed)(code, id);
}

async function checkTests({ call }: Session, change: BookingChange) {
  const { id, state, tests } = change.booking;
  const writesTests = state === 'booked' || isNewBooking(change);
  if (writesTests && tests.length > CHECKED_BY_RULES) {
    await call(bookingCalls.checkTests, { id, list: tests });
  }
}

/** Resolves to the booking as the server now has it, just new enough to show until it is heard. */
async function store(session: Session, change: BookingChange): Promise<Booking> {
  const { booking } = change;
  const ref = doc(session.db, 'bookings', booking.id);
  const [clash] = await Promise.all([labelClash(session, change), checkTests(session, change)]);

  async function create(tx: Transaction) {
    tx.set(ref, firstVersion(booking));
    return { ...booking, revision: 1, updatedAt: MICROSECOND };
  }

  async function update(tx: Transaction) {
    const stored = readStored(bookingSchema, await tx.get(ref));
    if (hasArrived(change, stored)) return stored;
    const refusal = whyOvertaken(change, stored) ?? clash;
    if (refusal) {
      show(session, stored);
      throw new AppError('conflict', refusal);
    }
    const next = {
      ...stored,
      ...(booking.state === 'booked' && contentOf(booking)),
      state: booking.state,
      revision: stored.revision + 1,
      updatedAt: stored.updatedAt + MICROSECOND,
    };
    // Tests that could not be read would be written back as none, which the rules refuse.
    tx.update(ref, next.state === 'booked' ? storedFields(next) : versionFields(next));
    return next;
  }

  // A new booking is there already if an answer was lost.
  const created = isNewBooking(change) && !clash ? await tryTo(session, create) : null;
  const written = created ?? (await tryTo(session, update));
  if (written) return written;
  if (clash) throw new AppError('conflict', clash);
  // It may have been accepted between the read and the write, which the next try will find.
  throw new AppError(
    'unexpected',
    'It was turned away. Check its details and its collection time.'
  );
}

function show(session: Session, booking: Booking) {
  bookingsOf(session).rows.put(booking);
  bookingsOf(session).commit();
}

const BOOKING_CHANGES: OutboxKind<BookingChange> = {
  name: 'bookings',
  schema: bookingChangeSchema,
  whenLost: {
    one: 'booking',
    many: 'bookings',
    advice: 'Check your tubes against the Booked rows on Samples.',
  },
  laneOf: ({ booking }) => String(booking.id.charCodeAt(0) % LANES),
  send: async (session, change) => show(session, await store(session, change)),
};

export const bookingOutbox = (session: Session) => outboxOf(session, BOOKING_CHANGES);

/** The latest unsent change to each booking, by the booking's id. */
export const unsentChanges = (session: Session): Map<string, UnsentChange> =>
  new Map(
    bookingOutbox(session)
      .get()
      .map(unsent => [unsent.payload.booking.id, unsent])
  );
