import { uniq } from 'es-toolkit/array/uniq';

import { searchWords } from '@/lib/text';

import { findAgeWithSex, findSex, readAgeAndSex, type AgeAndSex } from './ages';
import { labelOf, type Field } from './fields';
import type { LabelKind } from './labels';
import {
  hasTitle,
  isWhollyAName,
  nameAtStart,
  possibleNames,
  withoutRelatives,
} from './printed-names';

/** What a page says about whom it is for. */
export interface PrintedPatient extends AgeAndSex {
  /** Each patient that it clearly names, with the ways to read that name, likeliest first. */
  names: string[][];
  /** Where it clearly names nobody: what stands where a patient's name would. */
  likelyNames: string[];
  /** Likewise, whatever could be a name and is not marked as someone else's. */
  possibleNames: string[];
  /** Those under any further names, where one page holds several reports. */
  furtherAges: AgeAndSex[];
  /** "Age: 9 M" is nine months, or a boy of nine. */
  monthsOrMale: boolean;
  /** The sex where it has a label of its own. */
  labelledSex: AgeAndSex['sex'];
  birthYear: number | null;
}

const YEARS = /(?<![\d.-])\d{1,3} ?(?:y|yrs?|years?)\b/i;

const isFree = (field?: Field): field is Field => Boolean(field && !labelOf(field));
const isDoctor = (name: string) => /^(dr|prof)\b/i.test(name);
const ofKind = (fields: Field[], kind: LabelKind) => fields.filter(it => it.label?.kind === kind);
const valuesOf = (fields: Field[], kind: LabelKind) =>
  ofKind(fields, kind)
    .filter(field => !headsResults(field))
    .flatMap(field => field.values.map(value => value.text));

/** A table of results or of normal ranges can have a column called Name, Age or Sex. */
function headsResults(field: Field): boolean {
  if (field.label?.colon || field.text) return false;
  const row = [field.before, field.after, field.after?.after];
  return row.some(
    it =>
      isFreeOrOwn(it, field) &&
      /\b(results?|units?|values?|ranges?|intervals?|control)\b|\/[dm]?l\b/i.test(it.text)
  );
}

const isFreeOrOwn = (it: Field | undefined, field: Field): it is Field =>
  it?.owner === field || isFree(it);

/** A long name runs on under its own start, and an odd one may hold any word: "Unknown Male". */
function readingsOf({ text, left, owner, before, below }: Field): string[] {
  const name = nameAtStart(text);
  const wrapped = isFree(below) ? nameAtStart(`${text} ${below.text}`) : name;
  if (!name) return [];
  // In a column of values, a line with no label of its own can only be the rest of the name.
  const inColumn = owner && owner === before && below && Math.abs(below.left - left) < 2;
  return inColumn && wrapped !== name ? [wrapped] : uniq([name, wrapped, text]);
}

interface Naming {
  readings: string[];
  field: Field;
}

function labelledNames(fields: Field[]): Naming[] {
  const found = ofKind(fields, 'name')
    .filter(field => !headsResults(field))
    .map(field => ({ field, readings: field.values.flatMap(readingsOf) }))
    .filter(it => it.readings.length > 0);
  // A plain "Name" in a doctor's or a relative's box is theirs.
  const isOthers = ({ field: { label, above }, readings }: Naming) =>
    /^name$/i.test(label?.text ?? '') &&
    ((found.length > 1 && isDoctor(readings[0]!)) ||
      (['person', 'role'].includes(above?.label?.kind ?? '') &&
        above?.values.every(it => !nameAtStart(it.text) && !/self/i.test(it.text))));
  const [given, surname] = [valuesOf(fields, 'givenName'), valuesOf(fields, 'surname')];
  const whole = [given[0], surname[0]]
    .map(part => nameAtStart(part ?? ''))
    .join(' ')
    .trim();
  const [field] = [...ofKind(fields, 'givenName'), ...ofKind(fields, 'surname')];
  const named = found.filter(it => !isOthers(it));
  if (!field || !whole) return named;
  if (given[0] && surname[0]) return [...named, { field, readings: [whole] }];
  return named.map(it => ({
    ...it,
    readings: it.readings.flatMap(name => [`${name} ${whole}`, name]),
  }));
}

