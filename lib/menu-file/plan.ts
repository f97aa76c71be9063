import type { LabTest } from '@/lib/schemas/lab-test';
import { oneLine } from '@/lib/tables';

import { deriveCode } from './derived-code';
import type { MenuFile } from './read-menu';

const COMPARED = [
  'name',
  'mrp',
  'sampleType',
  'turnaroundHours',
  'aliases',
  'tube',
  'preparation',
  'active',
] as const satisfies (keyof LabTest)[];

export interface MenuChange {
  before: LabTest;
  after: LabTest;
  fields: (typeof COMPARED)[number][];
}

export interface MenuPlan {
  added: LabTest[];
  changed: MenuChange[];
  unchanged: LabTest[];
  /** Active tests that the file does not mention, not even in a row with a problem. */
  absent: LabTest[];
}

/** What the file does not know stays as it is stored. */
function merge(stored: LabTest, read: LabTest): LabTest {
  const tube = read.tube ?? stored.tube;
  const preparation = read.preparation ?? stored.preparation;
  return {
    ...read,
    code: stored.code,
    aliases: read.aliases.length > 0 ? read.aliases : stored.aliases,
    sampleType: read.sampleType || stored.sampleType,
    turnaroundHours: read.turnaroundHours ?? stored.turnaroundHours,
    ...(tube && { tube }),
    ...(preparation && { preparation }),
  };
}

/** Spacing alone is no change, nor is absent in place of null. */
const comparable = (value: LabTest[keyof LabTest]) =>
  [value ?? '']
    .flat()
    .map(part => oneLine(String(part)).normalize('NFC'))
    .join('\n');

/**
 * Stored tests by the code that this file would give them. A row without a code is the stored
 * test of the same name, if there is just one and no other row names it by its code.
 */
function indexByFileCode(stored: LabTest[], file: MenuFile, mentioned: Set<string | undefined>) {
  const index = new Map<string, LabTest | null>();
  for (const test of stored.filter(({ code }) => !mentioned.has(code))) {
    const derived = deriveCode(test.name);
    index.set(derived, index.has(derived) ? null : test);
  }
  for (const { code, name } of file.tests) {
    if (index.has(code) && code !== deriveCode(name)) index.delete(code);
  }
  for (const test of stored) index.set(test.code, test);
  return index;
}

/** What importing a file would do to the stored menu, inactive tests included. */
export function planMenuImport(stored: LabTest[], file: MenuFile): MenuPlan {
  const mentioned = new Set([...file.tests, ...file.problems].map(({ code }) => code));
  const storedAs = indexByFileCode(stored, file, mentioned);
  const present = new Set([...mentioned].map(code => storedAs.get(code ?? '')));
  const absent = stored.filter(test => test.active && !present.has(test));

  const plan: MenuPlan = { added: [], changed: [], unchanged: [], absent };
  for (const read of file.tests) {
    const before = storedAs.get(read.code);
    if (!before) {
      plan.added.push(read);
      continue;
    }
    const after = merge(before, read);
    const fields = COMPARED.filter(
      field =>
        before[field] !== after[field] && comparable(before[field]) !== comparable(after[field])
    );
    if (fields.length > 0) plan.changed.push({ before, after, fields });
    else plan.unchanged.push(before);
  }
  return plan;
}

/** The whole tests to store. Writing some and planning again ends in the same menu. */
export const testsToWrite = (plan: MenuPlan, options: { deactivateAbsent: boolean }): LabTest[] => [
  ...plan.added,
  ...plan.changed.map(({ after }) => after),
  ...(options.deactivateAbsent ? plan.absent.map(test => ({ ...test, active: false })) : []),
];
