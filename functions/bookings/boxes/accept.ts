import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { range } from 'es-toolkit/math/range';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { Work } from '@/functions/core/operation';
import { bookingPath, bookingsIn } from '@/functions/samples/booked';
import { followBoxes } from '@/functions/samples/box-count';
import { changeSamples } from '@/functions/samples/change-samples';
import { SAMPLES_PER_COMMIT } from '@/functions/samples/commits';
import { notify, readUsers } from '@/functions/samples/notify';
import { lookUpCodes } from '@/functions/samples/records';
import { openRegistrar } from '@/functions/samples/registrar';
import { sampleIdOfBooking, type Booking } from '@/lib/bookings/booking';
import { tubeOfBooking, type Answer } from '@/lib/bookings/boxes/answer';
import type { Acceptance, boxCalls } from '@/lib/bookings/boxes/contract';
import { newLabNumber } from '@/lib/bookings/boxes/new-code';
import { entryOfBooking } from '@/lib/bookings/boxes/registration';
import { AppError } from '@/lib/errors';
import { sampleAfter } from '@/lib/samples/change';
import { recordArrivalAt } from '@/lib/samples/moves';
import type { Sample } from '@/lib/samples/sample';
import { scanOutcome, tubeOf } from '@/lib/samples/scanned';

import { planAcceptance, type Candidate } from './plan-acceptance';

const CODES_AT_A_TIME = 3;

const NOT_FOUND: Answer = {
  outcome: 'refused',
  message: 'This booking could not be found.',
  obstacle: null,
  tube: null,
};

async function freeCodes(tx: Transaction): Promise<string[]> {
  const codes = range(CODES_AT_A_TIME).map(newLabNumber);
  const taken = await lookUpCodes(tx, codes);
  const free = codes.filter(code => !taken.has(code));
  return free.length > 0 ? free : freeCodes(tx);
}

const answerFor = (sample: Sample, { note }: Booking, byThisRequest: boolean): Answer => ({
  ...tubeOf(sample),
  note,
  outcome: scanOutcome(sample, byThisRequest, Date.now()),
});

export const acceptBookings: Work<typeof boxCalls.acceptBookings> = async (input, actor) => {
  const { requestId } = input;

  async function acceptGroup(tx: Transaction, group: Acceptance[], documents: DocumentSnapshot[]) {
    const found = bookingsIn(documents).filter(it => actor.reaches(it.clientAccountId));
    const candidates: Candidate[] = [];
    for (const asked of group) {
      const booking = found.find(it => it.id === asked.id && it.state !== 'accepted');
      if (!booking) continue;
      const entry = entryOfBooking(booking, Date.now());
      const wantsCode = typeof entry !== 'string' && asked.despite.includes('label');
      const spareCodes = wantsCode ? await freeCodes(tx) : [];
      candidates.push({ asked, booking, entry, spareCodes });
    }
    const entries = candidates.flatMap(({ entry }) => (typeof entry === 'string' ? [] : entry));
    const [registrar, audience] = await Promise.all([
      openRegistrar(tx, entries, requestId, actor),
      readUsers(tx, uniq(entries.map(entry => entry.clientAccountId))),
    ]);

    const answers = new Map<string, Answer>();
    const made: Sample[] = [];
    for (const candidate of candidates) {
      const { booking } = candidate;
      const plan = planAcceptance(candidate, registrar, actor);
      if ('obstacle' in plan) {
        answers.set(booking.id, { outcome: 'refused', ...plan, tube: tubeOfBooking(booking) });
        continue;
      }
      registrar.write(plan);
      plan.forEach(step => notify(tx, step, audience));
      made.push(sampleAfter(plan));
      answers.set(booking.id, answerFor(sampleAfter(plan), booking, true));
    }
    return { answers, made, earlier: found.filter(it => it.state === 'accepted') };
  }

  const answers = new Map<string, Answer>();
  for (const group of chunk(
    uniqBy(input.bookings, it => it.id),
    SAMPLES_PER_COMMIT
  )) {
    const paths = group.map(it => bookingPath(it.id));
    const done = await actor.transact(paths, (tx, read) => acceptGroup(tx, group, read));
    done.answers.forEach((answer, id) => answers.set(id, answer));
    await followBoxes(actor, done.made);

    // One that staff registered by hand has its sample, whose tube may still be awaited.
    const scannedAt = (sample: Sample) => group.find(it => it.id === sample.bookingId)?.at;
    const results = await changeSamples(
      done.earlier.map(it => sampleIdOfBooking(it.id)),
      { requestId, actor, decide: (it, now) => recordArrivalAt(it, scannedAt(it), now) }
    );
    for (const booking of done.earlier) {
      const result = results.get(sampleIdOfBooking(booking.id));
      if (!result || result instanceof AppError) continue;
      answers.set(booking.id, answerFor(result.sample, booking, result.changed));
    }
  }
  return input.bookings.map(({ id }) => answers.get(id) ?? NOT_FOUND);
};
