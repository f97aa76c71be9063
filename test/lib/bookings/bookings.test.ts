import fc from 'fast-check';

import { bookingSchema, contentOf, sampleIdOfBooking } from '@/lib/bookings/booking';
import { describeBooking } from '@/lib/bookings/describe';
import {
  asOnMenu,
  bookingFormSchema,
  draftOfBooking,
  draftOfQuote,
  draftOfRedraw,
  EMPTY_BOOKING,
} from '@/lib/bookings/form';
import { labelsInUse } from '@/lib/bookings/labels';
import { agedSince, returningPatients } from '@/lib/bookings/returning';
import { isTooLong, planBookings, plannedBookings } from '@/lib/bookings/spreadsheet';
import {
  awaitsBox,
  hasArrived,
  unlessArrived,
  whyOvertaken,
  withChange,
} from '@/lib/bookings/unsent';
import { withDayHeadings } from '@/lib/day-groups';
import {
  countWholeDay,
  filterExpected,
  listWithExpected,
  searchWithExpected,
} from '@/lib/samples/expected';
import { days } from '@/lib/samples/filter';
import { ageInDays, parseAge } from '@/lib/samples/patient';
import { DAY, HOUR } from '@/lib/time';
import { newSample } from '@/test/support/sample';

const NOW = new Date(2027, 0, 8, 15, 20, 30).getTime();
const MORNING = new Date(2027, 0, 8, 8, 0).getTime();
beforeAll(() => jest.useFakeTimers({ now: NOW }));
afterAll(() => jest.useRealTimers());

const testOf = code => ({ code, name: `Test ${code}`, sampleType: 'Serum', tube: null });
const booking = fields =>
  bookingSchema.parse({
    ...{ id: 'b1', clientAccountId: 'a1', createdBy: 'u1', code: 'LV-1', patientName: 'Mira Rao' },
    ...{ tests: [testOf('A')], revision: 1, state: 'booked' },
    ...{ collectedAt: MORNING, createdAt: MORNING, updatedAt: MORNING, ...fields },
  });
const codes = rows => rows.map(row => row.code);

describe('the form', () => {
  const filled = {
    ...EMPTY_BOOKING,
    patientName: ' Mira  Rao',
    tests: [testOf('A')],
    code: '*lv-1*',
  };
  const problems = draft => bookingFormSchema.safeParse(draft).error.issues.map(it => it.path[0]);

  test('reads what is typed as a registration does, and Now is the minute of booking', () => {
    const typed = { ...filled, patientAge: '9 months', patientMobile: '98765 43210' };
    expect(bookingFormSchema.parse(typed)).toMatchObject({
      ...{ patientName: 'Mira Rao', patientAge: '9 mo', patientMobile: '+919876543210' },
      ...{ code: 'LV-1', note: null, ward: null, collectedAt: NOW - 30_000 },
    });
  });

  test('needs a name, a test and a label, and refuses what the laboratory would', () => {
    expect(new Set(problems(EMPTY_BOOKING))).toEqual(new Set(['patientName', 'tests', 'code']));
    for (const [name, value] of Object.entries({
      patientAge: 'old',
      patientMobile: '12345',
      code: 'no digits',
      tests: Array(61).fill(testOf('A')),
      note: 'a'.repeat(1001),
      collectedAt: { day: MORNING, clock: '2:30' },
    })) {
      expect(new Set(problems({ ...filled, [name]: value }))).toEqual(new Set([name]));
    }
  });

  test('a booking that is opened and saved is unchanged', () => {
    const stored = booking({ patientAge: '2 y 6 mo', patientMobile: '+919876543210', note: 'Hi' });
    expect(bookingFormSchema.parse(draftOfBooking(stored))).toEqual(contentOf(stored));
  });

  test('a quote gives its name and tests, and a retired test is refused', () => {
    const draft = draftOfQuote({ recipientName: 'Dev', items: [{ testCode: 'A', name: 'Old' }] });
    const menu = active => new Map([['A', { ...testOf('A'), mrp: 5, active }]]);
    expect([draft.patientName, asOnMenu(draft.tests, menu(true))]).toEqual(['Dev', [testOf('A')]]);
    expect(() => asOnMenu(draft.tests, menu(false))).toThrow('no longer offers Old');
  });

  test('a redraw has only the rejected tests that have no redraw yet', () => {
    const sample = newSample({ patientAge: '3 d', collectedAt: NOW - 2 * DAY }, [1, 1, 1, 1]);
    for (const test of sample.tests.slice(1)) test.state = 'rejected';
    sample.tests[1].redrawId = 's2';
    expect(draftOfRedraw(sample, [booking({ tests: [testOf('T2')] })], NOW)).toMatchObject({
      ...{ replacesId: 's1', code: '', patientName: 'Mira Rao', patientAge: '5 d' },
      tests: [{ code: 'T3' }],
    });
  });
});

