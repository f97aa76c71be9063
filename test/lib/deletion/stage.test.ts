import fc from 'fast-check';

import { deletionRequestSchema } from '@/lib/deletion/deletion-request';
import { isOverdue, progressOf, stageOf, timeLeft, urgencyOf } from '@/lib/deletion/stage';
import { DAY, HOUR } from '@/lib/time';

const requestedAt = new Date(2027, 0, 8, 12, 30).getTime();
const request = fields => ({
  ...deletionRequestSchema.parse({ id: 'r', userId: 'u', status: 'pending', requestedAt }),
  ...fields,
});

test.each([
  [0, '30 days left'],
  [29 * DAY, '1 day left'],
  [30 * DAY - HOUR, 'Last day'],
  [30 * DAY + HOUR, 'Overdue'],
  [32 * DAY, '2 days overdue'],
])('%d ms after the request it reads %j', (elapsed, words) => {
  expect(timeLeft(request(), requestedAt + elapsed)).toBe(words);
});

test.each([
  [{}, 'waiting', true],
  [{ startedAt: 1 }, 'started', true],
  [{ status: 'done', startedAt: 1 }, 'done', false],
  [{ status: 'refused' }, 'refused', false],
  [{ status: 'refused', withdrawn: true }, 'withdrawn', false],
])('%j is %s, and can be overdue: %s', (fields, stage, overdue) => {
  expect(stageOf(request(fields))).toBe(stage);
  expect(isOverdue(request(fields), requestedAt + 31 * DAY)).toBe(overdue);
});

test.each([
  [22 * DAY, null],
  [23 * DAY, 'dueSoon'],
  [30 * DAY - HOUR, 'dueSoon'],
  [30 * DAY + HOUR, 'overdue'],
])('%d ms after the request its urgency is %s, until it is closed', (elapsed, urgency) => {
  expect(urgencyOf(request(), requestedAt + elapsed)).toBe(urgency);
  expect(urgencyOf(request({ status: 'done' }), requestedAt + elapsed)).toBeNull();
});

test('a request that is known by its day is not overdue during its last day', () => {
  const recorded = request({ via: 'email', requestedAt: new Date(2027, 0, 8).getTime() });
  expect(timeLeft(recorded, new Date(2027, 1, 7, 23).getTime())).toBe('Last day');
  expect(timeLeft(recorded, new Date(2027, 1, 8, 1).getTime())).toBe('1 day overdue');
});

test('progress never goes back, and is full only when the request is done', () => {
  const dataCounts = fc.record({ attachments: fc.nat(9), notifications: fc.nat(9) });
  fc.assert(
    fc.property(fc.record({ dataCounts, cleared: fc.nat(40) }), fields => {
      const next = progressOf(request({ ...fields, cleared: fields.cleared + 1 }));
      expect(next).toBeGreaterThanOrEqual(progressOf(request(fields)));
      expect(next).toBeLessThan(1);
    })
  );
  expect(progressOf(request({ status: 'done' }))).toBe(1);
});
