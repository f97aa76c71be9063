import { clockAt, timeOn } from '@/lib/laboratory/time-zone';
import { ageAt } from '@/lib/samples/age-at';
import { DAY, MINUTE } from '@/lib/time';

/** ISO 8601, which without its marks is also how HL7 writes a time. */
const TIME =
  /^([12]\d{3})-?(\d\d)-?(\d\d)(?:[T ]?([01]\d|2[0-3])(?::?([0-5]\d)(?::?([0-5]\d(?:\.\d{1,9})?))?)?)? ?(?:(Z)|([+-])([01]\d)(?::?([0-5]\d))?)?$/i;

function partsOf(text?: string | null) {
  const match = TIME.exec(text?.trim() ?? '');
  if (!match) return null;
  const number = (group: number) => Number(match[group] ?? 0);
  const date = new Date(Date.UTC(number(1), number(2) - 1, number(3)));
  if (date.getUTCMonth() !== number(2) - 1) return null;
  const offset = (match[8] === '-' ? -1 : 1) * (number(9) * 60 + number(10));
  return {
    day: date.getTime() / DAY,
    minutes: number(4) * 60 + number(5),
    rest: Math.round(number(6) * 1000),
    offset: match[7] || match[8] ? offset : null,
  };
}

/** A time with an offset is taken as given, and one without is the laboratory's. */
export function readTime(text: string | null | undefined, timeZone: string): number | null {
  const parts = partsOf(text);
  if (!parts) return null;
  const { day, minutes, rest, offset } = parts;
  if (offset === null) return timeOn(day, minutes, timeZone) + rest;
  return day * DAY + (minutes - offset) * MINUTE + rest;
}

/** Noon of that date where this code runs, which is the calendar that `ageAt` counts by. */
const localNoon = (day: number) => new Date(1970, 0, 1 + day, 12).getTime();

export function ageFromBirthDate(text: string | null | undefined, at: number, timeZone: string) {
  const birth = partsOf(text);
  return birth && ageAt(localNoon(clockAt(at, timeZone).day), localNoon(birth.day));
}

/** "2027-01-08T08:05:00+05:30" */
export function writeTime(at: number, timeZone: string): string {
  const { day, minutes } = clockAt(at, timeZone);
  const offset = (day * DAY) / MINUTE + minutes - Math.floor(at / MINUTE);
  const iso = (time: number) => new Date(time).toISOString();
  const zone = `${offset < 0 ? '-' : '+'}${iso(Math.abs(offset) * MINUTE).slice(11, 16)}`;
  return iso(at + offset * MINUTE).slice(0, 19) + zone;
}