describe('a returning patient', () => {
  test.each([
    ['34', 364, '34'],
    ['34', 365, '35'],
    ['36', 365, '37'],
    ['35', 1100, '38'],
    ['9 mo', 10, '9 mo'],
    ['9 mo', 160, '1 y 2 mo'],
    ['2 y 6 mo', 183, '3'],
    ['1.5', 245, '2 y 2 mo'],
    ['6 wk', 15, '8 wk'],
    ['3 d', 200, '6 mo'],
    ['under a day', 2, '2 d'],
    ['34', -5, '34'],
    ['125', 400, null],
    [null, 400, null],
  ])('who was %p is, %i days later, %p', (age, later, aged) => {
    expect(agedSince(age, NOW - later * DAY, NOW)).toBe(aged);
  });

  test('never grows younger, or more than a year from the truth', () => {
    const ages = fc.tuple(fc.integer({ min: 1, max: 60 }), fc.constantFrom('y', 'mo', 'wk', 'd'));
    fc.assert(
      fc.property(ages, fc.oneof(fc.nat(60), fc.nat(4000)), (parts, later) => {
        const age = parseAge(parts.join(' '));
        const gained = ageInDays(agedSince(age, NOW - later * DAY, NOW)) - ageInDays(age);
        expect(gained).toBeGreaterThanOrEqual(Math.max(0, later - 366));
        expect(gained).toBeLessThanOrEqual(later + 1);
      })
    );
  });

  test('a family on one mobile is offered one by one, each as of the latest visit', () => {
    const visit = (patientName, patientAge, patientSex, daysAgo) =>
      booking({
        ...{ patientName, patientAge, patientSex, patientMobile: '+919876543210' },
        ...{ collectedAt: NOW - daysAgo * DAY, tests: [testOf(`D${daysAgo}`)] },
      });
    const family = returningPatients(
      [
        visit('MIRA RAO', '32', 'F', 800),
        visit('Mira Rao', '33', 'F', 400),
        visit('Riya Rao', '6', 'F', 3),
        visit('Ria Rao', '6', 'F', 2),
        visit('Mira Rao', '71', 'F', 1),
      ],
      NOW
    );
    expect(
      family.map(it => [it.details.patientName, it.details.patientAge, ...it.testCodes])
    ).toEqual([
      ['Mira Rao', '71', 'D1'],
      ['Ria Rao', '6', 'D2'],
      ['Riya Rao', '6', 'D3'],
      ['Mira Rao', '34', 'D400'],
    ]);
  });
});

test('a booking that gave way to a typed sample is at the laboratory, and too late to withdraw', () => {
  const stored = booking({ state: 'withdrawn', gaveWayTo: 's1' });
  expect(describeBooking({ booking: stored }, NOW)).toMatchObject({
    text: 'At the laboratory',
    advice: 'It is a sample now.',
  });
  const withdrawal = { booking: booking({ state: 'withdrawn' }), replaces: [booking()] };
  expect(hasArrived(withdrawal, stored)).toBe(false);
  expect(whyOvertaken(withdrawal, stored)).toMatch('ask to cancel');
});

describe('labels', () => {
  const clashOf = labelsInUse(
    [newSample({ id: sampleIdOfBooking('b9'), code: 'LV-9', patientName: 'Om Das' })],
    [booking(), booking({ id: 'b2', code: 'LV-2', state: 'withdrawn' })]
  );

  test('one is taken by a sample or a booking, but not by its own or a withdrawn one', () => {
    expect(clashOf('LV-1')).toBe('LV-1 is already booked for Mira Rao.');
    expect(clashOf('LV-9', 'b1')).toBe('LV-9 is already registered for Om Das.');
    expect([clashOf('LV-1', 'b1'), clashOf('LV-9', 'b9'), clashOf('LV-2')]).toEqual([
      null,
      null,
      null,
    ]);
  });

  test('a spreadsheet’s row with a used one is left out, among the file’s own problems', () => {
    const samples = ['LV-1', 'LV-2'].map((code, n) => ({
      ...{ row: n + 2, tests: [{ ...testOf('B'), mrp: 5 }] },
      registration: { code, patientName: 'Dev', collectedAt: MORNING },
    }));
    const plan = planBookings({ samples, problems: [{ row: 4, message: 'No name.' }] }, clashOf);
    expect(plannedBookings(plan)).toEqual([
      contentOf(booking({ code: 'LV-2', patientName: 'Dev', tests: [testOf('B')] })),
    ]);
    expect(plan.problems.map(it => it.row)).toEqual([2, 4]);
  });
});

test('a spreadsheet books 500 patients, and no more', () => {
  expect([500, 501].map(n => isTooLong({ codes: Array(n).fill('LV-1') }))).toEqual([false, true]);
});

