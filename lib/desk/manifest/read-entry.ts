import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { z } from 'zod';

import type { LabTest } from '@/lib/menu/lab-test';
import { type Registration, registrationSchema } from '@/lib/samples/sample';
import { mapInSteps, type Work } from '@/lib/slices';
import { oneLine, quoted, type Table } from '@/lib/tables';

import { createAgeAndSexReader } from './age-and-sex';
import { createBirthDateReader } from './birth-dates';
import { settleMobile, settleUrgency } from './cell-choices';
import type { DatedEntry } from './dated-entries';
import { provenOrder, writtenClock } from './dates';
import type { FurtherColumns } from './further-columns';
import { createHalfOfDayReader } from './half-of-day';
import { MANIFEST_LAYOUT, type ManifestField } from './layout';
import type { MenuLookup } from './menu-lookup';
import type { Questions } from './questions';
import { createTestsReader } from './row-tests';

export interface ManifestSample {
  row: number;
  registration: Registration;
  tests: LabTest[];
  /** Which of these the row says itself. The others are defaults, and differ from nothing. */
  states: Record<'urgent' | 'day' | 'clock', boolean>;
}

/** The registration form's own message, led by the column and the cell that it is about. */
function describeIssue({ path, message, code }: z.core.$ZodIssue, { values }: DatedEntry): string {
  if (path[0] === 'collectedAt') {
    const advice = code === 'invalid_type' ? 'Write it like 14 Mar 2026, 8:05 am.' : message;
    return `Collected ${quoted(`${values.date} ${values.time}`)}: ${advice}`;
  }
  const field = path[0] as ManifestField;
  return values[field]
    ? `${MANIFEST_LAYOUT[field].label} ${quoted(values[field])}: ${message}`
    : message;
}

interface File {
  table: Table<ManifestField>;
  /** Every entry, since one can settle how another is read. */
  entries: DatedEntry[];
  columns: FurtherColumns;
  menu: MenuLookup;
  /** The agent's date and time for the box. */
  collectedAt: number;
}

/** Returns a reader of one entry. An entry that waits for an answer has no sample and no problem. */
export function* createEntryReader(file: File, questions: Questions) {
  const { table, entries, collectedAt: usual } = file;
  const order = yield* provenOrder(entries.map(({ readings }) => readings));
  const readTests = createTestsReader(table.headings, file.columns, file.menu);
  const settleHalfOfDay = yield* createHalfOfDayReader(entries, table.sheet !== '', questions);
  const readAgeAndSex = yield* createAgeAndSexReader(table, file.columns.ages, entries, questions);
  const settleAge = yield* createBirthDateReader(entries, usual, questions);

  return function* readEntry(
    entry: DatedEntry,
    clientAccountId: string | undefined
  ): Work<{ sample?: ManifestSample; problems: string[] }> {
    const { row, values, readings } = entry;
    const moment = questions.settleDate(
      row,
      oneLine(`${values.date} ${values.time}`),
      readings,
      order
    );
    const collectedAt = moment && settleHalfOfDay(entry, moment);
    const listed = yield* readTests(entry.rows.map(({ cells }) => cells));
    const chosen = yield* mapInSteps(listed, test => questions.settleTest(row, test));
    const tests = uniqBy(
      chosen.flatMap(answer => answer ?? []),
      ({ code }) => code
    );
    const written = readAgeAndSex(entry);
    const settled = written && settleAge(entry, written.age, collectedAt ?? usual);

    // Each of these is undefined while it waits for an answer.
    const asked = {
      clientAccountId,
      collectedAt,
      testCodes: chosen.includes(undefined) ? undefined : tests.map(({ code }) => code),
      patientAge: settled?.age,
      patientSex: written?.sex,
      patientMobile: settleMobile(entry, questions),
      urgent: settleUrgency(entry, questions),
    };
    const waiting = Object.entries(asked).flatMap(([field, value]) =>
      value === undefined ? field : []
    );
    const { data: registration, error } = registrationSchema.safeParse({ ...values, ...asked });
    const problems = [
      ...uniqBy(error?.issues ?? [], ({ path }) => path[0])
        .filter(({ path }) => !waiting.includes(String(path[0])))
        .map(issue => describeIssue(issue, entry)),
      ...[written, settled].flatMap(it => it?.problem ?? []),
    ];
    if (!registration || waiting.length + problems.length > 0) return { problems };

    const states = {
      urgent: values.urgent.trim() !== '',
      day: values.date !== '',
      clock: writtenClock(values.date, values.time) !== null,
    };
    return { sample: { row, registration, tests, states }, problems };
  };
}
