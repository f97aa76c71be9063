import { uniq } from 'es-toolkit/array/uniq';

import { ageAt } from '@/lib/samples/age-at';
import { ageInDays } from '@/lib/samples/patient';
import { flatMapInSteps } from '@/lib/slices';
import { quoted } from '@/lib/tables';
import { formatDate } from '@/lib/time';

import { DATE_ORDERS, provenOrder, readBirthDate } from './dates';
import type { Entry } from './entries';
import type { Questions } from './questions';

/** People round their age, or give the year that they are in. */
const ROUNDING_DAYS = 2 * 366;

/**
 * Returns a function that gives an entry's age at collection: the written one, checked against the
 * date of birth, or else worked out from it. The age is undefined while that is being asked.
 */
export function* createBirthDateReader(entries: Entry[], usual: number, questions: Questions) {
  const born = yield* flatMapInSteps(entries, ({ values: { birthDate } }) =>
    birthDate ? readBirthDate(birthDate, usual) : []
  );
  const proven = yield* provenOrder(born);

  return (
    entry: Entry,
    written: string,
    collectedAt: number
  ): { age?: string; problem?: string } => {
    const typed = entry.values.birthDate;
    if (!typed) return { age: written };
    const readings = readBirthDate(typed, usual);
    const possible = (proven && !written ? [proven] : DATE_ORDERS).flatMap(order => {
      const birth = readings[order];
      const age = birth === null ? null : ageAt(collectedAt, birth);
      return birth !== null && age ? { value: order, label: formatDate(birth, usual), age } : [];
    });
    const ages = uniq(possible.map(({ age }) => age));
    const refuse = (why: string) => ({
      age: written,
      problem: `Date of birth ${quoted(typed)}: ${why}`,
    });

    if (written) {
      const isFar = (age: string) =>
        Math.abs((ageInDays(age) ?? NaN) - (ageInDays(written) ?? NaN)) > ROUNDING_DAYS;
      return ages.length > 0 && ages.every(isFar)
        ? refuse(`This makes the age ${ages[0]}, but the row says ${quoted(written)}.`)
        : { age: written };
    }
    if (ages.length === 0) return refuse('Write a day before the collection, like 14 Mar 1990.');
    if (ages.length === 1) return { age: ages[0] };
    const order = questions.choose(entry.row, {
      kind: 'detail',
      key: 'birth dates',
      title: `Which date of birth is ${quoted(typed)}?`,
      options: possible,
    });
    return { age: possible.find(({ value }) => value === order)?.age };
  };
}
