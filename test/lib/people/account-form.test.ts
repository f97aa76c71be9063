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
