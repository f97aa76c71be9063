import { useSyncExternalStore } from 'react';

import { clockOffset, serverNow } from '@/lib/clock';
import { MINUTE } from '@/lib/time';

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  if (listeners.size === 0) ticker = setInterval(() => listeners.forEach(tick => tick()), 5000);
  listeners.add(listener);
  const stopWatchingOffset = clockOffset.subscribe(listener);
  return () => {
    stopWatchingOffset();
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticker);
  };
}

const thisMinute = () => Math.floor(serverNow() / MINUTE) * MINUTE;

/** The server's time to the minute, from one timer for the whole app. */
export const useNow = (): number => useSyncExternalStore(subscribe, thisMinute);
