import { parseAge, parseSex, saysNotStated, type Sex } from '@/lib/samples/patient';
import { someInSteps } from '@/lib/slices';
import { headingOf, quoted, type Table } from '@/lib/tables';

import { createAgeCompleter, unitIn } from './age-columns';
import type { Entry } from './entries';
import type { ManifestField } from './layout';
import type { Questions } from './questions';

const SEX = '(male|female|other|transgender|unknown|[mfou])';
const SEX_LAST = new RegExp(`^(.*[^a-z]|.*\\dy|)${SEX}\\.?$`, 'is');
const SEX_FIRST = new RegExp(`^${SEX}([^a-z].*)$`, 'is');

/** The two halves of "34/F", "34 Y Male" or "F 34". */
function splitCell(cell: string): { age: string; sex: string } {
  const first = SEX_FIRST.exec(cell);
  const last = SEX_LAST.exec(cell);
  const [age = cell, sex = ''] = first ? [first[2], first[1]] : [last?.[1], last?.[2]];
  return { age: age.replace(/^[\s/.-]+|[\s/.-]+$/g, ''), sex };
}

/** The one age that reads two ways: so many months, or so many years and male. */
const NUMBER_AND_M = /^(\d+(?:\.\d)?)[ -]*m\.?$/i;
/** Past this, few give an age in months, so "45 M" may well be a man even beside a Sex column. */
const INFANT_MONTHS = 24;

function ageCell({ values: { patientAge } }: Entry): string {
  // A column of units can be filled in where the age is not.
  if (/^(?:y|yrs?|years?)$/i.test(patientAge) || saysNotStated(patientAge)) return '';
  return patientAge.normalize('NFKC').replace(/(\d),/, '$1.').replace(',', ' ');
}

function problemWith(sexes: string[]): string | undefined {
  const unknown = sexes.find(sex => !parseSex(sex));
  if (unknown) return `Sex ${quoted(unknown)}: Write F, M or Other.`;
  return new Set(sexes.map(parseSex)).size > 1
    ? `The sex is given as both ${sexes.map(quoted).join(' and ')}.`
    : undefined;
}

const showsSex = (cell: string) => !parseAge(cell) && splitCell(cell).sex !== '';
const mayBeAMan = (cell: string) => Number(NUMBER_AND_M.exec(cell)?.[1]) > INFANT_MONTHS;

/**
 * Returns a reader of an entry's sex, and of its age as text. The age goes on in `ageColumns`.
 * The reader gives undefined while it is asking what "22 M" means.
 */
export function* createAgeAndSexReader(
  table: Table<ManifestField>,
  ageColumns: number[],
  entries: Entry[],
  questions: Questions
) {
  const heading = headingOf(table, 'patientAge');
  const complete = createAgeCompleter(table, ageColumns);
  const unit = unitIn(heading);
  const someShowSex = yield* someInSteps(entries, entry => showsSex(ageCell(entry)));
  const holdsSex =
    /\b(sex|gender)\b/.test(heading) ||
    (entries.every(({ values }) => !values.patientSex) && someShowSex);
  // A sheet that repeats the sex after one age may do so after every age.
  const mayRepeatSex =
    someShowSex ||
    (yield* someInSteps(
      entries,
      entry => parseSex(entry.values.patientSex) === 'M' && mayBeAMan(ageCell(entry))
    ));

  function endsInSex(entry: Entry, cell: string): boolean | undefined {
    if (!parseAge(cell)) return true;
    const [, number] = NUMBER_AND_M.exec(cell) ?? [];
    if (!number) return false;
    if (holdsSex) return true;
    const sex = parseSex(entry.values.patientSex);
    if (sex && (sex !== 'M' || !mayRepeatSex)) return false;
    const answer = questions.choose(entry.row, {
      kind: 'detail',
      key: 'ages that end in M',
      title: `Which age is ${quoted(cell)}?`,
      options: [
        { value: 'male', label: `${number} ${unit ?? 'years'}, male` },
        { value: 'months', label: `${number} months` },
      ],
    });
    return answer === undefined ? undefined : answer === 'male';
  }

  return (entry: Entry): { age: string; sex: Sex | null; problem?: string } | undefined => {
    const cell = ageCell(entry);
    const isSplit = endsInSex(entry, cell);
    if (isSplit === undefined) return undefined;
    const { age, sex } = isSplit ? splitCell(cell) : { age: cell, sex: '' };
    const sexes = [sex, entry.values.patientSex].filter(it => !saysNotStated(it));
    const whole = complete(entry, age, unit);
    return {
      age: whole.age,
      sex: parseSex(sexes[0] ?? ''),
      problem: whole.problem ?? problemWith(sexes),
    };
  };
}
