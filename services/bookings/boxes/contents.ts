import type { Booking } from '@/lib/bookings/booking';
import type { Box } from '@/lib/bookings/boxes/box';
import { linesOf, type Line } from '@/lib/bookings/boxes/lines';
import { inBox } from '@/lib/bookings/boxes/views';
import type { AppError } from '@/lib/errors';
import type { Row } from '@/lib/live/view';
import type { Sample } from '@/lib/samples/sample';
import { createSignal } from '@/lib/signal';
import { bookingsOf } from '@/services/bookings/store';
import { openList } from '@/services/live/live-list';
import { openRow } from '@/services/live/live-row';
import type { LiveStore } from '@/services/live/live-store';
import { samplesOf } from '@/services/samples/store';
import type { Session } from '@/services/session/session';

import { boxesOf } from './store';

/** With nothing loading and no error, the lines are all that the box has. */
export interface BoxContents {
  box: Box | null;
  lines: Line[];
  loading: boolean;
  error: AppError | null;
}

/** Reads a box's rows to their end, and keeps them on the phone however busy the laboratory is. */
function openWhole<T extends Row>(store: LiveStore<T>, boxId: string) {
  const list = openList(store, inBox<T>(boxId));
  return {
    ...list,
    subscribe(listener: () => void) {
      const pins = new Map<string, () => void>();
      function update() {
        const { rows, complete, loading, error } = list.get();
        for (const { id } of rows) if (!pins.has(id)) pins.set(id, store.rows.pin(id));
        if (!complete && !loading && !error) list.loadMore();
        listener();
      }
      const stop = list.subscribe(update);
      update();
      return () => [stop, ...pins.values()].forEach(undo => undo());
    },
  };
}

/** A box and its list, live. */
export function openBoxContents(session: Session, boxId: string) {
  const box = openRow(boxesOf(session), boxId);
  const bookings = openWhole<Booking>(bookingsOf(session), boxId);
  const samples = openWhole<Sample>(samplesOf(session), boxId);
  const parts = [box, bookings, samples];

  const current = (): BoxContents => ({
    box: box.get().row,
    lines: linesOf(bookings.get().rows, samples.get().rows),
    loading: parts.some(part => part.get().loading),
    error: parts.map(part => part.get().error).find(Boolean) ?? null,
  });
  const state = createSignal(current());

  return {
    get: state.get,
    retry: () => parts.forEach(part => part.retry()),
    subscribe(listener: () => void) {
      const stops = [
        state.subscribe(listener),
        ...parts.map(part => part.subscribe(() => state.set(current()))),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