/** A name with no label is known by the age and sex straight after it. */
function namesByAge(fields: Field[]): Naming[] {
  return fields.filter(isFree).flatMap(field => {
    const { after } = field;
    const text =
      withoutRelatives(field.text) + (isFree(after) && after.joined ? ` / ${after.text}` : '');
    const found = findAgeWithSex(text);
    if (!found) return [];
    const lead = text.slice(0, found.start).replace(/(?:[ ,/(–-]|\b(?:an?|aged)\b)+$/, '');
    const name = possibleNames(lead).pop();
    if (
      name &&
      searchWords(lead).pop() === searchWords(name).pop() &&
      (hasTitle(name) || isWhollyAName(name))
    ) {
      return /^\s*(?:[a-zµ%]+\/|%)/i.test(text.slice(found.end)) ? [] : { field, readings: [name] };
    }
    const alone = !lead && /y|male/i.test(text.slice(found.start, found.end));
    const beside = [field.before, field.above].find(it => isFree(it) && isWhollyAName(it.text));
    return beside && (alone || (!lead && field.joined))
      ? { field, readings: [nameAtStart(beside.text)] }
      : [];
  });
}

/** A titled name, or one that stands next to the age, the sex or a code. */
function likelyNames(fields: Field[]): string[] {
  const marks = (field?: Field) =>
    field &&
    (['age', 'sex', 'born', 'sample', 'reference'].includes(field.label?.kind ?? '') ||
      (isFree(field) &&
        (/^[A-Z/-]*\d[\d/-]{3,}$/.test(field.text) ||
          field.text.search(YEARS) === 0 ||
          findAgeWithSex(field.text)?.start === 0)));
  return fields.filter(isFree).flatMap(field => {
    const names = possibleNames(field.text);
    const bare = field.text.replace(/[ ,/(–-]*\b[A-Z/-]*\d[\d/-]{3,}\b[ ,/)–-]*/, '');
    const placed = bare !== field.text || [field.after, field.below, field.before].some(marks);
    return placed && isWhollyAName(bare) ? names : names.filter(hasTitle);
  });
}

/** A doctor can be the patient: alone at the start of a row, straight above the age. */
const doctorsAsPatients = (fields: Field[]) =>
  fields
    .filter(({ text, before, below }) => isDoctor(text) && !before && below?.label?.kind === 'age')
    .filter(({ text, above }) => isWhollyAName(text) && !isFree(above))
    .filter(({ above }) => !above || labelOf(above)?.kind !== 'person')
    .map(field => nameAtStart(field.text));

/** The age and sex that are printed with a name, and have no label of their own. */
function besideName(field: Field): AgeAndSex[] {
  return [field, ...field.values].flatMap(value => {
    const rows = [
      [value, value.after, value.after?.after],
      [value.below, value.below?.after],
    ];
    return rows.flatMap((row): AgeAndSex | [] => {
      const text = row.flatMap(it => (it === value || isFree(it) ? it.text : [])).join(' / ');
      const years = YEARS.exec(text)?.[0] ?? null;
      const sex = findSex(/\b(?:fe)?male\b/i.exec(text)?.[0] ?? /\([mf]\)/i.exec(text)?.[0] ?? '');
      return findAgeWithSex(text) ?? (years || sex ? { age: years, sex } : []);
    });
  });
}

export function readPatient(fields: Field[]): PrintedPatient {
  const labelled = labelledNames(fields);
  const byAge = namesByAge(fields).filter(
    it => labelled.length === 0 || hasTitle(it.readings[0]!) || YEARS.test(it.field.text)
  );
  const named = [...labelled, ...byAge];
  const unnamed = named.length === 0 ? fields.filter(isFree) : [];
  // Some laboratories call the patient their client. Most mean the centre that sent the sample.
  const clients = ofKind(named.length === 0 ? fields : [], 'unknown')
    .filter(it => /^(client|customer|member|subject)( name)? ?:/i.test(it.label?.text ?? ''))
    .flatMap(it => it.values.flatMap(readingsOf));
  const loose =
    clients.length > 0 ? likelyNames(unnamed) : unnamed.flatMap(it => possibleNames(it.text));
  const likely = [...clients, ...likelyNames(unnamed)].filter(name => !isDoctor(name));
  const doctors = likely.length === 0 ? doctorsAsPatients(unnamed) : [];
  const ages = valuesOf(fields, 'age');
  const labelledSex = findSex(valuesOf(fields, 'sex')[0] ?? '');
  // The first of each is the patient's. Any further down belong to the normal ranges.
  const details = [
    { age: null, sex: labelledSex },
    ...named.flatMap(it => findAgeWithSex(it.field.text) ?? []),
    ...ages.slice(0, 2).map(readAgeAndSex),
    ...named.flatMap(it => besideName(it.field)),
    ...unnamed
      .filter(it => isWhollyAName(it.text) || possibleNames(it.text).some(hasTitle))
      .slice(0, 3)
      .flatMap(besideName),
  ];
  const birthYear = /\b(?:19|20)\d\d\b/.exec(valuesOf(fields, 'born')[0] ?? '')?.[0];
  return {
    names: named.map(it => it.readings),
    likelyNames: [...likely, ...doctors],
    possibleNames: [...uniq([...clients, ...loose]).filter(name => !isDoctor(name)), ...doctors],
    furtherAges: ages.slice(1, labelled.length).map(readAgeAndSex),
    age: details.find(it => it.age)?.age ?? null,
    sex: details.find(it => it.sex)?.sex ?? null,
    monthsOrMale: /^\d+ ?m$/i.test(ages[0] ?? ''),
    labelledSex,
    birthYear: birthYear ? Number(birthYear) : null,
  };
}
