import { format } from 'date-fns/format';
import fc from 'fast-check';

import { readCollected } from '@/lib/desk/manifest/dates';

const at = text => new Date(text).getTime();
const USUAL = at('2026-03-20T07:45');
const either = time => ({ 'day-first': time, 'month-first': time });

describe('a collection time', () => {
  it.each([
    ['2026-03-04', '08:05', '2026-03-04T08:05'],
    ['2026-03-04T08:05:30', '', '2026-03-04T08:05'],
    ['2026-03-04T00:10:00+05:30', '', '2026-03-03T18:40Z'],
    ['04-Mar-26', '0805 hrs', '2026-03-04T08:05'],
    ['4 Mar', '2015', '2026-03-04T20:15'],
    ['4th March 10 am', '', '2026-03-04T10:00'],
    ['4 Mar 10:30', '', '2026-03-04T10:30'],
    ['Wednesday, March 4, 2026', '8.05 p.m.', '2026-03-04T20:05'],
    ['', '4 Mar 2026 12:10:00 AM', '2026-03-04T00:10'],
    ['31 Dec', '9:00', '2025-12-31T09:00'],
    ['03/03/2026', '9:00', '2026-03-03T09:00'],
    ['46085.75', '', '2026-03-04T18:00'],
    ['46085', '9:00', '2026-03-04T09:00'],
    ['46085', '0.25', '2026-03-04T06:00'],
    ['04MAR2025', '', '2025-03-04T07:45'],
    ['04Mar26 10:15', '', '2026-03-04T10:15'],
    ['2026-03-04 00:00:00.000', '9:00', '2026-03-04T09:00'],
    ['4 Mar 2026 12:00:00 AM', '9:00', '2026-03-04T09:00'],
    ['20260304', '', '2026-03-04T07:45'],
    ['', '6:30 am', '2026-03-20T06:30'],
    ['6:30 am', '', '2026-03-20T06:30'],
    ['', '', '2026-03-20T07:45'],
  ])('%j %j is %s', (date, time, moment) => {
    expect(readCollected(date, time, USUAL)).toEqual(either(at(moment)));
  });

  it.each([
    ['31/02/2026', ''],
    ['2026-03-04', '25:00'],
    ['2026-03-04', 'morning'],
    ['8.01', ''],
    ['4/3', ''],
    ['March 2026', ''],
    ['Monday', ''],
  ])('%j %j is none', (date, time) =>
    expect(readCollected(date, time, USUAL)).toEqual(either(null))
  );

  it('reads back in the order it was written in', () => {
    const written = fc.constantFrom(
      ['dd/MM/yyyy HH:mm', 'day-first'],
      ['d.M.yy h:mm a', 'day-first'],
      ['M/d/yyyy h:mm:ss a', 'month-first'],
      ['d MMM yyyy, H:mm', 'month-first']
    );
    fc.assert(
      fc.property(fc.nat(2_000_000), written, (minutes, [pattern, order]) => {
        const time = new Date(2025, 0, 1, 0, minutes).getTime();
        expect(readCollected(format(time, pattern), '', USUAL)[order]).toBe(time);
      })
    );
  });
});
