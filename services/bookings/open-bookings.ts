import { isEqual } from 'es-toolkit/predicate/isEqual';

import { sampleIdOfBooking, type Booking } from '@/lib/bookings/booking';
import { labelsInUse } from '@/lib/bookings/labels';
import {
  unlessArrived,
  wasNeverBooked,
  withChange,
  type ShownBooking,
} from '@/lib/bookings/unsent';
import type { View } from '@/lib/live/view';
import { newest } from '@/lib/samples/views';
import { createSignal } from '@/lib/signal';
import { openList, sameListState, type ListState } from '@/services/live/live-list';
import { samplesOf } from '@/services/samples/store';
import type { Session } from '@/services/session/session';

import { awaitedSamples } from './awaited-samples';
import { bookingOutbox, unsentChanges } from './deliver';
import { bookingsOf } from './store';

const OPEN: View<Booking> = {
  where: [['state', '==', 'booked']],
  orderBy: newest().orderBy,
  pageSize: 200,
};
/** Beyond this many, the user is told that there are more, and asks for them. */
export const READ_UNASKED = 1000;

function followOpenBookings(session: Session) {
  const [bookings, samples] = [bookingsOf(session), samplesOf(session)];
  const list = openList(bookings, OPEN);
  const state = createSignal<ListState<ShownBooking>>({ ...list.get(), rows: [] });
  const waitFor = awaitedSamples(session, update);
  let shown = new Map<string, ShownBooking>();

  const lacksSample = ({ id }: Booking) => !samples.rows.get(sampleIdOfBooking(id));

  /** Either listener can hear first, so an accepted booking keeps its row until its sample comes. */
  function justAccepted(): Booking[] {
    const accepted = bookings.rows.all().filter(it => it.state === 'accepted' && lacksSample(it));
    if (accepted.length === 0 || !samples.opened) return [];
    const heardUpTo = samples.rows.all().reduce((time, it) => Math.max(time, it.updatedAt), 0);
    return accepted.flatMap(booking => {
      const before = shown.get(booking.id)?.booking;
      if (before?.state === 'booked') return before;
      // The app may have been closed between the two.
      return booking.updatedAt > heardUpTo ? booking : [];
    });
  }

  function currentRows(): ShownBooking[] {
    const unsent = unsentChanges(session);
    const known = new Map([...waitFor(justAccepted()), ...list.get().rows].map(it => [it.id, it]));
    for (const [id, change] of unsent) {
      const booking = withChange(bookings.rows.get(id), change);
      if (booking.state === 'booked') known.set(id, booking);
      if (booking.state === 'withdrawn') known.delete(id);
    }
    const open = [...known.values()].filter(lacksSample);
    if (open.length === 0) return [];
    // One that was refused for its label is no fault of the booking that has it.
    const taken = open.filter(
      booking => !wasNeverBooked({ booking, unsent: unsent.get(booking.id) })
    );
    const clashOf = labelsInUse(samples.rows.all(), taken);
    return open
      .sort((a, b) => b.collectedAt - a.collectedAt || (a.code < b.code ? 1 : -1))
      .map(booking => {
        const { id, code } = booking;
        const change = unlessArrived(bookings.rows.get(id), unsent.get(id));
        const row = { booking, unsent: change, clash: clashOf(code, id) };
        const before = shown.get(id);
        return before && isEqual(before, row) ? before : row;
      });
  }

  function update() {
    if (session.ended) return;
    const { rows, loading, error, complete } = list.get();
    const next = { loading, error, complete, rows: currentRows() };
    shown = new Map(next.rows.map(row => [row.booking.id, row]));
    if (!sameListState(state.get(), next)) state.set(next);
    if (!loading && !error && !complete && rows.length < READ_UNASKED) list.loadMore();
  }

  const stops = [
    samples.hold(),
    ...[list, bookings.updated, samples.updated, bookingOutbox(session)].map(source =>
      source.subscribe(update)
    ),
    () => void waitFor([]),
  ];
  update();

  return {
    get: state.get,
    subscribe: state.subscribe,
    loadMore: list.loadMore,
    retry: list.retry,
    stop: () => stops.forEach(stop => stop()),
  };
}

/**
 * The account's bookings that are not samples yet, newest first, with this phone's unsent changes.
 * They are the work in hand and not the history, so the phone holds them all, and searches and
 * counts them itself.
 */
export const openBookingsOf = (session: Session) =>
  session.own('open bookings', () => followOpenBookings(session));
