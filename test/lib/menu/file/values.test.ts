import fc from 'fast-check';

import { parsePrice, priceField } from '@/lib/menu/file/price';
import { parseTurnaround, turnaroundText } from '@/lib/menu/file/turnaround';
import { formatMoney } from '@/lib/money';

describe('a price', () => {
  it.each([
    ['₹1,23,456.50', 123456.5],
    ['Rs. 450/-', 450],
    [' 3,000.00 ', 3000],
    ['Rs.450', 450],
    ['INR 1,200', 1200],
    ['450 Rs.', 450],
    ['450rs/-', 450],
    ['450 /- only', 450],
    ['₹\u00A0450', 450],
    ['123,456', 123456],
    ['450,50', 450.5],
    ['1.200,50', 1200.5],
    ['12\u202F500', 12500],
    ['1 200', 1200],
    ['333.333333', 333.33],
    ['1000.005', 1000.01],
  ])('%j is %d', (text, price) => expect(parsePrice(text)).toEqual({ price }));

  it.each([
    ['', /missing/],
    ['   ', /missing/],
    ['-50', /more than 0/],
    ['-₹50', /more than 0/],
    ['(50.00)', /more than 0/],
    ['0.00', /more than 0/],
    ['call', /not one amount/],
    ['Rs.', /not one amount/],
    ['400-600', /not one amount/],
    ['400/600', /not one amount/],
    ['150 300', /not one amount/],
    ['150\n300', /not one amount/],
    ['150 Rs 300', /not one amount/],
    ['450 + GST', /not one amount/],
    ['1e3', /not one amount/],
    ['1,2,3', /not one amount/],
    ['1.200', /two ways. Write 1200 or 1.2/],
    ['$45', /not in rupees/],
    ['9876543210', /too high/],
  ])('%j is reported', (text, problem) => {
    expect(parsePrice(text)).toEqual({ problem: expect.stringMatching(problem) });
  });

  it('reads back whatever the app prints', () =>
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9_999_999_999 }), paise => {
        expect(parsePrice(formatMoney(paise / 100))).toEqual({ price: paise / 100 });
      })
    ));

  it('serves a form', () => {
    expect(priceField.parse('Rs 1,450')).toBe(1450);
    expect(priceField.safeParse('').error.issues[0].message).toBe('The price is missing.');
  });
});

describe('a turnaround', () => {
  it.each([
    ['Same day', 12],
    ['same day (5pm to 6.30pm)', 12],
    ['Same day by 18:00 hrs', 12],
    ['Same day, 4hr', 4],
    ['Next working day 9 a.m.', 24],
    ['Overnight', 24],
    ['2nd day', 24],
    ['3rd day 6 pm', 48],
    ['Third day', 48],
    ['24 h daily', 24],
    ['3rd to 5th day', 96],
    ['36 Hrs.', 36],
    ['24-48 hours', 48],
    ['2 to 4 working days', 96],
    ['2/3 days', 72],
    ['2 days or 6 to 7 days', 168],
    ['Smear next day, culture 8 weeks', 1344],
    ['1 day 6 hours', 30],
    ['1 day or 6 hours', 24],
    ['45 min', 1],
    ['Two weeks', 336],
    ['2 & 1/2 months', 1800],
    ['1½ days', 36],
    ['1,5 days', 36],
    ['half a day', 12],
    ['one and a half days', 36],
  ])('%j is %d hours', (text, hours) => expect(parseTurnaround(text)).toBe(hours));

  it.each([
    '',
    '-',
    'On request',
    'Mon / Thu 7 pm',
    'Daily',
    'Every 2 days',
    '3 days a week',
    '3',
    '0 days',
    '-2 days',
    '900 days',
    '4h day',
    '2d day 5 pm',
  ])('%j is unknown', text => expect(parseTurnaround(text)).toBeNull());

  it('reads back whatever the app writes', () =>
    fc.assert(
      fc.property(fc.option(fc.integer({ min: 1, max: 8784 })), hours => {
        expect(parseTurnaround(turnaroundText({ turnaroundHours: hours }))).toBe(hours);
      })
    ));
});
