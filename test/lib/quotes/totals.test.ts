import fc from 'fast-check';

import { discountSchema } from '@/lib/quotes/draft';
import { quoteTotals } from '@/lib/quotes/totals';

const priced = prices => prices.map(mrp => ({ mrp }));

test.each([
  [[500, 300], 10, { subtotal: 800, discount: 80, total: 720 }],
  [[103.5], 5, { subtotal: 103.5, discount: 5.17, total: 98.33 }],
  [[0.1, 0.2], 0, { subtotal: 0.3, discount: 0, total: 0.3 }],
  [[1000], 12.345, { subtotal: 1000, discount: 123.45, total: 876.55 }],
  [[], 10, { subtotal: 0, discount: 0, total: 0 }],
])('%j less %d%%', (prices, discountPct, totals) => {
  expect(quoteTotals(priced(prices), discountPct)).toEqual(totals);
});

test.each([-1, 101, NaN])('a discount of %d is refused', discountPct => {
  expect(() => quoteTotals(priced([500]), discountPct)).toThrow('from 0 to 100%');
});

test('a total is the nearest paisa, a half going up, at any size', () => {
  const prices = fc.array(fc.integer({ min: 1, max: 9_999_999_999 }), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(prices, fc.nat(3000), (paise, hundredths) => {
      const totals = quoteTotals(priced(paise.map(it => it / 100)), hundredths / 100);
      const [subtotal, discount, total] = [totals.subtotal, totals.discount, totals.total].map(
        rupees => BigInt(rupees.toFixed(2).replace('.', ''))
      );
      expect(subtotal).toBe(paise.reduce((sum, it) => sum + BigInt(it), 0n));
      expect(discount + total).toBe(subtotal);
      const excess = total * 10_000n - subtotal * BigInt(10_000 - hundredths);
      expect(excess > -5000n && excess <= 5000n).toBe(true);
    })
  );
});

test.each([
  ['10', 10],
  ['10%', 10],
  [' 10 % ', 10],
  ['7.5', 7.5],
  ['7,5', 7.5],
  ['7.', 7],
  ['.5', 0.5],
  ['15.00', 15],
  ['', 0],
  ['15.01', 'This account can give at most 15%.'],
  ['1,000', 'Use at most two decimal places.'],
  ...['-5', '−5', 'ten', '%', '.', '1e1', '0x5', '1 0', '1.2.3'].map(typed => [
    typed,
    'Enter a number from 0 to 15.',
  ]),
])('a discount typed as %j: %s', (typed, outcome) => {
  const { data, error } = discountSchema(15).safeParse(typed);
  expect(data ?? error.issues[0].message).toBe(outcome);
});
