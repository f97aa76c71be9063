import { memoize } from 'es-toolkit/function/memoize';

import type { LabCalendar } from './settings';
import { clockAt, dateOf, timeOn, weekdayOf } from './time-zone';
import { DAY_MINUTES, END_OF_DAY } from './week';

/** One day's opening hours. Those after midnight belong to the day on which they began. */
export interface Shift {
  day: number;
  /** The time of day at which it opens. */
  opens: number;
  opensAt: number;
  closesAt: number;
  /** The next shift begins as this one ends. */
  runsOn: boolean;
  /** When this time of day comes, for those who work the shift. */
  at(minutes: number): number;
}

/** Further than closed days can put off any run. It ends the search in a laboratory that never opens. */
const MOST_DAYS_AHEAD = 2000;

const isClosedDay = (day: number, { closedDays }: LabCalendar) =>
  closedDays.length > 0 && closedDays.includes(dateOf(day));

const hoursOn = (day: number, lab: LabCalendar) =>
  isClosedDay(day, lab) ? null : lab.hours[weekdayOf(day)];

function shiftOn(day: number, lab: LabCalendar): Shift | null {
  const hours = hoursOn(day, lab);
  if (!hours) return null;
  const time = (minutes: number) => timeOn(day, minutes, lab.timeZone);
  const next = hoursOn(day + 1, lab);
  const nextOpensAt = next ? time(DAY_MINUTES + next.opens) : Infinity;
  const closes = hours.closes + (hours.closes > hours.opens ? 0 : DAY_MINUTES);
  // A promise for midnight would read as one for the day after.
  const endsWithDay = isClosedDay(day + 1, lab) || (closes === DAY_MINUTES && next?.opens !== 0);
  const closesAt = Math.min(time(endsWithDay ? Math.min(closes, END_OF_DAY) : closes), nextOpensAt);
  const opensAt = time(hours.opens);
  if (closesAt <= opensAt) return null;
  return {
    day,
    opens: hours.opens,
    opensAt,
    closesAt,
    runsOn: closesAt === nextOpensAt,
    at: minutes => time(minutes + (minutes + DAY_MINUTES <= closes ? DAY_MINUTES : 0)),
  };
}

const knownShifts = new WeakMap<LabCalendar, (day: number) => Shift | null>();

/** Every row of a list and every sample of a box asks about the same few days. */
function shiftsOf(lab: LabCalendar) {
  const shifts = knownShifts.get(lab) ?? memoize((day: number) => shiftOn(day, lab));
  knownShifts.set(lab, shifts);
  return shifts;
}

/** The first wanted shift of those that have not closed before this time. Each is offered in turn. */
export function findShift(
  from: number,
  lab: LabCalendar,
  wanted: (shift: Shift) => boolean = () => true
): Shift | null {
  const shiftOf = shiftsOf(lab);
  const today = clockAt(from, lab.timeZone).day;
  for (let day = today - 1; day < today + MOST_DAYS_AHEAD; day++) {
    const shift = shiftOf(day);
    if (shift && shift.closesAt >= from && wanted(shift)) return shift;
  }
  return null;
}

/** The nearest moment of the shift. */
export const within = (shift: Shift, time: number) =>
  Math.min(Math.max(time, shift.opensAt), shift.closesAt);

/** This time, or the next opening if the laboratory is closed then. */
export function whenOpen(time: number, lab: LabCalendar): number | null {
  const shift = findShift(time, lab);
  return shift && within(shift, time);
}

/** When the laboratory will have been open for so long. */
export function afterOpenTime(from: number, span: number, lab: LabCalendar): number | null {
  let left = span;
  const last = findShift(from, lab, shift => (left -= shift.closesAt - within(shift, from)) <= 0);
  return last && last.closesAt + left;
}

export function openTimeBetween(from: number, to: number, lab: LabCalendar): number {
  let total = 0;
  findShift(from, lab, shift => {
    total += within(shift, to) - within(shift, from);
    return shift.closesAt >= to;
  });
  return total;
}

/** The shift that comes so many working days after this one. */
export function shiftAfter(first: Shift, days: number, lab: LabCalendar): Shift | null {
  let left = days;
  return findShift(first.opensAt, lab, shift => shift.day >= first.day && left-- === 0);
}
