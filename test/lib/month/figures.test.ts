import fc from 'fast-check';

import { datesIn, monthAfter, periodName, wholeMonth } from '@/lib/month/calendar';
import { figuresOf } from '@/lib/month/figures';
import { monthPage } from '@/lib/month/month-page';
import { bucketOf, percentile } from '@/lib/month/spans';
import { tallyOf } from '@/lib/month/tally';
import {
  adviceOf,
  dayBars,
  describeTimes,
  formatRoughSpan,
  formatShare,
  headlinesOf,
  testsOf,
} from '@/lib/month/words';
import { DAY, HOUR, MINUTE } from '@/lib/time';
import { moved, newSample, published } from '@/test/support/sample';

const figures = (tally, fields = {}) => ({
  ...figuresOf('2026-12', tally),
  ...{ clientAccountId: null, asOf: Date.UTC(2027, 0, 8), today: '2027-01-08', timeZone: 'UTC' },
  earlier: [{ month: '2026-11', samples: 1600, rejected: 0, promised: 0, late: 0 }],
  ...fields,
});
const shown = rows => rows.map(it => [it.value, it.note]);

test('months have their own lengths, and follow each other over a new year', () => {
  expect(['2026-12', '2027-02', '2028-02'].map(it => datesIn(it).length)).toEqual([31, 28, 29]);
  expect([monthAfter('2026-12'), monthAfter('2027-01', -13)]).toEqual(['2027-01', '2025-12']);
  expect([wholeMonth('2026-12'), { from: '2026-12-01', to: '2027-01-04' }].map(periodName)).toEqual(
    ['December 2026', '1 Dec 2026 to 4 Jan 2027']
  );
});

test('a percentile from buckets is within 2.5% of the exact one', () => {
  const spans = fc.array(fc.integer({ min: MINUTE, max: 400 * DAY }), { minLength: 1 });
  fc.assert(
    fc.property(spans, fc.constantFrom(50, 90), (all, percent) => {
      const exact = [...all].sort((a, b) => a - b)[Math.ceil((all.length * percent) / 100) - 1];
      const found = percentile(
        all.map(it => [bucketOf(it), 1]),
        percent
      );
      expect(Math.abs(found / exact - 1)).toBeLessThanOrEqual(0.025);
    })
  );
});

test.each([
  [96, 100, '96%'],
  [21, 1700, '1.2%'],
  [0, 10, '0%'],
  [10, 10, '100%'],
  [996, 1000, '99.6%'],
  [1, 5000, '<0.1%'],
  [4999, 5000, '>99.9%'],
  [3, 9, null],
])('%i of %i is %s', (count, of, words) => expect(formatShare(count, of)).toBe(words));

test('a time is no finer than its bucket', () => {
  expect([47.2 * MINUTE, 5.2 * HOUR, 26.3 * HOUR, 76 * HOUR].map(formatRoughSpan)).toEqual([
    '47 min',
    '5 h 10 min',
    '26 h',
    '3 days 4 h',
  ]);
});

test('a whole month is compared with the one before, and a running one is not', () => {
  const tally = { samples: 1700, promised: 4212, late: 168, rejected: 21 };
  expect(shown(headlinesOf(figures(tally)))).toEqual([
    ['1,700', '+6% on Nov'],
    ['96%', 'of 4,212 tests'],
    ['1.2%', '21 samples'],
  ]);
  const running = figures(tally, { today: '2026-12-10' });
  expect(headlinesOf(running)[0].note).toBe('so far');
  expect(dayBars(running).filter(bar => bar.value !== null)).toHaveLength(10);
});

test('a thin month gives counts, and says that they are too few', () => {
  const thin = figures({
    samples: 4,
    promised: 3,
    late: 1,
    rejected: 1,
    [`toReport ${bucketOf(HOUR)}`]: 3,
  });
  expect(shown(headlinesOf(thin)).slice(1)).toEqual([
    ['Too few', '2 of 3 tests'],
    ['Too few', '1 of 4 samples'],
  ]);
  expect(describeTimes('toReport', thin)).toMatchObject({
    times: [{ label: 'Half of tests', value: '1 h' }],
    note: 'Only 3 tests, which is too few for nine in ten.',
  });
});

test('a test from before prices were kept is counted, and is not worth nothing', () => {
  const tally = tallyOf(published(moved(newSample(), 'receive')));
  expect(shown(testsOf(figures(tally)))).toEqual([
    ['2', 'Not rejected or cancelled'],
    ['Prices not kept', 'Not an invoice'],
    ['2', 'Left out of the total'],
  ]);
});

test('steps that were recorded together give no time, and keep no promise', () => {
  const sample = published(moved(newSample(), 'receive'));
  expect(Object.keys(tallyOf(sample))).toEqual([
    'samples',
    `day ${sample.collectedOn}`,
    'tests',
    'unpriced',
  ]);
});

test('a rejected follow-on is counted apart, and a report that a rejection took is withdrawn', () => {
  const inLab = moved(newSample(), 'receive');
  expect(tallyOf({ ...moved(inLab, 'reject'), followsId: 'first' })).toEqual({ rejectedLater: 1 });
  const rejected = moved(published(inLab, null, { preliminary: true }), 'reject');
  expect(tallyOf(rejected)).toMatchObject({ rejected: 1, withdrawn: 1 });
  expect(headlinesOf(figures({ promised: 20, open: 3 }))[1].note).toBe('of 20 tests, 3 still open');
});

test('the advice is for the commonest listed reason', () => {
  const tally = {
    rejected: 9,
    'reason Other reasons': 5,
    'reason Clotted': 3,
    'reason Too old': 1,
  };
  expect(adviceOf(figures(tally))).toEqual({
    reason: 'Clotted',
    advice: expect.stringContaining('8 to 10'),
  });
});

test("the PDF defines its figures, keeps names as text, and gives a client none of staff's", () => {
  const name = '<img src=x> & Sons';
  const month = figures({ samples: 12 }, { mostRejected: [{ id: 'a', name, count: 1, of: 12 }] });
  const page = forLab => monthPage(month, { lab: { name: 'Lab' }, whose: name, forLab });
  expect(page(true)).not.toContain('<img');
  for (const words of ['Clients with the most rejections', 'From collection to receipt']) {
    expect([page(true).includes(words), page(false).includes(words)]).toEqual([true, false]);
  }
  expect(page(false)).toContain('The median and the 90th percentile');
});
