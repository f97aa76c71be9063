import { uniq } from 'es-toolkit/array/uniq';

import { db, readPaths, serverTime } from '@/functions/core/firestore';
import type { CheckedActor } from '@/functions/core/operation';
import { bookingPath, bookings, bookingsIn, bookingsWithLabels } from '@/functions/samples/booked';
import { followBoxes } from '@/functions/samples/box-count';
import { lookUpCodes, readSamples, sampleRef } from '@/functions/samples/records';
import { sampleIdOfBooking } from '@/lib/bookings/booking';
import { tubeOfBooking, type BoxTube } from '@/lib/bookings/boxes/answer';
import type { SentScan } from '@/lib/bookings/boxes/contract';
import { labelOnArrival } from '@/lib/bookings/boxes/new-code';
import { isSameOrder } from '@/lib/bookings/boxes/registration';
import { sampleCodeSchema, type Sample } from '@/lib/samples/sample';
import { tubeOf } from '@/lib/samples/scanned';

import { noteStrays } from './strays';

export const isSampleCode = (code: string) => sampleCodeSchema.safeParse(code).data === code;

/**
 * `tubesFor` lists all that a scan could stand for. For a label that was never booked it lists
 * nothing, since only the sample with that code can have it. `sampleIds` has those, by code.
 */
export async function readLabels(scans: SentScan[], actor: CheckedActor) {
  const codes = scans.map(scan => scan.code);
  const [found, sampleIds] = await Promise.all([
    bookingsWithLabels(codes),
    lookUpCodes(db, codes.filter(isSampleCode)),
  ]);
  // A booking's label can change after the phone has shown it.
  const relabelled = uniq(scans.flatMap(scan => scan.seen?.booking?.id ?? [])).filter(
    id => !found.some(it => it.id === id)
  );
  const others = await readPaths(db, relabelled.map(bookingPath));
  const holders = found.flatMap(it => sampleIds.get(it.code) ?? []);
  const booked = [...found, ...bookingsIn(others)];
  const accepted = booked.filter(it => it.state === 'accepted').map(it => sampleIdOfBooking(it.id));
  const samples = await readSamples(db, [...holders, ...accepted]);
  const waiting = booked.filter(
    it => it.state !== 'accepted' && !samples.has(sampleIdOfBooking(it.id))
  );
  const bookingOf = (sample: Sample) => booked.find(it => it.id === sample.bookingId);

  const tubesFor = ({ code, seen }: SentScan): BoxTube[] =>
    [
      ...[...samples.values()]
        .filter(it => it.code === code || labelOnArrival(it.code, bookingOf(it)?.code) === code)
        .map(it => ({ ...tubeOf(it), note: bookingOf(it)?.note ?? null })),
      ...waiting.filter(it => it.code === code || it.id === seen?.booking?.id).map(tubeOfBooking),
    ].filter(tube => actor.reaches(tube.clientAccountId));
  return { tubesFor, sampleIds };
}

/**
 * Withdraws a booking whose order staff had already typed in. That sample takes its place in the
 * box. Resolves to the sample's id, or to null if the two are not the same order.
 */
export async function yieldToSample(
  bookingId: string,
  scannedIn: string | null,
  actor: CheckedActor
) {
  const pair = await actor.transact([bookingPath(bookingId)], async (tx, documents) => {
    const [booking] = bookingsIn(documents);
    if (!booking || !actor.reaches(booking.clientAccountId)) return null;
    const holders = await lookUpCodes(tx, [booking.code].filter(isSampleCode));
    const [sample] = (await readSamples(tx, [...holders.values()])).values();
    if (!sample || booking.state === 'accepted' || !isSameOrder(sample, booking)) return null;

    const updatedAt = serverTime();
    const gone = { state: 'withdrawn', boxId: null, missing: false, updatedAt };
    tx.update(bookings.doc(bookingId), { ...gone, gaveWayTo: sample.id });
    if (booking.boxId) tx.update(sampleRef(sample.id), { boxId: booking.boxId, updatedAt });
    return { booking, sample };
  });
  if (!pair) return null;
  await noteStrays([{ sampleId: pair.sample.id, listedIn: pair.booking.boxId, scannedIn }], actor);
  await followBoxes(actor, [{ boxId: pair.booking.boxId }, { boxId: pair.sample.boxId }]);
  return pair.sample.id;
}
