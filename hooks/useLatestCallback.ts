import { useCallback, useInsertionEffect, useRef } from 'react';

/** One lasting function that calls the latest handler, so that a memoised child is not drawn again. */
export function useLatestCallback<Args extends unknown[]>(handler: (...args: Args) => void) {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
