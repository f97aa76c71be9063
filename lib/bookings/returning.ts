import { uniqWith } from 'es-toolkit/array/uniqWith';

import type { View } from '@/lib/live/view';
import { codesOf } from '@/lib/samples/ordered-test';
import { ageInDays, ageUnit, parseAge } from '@/lib/samples/patient';
import { samePatient } from '@/lib/samples/same-patient';
import type { Sample } from '@/lib/samples/sample';
import { wholeNumber } from '@/lib/samples/search-by-number';
import { compact } from '@/lib/samples/search-words';
import { newest } from '@/lib/samples/views';
import { DAY } from '@/lib/time';

import type { Booking } from './booking';

const YEAR_DAYS = 365.25;
const MONTH_DAYS = YEAR_DAYS / 12;

/** What an age that was given at one time has become, and no more exactly than it was given. */
export function agedSince(age: string | null, givenAt: number, now: number): string | null {
  const then = ageInDays(age);
  if (age === null || then === null) return null;
  const passed = Math.floor((now - givenAt) / DAY);
  const smallest = ageUnit(age.split(' ').at(-1) ?? '');
  const step = smallest?.days ?? (age.includes('.') ? MONTH_DAYS : YEAR_DAYS);
  if (passed < Math.floor(step)) return age;
  // `then` was rounded down, so a birthday would otherwise come a day late.
  const whole = (days: number) => Math.ceil((then + passed + 1) / days) - 1;
  if (step === YEAR_DAYS) return parseAge(`${whole(step)} y`);
  const months = whole(MONTH_DAYS);
  const inOwnUnit = smallest && (months < 3 || passed < MONTH_DAYS);
  if (inOwnUnit) return parseAge(`${whole(step)} ${smallest.suffix}`) ?? age;
  return parseAge(`${Math.floor(months / 12)} y ${months % 12} mo`);
}

export const samplesOnMobile = (mobile: string | null): View<Sample> => ({
  ...newest(['searchKeys', 'array-contains-any', wholeNumber([compact(mobile)]).keys]),
  matches: sample => mobile !== null && sample.patientMobile === mobile,
  empty: mobile === null,
});

/** Each patient of these visits once, as of their latest. Twins' names can be alike, so only equal ones join. */
export const returningPatients = (visits: (Sample | Booking)[], now: number) =>
  uniqWith(
    [...visits].sort((a, b) => b.collectedAt - a.collectedAt),
    (a, b) => compact(a.patientName) === compact(b.patientName) && samePatient(a, b) !== null
  ).map(({ patientName, patientAge, patientSex, hospitalNumber, collectedAt, tests }) => ({
    details: {
      patientName,
      patientAge: agedSince(patientAge, collectedAt, now),
      patientSex,
      hospitalNumber,
    },
    testCodes: codesOf(tests),
  }));

export type ReturningPatient = ReturnType<typeof returningPatients>[number];
