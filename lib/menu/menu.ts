import { append } from '@/lib/multimap';

import type { LabTest } from './lab-test';
import { sampleKind, type SampleKind } from './search/sample-kind';

/** Every test by its code, inactive ones included. */
export type Menu = ReadonlyMap<string, LabTest>;

/** Only an admin's own list shows inactive tests. */
export type MenuScope = 'active' | 'all';

/** Its `revision` counts every write of a test, and each test carries the count at its last. */
export const MENU_SUMMARY = 'menu/summary';

export const isInScope = (test: LabTest, scope: MenuScope) => test.active || scope === 'all';

// A collator crosses into native code for each comparison, which is too slow for a large menu.
const aToZ = (tests: LabTest[]) =>
  tests
    .map(test => ({ test, key: `${test.name}\n${test.code}`.toLowerCase() }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ test }) => test);

/** The tests from A to Z: all of them, and by kind of sample. */
export function sortAndGroup(menu: Menu, scope: MenuScope) {
  const all = aToZ([...menu.values()].filter(test => isInScope(test, scope)));
  const byKind = new Map<SampleKind, LabTest[]>();
  for (const test of all) append(byKind, sampleKind(test), test);
  return { all, byKind };
}
