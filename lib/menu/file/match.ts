import type { LabTest } from '@/lib/menu/lab-test';
import { sampleKind } from '@/lib/menu/search';
import { quoted } from '@/lib/tables';
import { searchWords } from '@/lib/text';

import { deriveCode } from './derived-code';
import { differences, merge } from './merge';
import type { MenuRow } from './read-row';

/** Words that unrelated tests have in common. */
const COMMON_WORD = /^(?:.|tests?|profile|panel|serum|blood|urine|total|level|and|for|of|with)$/;

function sharesAWord(stored: LabTest, name: string): boolean {
  if (name === stored.name || deriveCode(name) === deriveCode(stored.name)) return true;
  const known = [stored.name, ...stored.aliases].flatMap(searchWords);
  return searchWords(name).some(word => known.includes(word) && !COMMON_WORD.test(word));
}

/** A code may pass to another test only if none of the old one's details would pass with it. */
const mayUpdate = (holder: LabTest, row: MenuRow) =>
  sharesAWord(holder, row.test.name) || differences(row.test, merge(holder, row)).length === 0;

/** Finds the stored tests that a file's rows are about. */
export function createMatcher(stored: LabTest[], rows: MenuRow[]) {
  const byCode = new Map(stored.map(test => [test.code, test]));
  const claimed = new Set(rows.filter(row => row.states.code).map(row => row.test.code));
  const byName = new Map<string, LabTest[]>();
  for (const test of stored.filter(({ code }) => !claimed.has(code))) {
    const key = deriveCode(test.name);
    byName.set(key, [...(byName.get(key) ?? []), test]);
  }

  /** The tests whose name gives this code; the active ones, if there are any. */
  function namesakes(derivedCode: string): LabTest[] {
    const all = byName.get(derivedCode) ?? [];
    return all.some(test => test.active) ? all.filter(test => test.active) : all;
  }

  /** The test that a row updates, if any, or why that is unclear. */
  function match(row: MenuRow): { before?: LabTest; doubt?: string } {
    const { code } = row.test;
    const [namesake, another] = row.states.code ? [] : namesakes(code);
    if (another)
      return { doubt: 'The menu has several tests of this name. Give this row its code.' };
    if (namesake) return { before: namesake };
    const holder = byCode.get(code);
    if (!holder || (row.states.code && mayUpdate(holder, row))) return { before: holder };
    return {
      doubt: `The menu uses the code ${code} for ${quoted(holder.name)}. If it is the same test, rename it in the menu first. If not, give this row another code.`,
    };
  }

  /** The row's test as a list without codes left it, under a code made from its name. */
  function withDerivedCode({ test, states }: MenuRow): LabTest | undefined {
    if (!states.code || byName.size === 0) return undefined;
    const code = deriveCode(test.name);
    const found = byName.get(code)?.find(it => it.code === code);
    if (!found?.sampleType || !test.sampleType) return found;
    return sampleKind(found) === sampleKind(test) ? found : undefined;
  }

  return { namesakes, match, withDerivedCode };
}
