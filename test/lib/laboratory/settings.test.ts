import fc from 'fast-check';

import { openFrom, weekOf } from '@/dev/lab/hours';
import { describeSettingChanges, describeWeek, formatLabTime } from '@/lib/laboratory/describe';
import { DEFAULT_LAB_SETTINGS, MOST_CLOSED_DAYS } from '@/lib/laboratory/settings';
import {
  dayFormSchema,
  settingsFormSchema,
  toggleClosedDay,
  toSettingsForm,
} from '@/lib/laboratory/settings-form';
import { dateOf } from '@/lib/laboratory/time-zone';
import { formatTimeOfDay, parseTimeOfDay } from '@/lib/laboratory/week';
import { findZones } from '@/lib/laboratory/zone-choices';
import { DAY, HOUR } from '@/lib/time';

test.each([
  ['8am', 480],
  ['8.30 P.M.', 1230],
  ['08:00', 480],
  ['2030 hrs', 1230],
  ['2:00:00 PM', 840],
  ['12 noon', 720],
  ['24:00', 0],
  ['8', null],
  ['8:30', null],
  ['13 pm', null],
  ['', null],
])('the time %j is %p', (typed, minutes) => expect(parseTimeOfDay(typed)).toBe(minutes));

test('a time reads back as it is shown', () =>
  fc.assert(fc.property(fc.nat(1439), it => parseTimeOfDay(formatTimeOfDay(it)) === it)));

test.each([
  ['8', '8 pm', 'opens'],
  ['8 am', '', 'closes'],
  ['8 am', '08:00', 'closes'],
])('hours from %j to %j are refused at %s', (opens, closes, field) => {
  const { error } = dayFormSchema.safeParse({ open: 'hours', opens, closes, days: [1] });
  expect(error.issues.map(issue => issue.path)).toEqual([[field]]);
});

test.each([
  ['ringAfterMinutes', ''],
  ['ringAfterMinutes', 'soon'],
  ['ringAfterMinutes', '2.5'],
  ['ringAfterMinutes', '600'],
  ['timeZone', 'Asia/Atlantis'],
  ['timeZone', 'IST'],
  ['hours', weekOf(null)],
  ['closedDays', ['2027-02-30']],
])('a %s of %j is refused', (field, value) => {
  const typed = { ...toSettingsForm(DEFAULT_LAB_SETTINGS), [field]: value };
  expect(settingsFormSchema.safeParse(typed).error.issues[0].path[0]).toBe(field);
});

test('a full list of closed days lets go of past ones only', () => {
  const full = Array.from({ length: MOST_CLOSED_DAYS }, (_, day) => dateOf(day));
  const today = full.at(-1);
  expect(toggleClosedDay(full, '2027-01-26', today)).toEqual([today, '2027-01-26']);
  expect(toggleClosedDay(full, today, today)).toEqual(full.slice(0, -1));
});

test('settings and their changes are put in words', () => {
  const set = {
    timeZone: 'Asia/Dubai',
    hours: weekOf(openFrom(20, 6)),
    closedDays: ['2027-01-26'],
    ringAfterMinutes: 10,
  };
  expect(describeWeek(set)).toBe('Mon to Sat: 8 pm to 6 am next day · Sun: closed');
  expect(describeSettingChanges(DEFAULT_LAB_SETTINGS, set)).toEqual([
    'Mon to Sat: 24 hours → 8 pm to 6 am next day',
    'Sun: 24 hours → closed',
    'Closed: Tue 26 Jan 2027',
    'Time zone: India (Kolkata) → United Arab Emirates (Dubai)',
    'Ring about a critical result after: 15 minutes → 10 minutes',
  ]);
});

test('an example is given on the laboratory’s clock', () => {
  const now = Date.parse('2027-01-08T22:00+05:30');
  const said = [HOUR, 3 * HOUR, 3 * DAY, 7 * DAY].map(it =>
    formatLabTime(now + it, now, 'Asia/Kolkata')
  );
  expect(said).toEqual(['today, 11 pm', 'tomorrow, 1 am', 'Monday, 10 pm', '15 Jan, 10 pm']);
});

test('a zone is found by its country, or by its full name', () => {
  expect(findZones('sri la', 'UTC')).toEqual(['Asia/Colombo']);
  expect(findZones('america/sao paulo', 'UTC')).toEqual(['America/Sao_Paulo']);
  expect(findZones('atlantis', 'UTC')).toEqual([]);
});
