import { useState } from 'react';

import { AppError } from '@/lib/errors';
import { codesOf, type OrderedTest } from '@/lib/samples/ordered-test';

/** Ticks beside a reason's form. A test that a colleague adds meanwhile is never ticked unseen. */
export function useTestTicks(tests: OrderedTest[], atFirst: OrderedTest[]) {
  const [{ codes, changes }, setTicks] = useState({ codes: codesOf(atFirst), changes: 0 });
  const chosen = codesOf(tests).filter(code => codes.includes(code));
  return {
    tests,
    chosen,
    onChange: (next: string[]) => setTicks({ codes: next, changes: changes + 1 }),
    /** The form's request id knows only the reason, but other ticks make it another request. */
    requestIdFor(formsId: string) {
      if (chosen.length === 0) throw new AppError('invalid', 'Choose at least one test.');
      return `${formsId}_${changes}`;
    },
  };
}
