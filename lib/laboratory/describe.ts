import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { difference } from 'es-toolkit/array/difference';
import { groupBy } from 'es-toolkit/array/groupBy';

import { countOf, dotted } from '@/lib/text';

import { isAllDay, type DayHours, type LabCalendar, type LabSettings } from './settings';
import { clockAt, dateOf, weekdayOf } from './time-zone';
import { formatTimeOfDay, formatWeekdays, WEEK, weekdayName } from './week';
import { zoneLabel } from './zone-choices';

/** "8 am to 8 pm", "8 pm to 6 am next day", "24 hours" or "closed". */
export function describeHours(hours?: DayHours | null): string {
  if (!hours) return 'closed';
  if (isAllDay(hours)) return '24 hours';
  const overnight = hours.closes > 0 && hours.closes <= hours.opens ? ' next day' : '';
  return `${formatTimeOfDay(hours.opens)} to ${formatTimeOfDay(hours.closes)}${overnight}`;
}

/** The days of which the same is said, together. */
const byWeekdays = (days: number[], say: (day: number) => string) =>
  Object.entries(groupBy(days, say)).map(([said, same]) => `${formatWeekdays(same)}: ${said}`);

/** "Mon to Sat: 8 am to 8 pm · Sun: closed" */
export const describeWeek = ({ hours }: LabCalendar): string =>
  hours.every(isAllDay)
    ? 'Open day and night'
    : dotted(...byWeekdays(WEEK, day => describeHours(hours[day])));

export const formatClosedDay = (date: string) => format(parseISO(date), 'EEE d MMM yyyy');

/** On the laboratory's clock: "today, 2 pm", "Monday, 9:30 am" or "26 Jan, 8 am". */
export function formatLabTime(time: number, now: number, zone: string): string {
  const { day, minutes } = clockAt(time, zone);
  const ahead = day - clockAt(now, zone).day;
  const further = ahead < 7 ? weekdayName(weekdayOf(day)) : format(parseISO(dateOf(day)), 'd MMM');
  return `${['today', 'tomorrow'][ahead] ?? further}, ${formatTimeOfDay(minutes)}`;
}

/** A line for each difference, such as "Sun: 24 hours → closed". */
export function describeSettingChanges(before: LabSettings, after: LabSettings): string[] {
  const change = (read: (settings: LabSettings) => string) =>
    read(before) === read(after) ? '' : `${read(before)} → ${read(after)}`;
  const changeOn = (day: number) => change(({ hours }) => describeHours(hours[day]));
  const closedOnlyIn = (one: LabSettings, other: LabSettings) =>
    difference(one.closedDays, other.closedDays).map(formatClosedDay).join(', ');
  const others = {
    Closed: closedOnlyIn(after, before),
    'No longer closed': closedOnlyIn(before, after),
    'Time zone': change(({ timeZone }) => zoneLabel(timeZone)),
    'Ring about a critical result after': change(it => countOf(it.ringAfterMinutes, 'minute')),
  };
  return [
    ...byWeekdays(WEEK.filter(changeOn), changeOn),
    ...Object.entries(others).flatMap(([label, said]) => (said ? `${label}: ${said}` : [])),
  ];
}
