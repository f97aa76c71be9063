import fc from 'fast-check';

import { reasonFormSchema } from '@/lib/reason-form';
import { headline } from '@/lib/samples/describe';
import { legalMoves, moveSample, MOVES } from '@/lib/samples/moves';
import { STATUSES } from '@/lib/samples/sample-event';
import { expectedAt } from '@/lib/samples/turnaround';
import { DAY, HOUR } from '@/lib/time';
import { MORNING, moved, newSample, published } from '@/test/support/sample';

test('each status allows exactly its own moves', () => {
  expect(Object.fromEntries(STATUSES.map(status => [status, legalMoves(status)]))).toEqual({
    collected: ['receive', 'hold', 'reject'],
    received: ['publish', 'hold', 'reject'],
    on_hold: ['release', 'reject'],
    report_ready: [],
    rejected: [],
  });
});

test.each(['hold', 'reject'])('%s needs a reason', move => {
  for (const reason of [undefined, '', '   ']) {
    expect(() => moveSample(newSample(), { move, seen: 'collected', reason }, MORNING)).toThrow(
      'Give a reason.'
    );
  }
});

test('"Other" becomes the typed text, and a note keeps its lines', () => {
  expect(
    reasonFormSchema.parse({ choice: 'Other', typed: ' Cap missing ', note: 'a\nb\nc' })
  ).toEqual({ reason: 'Cap missing', note: 'a\nb\nc' });
  expect(reasonFormSchema.parse({ choice: 'Clotted', typed: 'left over', note: ' ' })).toEqual({
    reason: 'Clotted',
    note: null,
  });
  expect(reasonFormSchema.safeParse({ choice: 'Other', typed: '  ' }).success).toBe(false);
});

test('in any history, a release restores the status and only time in the lab counts', () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(MOVES), 'hold', 'release'),
    fc.integer({ min: 1, max: 9 * HOUR })
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 14 }), steps => {
      let [sample, now, worked, beforeHold] = [newSample(), MORNING, 0, null];
      for (const [move, wait] of steps) {
        now += wait;
        if (sample.status === 'received') worked += wait;
        if (!legalMoves(sample.status).includes(move)) {
          expect(() => moved(sample, move, now)).toThrow('is not possible');
          continue;
        }
        if (move === 'hold') beforeHold = sample.status;
        sample = moved(sample, move, now);
        if (move === 'release')
          expect(sample).toMatchObject({ status: beforeHold, statusReason: null });
        expect(expectedAt(sample)).toBe(
          sample.status === 'received' ? now + 6 * HOUR - worked : null
        );
      }
    })
  );
});

test('the headline says what matters now', () => {
  const received = moved(newSample(), 'receive', MORNING + 4.5 * HOUR);
  const said = (sample, hours) => headline(sample, MORNING + hours * HOUR).text;
  expect(said(newSample(), 1)).toBe('On its way to the lab');
  expect(said(newSample(), 25)).toBe('Not arrived a day after collection');
  expect(said(received, 5)).toBe('Expected by 6:30 pm');
  expect(said(received, 20)).toBe('2 tests are up to 11 h 30 min late');
  expect(said(moved(received, 'reject'), 5)).toBe('Clotted');
});

test('one unknown turnaround means no promise for the whole, and lateness by age', () => {
  const sample = moved(newSample({}, [6, null]), 'receive');
  expect(expectedAt(sample)).toBeNull();
  expect(sample.lateAt).toBe(MORNING + 6 * HOUR);
  expect(published(sample, null, { testCodes: ['T0'] }).lateAt).toBe(MORNING + 3 * DAY);
  expect(headline(sample, MORNING).text).toBe('First by 2 pm');
});
