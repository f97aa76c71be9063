import { memoize } from 'es-toolkit/function/memoize';

import { normalizeCode } from '@/lib/codes';
import type { LabTest } from '@/lib/menu/lab-test';
import type { MenuHit, MenuSearch } from '@/lib/menu/search';
import { mapInSteps, type ResultOf } from '@/lib/slices';

import { createTestListReader } from './test-list';

export const namesOf = ({ code, name, aliases }: LabTest) => [code, name, ...aliases];

/** "Checked" is near enough to "checkup" to find every profile, which shows nothing. */
const isVague = ({ test, nameRanges }: MenuHit) =>
  /^(profile|panel|package|check.?up)$/i.test(
    nameRanges.map(range => test.name.slice(...range)).join()
  );

/** What a manifest asks of the menu. It remembers, because the file is read again at each answer. */
export function* createMenuLookup(tests: LabTest[], search: MenuSearch) {
  const names = new Set<string>();
  yield* mapInSteps(tests, test => namesOf(test).forEach(name => names.add(normalizeCode(name))));
  const bestHit = memoize((text: string) => search(text, { limit: 1 }).find(hit => !isVague(hit)));
  return {
    readList: createTestListReader(search.resolve),
    /** Whether a test is called exactly this. It is cheap enough to ask of every cell. */
    names: (text: string) => names.has(normalizeCode(text)),
    /** Whether a search for it finds some test in particular. */
    finds: (text: string) => bestHit(text) !== undefined,
    /** Whether a word starts a test's name, as "sugar" does Glucose, or is an everyday name in full. */
    findsByName(word: string) {
      const { nameRanges = [], via } = bestHit(word) ?? {};
      if (via && normalizeCode(via.text) === normalizeCode(word)) return true;
      return word.length > 3 && nameRanges[0]?.[0] === 0;
    },
  };
}

export type MenuLookup = ResultOf<typeof createMenuLookup>;
