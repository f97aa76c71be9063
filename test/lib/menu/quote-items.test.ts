import fc from 'fast-check';

import { repriced, subtotalOf } from '@/lib/quotes/items';

test('a subtotal is exact to the paisa', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 9_999_999_999 })), prices => {
      const items = prices.map(paise => ({ mrp: paise / 100 }));
      expect(subtotalOf(items)).toBe(prices.reduce((sum, paise) => sum + paise, 0) / 100);
    })
  );
});

test('items follow the menu, and stay as they are where it has no such test', () => {
  const [zinc, iron] = ['ZN', 'FE'].map(testCode => ({ testCode, name: testCode, mrp: 500 }));
  const menu = new Map([['ZN', { code: 'ZN', name: 'Zinc', mrp: 900 }]]);
  expect(repriced([zinc, iron], menu)).toEqual([{ testCode: 'ZN', name: 'Zinc', mrp: 900 }, iron]);
});
