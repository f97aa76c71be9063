import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import { withItsBooking } from '@/lib/bookings/boxes/registration';
import { toRefusal } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import { codeClash } from '@/lib/samples/code-clash';
import type { Registered, sampleCalls } from '@/lib/samples/contract';
import type { Registration, Sample } from '@/lib/samples/sample';

import { bookingPath, bookingsIn, bookingsWithLabels } from './booked';
import type { BoxChange } from './box-count';
import { inCommits } from './commits';
import { planManifestBoxes } from './manifest-boxes';
import { lookUpCodes, readSamples } from './records';
import { openRegistrar } from './registrar';

function answerForTakenCode(holder: Sample, entry: Registration, repeat: boolean): Registered {
  const clash = codeClash(holder, entry);
  if (clash) throw new AppError('conflict', clash, 'code');
  return { outcome: repeat ? 'registered' : 'already', sampleId: holder.id };
}

export const checkCodes: Work<typeof sampleCalls.checkCodes> = async ({ codes }, actor) => {
  const taken = await lookUpCodes(db, codes);
  const holders = await readSamples(db, [...taken.values()]);
  return codes.map(code => {
    const holder = holders.get(taken.get(code) ?? '');
    if (!holder) return null;
    return actor.reaches(holder.clientAccountId) ? { ...holder, timeline: [] } : 'taken';
  });
};

export const register: Work<typeof sampleCalls.register> = async (input, actor) => {
  const { requestId, samples: entries, isManifest } = input;

  async function registerGroup(tx: Transaction, group: Registration[], booked: DocumentSnapshot[]) {
    const bookings = bookingsIn(booked);
    const matched = group.map(typed => ({ typed, ...withItsBooking(typed, bookings) }));
    const registrar = await openRegistrar(
      tx,
      matched.map(it => it.entry),
      requestId,
      actor
    );
    const manifest = isManifest ? await planManifestBoxes(tx, group, registrar.act) : null;
    const inBoxes: BoxChange[] = [];

    function registerOne({ typed, entry, clash }: (typeof matched)[number]): Registered {
      if (entries.find(other => other.code === entry.code) !== typed) {
        throw new AppError('invalid', `${entry.code} is listed twice.`, 'code');
      }
      const holder = registrar.holderOf(entry.code);
      if (holder && !actor.reaches(holder.clientAccountId)) {
        throw new AppError('conflict', `${entry.code} is already registered.`, 'code');
      }
      if (holder) {
        const repeat = registrar.handled.has(holder.id);
        if (repeat) inBoxes.push({ boxId: holder.boxId });
        return answerForTakenCode(holder, typed, repeat);
      }
      if (clash) throw new AppError('conflict', clash, 'code');

      const boxId = entry.boxId ?? manifest?.idFor(entry) ?? null;
      const { sample, steps } = registrar.plan({ ...entry, boxId });
      registrar.write(steps);
      inBoxes.push(sample);
      return { outcome: 'registered', sampleId: sample.id };
    }

    const answers = matched.map((it): Registered => {
      try {
        return registerOne(it);
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        return { outcome: 'refused', refusal: toRefusal(error) };
      }
    });
    manifest?.createFor(inBoxes);
    return { answers, inBoxes };
  }

  async function commit(group: Registration[]) {
    const booked = await bookingsWithLabels(group.map(entry => entry.code));
    const paths = booked.filter(it => it.state === 'booked').map(it => bookingPath(it.id));
    return actor.transact(paths, (tx, read) => registerGroup(tx, group, read));
  }

  // A manifest has one box for each account.
  const boxOf = isManifest ? (entry: Registration) => entry.clientAccountId : undefined;
  return (await inCommits(actor, entries, commit, boxOf)).flatMap(it => it.answers);
};
