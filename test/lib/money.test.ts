import fc from 'fast-check';

import { formatMoney, formatPrice, toPaise, toRupees } from '@/lib/money';

test.each([
  [0, '₹0.00'],
  [999, '₹999.00'],
  [1000, '₹1,000.00'],
  [123456.5, '₹1,23,456.50'],
  [99999999.99, '₹9,99,99,999.99'],
  [-88, '−₹88.00'],
])('%d reads %s', (rupees, text) => expect(formatMoney(rupees)).toBe(text));

test('a price drops only an empty fraction', () => {
  expect([1050, 100.5].map(formatPrice)).toEqual(['₹1,050', '₹100.50']);
});

test('every amount survives storing and printing', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9_999_999_999 }), paise => {
      expect(toPaise(toRupees(paise))).toBe(paise);
      expect(Number(formatMoney(toRupees(paise)).replace(/\D/g, ''))).toBe(paise);
    })
  );
});
