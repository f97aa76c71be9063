import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import fc from 'fast-check';

import { dueAfterHold, dueFrom } from '@/lib/laboratory/due-time';
import { ALL_DAY, DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { clockAt, dateOf, timeOn } from '@/lib/laboratory/time-zone';
import { WEEK } from '@/lib/laboratory/week';
import { DAY, HOUR, MINUTE } from '@/lib/time';

/** Each is three days before its clocks change, by an hour, at midnight or by half an hour. */
const PLACES = [
  ['Asia/Kolkata', '2027-01-08'],
  ['Europe/London', '2027-03-25'],
  ['America/New_York', '2027-11-04'],
  ['America/Santiago', '2027-09-02'],
  ['Australia/Lord_Howe', '2027-04-01'],
];
const RUNS = { numRuns: 1000 };

const maybe = arbitrary => fc.option(arbitrary, { freq: 2 });
const anyTime = fc.nat(47).map(half => half * 30);
// Clocks change before 3:30 am, so a check by the clock on the wall is in no doubt about these.
const sureTime = anyTime.filter(minutes => minutes >= 210);
const span = days => fc.nat(days * 96).map(quarters => quarters * 15 * MINUTE);

const timings = fc.record({
  turnaroundHours: fc.constantFrom(1, 4, 6, 12, 20, 24, 36, 72, 120),
  inWorkingDays: fc.boolean(),
  reportBy: maybe(anyTime),
  runDays: maybe(fc.subarray(WEEK, { minLength: 1 })),
  cutOff: maybe(anyTime),
  runsFrom: maybe(anyTime),
});

const dayHours = fc.oneof(
  fc.constantFrom(null, ALL_DAY),
  fc.record({ opens: sureTime, closes: sureTime })
);
const receipts = fc
  .tuple(
    fc.constantFrom(...PLACES),
    fc.array(dayHours, { minLength: 7, maxLength: 7 }),
    fc.uniqueArray(fc.nat(12), { maxLength: 4 }),
    span(5)
  )
  .map(([[timeZone, date], hours, closed, later]) => ({
    lab: { timeZone, hours, closedDays: closed.map(n => dateOf(Date.parse(date) / DAY + n)) },
    from: Date.parse(date) + later,
  }));

/** The weekdays whose hours hold this time, worked out apart from the code under test. */
function openAs(time, { timeZone, hours, closedDays }) {
  const wall = new TZDate(time, timeZone);
  const minutes = wall.getHours() * 60 + wall.getMinutes();
  const isClosed = back =>
    closedDays.includes(dateOf(Date.parse(format(wall, 'yyyy-MM-dd')) / DAY - back));
  return [0, 1].flatMap(back => {
    const day = (wall.getDay() + 7 - back) % 7;
    if (!hours[day] || isClosed(0) || isClosed(back)) return [];
    const { opens, closes } = hours[day];
    const since = minutes + back * 1440;
    return since >= opens && since <= (closes > opens ? closes : closes + 1440) ? day : [];
  });
}

test('a promise is within hours, after a start on a run day, or else there is no such day', () =>
  fc.assert(
    fc.property(timings, receipts, (timing, { lab, from }) => {
      const { startsAt, dueAt } = dueFrom(timing, from, lab);
      const runDays = (timing.runDays ?? WEEK).filter(day => lab.hours[day]);
      if (runDays.length === 0) return dueAt === null;
      const startsOnRunDay = openAs(startsAt, lab).some(day => runDays.includes(day));
      return (
        from <= startsAt && startsAt <= dueAt && startsOnRunDay && openAs(dueAt, lab).length > 0
      );
    }),
    RUNS
  ));

test('a later receipt is never due earlier', () =>
  fc.assert(
    fc.property(timings, receipts, span(1), (timing, { lab, from }, later) => {
      const [first, second] = [from, from + later].map(time => dueFrom(timing, time, lab));
      return first.startsAt <= second.startsAt && first.dueAt <= second.dueAt;
    }),
    RUNS
  ));

test('a hold never brings a promise forward, or out of hours', () =>
  fc.assert(
    fc.property(timings, receipts, span(3), span(3), (timing, { lab, from }, before, held) => {
      const promised = dueFrom(timing, from, lab);
      const heldAt = from + before;
      const { dueAt } = dueAfterHold({ ...timing, ...promised }, heldAt, heldAt + held, lab);
      if (promised.dueAt === null) return dueAt === null;
      return dueAt >= promised.dueAt && openAs(dueAt, lab).length > 0;
    }),
    RUNS
  ));

test('until hours are set, a test takes exactly its turnaround and its holds', () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999 }), fc.nat(), span(3), (hours, offset, held) => {
      const from = Date.UTC(2027, 0, 8) + offset;
      const timing = { turnaroundHours: hours };
      const promised = dueFrom(timing, from, DEFAULT_LAB_SETTINGS);
      expect(promised).toEqual({ startsAt: from, dueAt: from + hours * HOUR });
      const after = dueAfterHold(
        { ...timing, ...promised },
        from,
        from + held,
        DEFAULT_LAB_SETTINGS
      );
      expect(after.dueAt).toBe(promised.dueAt + held);
    })
  ));

test('a time on the clock leads back to a moment that shows it', () =>
  fc.assert(
    fc.property(receipts, ({ lab: { timeZone }, from }) => {
      const shown = clockAt(from, timeZone);
      expect(dateOf(shown.day)).toBe(format(new TZDate(from, timeZone), 'yyyy-MM-dd'));
      expect(clockAt(timeOn(shown.day, shown.minutes, timeZone), timeZone)).toEqual(shown);
    })
  ));
