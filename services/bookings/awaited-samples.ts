import { sampleIdOfBooking, type Booking } from '@/lib/bookings/booking';
import { openRow } from '@/services/live/live-row';
import { samplesOf } from '@/services/samples/store';
import type { Session } from '@/services/session/session';

/** The samples' own listener nearly always brings it sooner, for no further read. */
const ASK_AFTER = 3000;

/**
 * Waits for the samples of accepted bookings. One that does not come is asked for, since it may have
 * been moved to another account, and `onGone` is called if so.
 */
export function awaitedSamples(session: Session, onGone: () => void) {
  const waits = new Map<string, () => void>();
  const gone = new Set<string>();

  function ask(id: string) {
    const reader = openRow(samplesOf(session), sampleIdOfBooking(id));
    function look() {
      const { row, loading, error } = reader.get();
      if (row || loading || error) return;
      gone.add(id);
      onGone();
    }
    waits.set(id, reader.subscribe(look));
    look();
  }

  /** Waits for these and no others. Returns those whose samples may still come. */
  return function waitFor(bookings: Booking[]): Booking[] {
    const awaited = bookings.filter(({ id }) => !gone.has(id));
    const ids = new Set(awaited.map(({ id }) => id));
    for (const [id, stop] of waits) if (!ids.has(id) && waits.delete(id)) stop();
    for (const id of ids) {
      if (waits.has(id)) continue;
      const timer = setTimeout(() => ask(id), ASK_AFTER);
      waits.set(id, () => clearTimeout(timer));
    }
    return awaited;
  };
}
