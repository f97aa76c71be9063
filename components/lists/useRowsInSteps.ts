import { useEffect, useMemo, useState } from 'react';

const STEP = 3;
/** FlashList draws about this many rows at most, so further ones cost nothing. */
const SCREENFUL = 15;

const stepFrom = (held: number) => (held >= SCREENFUL ? Infinity : held + STEP);

/**
 * FlashList draws a screenful in one go, during which a cheap phone takes no tap or key. So a short
 * list that grows is handed a few more rows at each turn. One that is scrolled gets them all, since
 * holding rows back could lose the user's place.
 */
export function useRowsInSteps<Item>(rows: readonly Item[], isAtTop: () => boolean) {
  const { length } = rows;
  const [seen, setSeen] = useState({ length, limit: STEP });
  let { limit } = seen;
  if (seen.length !== length) {
    const held = Math.min(seen.length, limit);
    limit = held === 0 || isAtTop() ? stepFrom(held) : Infinity;
    setSeen({ length, limit });
  }

  const holdsBack = limit < length;
  useEffect(() => {
    if (!holdsBack) return;
    const timer = setTimeout(() => setSeen(it => ({ ...it, limit: stepFrom(it.limit) })));
    return () => clearTimeout(timer);
  }, [holdsBack, limit]);

  return useMemo(() => (holdsBack ? rows.slice(0, limit) : rows), [rows, holdsBack, limit]);
}
