import { backoff } from '@/lib/backoff';

/** In milliseconds. */
export const TIMINGS = {
  heartbeat: 30_000,
  orders: 10_000,
  scan: 1000,
  /** How long a PDF must stay unchanged. Some shares keep times to two seconds only. */
  settle: 2000,
  /** After this long unchanged, a PDF with no ending will never get one. */
  abandoned: 600_000,
  /** How long the lab system may stay silent within a frame, or before it answers an order. */
  silence: 60_000,
  /** How long a job must have failed before the heartbeat says so. */
  lasting: 120_000,
  backoff,
};

/** What every part of a running connector is given. */
export interface Context {
  log(line: string): void;
  timings: typeof TIMINGS;
  /** Fires when the connector is to stop. */
  signal: AbortSignal;
  /** The jobs that fail now, and since when. */
  failing: Map<string, number>;
}
