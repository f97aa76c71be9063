const LONGEST_WAIT = 30_000;

/** Milliseconds to wait after this many failures in a row. Jitter keeps phones out of step. */
export const backoff = (failures: number): number =>
  Math.min(LONGEST_WAIT, 500 * 2 ** failures) * (0.5 + Math.random() / 2);
