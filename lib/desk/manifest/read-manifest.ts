import type { z } from 'zod';

import type { LabTest } from '@/lib/menu/lab-test';
import { type Registration, registrationSchema } from '@/lib/samples/sample';
import {
  headingOf,
  listProblems,
  oneLine,
  type Problem,
  quoted,
  readRecords,
  type Table,
} from '@/lib/tables';

import { describeAgeColumn, readAgeAndSex } from './age-and-sex';
import { withDates } from './dated-entries';
import { provenOrder } from './dates';
import { type Entry, gatherEntries } from './entries';
import { MANIFEST_LAYOUT, type ManifestField } from './layout';
import { type ManifestAnswers, type ManifestQuestion, Questions } from './questions';
import { createTestListReader, type ResolveTest } from './test-list';

export interface ManifestContext {
  clientAccountId: string;
  /** The agent's date and time for the box. A row takes from it whichever it leaves out. */
  collectedAt: number;
  resolveTest: ResolveTest;
}

export interface Manifest {
  /** Ready to register. A sample with a problem or an open question is not among them. */
  samples: { row: number; registration: Registration; tests: LabTest[] }[];
  problems: Problem[];
  questions: ManifestQuestion[];
}

/** The registration form's own message, led by the column and the cell that it is about. */
function describeIssue({ path, message, code }: z.core.$ZodIssue, { values }: Entry): string {
  if (path[0] === 'collectedAt') {
    const advice = code === 'invalid_type' ? 'Write it like 14 Mar 2026, 8:05 am.' : message;
    return `Collected ${quoted(`${values.date} ${values.time}`)}: ${advice}`;
  }
  const field = path[0] as ManifestField;
  return values[field]
    ? `${MANIFEST_LAYOUT[field].label} ${quoted(values[field])}: ${message}`
    : message;
}

const oncePerCode = (tests: LabTest[]) => [
  ...new Map(tests.map(test => [test.code, test])).values(),
];

/**
 * Reads a table opened with `MANIFEST_LAYOUT`, again with each answer. Throws an AppError if the
 * sample code, the patient's name or the tests have no column.
 */
export function readManifest(
  table: Table<ManifestField>,
  context: ManifestContext,
  answers: ManifestAnswers = {}
): Manifest {
  const records = readRecords(table, MANIFEST_LAYOUT);
  const entries = withDates(gatherEntries(records), context.collectedAt);
  const problems: Problem[] = entries.flatMap(({ faults }) => faults);
  const sound = entries.filter(({ faults }) => faults.length === 0);

  const questions = new Questions(answers, provenOrder(sound.map(({ readings }) => readings)));
  const readTestList = createTestListReader(context.resolveTest);
  const ageColumn = describeAgeColumn(
    headingOf(table, 'patientAge'),
    entries.map(({ values }) => values)
  );
  const samples: Manifest['samples'] = [];

  for (const entry of sound) {
    const { row, values, readings } = entry;
    const collectedAt = questions.settleDate(
      row,
      oneLine(`${values.date} ${values.time}`),
      readings
    );
    const chosen = readTestList(values.testCodes).map(listed => questions.settleTest(row, listed));
    const tests = oncePerCode(chosen.flatMap(answer => answer ?? []));
    const { problem, ...ageAndSex } = readAgeAndSex(values, ageColumn);
    const { data: registration, error } = registrationSchema.safeParse({
      ...values,
      ...ageAndSex,
      clientAccountId: context.clientAccountId,
      testCodes: tests.map(({ code }) => code),
      collectedAt,
    });

    // Each field gets one message at most, and none while it waits for an answer.
    const unsettled = new Set<PropertyKey | undefined>();
    if (collectedAt === undefined) unsettled.add('collectedAt');
    if (chosen.includes(undefined)) unsettled.add('testCodes');
    for (const issue of error?.issues ?? []) {
      if (!unsettled.has(issue.path[0]))
        problems.push({ row, message: describeIssue(issue, entry) });
      unsettled.add(issue.path[0]);
    }
    if (problem) problems.push({ row, message: problem });
    else if (registration && unsettled.size === 0) samples.push({ row, registration, tests });
  }
  return { samples, problems: listProblems(table, problems), questions: questions.list() };
}
