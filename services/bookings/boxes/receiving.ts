import { tubeIn, tubeOfBooking } from '@/lib/bookings/boxes/answer';
import { isBoxId } from '@/lib/bookings/boxes/box';
import { boxCalls } from '@/lib/bookings/boxes/contract';
import { lineWithLabel, progressOf } from '@/lib/bookings/boxes/progress';
import { isUnsent } from '@/lib/bookings/boxes/scan-list';
import { EXPECTED_BOOKINGS } from '@/lib/bookings/boxes/views';
import { AppError } from '@/lib/errors';
import { createSignal } from '@/lib/signal';
import { countOf } from '@/lib/text';
import { bookingsOf } from '@/services/bookings/store';
import { openList } from '@/services/live/live-list';
import type { Session } from '@/services/session/session';

import { openBoxContents, type BoxContents } from './contents';
import { scanLogOf } from './scan-log';

interface OpenBox extends BoxContents {
  id: string;
  retry(): void;
}

function createReceiving(session: Session) {
  const log = scanLogOf(session);
  const expected = openList(bookingsOf(session), EXPECTED_BOOKINGS);
  const openBox = createSignal<OpenBox | null>(null);
  let stopFollowing = () => {};

  function follow() {
    const id = log.get().boxId;
    if (id === (openBox.get()?.id ?? null)) return;
    stopFollowing();
    stopFollowing = () => {};
    if (id === null || session.ended) return openBox.set(null);
    const contents = openBoxContents(session, id);
    const update = () => openBox.set({ ...contents.get(), id, retry: contents.retry });
    stopFollowing = contents.subscribe(update);
    update();
  }
  const stopWatching = log.subscribe(follow);
  follow();

  /** Outside a box, a label is only known to be one booking's if the phone has every centre's. */
  function onlyBooking(code: string) {
    const { rows, complete } = expected.get();
    const [only, another] = rows.filter(booking => booking.code === code);
    return complete && only && !another ? only : null;
  }

  function scanTubes(codes: string[], instead?: string) {
    const booked = openBox.get() ? [] : codes.flatMap(code => onlyBooking(code) ?? []);
    // A tube that turns up late must not open its closed box for the scans that follow.
    const opener = booked.find(booking => booking.boxId && !booking.missing);
    const tubes = new Map(booked.map(booking => [booking.code, tubeOfBooking(booking)]));
    if (opener) log.open(opener.boxId);
    const lines = openBox.get()?.lines;
    return log.add(codes, instead, code => ({
      seen: (lines ? lineWithLabel(lines, code)?.tube : tubes.get(code)) ?? null,
      opener: code === opener?.code,
    }));
  }

  /** Tubes show at once, from the phone's copy, and a sheet opens its box. Resolves once tried. */
  async function scan(codes: string[], instead?: string): Promise<unknown> {
    if (!log.get().loaded) await log.opened;
    const sheet = codes.find(isBoxId);
    if (!sheet) return scanTubes(codes, instead);
    const at = codes.indexOf(sheet);
    return Promise.all([scanTubes(codes.slice(0, at)), log.open(sheet), scan(codes.slice(at + 1))]);
  }

  async function close() {
    const open = openBox.get();
    if (!open) throw new AppError('not_found', 'No box is open.');
    const scans = log.get().scans.filter(it => it.boxId === open.id);
    const { strangers, undecided } = progressOf(open.id, open.lines, scans);
    const waiting = scans.filter(isUnsent).length + undecided.length;
    if (waiting > 0) {
      throw new AppError(
        'conflict',
        `${countOf(waiting, 'scan has', 'scans have')} no answer yet.`
      );
    }
    const closed = await session.call(boxCalls.closeBox, {
      boxId: open.id,
      strangers: strangers.map(({ key, id, answer }) => {
        const tube = tubeIn(answer);
        return { key, code: id, sampleId: tube && !tube.booking ? tube.sampleId : null };
      }),
    });
    await log.finish(open.id, scans);
    return closed;
  }

  return {
    openBox,
    /** Every centre's bookings. While it is watched, a box's first tube answers at once too. */
    expected,
    scan,
    close,
    stop() {
      stopWatching();
      stopFollowing();
    },
  };
}

/** The box that an agent has open, and the matching of scans with the phone's copy of it. */
export const receivingOf = (session: Session) =>
  session.own('receiving', () => createReceiving(session));
