import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useRef } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { clockOffset } from '@/lib/clock';
import { AppError } from '@/lib/errors';
import { MINUTE } from '@/lib/time';
import { clockOf } from '@/services/session/clock';

/**
 * For a field that starts as the present, in a form that may open before the server's time is
 * known. It puts the field right unless the user has changed it. Await the result before saving.
 */
export function useDefaultNow<Fields extends FieldValues, Parsed, Name extends Path<Fields>>(
  { getValues, setValue, resetField }: UseFormReturn<Fields, unknown, Parsed>,
  name: Name,
  present: () => PathValue<Fields, Name>
): () => Promise<void> {
  const clock = clockOf(useSession());
  const sure = useRef(false);

  useEffect(() => {
    let offered: unknown = getValues(name);
    clock.confirm().then(
      () => (sure.current = true),
      () => {}
    );
    return clockOffset.subscribe(() => {
      if (sure.current || !isEqual(getValues(name), offered)) return;
      const defaultValue = present();
      offered = defaultValue;
      // Resetting alone passes over a field that is not on screen.
      setValue(name, defaultValue);
      resetField(name, { defaultValue });
    });
  }, [clock, getValues, setValue, resetField, name, present]);

  return async () => {
    if (sure.current) return;
    const shownWith = clockOffset.get();
    await clock.confirm();
    sure.current = true;
    if (Math.abs(clockOffset.get() - shownWith) < MINUTE) return;
    throw new AppError('invalid', 'This phone’s clock is wrong. Check this and try again.', name);
  };
}
