import { z } from 'zod';

import { parsePercent } from '@/lib/money';

import { accountFields, discountCap } from './contract';

export const accountFormSchema = accountFields.extend({
  maxDiscountPct: z.string().transform(parsePercent).pipe(discountCap),
});
