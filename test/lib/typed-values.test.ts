import { startOfDay } from 'date-fns/startOfDay';
import fc from 'fast-check';

import { codeKey, normalizeCode } from '@/lib/codes';
import { registrationFormSchema } from '@/lib/desk/registration-form';
import { parseAge, parseMobile } from '@/lib/samples/patient';
import { formatBytes } from '@/lib/text';
import { DAY, formatClock, formatSpan, HOUR, MINUTE, parseClock } from '@/lib/time';

test('ages', () => {
  expect(['34', '34 Yrs', '1.5y', '9 months', '3 D', '0'].map(parseAge)).toEqual([
    '34',
    '34',
    '1.5',
    '9 mo',
    '3 d',
    '0',
  ]);
  expect(['-1', '340', 'old', '3 cats'].filter(parseAge)).toEqual([]);
});

test('mobile numbers', () => {
  for (const typed of ['98765 43210', '09876543210', '+91-98765-43210', '919876543210']) {
    expect(parseMobile(typed)).toBe('+919876543210');
  }
  expect(['98765', 'call 9876543210', '987654321'].filter(parseMobile)).toEqual([]);
});

test('every time of day reads back as it is shown', () => {
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), (hours, minutes) => {
      expect(parseClock(formatClock(+new Date(2027, 0, 8, hours, minutes)))).toEqual({
        hours,
        minutes,
      });
    })
  );
  expect(['2005', '20:05', '8.05 PM'].map(parseClock)).toEqual(
    Array(3).fill({ hours: 20, minutes: 5 })
  );
  expect(['25:00', '13 pm', '8:65', ''].filter(parseClock)).toEqual([]);
});

test('a collection time tomorrow is refused at its field', () => {
  const form = { clientAccountId: 'a', code: 'LV-1', patientName: 'Mira', testCodes: ['LIP'] };
  const collectedAt = { day: +startOfDay(Date.now() + DAY), clock: '9:00 am' };
  expect(registrationFormSchema.safeParse({ ...form, collectedAt }).error.issues).toMatchObject([
    { path: ['collectedAt'], message: 'The collection time is in the future.' },
  ]);
});

test('spans and sizes', () => {
  expect([20_000, 217 * MINUTE, DAY, 52 * HOUR].map(formatSpan)).toEqual([
    '1 min',
    '3 h 37 min',
    '1 day',
    '2 days 4 h',
  ]);
  expect([1, 20 * 2 ** 20, 20 * 2 ** 20 + 1, 25 * 2 ** 20].map(formatBytes)).toEqual([
    '1 KB',
    '20 MB',
    '20.1 MB',
    '25 MB',
  ]);
});

test('any code makes a legal document id that reads back', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'a1/._% é') }), code => {
      expect(codeKey(code)).not.toMatch(/\/|^\.\.?$|^__.*__$/);
      expect(decodeURIComponent(codeKey(code))).toBe(normalizeCode(code));
    })
  );
});
