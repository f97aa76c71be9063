import type { LabTest } from '@/lib/menu/lab-test';
import { nameSameTest, sampleKind } from '@/lib/menu/search';
import { append } from '@/lib/multimap';
import { mapInSteps } from '@/lib/slices';
import { quoted } from '@/lib/tables';

import { deriveCode, hasDerivedCode } from './derived-code';
import type { MenuRow } from './read-row';

interface Match {
  /** The test that the row updates. */
  before?: LabTest;
  /** The admin has mended the test's name, and the list has not caught up. */
  keepsName?: boolean;
  /** Why it is unclear which test the row is. */
  doubt?: string;
  /** The test of another name that has the row's own code. */
  clash?: LabTest;
}

const isCalled = (test: LabTest, name: string) =>
  name === test.name ||
  [test.name, ...test.aliases].some(
    own => deriveCode(own) === deriveCode(name) || nameSameTest(own, name)
  );

/** Finds the stored tests that a file's rows are about. */
export function* createMatcher(stored: LabTest[], rows: MenuRow[]) {
  const byCode = new Map<string, LabTest>();
  const [claimed, listed] = [new Set<string>(), new Set<string>()];
  yield* mapInSteps(stored, test => byCode.set(test.code, test));
  yield* mapInSteps(rows, ({ test, states }) => (states.code ? claimed : listed).add(test.code));
  const byName = new Map<string, LabTest[]>();
  const byFormerName = new Map<string, LabTest[]>();
  for (const test of stored.filter(({ code }) => !claimed.has(code))) {
    yield;
    const key = deriveCode(test.name);
    append(byName, key, test);
    if (listed.has(key)) continue;
    // A code that was made from a name outlives that name.
    const former = [...(test.formerNames ?? []).map(deriveCode), test.code].find(it =>
      listed.has(it)
    );
    if (former) append(byFormerName, former, test);
  }

  /** The tests whose name gives this code; the active ones, if there are any. */
  function namesakes(derivedCode: string): LabTest[] {
    const all = byName.get(derivedCode) ?? [];
    return all.some(test => test.active) ? all.filter(test => test.active) : all;
  }

  /** The tests that no row names as they are now, and that once had this row's name. */
  function renamedFrom({ code, name }: LabTest): LabTest[] {
    // "PT" may also be the laboratory's own code for Pregnancy Test.
    const hadName = (test: LabTest) => test.code !== code || hasDerivedCode(test);
    return (byFormerName.get(code) ?? []).filter(test => hadName(test) || isCalled(test, name));
  }

  function matchByName({ test }: MenuRow): Match | null {
    const current = namesakes(test.code);
    const [before, another] = current.length > 0 ? current : renamedFrom(test);
    if (another)
      return { doubt: 'The menu has several tests of this name. Give this row its code.' };
    return before ? { before, keepsName: current.length === 0 } : null;
  }

  function match(row: MenuRow): Match {
    const { code, name } = row.test;
    const named = row.states.code ? null : matchByName(row);
    if (named) return named;
    const holder = byCode.get(code);
    if (!holder || (row.states.code && isCalled(holder, name))) return { before: holder };
    const taken = `The menu uses the code ${code} for ${quoted(holder.name)}.`;
    return row.states.code
      ? { doubt: `${taken} Say in the preview whether it is the same test.`, clash: holder }
      : {
          doubt: `${taken} If it is the same test, give this row that code. If not, give it another.`,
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
