import { createSignal } from './signal';

/** What to add to this device's clock to get the server's. On the server it stays at zero. */
export const clockOffset = createSignal(0);

/** The time by the server's clock. Use it for every date and time of day. */
export const serverNow = (): number => Date.now() + clockOffset.get();

/** For lengths of time. It never jumps when a clock is set, but may pause while the phone sleeps. */
export const stopwatch = (): number => performance.now();

/** This changes only when the phone's clock is set or the phone sleeps. */
export const phoneClockLead = (): number => Date.now() - stopwatch();

/** A difference under this is noise, and not worth redrawing every time on screen for. */
export const CLOCK_TOLERANCE = 1000;

/** The offset to use, given a time that the server read during a round trip that has just ended. */
export function offsetFrom(serverTime: number, roundTrip: number): number {
  const least = serverTime - Date.now();
  const known = clockOffset.get();
  if (known >= least - CLOCK_TOLERANCE && known <= least + roundTrip + CLOCK_TOLERANCE)
    return known;
  // A long trip is mostly connecting or a cold start, and both come before the time is read.
  return Math.round(least + Math.min(roundTrip / 2, CLOCK_TOLERANCE));
}
