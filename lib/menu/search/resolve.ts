import { uniq } from 'es-toolkit/array/uniq';

import { normalizeCode } from '@/lib/codes';
import type { LabTest } from '@/lib/menu/lab-test';

import type { Entry } from './entry';
import { find, rankAll } from './find';
import type { MenuIndex } from './menu-index';
import { readQuery } from './query';
import { suggest } from './suggest';
import type { Word } from './words';

export type Resolution = { sure: true; test: LabTest } | { sure: false; candidates: LabTest[] };

const CANDIDATES = 5;

// By term for serum alone, or "S. Protein" would be "Protein S".
const inAnyOrder = (words: Word[]) =>
  words
    .map(({ stem, term }) => (term === 'serum' ? term : stem))
    .sort()
    .join(' ');

/** The tests that the laboratory itself calls so: to the letter if any, or else in those words. */
function testsNamed(index: MenuIndex, text: string): Entry[] {
  const query = readQuery(text, index);
  const found = rankAll(index, query).map(({ entry }) => entry);
  const written = normalizeCode(text);
  const exact = uniq([...index.withCode(text), ...found]).filter(({ test }) =>
    [test.code, test.name, ...test.aliases].some(name => normalizeCode(name) === written)
  );
  if (exact.length > 0) return exact;
  const words = inAnyOrder(query.words);
  return found.filter(({ names }) =>
    names.some(name => name.wording === query.wording || inAnyOrder(name.words) === words)
  );
}

/** Sure only of a code, name or alias that one test alone has. Anything less is for a person. */
export function resolve(index: MenuIndex, text: string): Resolution {
  const [only, ...others] = testsNamed(index, text);
  if (only && others.length === 0) return { sure: true, test: only.test };
  const hits = find(index, text, { limit: CANDIDATES }).map(hit => hit.test);
  const candidates = hits.length > 0 ? hits : suggest(index, text, { limit: CANDIDATES });
  return { sure: false, candidates };
}
