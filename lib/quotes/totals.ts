import { sumBy } from 'es-toolkit/math/sumBy';

import { AppError } from '@/lib/errors';
import { formatMoney, toPaise, toRupees } from '@/lib/money';
import { countOf, dotted } from '@/lib/text';

type Priced = readonly { mrp: number }[];

/** 100%, in millionths of a percent. Times a large subtotal, it outgrows a double. */
const WHOLE = 100_000_000n;

/** In rupees, worked in whole paise. The total is rounded half up, and the discount is the rest. */
export function quoteTotals(items: Priced, discountPct: number) {
  if (!(discountPct >= 0 && discountPct <= 100)) {
    throw new AppError('invalid', 'A discount is from 0 to 100%.');
  }
  const subtotal = sumBy(items, item => toPaise(item.mrp));
  const payable = WHOLE - BigInt(Math.round(discountPct * 1e6));
  const total = Number((BigInt(subtotal) * payable + WHOLE / 2n) / WHOLE);
  return {
    subtotal: toRupees(subtotal),
    discount: toRupees(subtotal - total),
    total: toRupees(total),
  };
}

/** The totals in words, as the screen and the PDF both show them. */
export function describeTotals(items: Priced, discountPct: number) {
  const { subtotal, discount, total } = quoteTotals(items, discountPct);
  return {
    steps: [
      { label: 'Subtotal', amount: formatMoney(subtotal) },
      { label: `Discount (${discountPct}%)`, amount: formatMoney(-discount) },
    ],
    total: formatMoney(total),
  };
}

/** In the place of a total that cannot be worked out. */
export const NO_TOTAL = 'Check the discount';

/** What a total is for: "3 tests · 10% off". */
export const describeScope = (items: Priced, discountPct: number | null): string =>
  dotted(countOf(items.length, 'test'), Boolean(discountPct) && `${discountPct}% off`);
