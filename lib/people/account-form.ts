import { z } from 'zod';

import { accountFields, discountCap } from './contract';

/** "12.5", "12,5" and "12.5 %" are one number. Anything else is not a number at all. */
const readPercent = (typed: string) =>
  Number(/^(\d+(?:\.\d*)?|\.\d+)\s*%?$/.exec(typed.trim().replace(',', '.'))?.[1]);

export const accountFormSchema = accountFields.extend({
  maxDiscountPct: z.string().transform(readPercent).pipe(discountCap),
});
