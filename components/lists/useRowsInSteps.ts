import { useEffect, useState } from 'react';

import type { ListItem } from '@/lib/lists/new-above';
import { stepTowards } from '@/lib/lists/steps';

const STEP = 3;
/** The first step shares its turn with the screen's own drawing. */
const AT_FIRST = 2;
/** About what shows above a keyboard. Taking over a drawn row costs less than building one. */
const TAKEN_OVER = 5;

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
    const budget = last.subject === subject ? AT_FIRST : TAKEN_OVER;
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
