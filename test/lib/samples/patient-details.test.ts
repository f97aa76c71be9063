import fc from 'fast-check';

import { ageInDays, parseAge, parseSex, saysNotStated } from '@/lib/samples/patient';
import { sampleDetailsSchema } from '@/lib/samples/sample';

const enter = fields =>
  sampleDetailsSchema.safeParse({ patientName: 'Mira Rao', testCodes: ['CBC'], ...fields });

test.each([
  ['2Y 6M', '2 y 6 mo', 913],
  ['1 yr 6 months', '1 y 6 mo', 547],
  ['34 Year(s)', '34', 12_418],
  ['34Y0M0D', '34', 12_418],
  ['0 Years 0 Months 12 Days', '12 d', 12],
  ['6 hrs', 'under a day', 0],
  ['72 hours', '3 d', 3],
  ['\u200e34\u200b', '34', 12_418],
])('the age %s is stored as %s', (patientAge, stored, days) => {
  expect(enter({ patientAge }).data.patientAge).toBe(stored);
  expect(ageInDays(stored)).toBe(days);
});

test('what is not an age is refused', () => {
  expect(['6M 2Y', '2 y 6', '2 6', '1234 y', '3 y 3 y', '34 F', ''].filter(parseAge)).toEqual([]);
  expect(ageInDays(null)).toBeNull();
});

test('a stored age reads back as itself', () => {
  const part = unit =>
    fc.option(
      fc.nat(60).map(n => `${n}${unit}`),
      { freq: 2 }
    );
  const typed = fc.tuple(...[' yrs', 'M', ' wk', 'd', ' hrs'].map(part));
  fc.assert(
    fc.property(typed, parts => {
      const stored = parseAge(parts.filter(Boolean).join(' '));
      fc.pre(stored !== null);
      expect(parseAge(stored)).toBe(stored);
    }),
    { seed: 13 }
  );
});

test('a sex is read in the ways that systems write it', () => {
  expect(['Transgender', 'F.', 'U', 'Unknown'].map(parseSex)).toEqual(['O', 'F', null, null]);
  expect(['U', 'Unknown', 'X7'].map(saysNotStated)).toEqual([true, true, false]);
});

test.each(['0', 'Nil', '0000000000', '+91 00000 00000', 'N/A'])('the mobile %s is none', typed => {
  expect(enter({ patientMobile: typed }).data.patientMobile).toBeNull();
});

test.each(['/', ',', ', ', ';', ' or ', ' ', '\n'])(
  'two mobiles parted by %j are asked about',
  gap => {
    expect(enter({ patientMobile: `9876543210${gap}9123456789` }).error.issues).toMatchObject([
      { path: ['patientMobile'], message: 'Which number should get the report?' },
    ]);
  }
);

test.each([
  '\u202a+91 98765 43210\u202c',
  '98765\u200b43210',
  '\u20669876543210\u2069',
  '9876543210 / 09876543210',
])('%j is one clean number', patientMobile =>
  expect(enter({ patientMobile }).data.patientMobile).toBe('+919876543210')
);

test('a hospital number, a ward and urgency are optional', () => {
  expect(enter({}).data).toMatchObject({ hospitalNumber: null, ward: null, urgent: false });
  expect(enter({ hospitalNumber: '\u200eUH12 ', ward: 'ICU', urgent: true }).data).toMatchObject({
    hospitalNumber: 'UH12',
    ward: 'ICU',
    urgent: true,
  });
});

test.each(['9198765432/10', '91987 65432 / 10', '9876543210 x12'])(
  'no digit of %j is dropped or made part of another number',
  patientMobile =>
    expect(enter({ patientMobile }).error.issues).toMatchObject([{ path: ['patientMobile'] }])
);
