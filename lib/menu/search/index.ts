import { stopwatch } from '@/lib/clock';
import type { LabTest } from '@/lib/menu/lab-test';

import { find, type FindOptions } from './find';
import type { MenuHit } from './hit';
import { MenuIndex } from './menu-index';
import { type Resolution, resolve } from './resolve';
import { suggest } from './suggest';

export type { FindOptions } from './find';
export type { MenuHit, TextRange } from './hit';
export type { Resolution } from './resolve';
export { nameSameTest } from './same-test';
export { SAMPLE_KINDS, type SampleKind, sampleKind } from './sample-kind';

export interface MenuSearch {
  /** Active tests, best first, 50 unless told otherwise. An empty query has no hits. */
  (query: string, options?: FindOptions): MenuHit[];
  /** Close tests for a query with no hits. They may be look-alikes, so never show them as hits. */
  suggest(query: string, options?: FindOptions): LabTest[];
  /** The one test that a typed code or name surely means, or a few to choose from. */
  resolve(typed: string): Resolution;
}

const searchOver = (index: MenuIndex): MenuSearch =>
  Object.assign((query: string, options?: FindOptions) => find(index, query, options), {
    suggest: (query: string, options?: FindOptions) => suggest(index, query, options),
    resolve: (typed: string) => resolve(index, typed),
  });

export function createMenuSearch(tests: readonly LabTest[]): MenuSearch {
  const index = new MenuIndex();
  Array.from(index.fill(tests));
  return searchOver(index);
}

/** Half a frame at 60 Hz. */
const SLICE_MS = 8;

const nextTurn = () => new Promise<void>(done => setTimeout(done, 0));

export interface SliceOptions {
  /** Stops a build whose menu has changed. The promise then resolves to null. */
  signal?: AbortSignal;
  /** Awaited between slices. */
  pause?: () => Promise<void>;
}

/** The same search, built a few milliseconds at a time so that typing and scrolling go on. */
export async function createMenuSearchInSlices(
  tests: readonly LabTest[],
  { signal, pause = nextTurn }: SliceOptions = {}
): Promise<MenuSearch | null> {
  const index = new MenuIndex();
  const steps = index.fill(tests);
  while (!signal?.aborted) {
    const deadline = stopwatch() + SLICE_MS;
    do {
      if (steps.next().done) return searchOver(index);
    } while (stopwatch() < deadline);
    await pause();
  }
  return null;
}
