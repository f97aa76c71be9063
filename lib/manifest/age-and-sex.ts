import { parseSex, type Sex } from '@/lib/patient';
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

/**
 * A row's age, still as text, and its sex. The words of the age column's heading tell whether
 * "9 M" is a boy of nine or a baby, and whether a bare number is in years.
 */
export function readAgeAndSex(
  cells: { patientAge: string; patientSex: string },
  ageHeading: string
): { patientAge: string; patientSex: Sex | null; problem: string | null } {
  const { age, sex } = /\b(sex|gender)\b/.test(ageHeading)
    ? splitCell(cells.patientAge)
    : { age: cells.patientAge, sex: '' };
  const [, unit] = /\bage (?:in )?(months|weeks|days)$/.exec(ageHeading) ?? [];
  const amount = age.normalize('NFKC').replace(',', '.');
  const typedSex = sex || cells.patientSex;
  const patientSex = parseSex(typedSex);
  return {
    patientAge: unit && /\d$/.test(amount) ? `${amount} ${unit}` : amount,
    patientSex,
    problem: typedSex && !patientSex ? `Sex ${quoted(typedSex)}: Write F, M or Other.` : null,
  };
}
