import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from './context';
import { causeOf, Problem } from './problem';

/** Does a job again and again until the connector stops. A lasting failure is logged once. */
export async function repeat(
  name: string,
  pauseMs: number,
  job: () => Promise<unknown>,
  { log, timings, signal, failing }: Context
) {
  let failures = 0;
  let logged: string | null = null;
  while (!signal.aborted) {
    let waitMs = pauseMs;
    try {
      await job();
      if (logged) log(`${name} works again.`);
      [failures, logged] = [0, null];
      failing.delete(name);
    } catch (error) {
      if (signal.aborted) return;
      const cause = causeOf(error);
      if (cause !== logged) log(`${name} failed, and will be tried again: ${cause}.`);
      logged = cause;
      if (!failing.has(name)) failing.set(name, performance.now());
      const asked = error instanceof Problem ? error.waitMs : 0;
      waitMs = Math.max(pauseMs, asked || timings.backoff(failures++));
    }
    if (waitMs > 0) await sleep(waitMs, null, { signal }).catch(() => {});
  }
}
