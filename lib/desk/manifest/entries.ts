import { normalizeCode } from '@/lib/codes';
import { fieldsOf, valueOrBlank, quoted, spoiledCode, type TableRecord } from '@/lib/tables';

import { MANIFEST_LAYOUT, type ManifestField } from './layout';

type Values = Record<ManifestField, string>;

/** One sample as the file has it, which may be on a row for each of its tests. */
export interface Entry {
  /** Its first row. */
  row: number;
  values: Values;
  /** Any of these withholds the whole sample, or it would be registered short of a test. */
  faults: { row: number; message: string }[];
}

const DETAILS = fieldsOf(MANIFEST_LAYOUT).filter(field => field !== 'testCodes');

const OWNER_UNKNOWN = 'A formula has failed in this row, so it is not clear whose tests these are.';

/** A code or phone number that a spreadsheet wrote as an amount: "9,87,65,43,210.00". */
const plainDigits = (text: string) =>
  /^(?:\d{4,}|\d{1,3}(?:,\d{2,3})+,\d{3})(?:\.0+)?$/.test(text)
    ? text.replace(/,|\.0+$/g, '')
    : text;

function cleanValues(values: Values): Values {
  const cleaned = { ...values };
  for (const field of DETAILS) cleaned[field] = valueOrBlank(values[field]);
  // "Unknown" is a name that hospitals really use, but 0 is a formula's copy of an empty cell.
  if (/^(?:un|not )known$/i.test(values.patientName)) cleaned.patientName = values.patientName;
  if (values.patientName === '0') cleaned.patientName = '';
  return {
    ...cleaned,
    code: plainDigits(cleaned.code),
    patientMobile: plainDigits(cleaned.patientMobile),
  };
}

/** Adds a further row's tests and details. Returns how it contradicts the entry, if it does. */
function mergeRowInto(entry: Entry, values: Values): string | null {
  for (const field of DETAILS) {
    entry.values[field] ||= values[field];
    const [before, now] = [entry.values[field], values[field]];
    if (now && normalizeCode(now) !== normalizeCode(before)) {
      return `Row ${entry.row} has the same sample code, but ${quoted(before)} where this row has ${quoted(now)}.`;
    }
  }
  entry.values.testCodes += `\n${values.testCodes}`;
  return null;
}

export function gatherEntries(records: TableRecord<ManifestField>[]): Entry[] {
  const entries: Entry[] = [];
  const byCode = new Map<string, Entry>();
  const byRow = new Map<number, Entry>();

  for (const { row, values: written, fault, failedFormula } of records) {
    const values = cleanValues(written);
    const hasDetails = DETAILS.some(field => values[field]);
    if (!hasDetails && !values.testCodes) continue;

    // Merged cells leave a sample's further tests alone on the rows straight below it.
    const code = normalizeCode(values.code);
    const earlier = hasDetails ? byCode.get(code) : byRow.get(row - 1);
    const entry = earlier ?? { row, values, faults: [] };
    if (!earlier) entries.push(entry);
    if (code) byCode.set(code, entry);
    byRow.set(row, entry);

    const ownerless = failedFormula && !hasDetails ? OWNER_UNKNOWN : null;
    const message =
      fault ?? ownerless ?? spoiledCode(code) ?? (earlier && mergeRowInto(earlier, values));
    const effect = earlier ? ` Row ${earlier.row} is left out with it.` : '';
    if (message) entry.faults.push({ row, message: message + effect });
  }
  return entries;
}
