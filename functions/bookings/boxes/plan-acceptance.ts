import type { CheckedActor } from '@/functions/core/operation';
import type { Registrar } from '@/functions/samples/registrar';
import type { Booking } from '@/lib/bookings/booking';
import { testsOn, tubeOfBooking, type Obstacle } from '@/lib/bookings/boxes/answer';
import type { Acceptance } from '@/lib/bookings/boxes/contract';
import { isSameOrder, lostToSample } from '@/lib/bookings/boxes/registration';
import { AppError } from '@/lib/errors';
import {
  applyChange,
  sampleAfter,
  type Change,
  type Changed,
  type Entry,
} from '@/lib/samples/change';
import { moveSample, recordArrivalAt } from '@/lib/samples/moves';
import { cancelTests } from '@/lib/samples/order-changes';
import { codesOf, namesOf } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';

export interface Candidate {
  asked: Acceptance;
  booking: Booking;
  /** The booking as a registration, or what is wrong with it. */
  entry: Entry | string;
  /** Free codes, if the agent has asked for a new one. */
  spareCodes: string[];
}

function refusalOf(work: () => unknown): string | null {
  try {
    work();
    return null;
  } catch (error) {
    if (error instanceof AppError) return error.message;
    throw error;
  }
}

/** The steps that register and receive a booking, or the first thing that the agent must decide. */
export function planAcceptance(
  { asked, booking, entry: booked, spareCodes }: Candidate,
  registrar: Registrar,
  actor: CheckedActor
): Changed[] | { obstacle: Obstacle; message: string } {
  const { act, lab } = registrar;
  const allows = (obstacle: Obstacle) => asked.despite.includes(obstacle);
  const stop = (obstacle: Obstacle, message: string) => ({ obstacle, message });

  const withdrawn = booking.state === 'withdrawn';
  if (withdrawn && !allows('withdrawn'))
    return stop('withdrawn', 'The client withdrew this booking.');
  if ((asked.revision ?? booking.revision) !== booking.revision) {
    return stop('edited', 'The client has changed this booking. Check the tube against it again.');
  }
  if (typeof booked === 'string') return stop('details', `The booking has a mistake. ${booked}`);
  const disabled = refusalOf(() => registrar.checkAccount(booked.clientAccountId));
  if (disabled) return stop('account', disabled);

  let entry = booked;
  const holder = registrar.holderOf(entry.code);
  if (holder) {
    const code = spareCodes.find(it => !registrar.holderOf(it));
    const whose = actor.reaches(holder.clientAccountId) ? ` for ${holder.patientName}` : '';
    const message = `${entry.code} is already registered${whose}.`;
    if (!code && !isSameOrder(holder, booking)) return stop('label', message);
    if (!code) return stop('registered', [message, ...lostToSample(holder, booking)].join('\n'));
    entry = { ...entry, code };
  }

  const gone = testsOn(tubeOfBooking(booking)).filter(test =>
    refusalOf(() => registrar.orderTests([test.code]))
  );
  const offMenu = `Not on the test menu: ${namesOf(gone)}.`;
  const noneLeft = entry.testCodes.every(code => codesOf(gone).includes(code));
  if (gone.length > 0 && !allows('tests')) {
    const then = noneLeft ? 'the sample goes on hold' : 'that is cancelled and the rest go on';
    return stop('tests', `${offMenu} If you receive the tube, ${then}.`);
  }

  const unlinked = entry.replacesId && refusalOf(() => registrar.plan(entry, gone));
  if (unlinked && !allows('redraw')) {
    return stop('redraw', `It can no longer be linked as a redraw. ${unlinked}`);
  }

  const { steps } = registrar.plan(unlinked ? { ...entry, replacesId: null } : entry, gone);
  function then(rule: (sample: Sample) => Change | null) {
    const sample = sampleAfter(steps);
    const change = rule(sample);
    const next = { ...act, id: `${act.id}-${steps.length}` };
    if (change) steps.push(...applyChange(sample, change, next, lab));
  }
  then(sample => recordArrivalAt(sample, asked.at, act.at));
  if (gone.length > 0 && !noneLeft) {
    const grounds = { reason: 'Test not available', note: null };
    then(sample => cancelTests(sample, codesOf(gone), grounds, act.at));
  }
  if (withdrawn || noneLeft) {
    const note = withdrawn ? 'Its booking was withdrawn, but the tube came.' : offMenu;
    const hold = { move: 'hold', seen: 'received', reason: 'Unclear order', note } as const;
    then(sample => moveSample(sample, hold, act.at));
  }
  return steps;
}
