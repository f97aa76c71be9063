import { z } from 'zod';

import { labTestSchema } from '@/lib/menu/lab-test';
import { toRupees } from '@/lib/money';
import { quoted } from '@/lib/tables/cells';

const RUPEES = '(?:₹|₨|inr|rupees?|r[se]\\.?)';
const DECORATION = new RegExp(`^${RUPEES}\\.?\\s*|\\s?(?:${RUPEES}|/[-=]?|only)(?=\\s|/|$)`, 'gi');
const OTHER_CURRENCY = /[$€£¥৳]|\b(?:usd|eur|gbp|aed|bdt|tk)\b/i;
/** 1.200 is twelve hundred in half the world. */
const READS_TWO_WAYS = /^[1-9]\d{0,2}\.\d{3}$/;

/** Each captures the whole rupees and their fraction. */
const SPELLINGS = [
  /^(\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/, // 450.5 and 1,23,456.50
  /^(\d+|\d{1,3}(?:\.\d{3})+),(\d{1,2})$/, // 450,5 and 1.200,50
  /^(\d{1,3}(?:[\u00A0\u202F'’]\d{3})+)(?:[.,](\d{1,2}))?$/, // a spreadsheet's own spacing
  // A typed space can also part two prices, as in "150 300".
  /^(?!\d{2,3} [1-9]\d\d$)(\d{1,3} \d{3})(?:[.,](\d{1,2}))?$/,
];

function readAmount(amount: string): number | null {
  for (const spelling of SPELLINGS) {
    const [, whole, fraction = ''] = spelling.exec(amount) ?? [];
    // Shifting the point in the text keeps the rounding exact.
    if (whole) return toRupees(Math.round(Number(`${whole.replace(/\D/g, '')}.${fraction}0e2`)));
  }
  return null;
}

/** A price as people write it, such as "Rs. 1,450/-", in rupees; or why it cannot be used. */
export function parsePrice(text: string): { price: number } | { problem: string } {
  if (!text.trim()) return { problem: 'The price is missing.' };
  const because = (reason: string) => ({ problem: `The price ${quoted(text)} ${reason}.` });

  const amount = text.trim().replace(DECORATION, '').trim();
  if (OTHER_CURRENCY.test(amount)) return because('is not in rupees');
  if (READS_TWO_WAYS.test(amount)) {
    return because(`reads two ways. Write ${amount.replace('.', '')} or ${readAmount(amount)}`);
  }
  const price = readAmount(amount);
  if (price === 0 || /^[-−(]\D{0,5}\d/.test(amount)) return because('must be more than 0');
  if (price === null) return because('is not one amount, such as 450 or 1,200.50');
  return labTestSchema.shape.mrp.safeParse(price).success ? { price } : because('is too high');
}

/** `parsePrice` as a form's text field. */
export const priceField = z.string().transform((text, context) => {
  const parsed = parsePrice(text);
  if ('price' in parsed) return parsed.price;
  context.addIssue(parsed.problem);
  return z.NEVER;
});
