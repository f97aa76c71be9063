import fc from 'fast-check';

import { accountFormSchema } from '@/lib/people/account-form';

const capOf = maxDiscountPct =>
  accountFormSchema.safeParse({ name: 'Hill Clinic', type: 'hospital', maxDiscountPct }).data
    ?.maxDiscountPct;

test('every cap from 0 to 30 reads the same however it is typed', () => {
  fc.assert(
    fc.property(
      fc.nat(3000),
      fc.constantFrom('.', ','),
      fc.constantFrom('', '%', ' % '),
      (hundredths, point, sign) => {
        const cap = hundredths / 100;
        expect(capOf(String(cap).replace('.', point) + sign)).toBe(cap);
      }
    )
  );
});

test.each(['', ' ', '-1', '30.01', '1e1', '0x10', 'ten', '1.234', '1,2,3', '5 5'])(
  '%j is refused as a cap',
  typed => {
    expect(capOf(typed)).toBeUndefined();
  }
);

const phoneOf = phone =>
  accountFormSchema.safeParse({ name: 'Hill Clinic', type: 'hospital', maxDiscountPct: '0', phone })
    .data?.phone;

test.each([
  ['98765 43210', '+919876543210'],
  ['080-2555 0102', '+918025550102'],
  ['(022) 2345 6789', '+912223456789'],
  ['\u202a+44 20 7946 0958\u202c', '+442079460958'],
  ['  ', null],
  ['2555 0102', undefined],
  ['080 2555 0102 ext 12', undefined],
  ['9876543210, 9123456789', undefined],
  ['9198765432/10', undefined],
])('the phone number %j reads as %j', (typed, stored) => {
  expect(phoneOf(typed)).toBe(stored);
});
