import { useEffect } from 'react';

import { createSignal } from '@/lib/signal';

import { useSignal } from './useSignal';

const covers = createSignal(0);

/** For whatever lies over the whole app while it is rendered. */
export function useCover() {
  useEffect(() => {
    covers.set(covers.get() + 1);
    return () => covers.set(covers.get() - 1);
  }, []);
}

/** Whether a sheet, a question or a call lies over the screen in front. */
export const useCovered = (): boolean => useSignal(covers) > 0;
