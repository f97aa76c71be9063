import { uniqBy } from 'es-toolkit/array/uniqBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Transaction } from 'firebase-admin/firestore';

import { db, readPaths, serverTime } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import { bookings, bookingsIn, bookingsWithLabels } from '@/functions/samples/booked';
import { boxPath, contentsOf, tallyBox, writeBox } from '@/functions/samples/box-count';
import { readUsers, tell } from '@/functions/samples/notify';
import { samplesLike } from '@/functions/samples/receive';
import { lookUpCodes, readSamples } from '@/functions/samples/records';
import { boxSchema, counted, strangerOf, type Stranger } from '@/lib/bookings/boxes/box';
import type { boxCalls, Found } from '@/lib/bookings/boxes/contract';
import { discrepancies } from '@/lib/bookings/boxes/describe';
import { looseCode, looseReadings } from '@/lib/codes';
import { AppError } from '@/lib/errors';
import { readKnown } from '@/lib/stored';
import { countOf } from '@/lib/text';

import { isSampleCode } from './labels';

/** Gives a function that says as much of these tubes as one account may know. */
async function readStrangers(found: Found[]) {
  const codes = found.flatMap(it => (!it.sampleId && isSampleCode(it.code) ? it.code : []));
  const [holders, booked, alike] = await Promise.all([
    lookUpCodes(db, codes),
    bookingsWithLabels(codes),
    samplesLike(codes),
  ]);
  const ids = [...found.flatMap(it => it.sampleId ?? []), ...holders.values()];

  return async (tx: Transaction, accountId: string) => {
    // Held, so that a correction or a transfer lands either before this or after the box names them.
    const samples = await readSamples(tx, ids);
    return found.map(({ key, code, sampleId }): Stranger => {
      const sample = samples.get(sampleId ?? holders.get(code) ?? '');
      if (sample) return strangerOf(key, sample, accountId);
      const claims = [
        ...booked.filter(it => it.code === code),
        ...alike.filter(it => looseReadings(code).includes(looseCode(it.code))),
      ];
      // What is no code at all, such as the text of a QR code, could name anybody.
      const mayShow = codes.includes(code) && claims.every(it => it.clientAccountId === accountId);
      return { key, code: mayShow ? code : null, patientName: null, sampleId: null };
    });
  };
}

export const closeBox: Work<typeof boxCalls.closeBox> = async (input, actor) => {
  const { boxId } = input;
  const { booked, awaited } = contentsOf(boxId);
  const [strangersFor, ...unscanned] = await Promise.all([
    readStrangers(input.strangers),
    booked.select().get(),
    awaited.select().get(),
  ]);
  const paths = unscanned.flatMap(({ docs }) => docs.map(it => it.ref.path));

  return actor.transact([boxPath(boxId)], async (tx, documents) => {
    const [box] = readKnown(boxSchema, documents);
    if (!box || !actor.reaches(box.clientAccountId)) {
      throw new AppError('not_found', 'This box could not be found.');
    }
    const { clientAccountId } = box;
    // Holding these makes a colleague's scan land either before the count or after the closing.
    const held = await readPaths(tx, paths);
    const found = await strangersFor(tx, clientAccountId);
    const [audience, tally] = await Promise.all([readUsers(tx, [clientAccountId]), tallyBox(box)]);
    const strangers = uniqBy(
      uniqBy([...box.strangers, ...found], it => it.key),
      it => it.code ?? it.key
    );
    const closedBy = box.closedBy ?? actor.id;
    const closed = counted({ ...box, strangers, closedBy }, tally, Date.now());
    if (isEqual(closed, box)) return box;

    writeBox(tx, closed);
    for (const booking of bookingsIn(held.filter(it => it.ref.parent.id === bookings.id))) {
      if (booking.state !== 'booked' || booking.boxId !== boxId || booking.missing) continue;
      tx.update(bookings.doc(booking.id), { missing: true, updatedAt: serverTime() });
    }
    const isNews = box.closedBy === null || strangers.length > box.strangers.length;
    if (isNews && discrepancies(closed)) {
      const sampleCode = `Box of ${countOf(closed.count, 'sample')}`;
      const title = `Box checked in: ${discrepancies(closed)}`;
      const news = { kind: 'received', title, tone: 'warning', always: true } as const;
      tell(tx, { clientAccountId, boxId, sampleId: '', sampleCode }, news, audience);
    }
    return closed;
  });
};
