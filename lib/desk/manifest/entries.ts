import { normalizeCode } from '@/lib/codes';
import { sampleCodeSchema } from '@/lib/samples/sample';
import { type Work } from '@/lib/slices';
import {
  fieldsOf,
  headingWords,
  quoted,
  readColumns,
  spoiledCode,
  type Table,
  type TableRecord,
  valueOrBlank,
} from '@/lib/tables';

import type { FurtherColumns } from './further-columns';
import { ABOUT_A_TEST, MANIFEST_LAYOUT, type ManifestField, REMARKS } from './layout';

type FileRow = TableRecord<ManifestField>;
type Values = Record<ManifestField, string>;

/** One sample as the file has it, which may be on a row for each of its tests. */
export interface Entry {
  /** Its first row. */
  row: number;
  rows: FileRow[];
  values: Values;
  /** Any of these withholds the whole sample, or it would be registered short of a test. */
  faults: { row: number; message: string }[];
}

const DETAILS = fieldsOf(MANIFEST_LAYOUT).filter(field => field !== 'testCodes');

/** A blank form may come with these filled in on every row. */
const PREFILLED: ManifestField[] = ['client', 'ward', 'urgent'];
/** Headings of what tells one line of a sheet from the next, such as a serial number or a bed. */
const IDENTIFIES = /\b(no|number|id|name|sr|sl|sno|serial|bed|room|address)\b|^$/;

const NO_OWNER =
  'This row has tests but no sample code or patient. Repeat the code if they belong to the sample above.';
const OWNER_UNKNOWN = 'A formula has failed in this row, so it is not clear whose tests these are.';

/** A code or phone number that a spreadsheet wrote as an amount: "9,87,65,43,210.00". */
const plainDigits = (text: string) =>
  /^(?:\d{4,}|\d{1,3}(?:,\d{2,3})+,\d{3})(?:\.0+)?$/.test(text)
    ? text.replace(/,|\.0+$/g, '')
    : text;

export const storedCode = (cell: string) => sampleCodeSchema.safeParse(plainDigits(cell)).data;

function cleanValues(values: Values): Values {
  const cleaned = { ...values };
  for (const field of DETAILS) cleaned[field] = valueOrBlank(values[field]);
  // "Unknown" is a name that hospitals really use, but 0 is a formula's copy of an empty cell.
  if (/^(?:un|not )known$/i.test(values.patientName)) cleaned.patientName = values.patientName;
  if (values.patientName === '0') cleaned.patientName = '';
  return {
    ...cleaned,
    code: plainDigits(cleaned.code),
    hospitalNumber: plainDigits(cleaned.hospitalNumber),
    patientMobile: plainDigits(cleaned.patientMobile),
  };
}

/** Adds a further row's details. Returns how it contradicts the entry, if it does. */
function mergeRowInto(entry: Entry, values: Values): string | null {
  // Each test may have a priority of its own.
  entry.values.urgent += `\n${values.urgent}`;
  for (const field of DETAILS.filter(it => it !== 'urgent')) {
    entry.values[field] ||= values[field];
    const [before, now] = [entry.values[field], values[field]];
    if (now && normalizeCode(now) !== normalizeCode(before)) {
      return `Row ${entry.row} has the same sample code, but ${quoted(before)} where this row has ${quoted(now)}.`;
    }
  }
  return null;
}

/**
 * Merged cells leave a sample's further tests on the rows straight below it, with nothing before
 * them. Anything else in such a row, even a serial number or "NA", may make it another patient's.
 */
function createContinuationTest(headings: string[], testColumns: number[]) {
  const first = Math.min(...testColumns);
  const mayBeFilled = headings
    .map(headingWords)
    .map(
      (words, at) =>
        testColumns.includes(at) ||
        ABOUT_A_TEST.test(words) ||
        REMARKS.test(words) ||
        (at > first && !IDENTIFIES.test(words))
    );
  return ({ cells, values }: FileRow) =>
    DETAILS.every(field => field === 'urgent' || !values[field]) &&
    cells.every((cell, at) => !cell || mayBeFilled[at]);
}

export function* gatherEntries(
  table: Table<ManifestField>,
  records: FileRow[],
  further: FurtherColumns
): Work<Entry[]> {
  const { headings } = table;
  const testColumns = [...further.tests, ...further.maybeTests];
  const read = [...readColumns(table, MANIFEST_LAYOUT), ...further.read, ...further.undecided];
  const continuesAbove = createContinuationTest(headings, testColumns);
  const entries: Entry[] = [];
  const byCode = new Map<string, Entry>();
  const byRow = new Map<number, Entry | undefined>();

  for (const [place, record] of records.entries()) {
    yield place / records.length;
    const { row, cells, failedColumns } = record;
    const above = continuesAbove(record) ? byRow.get(row - 1) : undefined;
    if (record.setAside) {
      byRow.set(row, above);
      continue;
    }
    const values = cleanValues(record.values);
    const hasDetails = DETAILS.some(field => values[field] && !PREFILLED.includes(field));
    if (!hasDetails && !testColumns.some(at => cells[at])) {
      // A remark on a line of its own may still ask for a test.
      if (further.remarks.some(at => cells[at])) above?.rows.push(record);
      continue;
    }

    const code = storedCode(values.code) ?? normalizeCode(values.code);
    const earlier = above ?? byCode.get(code);
    const entry = earlier ?? { row, rows: [], values, faults: [] };
    if (!earlier) entries.push(entry);
    if (code) byCode.set(code, entry);
    byRow.set(row, entry);
    entry.rows.push(record);

    const message = [
      record.fault,
      !hasDetails && failedColumns.length > 0 && OWNER_UNKNOWN,
      !hasDetails && !earlier && NO_OWNER,
      ...failedColumns
        .filter(at => read.includes(at))
        .map(
          at =>
            `A formula has failed under ${quoted(headings[at] ?? '')}. Fill the cell in, or clear it.`
        ),
      spoiledCode(code),
      spoiledCode(values.hospitalNumber),
      earlier && mergeRowInto(earlier, values),
    ].find(Boolean);
    if (message) entry.faults.push({ row, message });
  }
  return entries;
}
