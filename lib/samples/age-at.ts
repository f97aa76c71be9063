import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';

import { parseAge } from './patient';

/** As a requisition would give it: days for a newborn, then months, and from five only years. */
export function ageAt(moment: number, birth: number): string | null {
  const months = differenceInMonths(moment, birth);
  if (months < 1) return parseAge(`${differenceInCalendarDays(moment, birth)} d`);
  return parseAge(`${Math.floor(months / 12)} y ${months < 60 ? months % 12 : 0} mo`);
}
