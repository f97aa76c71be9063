import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { LabTest } from '@/lib/menu/lab-test';
import { flatMapInSteps, mapInSteps, type Work } from '@/lib/slices';
import { inRowOrder, type Problem, quoted } from '@/lib/tables';

import { createMatcher } from './match';
import { differences, merge } from './merge';
import type { MenuFile } from './read-menu';
import type { MenuRow } from './read-row';

export interface MenuChange {
  before: LabTest;
  after: LabTest;
  fields: ReturnType<typeof differences>;
}

export interface MenuPlan {
  added: LabTest[];
  changed: MenuChange[];
  unchanged: LabTest[];
  /** Tests that the file offers, and that clients would still not see. As the file leaves them. */
  inactive: LabTest[];
  /** Active tests that the file does not mention, not even in a row that is left out. */
  absent: LabTest[];
  /** The stored tests whose code a row has under what seems another test's name, with that name. */
  clashes: { stored: LabTest; name: string }[];
  /** The file's own, and rows left out because it is unclear which test they are. */
  problems: Problem[];
  /** What is not used of the rows that are imported. */
  notes: Problem[];
}

/** A renamed test keeps the details that its row does not give. A replaced one keeps none. */
export type IfCodeClashes = 'leave' | 'rename' | 'replace';

const about = ({ row, test }: MenuRow, message: string): Problem => ({
  row,
  message: `${quoted(test.name)}: ${message}`,
});

/** What importing a file would do to the stored menu, inactive tests included. */
export function* planMenuImport(
  stored: LabTest[],
  file: MenuFile,
  ifClash: IfCodeClashes = 'leave'
): Work<MenuPlan> {
  const { namesakes, match, withDerivedCode } = yield* createMatcher(stored, file.rows);
  const uncoded = file.rows.filter(row => !row.states.code).map(row => row.test);
  const leftOut = [...file.problems, ...file.setAside];
  const byName = yield* flatMapInSteps([...uncoded, ...leftOut], ({ code = '' }) =>
    namesakes(code)
  );
  const matches = yield* mapInSteps(file.rows, row => ({ row, ...match(row) }));
  yield 0.3;
  const matched = matches.flatMap(({ before }) => before ?? []);
  const mentioned = new Set<string | undefined>();
  for (const tests of [file.tests, leftOut, byName, matched]) {
    yield* mapInSteps<{ code?: string }, unknown>(tests, ({ code }) => mentioned.add(code));
  }

  const added: LabTest[] = [];
  const updates: Omit<MenuChange, 'fields'>[] = [];
  const inactive = new Set<LabTest>();
  const problems: Problem[] = [...file.problems];
  const notes: Problem[] = [];
  for (const [at, { row, doubt, clash, before = clash, keepsName }] of matches.entries()) {
    yield 0.3 + (0.5 * at) / matches.length;
    if (doubt && (!clash || ifClash === 'leave')) {
      problems.push(about(row, doubt));
      continue;
    }
    notes.push(...row.notes.map(note => about(row, note)));
    const { name } = (keepsName && before) || row.test;
    if (keepsName) notes.push(about(row, `The menu now calls it ${quoted(name)}, which stays.`));

    const earlier = withDerivedCode(row);
    const source = (clash && ifClash === 'replace' ? undefined : before) ?? earlier;
    const merged = source ? merge(source, { ...row, test: { ...row.test, name } }) : row.test;
    const after = { ...merged, code: (before ?? row.test).code };
    if (before) updates.push({ before, after });
    else added.push(after);
    if (!after.active && !row.states.active) inactive.add(after);

    // A stored code cannot change, so the test moves to the laboratory's code and retires its old one.
    if (after.active && earlier?.active && !mentioned.has(earlier.code)) {
      mentioned.add(earlier.code);
      updates.push({ before: earlier, after: { ...earlier, active: false } });
    }
  }

  const compared = yield* mapInSteps(updates, it => ({
    ...it,
    fields: differences(it.before, it.after),
  }));
  const same = compared.filter(({ fields, after }) => fields.length === 0 && !inactive.has(after));
  return {
    added,
    changed: compared.filter(({ fields }) => fields.length > 0),
    unchanged: same.map(({ before }) => before),
    inactive: [...inactive],
    absent: stored.filter(test => test.active && !mentioned.has(test.code)),
    clashes: matches.flatMap(({ row, clash }) =>
      clash ? { stored: clash, name: row.test.name } : []
    ),
    problems: inRowOrder(problems),
    notes,
  };
}

export interface PlanChoices {
  deactivateAbsent: boolean;
  /** Whether the file's inactive tests are brought back. Absent until the admin has said. */
  reactivate?: boolean;
}

/** The whole tests to store. Writing some and planning again ends in the same menu. */
export function testsToWrite(plan: MenuPlan, { deactivateAbsent, reactivate }: PlanChoices) {
  const tests: LabTest[] = [
    ...(reactivate ? plan.inactive.map(test => ({ ...test, active: true })) : []),
    ...plan.added,
    ...plan.changed.map(({ after }) => after),
    ...(deactivateAbsent ? plan.absent.map(test => ({ ...test, active: false })) : []),
  ];
  return uniqBy(tests, test => test.code);
}
