import { demoHours } from '@/dev/demo/hours';
import { openFrom, weekOf } from '@/dev/lab/hours';
import { dueAfterHold, dueFrom } from '@/lib/laboratory/due-time';
import { ALL_DAY, DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { HOUR } from '@/lib/time';

/** In India, in January 2027. The 8th is a Friday. */
const at = (day, clock) => Date.parse(`2027-01-${String(day).padStart(2, '0')}T${clock}+05:30`);
const [FRI, SAT, SUN, MON, TUE, WED, THU] = [8, 9, 10, 11, 12, 13, 14];

const LAB = { ...DEFAULT_LAB_SETTINGS, hours: weekOf(openFrom(8, 20)) };
const hours = (turnaroundHours, more = {}) => ({ turnaroundHours, ...more });
const BATCH = hours(6, { runDays: [2, 4, 6], cutOff: 14 * 60 });
const AS_THEY_COME = hours(2, { runsFrom: 9 * 60, cutOff: 17 * 60 });
const NEXT_EVENING = hours(24, { reportBy: 19 * 60, cutOff: 12 * 60 });
const THIS_EVENING = hours(12, { reportBy: 19 * 60 });

test.each([
  ['within the day', hours(6), [FRI, '09:15'], [FRI, '15:15']],
  ['at closing', hours(6), [FRI, '14:00'], [FRI, '20:00']],
  ['not at 4:44 am', hours(6), [FRI, '22:44'], [SAT, '14:00']],
  ['not on Sunday', hours(6), [SAT, '18:00'], [MON, '12:00']],
  ['by the calendar, for days', hours(72), [FRI, '10:00'], [MON, '10:00']],
  ['at opening, after a closed day', hours(48), [FRI, '10:00'], [MON, '08:00']],
  ['by working days', hours(48, { inWorkingDays: true }), [FRI, '10:00'], [MON, '10:00']],
  ['with the day’s run', BATCH, [SAT, '09:00'], [SAT, '20:00']],
  ['with that run, at its cut-off', BATCH, [SAT, '14:00'], [SAT, '20:00']],
  ['with the next, after the cut-off', BATCH, [SAT, '14:01'], [TUE, '20:00']],
  ['from its receipt, if run as they come', AS_THEY_COME, [FRI, '11:00'], [FRI, '13:00']],
  ['from the morning, after those hours', AS_THEY_COME, [FRI, '17:30'], [SAT, '11:00']],
  ['when reports go out', NEXT_EVENING, [FRI, '08:30'], [SAT, '19:00']],
  ['when they go out on an open day', NEXT_EVENING, [FRI, '12:30'], [MON, '19:00']],
  [
    'by closing, if that is sooner',
    hours(24, { reportBy: 22 * 60 }),
    [FRI, '09:00'],
    [SAT, '20:00'],
  ],
  ['the same evening', THIS_EVENING, [FRI, '16:00'], [FRI, '19:00']],
  ['the next evening, if it comes just before', THIS_EVENING, [FRI, '18:55'], [SAT, '19:00']],
])('a test is due %s', (_when, timing, from, due) => {
  expect(dueFrom(timing, at(...from), LAB).dueAt).toBe(at(...due));
});

test('a closed day is no working day, and its run is missed', () => {
  const lab = { ...LAB, closedDays: ['2027-01-12'] };
  const fiveDays = hours(120, { inWorkingDays: true });
  expect(dueFrom(fiveDays, at(FRI, '10:00'), lab).dueAt).toBe(at(15, '10:00'));
  expect(dueFrom(BATCH, at(SAT, '18:00'), lab).dueAt).toBe(at(THU, '20:00'));
});

test('on a short day, a run ends by closing and "same day" takes no longer than "next day"', () => {
  const lab = { ...LAB, hours: weekOf(openFrom(9, 17)) };
  expect(dueFrom(BATCH, at(SAT, '18:00'), lab)).toEqual({
    startsAt: at(TUE, '11:00'),
    dueAt: at(TUE, '17:00'),
  });
  expect(dueFrom(hours(12), at(MON, '16:00'), lab).dueAt).toBe(at(TUE, '16:00'));
});

test('hours after midnight belong to the day before, unless the date is closed', () => {
  const lab = { ...LAB, hours: weekOf(openFrom(20, 6)) };
  const saturdays = hours(2, { runDays: [6], runsFrom: 21 * 60, cutOff: 3 * 60 });
  expect(dueFrom(saturdays, at(SUN, '01:00'), lab).dueAt).toBe(at(SUN, '03:00'));
  const holiday = { ...lab, closedDays: ['2027-01-10'] };
  expect(dueFrom(hours(2), at(SAT, '22:59'), holiday).dueAt).toBe(at(MON, '21:00'));
});

test('nothing is promised for the midnight that starts a closed day', () => {
  const lab = { ...LAB, hours: weekOf(ALL_DAY) };
  expect(dueFrom(hours(24), at(SAT, '00:00'), lab).dueAt).toBe(at(MON, '00:00'));
});

test.each([
  ['2027-03-27T10:00Z', '2027-03-29T10:00+01:00'],
  ['2027-10-30T10:00+01:00', '2027-11-01T10:00Z'],
])('a working day from %s keeps its time of day when the clocks change', (from, due) => {
  const lab = { ...LAB, timeZone: 'Europe/London' };
  const { dueAt } = dueFrom(hours(24, { inWorkingDays: true }), Date.parse(from), lab);
  expect(dueAt).toBe(Date.parse(due));
});

test('there is no promise without a turnaround, or an open run day', () => {
  const from = at(SAT, '21:00');
  expect(dueFrom(hours(null), from, LAB)).toEqual({ startsAt: at(MON, '08:00'), dueAt: null });
  expect(dueFrom(hours(6, { runDays: [0] }), from, LAB).dueAt).toBeNull();
  expect(dueFrom(hours(6), from, { ...LAB, hours: weekOf(null) }).dueAt).toBeNull();
});

describe('a hold', () => {
  const released = (timing, from, heldAt, now) =>
    dueAfterHold({ ...timing, ...dueFrom(timing, from, LAB) }, heldAt, now, LAB).dueAt;

  test('adds only the opening hours that it took', () => {
    const dueAt = released(hours(6), at(SAT, '17:00'), at(SAT, '19:00'), at(MON, '09:00'));
    expect(dueAt).toBe(at(MON, '13:00'));
  });

  test('adds nothing if it ends before the run', () => {
    const dueAt = released(BATCH, at(SAT, '18:00'), at(SAT, '19:00'), at(TUE, '09:00'));
    expect(dueAt).toBe(at(TUE, '20:00'));
  });

  test.each(['13:00', '15:00'])('from %s through the run waits for the next', heldAt => {
    const dueAt = released(BATCH, at(TUE, '09:00'), at(TUE, heldAt), at(WED, '09:00'));
    expect(dueAt).toBe(at(THU, '20:00'));
  });

  test('does not make a late test punctual', () => {
    const now = at(THU, '09:00');
    expect(released(BATCH, at(TUE, '09:00'), at(WED, '12:00'), now)).toBeLessThan(now);
  });
});

test('the demo has just worked for hours, whenever in the week it starts', () => {
  for (let now = at(FRI, '00:20'); now < at(15, '00:20'); now += HOUR) {
    expect(dueFrom(hours(4), now - 5 * HOUR, demoHours(now)).dueAt).toBe(now - HOUR);
  }
});
