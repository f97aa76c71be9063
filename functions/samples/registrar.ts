import type { Transaction } from 'firebase-admin/firestore';

import { db, serverTime } from '@/functions/core/firestore';
import type { CheckedActor } from '@/functions/core/operation';
import { sampleIdOfBooking } from '@/lib/bookings/booking';
import { applyChange, registerSample, type Changed, type Entry } from '@/lib/samples/change';
import { replaceSample } from '@/lib/samples/follow-ups';
import type { OrderedTest } from '@/lib/samples/ordered-test';

import { bookings } from './booked';
import { sampleNotFound } from './change-samples';
import { readAccounts, readMenu } from './order';
import { lookUpCodes, readForRequest, writeChange } from './records';

/**
 * The one way that a requisition becomes a sample, whether staff typed it or a client booked it. It
 * reads all that these entries need, so that each can then be planned, and written or refused.
 */
export async function openRegistrar(
  tx: Transaction,
  entries: Entry[],
  requestId: string,
  actor: CheckedActor
) {
  const [orderTests, checkAccount, taken] = await Promise.all([
    readMenu(entries.flatMap(entry => entry.testCodes)),
    readAccounts(
      entries.map(entry => entry.clientAccountId),
      actor
    ),
    lookUpCodes(
      tx,
      entries.map(entry => entry.code)
    ),
  ]);
  const ids = [...taken.values(), ...entries.flatMap(entry => entry.replacesId ?? [])];
  const { samples: known, handled, lab } = await readForRequest(tx, ids, requestId);
  const act = { id: requestId, actorId: actor.id, at: Date.now() };

  return {
    act,
    lab,
    handled,
    orderTests,
    checkAccount,
    holderOf: (code: string) => known.get(taken.get(code) ?? ''),

    /** Throws an AppError to refuse. `offMenu` has tests to take although the menu lacks them. */
    plan(entry: Entry, offMenu?: OrderedTest[]) {
      checkAccount(entry.clientAccountId);
      const replaces = entry.replacesId ? known.get(entry.replacesId) : null;
      if (replaces === undefined || (replaces && !actor.reaches(replaces.clientAccountId))) {
        throw sampleNotFound();
      }
      const { bookingId, testCodes } = entry;
      const id = bookingId ? sampleIdOfBooking(bookingId) : db.collection('samples').doc().id;
      const tests = orderTests(testCodes, offMenu);
      const created = registerSample({ ...entry, id, replaces }, tests, act, lab);
      const { sample } = created;
      const linked = replaces && applyChange(replaces, replaceSample(replaces, sample), act, lab);
      return { sample, steps: [...(linked ?? []), created] };
    },

    write(steps: Changed[]) {
      for (const step of steps) {
        const { sample, event } = step;
        writeChange(tx, step);
        known.set(sample.id, sample);
        taken.set(sample.code, sample.id);
        if (event.kind === 'register' && sample.bookingId) {
          const accepted = { state: 'accepted', missing: false, updatedAt: serverTime() };
          tx.update(bookings.doc(sample.bookingId), accepted);
        }
      }
    },
  };
}

export type Registrar = Awaited<ReturnType<typeof openRegistrar>>;
