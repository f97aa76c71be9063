import type { User } from '@/lib/people/profile';
import { isClient, isStaff } from '@/lib/roles';

import type { CallRecord, Outcome } from './call';

export const RING_TIME = 45_000;
/** Phones have this long to say that they are ringing, before declines can end a call. */
export const ROLL_CALL = 10_000;
/** An answered call lasts this long after either end last said that it was there. */
export const LEASE = 60_000;

export const OPEN_STATES: CallRecord['state'][] = ['connecting', 'ringing', 'active'];
const FAILURES: Outcome[] = ['unanswered', 'declined', 'unconnected'];

/** What an app can tell the server about a call without needing anything back. */
export const CALL_EVENTS = ['decline', 'alive', 'hangUp', 'giveWay', 'noSound', 'lost'] as const;
export type CallEvent = (typeof CALL_EVENTS)[number];
export type Move = CallEvent | 'ready' | 'accept';

export const isOpen = (call: CallRecord) => OPEN_STATES.includes(call.state);

export const isOn = (call: CallRecord, { id }: User) =>
  call.startedBy === id || call.answeredBy === id;

/** Whoever of the staff is on one of these open calls with an account, or is ringing it. */
export const staffOnCall = (open: CallRecord[], accountId: string, now: number): string | null =>
  open
    .filter(call => call.clientAccountId === accountId && now < call.expiresAt)
    .map(call => (call.fromClient ? call.answeredBy : call.startedBy))
    .find(Boolean) ?? null;

export const ringsFor = (call: CallRecord, user: User) =>
  call.state === 'ringing' &&
  !call.declinedBy.includes(user.id) &&
  (call.fromClient
    ? isStaff(user)
    : isClient(user) && user.clientAccountId === call.clientAccountId);

/** Of two people calling each other, the later takes the earlier one's call, unless they declined it. */
export const givesWayTo = (mine: CallRecord, theirs: CallRecord) =>
  !mine.answeredBy &&
  mine.clientAccountId === theirs.clientAccountId &&
  (mine.declinedBy.includes(theirs.startedBy) ||
    (mine.startedAt === theirs.startedAt ? mine.fromClient : mine.startedAt > theirs.startedAt));

const close = (call: CallRecord, outcome: Outcome, at: number): CallRecord => {
  const failed = FAILURES.includes(outcome);
  const talked = failed ? 0 : Math.max(0, at - (call.answeredAt ?? at));
  const durationSec = Math.round(talked / 1000);
  return { ...call, state: failed ? 'failed' : 'ended', outcome, durationSec };
};

/** Closes a call whose time has run out. An abandoned one lasted until it was last heard of. */
export function expire(call: CallRecord, now: number): CallRecord {
  if (!isOpen(call) || now < call.expiresAt) return call;
  return close(call, call.state === 'active' ? 'dropped' : 'unanswered', call.expiresAt - LEASE);
}

export const rollCallEnd = (ringing: CallRecord) => ringing.expiresAt - RING_TIME + ROLL_CALL;

/** Ends a call that everyone who was rung has declined, once slower phones have had their say. */
export function closeIfDeclined(call: CallRecord, rung: string[], now: number): CallRecord {
  const { state, declinedBy } = call;
  const nobodyLeft = declinedBy.length > 0 && rung.every(id => declinedBy.includes(id));
  const isOver = state === 'ringing' && now >= rollCallEnd(call) && nobodyLeft;
  return isOver ? close(call, 'declined', now) : call;
}

function byCallee(call: CallRecord, move: Move, { id }: User, now: number): CallRecord {
  switch (move) {
    case 'accept':
      return { ...call, state: 'active', answeredBy: id, answeredAt: now, expiresAt: now + LEASE };
    case 'decline':
      return { ...call, declinedBy: [...call.declinedBy, id] };
    default:
      return call;
  }
}

function byParty(call: CallRecord, move: Move, now: number): CallRecord {
  const answered = call.state === 'active';
  switch (move) {
    case 'ready':
      if (call.state !== 'connecting') return call;
      return { ...call, state: 'ringing', expiresAt: now + RING_TIME };
    case 'alive':
      return answered ? { ...call, expiresAt: now + LEASE } : call;
    case 'hangUp':
      return close(call, answered ? 'completed' : 'cancelled', now);
    case 'giveWay':
      return close(call, answered ? 'unconnected' : 'crossed', now);
    case 'lost':
      return close(call, answered ? 'dropped' : 'cancelled', now);
    case 'noSound':
      return close(call, 'unconnected', now);
    default:
      return call;
  }
}

/** The call after a user's move. One that is late, repeated or not theirs to make changes nothing. */
export function applyMove(stored: CallRecord, move: Move, user: User, now: number): CallRecord {
  const call = expire(stored, now);
  if (ringsFor(call, user)) return byCallee(call, move, user, now);
  return isOpen(call) && isOn(call, user) ? byParty(call, move, now) : call;
}

export const newCall = (
  id: string,
  clientAccountId: string,
  caller: User,
  now: number
): CallRecord => ({
  id,
  clientAccountId,
  startedBy: caller.id,
  state: 'connecting',
  startedAt: now,
  durationSec: 0,
  fromClient: isClient(caller),
  declinedBy: [],
  answeredBy: null,
  answeredAt: null,
  expiresAt: now + RING_TIME,
  outcome: null,
});
