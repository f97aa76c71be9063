import { chunk } from 'es-toolkit/array/chunk';
import { useMemo, useSyncExternalStore } from 'react';

import { clockOffset, serverNow } from '@/lib/clock';
import { nextTurn } from '@/lib/slices';
import { MINUTE } from '@/lib/time';

/** How often the clock is looked at. */
export const CLOCK_TICK = 5000;
/** Every row says how old it is. Drawn again all at once, they would stall a cheap phone each minute. */
const TOLD_AT_ONCE = 4;

const listeners = new Set<() => void>();
let stopTicking = () => {};

const thisMinute = () => Math.floor(serverNow() / MINUTE) * MINUTE;

function startTicking() {
  let told: number | undefined;
  async function tell() {
    if (told === thisMinute()) return;
    told = thisMinute();
    for (const few of chunk([...listeners], TOLD_AT_ONCE)) {
      few.filter(it => listeners.has(it)).forEach(it => it());
      await nextTurn();
    }
  }
  const ticker = setInterval(tell, CLOCK_TICK);
  const stopWatchingOffset = clockOffset.subscribe(tell);
  return () => {
    clearInterval(ticker);
    stopWatchingOffset();
  };
}

function subscribe(listener: () => void) {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}

/** The server's time to the minute, from one timer for the whole app. */
export const useNow = (): number => useSyncExternalStore(subscribe, thisMinute);

/**
 * Plain data that follows from the time, such as a list's query. Most minutes leave it as it was.
 * It then keeps its identity, and its user is not drawn again.
 */
export function useFromNow<Data>(derive: (now: number) => Data): Data {
  const text = useSyncExternalStore(subscribe, () => JSON.stringify(derive(thisMinute())));
  return useMemo(() => JSON.parse(text), [text]);
}
