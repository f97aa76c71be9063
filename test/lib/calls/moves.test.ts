import fc from 'fast-check';

import { describeCall, followUpOf, formatTimer } from '@/lib/calls/describe';
import {
  applyMove,
  closeIfDeclined,
  expire,
  isOpen,
  LEASE,
  newCall,
  staffOnCall,
  CALL_EVENTS,
} from '@/lib/calls/moves';

const client = { id: 'client', role: 'client', clientAccountId: 'lakeview' };
const colleague = { ...client, id: 'colleague' };
const stranger = { id: 'stranger', role: 'client', clientAccountId: 'hospital' };
const agent = { id: 'agent', role: 'agent', clientAccountId: null };
const admin = { id: 'admin', role: 'admin', clientAccountId: null };

const placed = (caller = client) => newCall('call', 'lakeview', caller, 0);
/** Each step is a move, its user and its time in seconds. */
const after = (...steps) =>
  steps.reduce((call, [move, user, at]) => applyMove(call, move, user, at * 1000), placed());
const RINGING = ['ready', client, 1];
const ANSWERED = [RINGING, ['accept', agent, 10]];

test('a call goes through its states, and lasts from its answer to its end', () => {
  expect([placed(), after(RINGING), after(...ANSWERED)].map(call => call.state)).toEqual([
    'connecting',
    'ringing',
    'active',
  ]);
  expect(after(...ANSWERED, ['alive', agent, 60], ['hangUp', client, 100])).toMatchObject({
    state: 'ended',
    outcome: 'completed',
    durationSec: 90,
  });
});

test('it rings for 45 seconds, and cannot be accepted after', () => {
  expect(after(RINGING, ['accept', agent, 45.999]).state).toBe('active');
  expect(
    after(RINGING, ['alive', client, 40], ['ready', client, 41], ['accept', agent, 46])
  ).toMatchObject({
    state: 'failed',
    outcome: 'unanswered',
    answeredBy: null,
    durationSec: 0,
  });
});

test('declines end it only when nobody else is ringing, and slow phones have had time to say so', () => {
  const declined = after(RINGING, ['decline', agent, 2]);
  expect(closeIfDeclined(declined, ['agent'], 10_999)).toBe(declined);
  expect(closeIfDeclined(declined, ['agent', 'admin'], 30_000)).toBe(declined);
  expect(closeIfDeclined(after(RINGING), [], 30_000).state).toBe('ringing');
  expect(closeIfDeclined(declined, ['agent'], 11_000)).toMatchObject({
    state: 'failed',
    outcome: 'declined',
  });
});

test('staff are on a call with an account once they ring it or take its call', () => {
  const on = (call, now = 0) => staffOnCall([call], 'lakeview', now);
  expect([after(RINGING), after(...ANSWERED), placed(admin)].map(it => on(it))).toEqual([
    null,
    'agent',
    'admin',
  ]);
  expect(on(after(...ANSWERED), 9e6)).toBeNull();
});

test('a missed call is settled by a call back or by its caller getting through, not a colleague', () => {
  const later = (caller, { id }) => followUpOf(placed(), { ...placed(caller), answeredBy: id });
  expect(later(agent, colleague)).toEqual({ userId: 'agent', calledBack: true });
  expect(later(client, admin)).toEqual({ userId: 'admin', calledBack: false });
  expect(later(colleague, admin)).toBeNull();
});

test('an abandoned call lasted until it was last heard of', () => {
  expect(expire(after(...ANSWERED, ['alive', client, 30]), 9e6)).toMatchObject({
    outcome: 'dropped',
    durationSec: 20,
  });
});

test('in any order of moves, one person of the other side answers and the end is final', () => {
  const step = fc.tuple(
    fc.constantFrom('accept', 'accept', ...CALL_EVENTS),
    fc.constantFrom(client, colleague, stranger, agent, admin),
    fc.nat(8000)
  );
  const steps = fc.array(step, { minLength: 10, maxLength: 40 });
  fc.assert(
    fc.property(fc.constantFrom(client, agent), steps, (caller, moves) => {
      const mayAnswer = caller === client ? ['agent', 'admin'] : ['client', 'colleague'];
      let [call, now] = [applyMove(placed(caller), 'ready', caller, 0), 0];
      for (const [move, user, wait] of moves) {
        const next = applyMove(call, move, user, (now += wait));
        if (!isOpen(call)) expect(next).toBe(call);
        if (user === stranger) expect(next).toEqual(expire(call, now));
        expect(call.answeredBy ? [call.answeredBy] : [null, ...mayAnswer]).toContain(
          next.answeredBy
        );
        expect(next.outcome === null).toBe(isOpen(next));
        call = next;
      }
      expect(isOpen(expire(call, now + LEASE))).toBe(false);
    })
  );
});

test('a call in words', () => {
  expect([0, 134, 3599, 3734].map(formatTimer)).toEqual(['00:00', '02:14', '59:59', '1:02:14']);
  expect(describeCall({ outcome: 'completed', durationSec: 134 })).toBe('Call · 02:14');
  expect(describeCall({ outcome: 'declined' })).toBe('Missed call');
  expect(describeCall({ outcome: 'declined' }, true)).toBe('Call not answered');
});
