import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id } from '@/lib/fields';

import { monthSchema } from './calendar';
import type { Figures } from './figures';
import type { StatementSample } from './statement';

/** Null asks for the whole laboratory, which only staff may. */
const clientAccountId = id.nullable();

/** Where a statement's next page starts, and the moment that all its pages are read at. */
const bookmarkSchema = z.object({
  asOf: z.number().int().min(0).max(Date.UTC(9999, 0)),
  collectedOn: z.iso.date(),
  code: z.string().max(100),
});

export interface StatementPage {
  samples: StatementSample[];
  next: z.infer<typeof bookmarkSchema> | null;
  /** Only the first page has these. `size` counts the samples of every page. */
  start: { size: number; madeAt: number; timeZone: string } | null;
}

export const monthCalls = defineCalls('month', {
  figures: action(
    'readFigures',
    z.object({ month: monthSchema, clientAccountId })
  ).returns<Figures>(),

  statement: action(
    'readFigures',
    z
      .object({
        clientAccountId,
        from: z.iso.date('Choose the first day.'),
        to: z.iso.date('Choose the last day.'),
        after: bookmarkSchema.nullable(),
      })
      .refine(({ from, to }) => from <= to, 'The last day is before the first.')
  ).returns<StatementPage>(),
});
