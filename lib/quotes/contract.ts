import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id } from '@/lib/fields';

import { MOST_ITEMS } from './items';
import { quoteItemSchema } from './quote';

/** The lengths are the menu's. */
const item = quoteItemSchema.extend({ testCode: z.string().max(60), name: z.string().max(300) });

export const quoteCalls = defineCalls('bookings', {
  /** Comes before each save of a quote with more items than the rules can check. */
  checkItems: action('listTests', z.object({ id, list: z.array(item).max(MOST_ITEMS) })).returns(),
});
