import { parseSex, type Sex } from '@/lib/samples/patient';
import { quoted } from '@/lib/tables';

const SEX_LAST = /^(.*[^a-z]|.*\dy|)(male|female|other|[mfo])$/i;
const SEX_FIRST = /^(male|female|other|[mfo])([^a-z].*)$/i;

/** The two halves of "34/F", "34 Y Male" or "F 34". */
function splitCell(cell: string): { age: string; sex: string } {
  const first = SEX_FIRST.exec(cell);
  const last = SEX_LAST.exec(cell);
  const [age = cell, sex = ''] = first ? [first[2], first[1]] : [last?.[1], last?.[2]];
  return { age: age.replace(/^[\s/,-]+|[\s/,-]+$/g, ''), sex };
}

interface Cells {
  patientAge: string;
  patientSex: string;
}

interface AgeColumn {
  /** Whether "9 M" is a boy of nine, and not a baby. */
  holdsSex: boolean;
  /** The unit of a bare number, unless it is years. */
  unit?: string;
}

/** How to read the ages, from the words of their heading and from any such as "34F". */
export const describeAgeColumn = (heading: string, rows: Cells[]): AgeColumn => ({
  holdsSex:
    /\b(sex|gender)\b/.test(heading) ||
    (rows.every(row => !row.patientSex) &&
      rows.some(row => /^f/i.test(splitCell(row.patientAge).sex))),
  unit: /\bage (?:in )?(months?|mths|weeks?|wks|days?)$/.exec(heading)?.[1],
});

/** Past this, few give an age in months, so "45 M" may well be a man. */
const INFANT_MONTHS = 24;

function problemWith(age: string, sex: string): string | null {
  if (sex) return parseSex(sex) ? null : `Sex ${quoted(sex)}: Write F, M or Other.`;
  const [, number] = /^(\d+) ?m$/i.exec(age) ?? [];
  return Number(number) > INFANT_MONTHS
    ? `Age ${quoted(age)}: Write ${number} months, or head the column Age/Sex.`
    : null;
}

/** A row's age, still as text, and its sex. */
export function readAgeAndSex(
  cells: Cells,
  { holdsSex, unit }: AgeColumn
): { patientAge: string; patientSex: Sex | null; problem: string | null } {
  // A column of units can be filled in where the age is not.
  const cell = cells.patientAge.replace(/^(?:y|yrs?|years?)$/i, '');
  const { age, sex } = holdsSex ? splitCell(cell) : { age: cell, sex: '' };
  const amount = age.normalize('NFKC').replace(',', '.');
  const typedSex = sex || cells.patientSex;
  return {
    patientAge: unit && /\d$/.test(amount) ? `${amount} ${unit}` : amount,
    patientSex: parseSex(typedSex),
    problem: problemWith(amount, typedSex),
  };
}
