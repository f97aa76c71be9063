import { uniqBy } from 'es-toolkit/array/uniqBy';

import { codeMentions, type Mention } from '@/lib/reports/code-mentions';

import { labelOf, type Field } from './fields';
import { isWhollyAName } from './printed-names';

/** Something on a page that could be a sample's code. */
export interface PrintedCode {
  readings: Mention;
  /** The label that calls it a sample's code, in lower case. */
  label: string | null;
}

export const isNumber = (code: string) => !/[A-Z]/.test(code);

const DATE = /^\d{1,2}([-/.])(\d{1,2}|[A-Z]{3})\1(\d\d|20\d\d)$|^20\d\d-\d\d-\d\d$/;
const UNIT_OR_RANGE = /^[a-zµ^\d ]*(?:\/[a-zµ]|%)|^[\d.,]+ ?[-–] ?[\d.,]+$/i;

/** The numbers in unlabelled text that no word before them, and no unit after them, explains. */
function loneNumbers({ text, before, after, joined }: Field): string {
  if (UNIT_OR_RANGE.test(after?.text ?? '')) return '';
  if (before && !joined && !labelOf(before) && !isWhollyAName(before.text)) return '';
  return (text.match(/(?<=^|[(#*]|[,/–-] |\bfor )\d[\d/._-]*(?=$|[)*,]| [/–-] )/g) ?? []).join(' ');
}

function codesIn(field: Field): PrintedCode[] {
  const label = labelOf(field);
  if (label?.kind === 'other' || !/\d/.test(field.text)) return [];
  // Most of a report's cells are bare results.
  const lettered = (/\p{L}/u.test(field.text) ? codeMentions(field.text) : [])
    .map(readings => readings.filter(code => !isNumber(code)))
    .filter(readings => readings.length > 0);
  const unlabelled = (mentions: Mention[]) => mentions.map(readings => ({ readings, label: null }));
  if (label?.kind !== 'sample' && label?.kind !== 'reference') {
    const free = !label || label.kind === 'name';
    return unlabelled([...lettered, ...(free ? codeMentions(loneNumbers(field)) : [])]);
  }
  const [first] = codeMentions(field.text, 1);
  if (!first || DATE.test(first[0]!)) return [];
  // The digits that end "MR-10452" are not the number 10452.
  const readings = first.filter(code => !isNumber(code) || first[0]!.startsWith(code));
  // The label may be the code's own letters, as in "SID 1042".
  if (/^[A-Z]+$/.test(label.text) && !label.colon) readings.push(`${label.text} ${first[0]}`);
  const rest = lettered.filter(it => !it.some(code => first.includes(code)));
  return [
    { readings, label: label.kind === 'sample' ? label.text.toLowerCase() : null },
    ...unlabelled(rest),
  ];
}

/** A number is left out where it is labelled as something else, such as a bill or a result. */
export const readCodes = (fields: Field[]): PrintedCode[] =>
  uniqBy(fields.flatMap(codesIn), ({ readings, label }) => `${label} ${readings}`);
