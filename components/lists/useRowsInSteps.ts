import { useEffect, useState } from 'react';

import type { ListItem } from '@/lib/lists/new-above';
import { stepTowards } from '@/lib/lists/steps';

const STEP = 3;
/** A new FlashList lays out two rows at a pass, so a third would cost it another pass. */
const AT_FIRST = 2;

/**
 * FlashList draws a screenful in one go, during which a cheap phone takes no tap or key. So it is
 * handed a few new or changed rows at each turn. A list that is scrolled gets them all, since holding
 * rows back could lose the user's place.
 */
export function useRowsInSteps<Item extends ListItem>(
  rows: readonly Item[],
  subject: unknown,
  isAtTop: () => boolean
) {
  const [last, setLast] = useState(() => ({
    rows,
    subject,
    shown: stepTowards([], rows, AT_FIRST),
  }));
  let { shown } = last;
  if (last.rows !== rows || last.subject !== subject) {
    // Another subject takes over the rows that are there, which costs less than building them anew.
    const budget = last.subject === subject ? STEP : shown.length + STEP;
    shown = shown.length === 0 || isAtTop() ? stepTowards(shown, rows, budget) : rows;
    setLast({ rows, subject, shown });
  }

  useEffect(() => {
    if (shown === rows) return;
    const timer = setTimeout(() => {
      const next = isAtTop() ? stepTowards(shown, rows, STEP) : rows;
      setLast(it => (it.rows === rows ? { ...it, shown: next } : it));
    });
    return () => clearTimeout(timer);
  }, [shown, rows, isAtTop]);

  return shown;
}
