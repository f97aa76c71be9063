// A day is a number here: the days since 1970 on the laboratory's calendar.

import { tzOffset } from '@date-fns/tz/tzOffset';
import { memoize } from 'es-toolkit/function/memoize';

import { DAY, MINUTE } from '@/lib/time';

/** Hermes takes only the names that the phone lists, and an iPhone may list only the older one. */
const RENAMED = [
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
];

export const namesOfZone = (zone: string) => RENAMED.find(names => names.includes(zone)) ?? [zone];

function isAccepted(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

export const isKnownZone = (zone: string): boolean =>
  /^(?:UTC|[A-Z]\w+(?:\/[A-Z][\w+-]+){1,2})$/.test(zone) && namesOfZone(zone).some(isAccepted);

/** Asking `Intl` is slow on a phone, so it is asked once a day, except on a day when clocks change. */
const offsetsOf = memoize((zone: string) => {
  const name = namesOfZone(zone).find(isAccepted) ?? zone;
  function ask(time: number) {
    const date = new Date(time);
    const minutes = tzOffset(name, date);
    // A phone that does not know the zone is most likely in it. Stored promises are the server's.
    return (Number.isNaN(minutes) ? -date.getTimezoneOffset() : minutes) * MINUTE;
  }
  const atStartOf = memoize((day: number) => ask(day * DAY));
  return (time: number) => {
    const day = Math.floor(time / DAY);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : ask(time);
  };
});

/** What the calendar and the clock show in a zone. */
export function clockAt(time: number, zone: string) {
  const shown = time + offsetsOf(zone)(time);
  const day = Math.floor(shown / DAY);
  return { day, minutes: Math.floor((shown - day * DAY) / MINUTE) };
}

/** The reverse. Of a time that comes twice it gives the first, and a skipped one comes an hour on. */
export function timeOn(day: number, minutes: number, zone: string): number {
  const offsetAt = offsetsOf(zone);
  const shown = day * DAY + minutes * MINUTE;
  const [before, after] = [offsetAt(shown - DAY), offsetAt(shown + DAY)];
  return shown - ([before, after].find(offset => offsetAt(shown - offset) === offset) ?? before);
}

export const weekdayOf = (day: number) => new Date(day * DAY).getUTCDay();

/** "2027-01-26" */
export const dateOf = (day: number) => new Date(day * DAY).toISOString().slice(0, 10);

/** The reverse of `dateOf`. */
export const dayOf = (date: string) => Date.parse(date) / DAY;

export const dateAt = (time: number, zone: string) => dateOf(clockAt(time, zone).day);
