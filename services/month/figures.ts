import { z } from 'zod';

import { monthCalls } from '@/lib/month/contract';
import { figuresSchema, type Figures } from '@/lib/month/figures';
import { openSavedValue } from '@/services/session/saved-value';
import type { Session } from '@/services/session/session';

const MONTHS_SAVED = 36;

export type Scope = Pick<Figures, 'month' | 'clientAccountId'>;

export const isAbout =
  ({ month, clientAccountId }: Scope) =>
  (figures: Figures) =>
    figures.month === month && figures.clientAccountId === clientAccountId;

/** The months that were opened last, which open again at once and offline. */
export const savedMonthsOf = (session: Session) =>
  session.own('months', () =>
    openSavedValue(session, { entry: 'cache/months', schema: z.array(figuresSchema), initial: [] })
  );

export async function fetchFigures(session: Session, scope: Scope): Promise<Figures> {
  const saved = savedMonthsOf(session);
  const figures = await session.call(monthCalls.figures, scope);
  const { value, loaded } = saved.get();
  const others = value.filter(it => !isAbout(scope)(it));
  // A full phone still shows them.
  if (loaded) saved.set([figures, ...others].slice(0, MONTHS_SAVED)).catch(() => {});
  return figures;
}
