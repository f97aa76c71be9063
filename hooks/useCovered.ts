import { useEffect, useId } from 'react';

import { createSignal } from '@/lib/signal';

import { useSignal } from './useSignal';

/** Topmost last. */
const covers = createSignal<string[]>([]);

/** For whatever lies over the whole app while it is rendered. Says if another lies over it. */
export function useCover(): boolean {
  const id = useId();
  useEffect(() => {
    covers.set([...covers.get(), id]);
    return () => covers.set(covers.get().filter(it => it !== id));
  }, [id]);
  return useSignal(covers).slice(0, -1).includes(id);
}

/** Whether a sheet, a question or a call lies over the screen in front. */
export const useCovered = (): boolean => useSignal(covers).length > 0;
