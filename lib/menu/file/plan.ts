import type { LabTest } from '@/lib/menu/lab-test';
import { inRowOrder, type Problem, quoted } from '@/lib/tables';

import { createMatcher } from './match';
import { differences, merge } from './merge';
import type { MenuFile } from './read-menu';

export interface MenuChange {
  before: LabTest;
  after: LabTest;
  fields: ReturnType<typeof differences>;
}

export interface MenuPlan {
  added: LabTest[];
  changed: MenuChange[];
  unchanged: LabTest[];
  /** Active tests that the file does not mention, not even in a row that is left out. */
  absent: LabTest[];
  /** The file's own, and rows left out because it is unclear which test they are. */
  problems: Problem[];
}

/** What importing a file would do to the stored menu, inactive tests included. */
export function planMenuImport(stored: LabTest[], file: MenuFile): MenuPlan {
  const { namesakes, match, withDerivedCode } = createMatcher(stored, file.rows);
  const uncoded = file.rows.filter(row => !row.states.code).map(row => row.test);
  const leftOut = [...file.problems, ...file.setAside];
  const byName = [...uncoded, ...leftOut].flatMap(({ code = '' }) => namesakes(code));
  const mentioned = new Set([...file.tests, ...leftOut, ...byName].map(({ code }) => code));

  const added: LabTest[] = [];
  const updates: Omit<MenuChange, 'fields'>[] = [];
  const problems: Problem[] = [...file.problems];
  for (const row of file.rows) {
    const { before, doubt } = match(row);
    if (doubt) {
      problems.push({ row: row.row, message: `${quoted(row.test.name)}: ${doubt}` });
      continue;
    }
    const earlier = withDerivedCode(row);
    const source = before ?? earlier;
    const after = source ? { ...merge(source, row), code: (before ?? row.test).code } : row.test;
    if (before) updates.push({ before, after });
    else added.push(after);

    // A stored code cannot change, so the test moves to the laboratory's code and retires its old one.
    if (after.active && earlier?.active && !mentioned.has(earlier.code)) {
      mentioned.add(earlier.code);
      updates.push({ before: earlier, after: { ...earlier, active: false } });
    }
  }

  const compared = updates.map(it => ({ ...it, fields: differences(it.before, it.after) }));
  return {
    added,
    changed: compared.filter(({ fields }) => fields.length > 0),
    unchanged: compared.filter(({ fields }) => fields.length === 0).map(({ before }) => before),
    absent: stored.filter(test => test.active && !mentioned.has(test.code)),
    problems: inRowOrder(problems),
  };
}

/** The whole tests to store. Writing some and planning again ends in the same menu. */
export const testsToWrite = (plan: MenuPlan, options: { deactivateAbsent: boolean }): LabTest[] => [
  ...plan.added,
  ...plan.changed.map(({ after }) => after),
  ...(options.deactivateAbsent ? plan.absent.map(test => ({ ...test, active: false })) : []),
];
