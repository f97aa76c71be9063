import type { LabTest } from '@/lib/menu/lab-test';
import { atOnce, inSlices, type SliceOptions, type Work } from '@/lib/slices';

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

function* buildSearch(tests: readonly LabTest[]): Work<MenuSearch> {
  const index = new MenuIndex();
  yield* index.fill(tests);
  return searchOver(index);
}

export const createMenuSearch = (tests: readonly LabTest[]) => atOnce(buildSearch(tests));

/** Half a frame at 60 Hz. */
const SLICE_MS = 8;

/**
 * The same search, built a few milliseconds at a time so that typing and scrolling go on. It
 * resolves to null if the signal stops it.
 */
export const createMenuSearchInSlices = (tests: readonly LabTest[], options: SliceOptions = {}) =>
  inSlices(buildSearch(tests), { sliceMs: SLICE_MS, ...options }).catch(error => {
    if (options.signal?.aborted) return null;
    throw error;
  });