test('a booking waits for a box unless it is in one, withdrawn, or was refused from the start', () => {
  const waits = (fields, failure) => awaitsBox({ booking: booking(fields), unsent: { failure } });
  expect([waits(), waits({ revision: 0 }), waits({}, 'No')]).toEqual([true, true, true]);
  expect([
    waits({ revision: 0 }, 'No'),
    waits({ boxId: 'box' }),
    waits({ state: 'withdrawn' }),
  ]).toEqual([false, false, false]);
});

test('a booking with a test that the rules could not check is still read, with no tests', () => {
  for (const unsound of [7, { ...testOf('B'), name: 'a'.repeat(301) }]) {
    expect(booking({ tests: [testOf('A'), unsound, testOf('C')] }).tests).toEqual([]);
  }
});

describe('a change', () => {
  const wanted = booking({ patientAge: '43', tests: [testOf('B')] });
  const change = { booking: wanted, replaces: [contentOf(booking())] };

  test('that is overtaken says what did not arrive', () => {
    expect(whyOvertaken(change, booking({ boxId: 'box' }))).toBeNull();
    expect(whyOvertaken(change, booking({ state: 'accepted' }))).toBe(
      'The laboratory accepted it first. This did not arrive:\nAdd Test B\nRemove Test A\nAge: 43'
    );
    expect(whyOvertaken(change, booking({ state: 'withdrawn' }))).toContain('withdrawn first');
    expect(whyOvertaken(change, booking({ ward: '4' }))).toMatch(/another phone.*Ward: none/s);
  });

  test('is known when it meets itself, even as a sample, and no longer shows as unsent', () => {
    const unsent = { payload: change, failure: null };
    expect(hasArrived(change, { ...wanted, state: 'accepted', revision: 2 })).toBe(true);
    expect([unlessArrived(wanted, unsent), unlessArrived(booking(), unsent)]).toEqual([
      undefined,
      unsent,
    ]);
  });

  test('shows at once over the server’s fields, until it is refused', () => {
    const stored = booking({ boxId: 'box' });
    const shown = failure => withChange(stored, { payload: change, failure });
    expect(shown(null)).toMatchObject({ patientAge: '43', boxId: 'box' });
    expect(shown('No')).toBe(stored);
  });
});

test('a booking is late from a day after its draw, until it is withdrawn', () => {
  const says = (later, fields) =>
    describeBooking({ booking: booking(fields) }, MORNING + later).text;
  expect([says(DAY - 1), says(DAY), says(400 * DAY), says(DAY, { state: 'withdrawn' })]).toEqual([
    'For the next box',
    'Late: not accepted yet',
    'Late: not accepted yet',
    'Withdrawn',
  ]);
});

describe('among samples', () => {
  const at = hours => ({ collectedAt: MORNING - hours * HOUR });
  const samples = [
    newSample({ code: 'S-1', patientName: 'Mira Rao', ...at(1) }),
    newSample({ code: 'S-3', patientName: 'Miranda Paul', ...at(3) }),
  ];
  const booked = [
    booking({ id: 'x', code: 'B-0', patientName: 'Meera Das', referringDoctor: 'Dr. Bhat' }),
    booking({
      code: 'B-2',
      patientName: 'Miraj Ali',
      referringDoctor: 'Bhat',
      ward: '4',
      ...at(2),
    }),
    booking({ code: 'B-30', patientName: 'Mira Shah', patientMobile: '+919876543210', ...at(30) }),
  ];

  test('bookings stand in order of collection, and never below a page that is unread', () => {
    expect(codes(listWithExpected(samples, booked, false))).toEqual(['B-0', 'S-1', 'B-2', 'S-3']);
    expect(codes(listWithExpected(samples, booked, true)).at(-1)).toBe('B-30');
  });

  test('a day’s count has that day’s bookings, and claims no total that it does not know', () => {
    const rows = listWithExpected(samples, booked, false);
    const [heading] = withDayHeadings(rows, row => row.collectedAt, false);
    expect([40, 2, null].map(counted => countWholeDay(heading, counted, booked))).toEqual([
      '42 samples',
      '4+ samples',
      '4+ samples',
    ]);
  });

  test('a search ranks them as it ranks samples, and names a mere likeness', () => {
    const { rows, headings } = searchWithExpected(samples, booked, 'mira');
    expect(codes(rows)).toEqual(['B-30', 'S-1', 'B-2', 'S-3', 'B-0']);
    expect(headings).toEqual({ x: 'Similar spelling' });
    expect(codes(searchWithExpected([], booked, '43210').rows)).toEqual(['B-30']);
  });

  test.each([
    [{ doctor: 'dr bhat' }, ['B-0', 'B-2']],
    [{ doctor: 'Bhat', ward: 'Ward 4' }, ['B-2']],
    [days(MORNING - DAY), ['B-30']],
  ])('the filter %j keeps %j', (filter, kept) => {
    expect(codes(filterExpected(booked, filter))).toEqual(kept);
  });
});
