import { uniq } from 'es-toolkit/array/uniq';

import type { LabTest } from '@/lib/menu/lab-test';

import { ofKind } from './entry';
import type { FindOptions } from './find';
import { hasBit, maskOf } from './masks';
import type { MenuIndex } from './menu-index';
import { readQuery, termsFor } from './query';

/** Tests that share a telling word with the query, then those spelt roughly like one. */
export function suggest(
  index: MenuIndex,
  text: string,
  { kind, limit = 5 }: FindOptions = {}
): LabTest[] {
  const query = readQuery(text, index);
  const telling = query.required & maskOf(query.words, word => word.stem.length > 1);
  const stems = query.words
    .filter((_, position) => hasBit(telling, position))
    .map(word => word.stem);
  const nearlyNamed =
    query.words.length > 1 ? index.closestTo([query.wording], { prefix: true, fuzzy: 1 }) : [];
  const sharing = index
    .closestTo(termsFor(query, telling))
    .sort((a, b) => Number(a.isPackage) - Number(b.isPackage));
  const similar = index.closestTo(stems, { prefix: true, fuzzy: 0.3, maxFuzzy: 4 });
  return uniq([...nearlyNamed, ...sharing, ...similar])
    .filter(ofKind(kind))
    .slice(0, limit)
    .map(entry => entry.test);
}
