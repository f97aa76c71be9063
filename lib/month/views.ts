import { z } from 'zod';

import type { View } from '@/lib/live/view';
import { filtered } from '@/lib/samples/find-views';
import type { Sample } from '@/lib/samples/sample';
import { newest } from '@/lib/samples/views';

import { monthSchema } from './calendar';
import { keyOf, LISTED, monthKey } from './tally';

/** Names one figure. It is all text, so it goes into route params as it is. */
export const figureLinkSchema = z.object({
  month: monthSchema,
  /** An account's id. For staff alone. */
  client: z.string().optional(),
  figure: z.enum(LISTED),
  /** A date, a reason or a test's code. */
  detail: z.string().optional(),
  /** The name of that test. */
  name: z.string().optional(),
});

export type FigureLink = z.infer<typeof figureLinkSchema>;

export const samplesBehind = ({ month, client, figure, detail }: FigureLink): View<Sample> =>
  filtered(newest(['monthKeys', 'array-contains', monthKey(month, keyOf(figure, detail))]), {
    client,
  });
