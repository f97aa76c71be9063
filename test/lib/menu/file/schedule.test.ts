import { openFrom, weekOf } from '@/dev/lab/hours';
import { dueFrom } from '@/lib/laboratory/due-time';
import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { clockAt, dateOf } from '@/lib/laboratory/time-zone';
import { describeChanges, describeTiming } from '@/lib/menu/describe';
import { planMenuImport, readMenuFile, writeMenuFile } from '@/lib/menu/file';
import { testFormSchema, toTestForm } from '@/lib/menu/test-form';
import { atOnce } from '@/lib/slices';
import { lines } from '@/test/lib/tables/files';

const read = (...rows) => readMenuFile(lines(...rows), 'menu.tsv');
const rowOf = async (schedule, turnaround) =>
  (
    await read(
      'Test\tMRP\tSchedule\tTAT',
      `ANA\t900\t${schedule}\t${turnaround}`,
      'Urea\t90\tDaily\t'
    )
  ).rows[0];

test.each([
  ['Tue / Thu / Sat 2 pm', 'Same Day 6 hrs', '6 h · Tue, Thu, Sat by 2 pm'],
  ['Mondays and Thursdays', '2 days', '2 days · Mon, Thu'],
  ['MON-FRI upto 11.30 A.M.', '4 h', '4 h · Mon to Fri by 11:30 am'],
  ['Mon-Wed-Fri', '', 'Mon, Wed, Fri'],
  ['M/W/F; cut-off 14:00 hrs', 'NA', 'Mon, Wed, Fri by 2 pm'],
  ['TTS', '', 'Tue, Thu, Sat'],
  ['Sat to Tues', '', 'Mon, Tue, Sat, Sun'],
  ['Daily except Sunday, by 12 noon', '', 'Mon to Sat by 12 pm'],
  ['Daily - Mon to Fri', '', 'Mon to Fri'],
  ['Every day', '5 working days', '5 working days'],
  ['-', '3rd working day 6:30 pm', '2 working days, at 6:30 pm'],
  ['Daily 10am - 4pm', 'Same day', 'Same day · Daily 10 am to 4 pm'],
  ['1 pm', 'next day by 18:00', 'Next day at 6 pm · Daily by 1 pm'],
  ['', 'Same day (4 pm to 5 pm)', 'Same day at 5 pm'],
  ['Mon, Thu', 'Sat, Wed 4 pm', '2 days, at 4 pm · Mon, Thu'],
  ['', '', null],
])('%j with %j is %j, also after an export or the form', async (schedule, turnaround, said) => {
  const { test, notes } = await rowOf(schedule, turnaround);
  expect([describeTiming(test), notes]).toEqual([said, []]);
  expect((await readMenuFile(writeMenuFile([test]), 'menu.csv')).tests).toStrictEqual([test]);
  expect(testFormSchema.parse(toTestForm(test))).toStrictEqual({
    ...test,
    tube: null,
    preparation: null,
  });
});

test.each([
  ['Daily 11 am & 3 pm', '2 h', '2 h · Daily by 3 pm', /one cut-off.* 3 pm\.$/],
  ['Tue 4 pm, Sat 11 am', '2 h', '2 h · Tue, Sat by 11 am', /one cut-off.* 11 am\.$/],
  ['Daily 4 pm, Sat 12 noon', '2 h', '2 h · Daily by 12 pm', /one cut-off.* 12 pm\.$/],
  ['', '4h day', null, /turnaround “4h day” is not understood/],
  ['Fri', 'Fri 4 pm', 'Fri', /not understood/],
  ['', 'Same day if received by 11 am', '12 h', /only “12 hours” is read/],
  ['', '2 days (Mon, Thu)', '2 days', /only “2 days” is read/],
])('%j with %j is %j, and the preview says why', async (schedule, turnaround, said, note) => {
  const { test, notes } = await rowOf(schedule, turnaround);
  expect([describeTiming(test), notes]).toEqual([said, [expect.stringMatching(note)]]);
});

test.each([
  '2nd and 4th Monday',
  'Alternate days',
  'Wed 2:30',
  'T, F',
  'Daily (Sat upto 12 noon)',
  'Daily from 9 am',
])('%j is not understood, so no time is promised', async schedule => {
  const { test, notes } = await rowOf(schedule, '1 day');
  expect(dueFrom(test, 0, DEFAULT_LAB_SETTINGS).dueAt).toBeNull();
  expect(notes).toEqual([
    `The schedule “${schedule}” is not understood.`,
    'So its turnaround “1 day” is not used either.',
  ]);
});

test.each([
  ['always', DEFAULT_LAB_SETTINGS.hours],
  ['until 9 pm', weekOf(openFrom(8, 21))],
  ['until 6 pm', weekOf(openFrom(9, 18))],
])('received on Saturday evening, it is due on Tuesday where open %s', async (_when, hours) => {
  const { test } = await rowOf('Tue / Thu / Sat 2 pm', 'Same Day 6 hrs');
  const lab = { ...DEFAULT_LAB_SETTINGS, hours };
  const { dueAt } = dueFrom(test, Date.parse('2027-01-09T19:00+05:30'), lab);
  expect(dateOf(clockAt(dueAt, lab.timeZone).day)).toBe('2027-01-12');
});

test('5 working days leave out Sunday and a holiday', async () => {
  const { test } = await rowOf('', '5 working days');
  const lab = { timeZone: 'UTC', hours: weekOf(openFrom(8, 20)), closedDays: ['2027-01-14'] };
  expect(dueFrom(test, Date.parse('2027-01-08T10:00Z'), lab).dueAt).toBe(
    Date.parse('2027-01-15T10:00Z')
  );
});

test('columns are told by their cells, and working days by a heading', async () => {
  const timingOf = async (...rows) => describeTiming((await read(...rows)).tests[0]);
  expect(
    await timingOf('Test,MRP,Days,Sample cut-off,TAT (working days)', 'ANA,900,Wed,1 pm,3')
  ).toBe('3 working days · Wed by 1 pm');
  expect(await timingOf('Test,MRP,Days,Cut-off', 'ANA,900,3,0.9')).toBe('3 days');
});

test('a later list changes only the timing that it states', async () => {
  const { test } = await rowOf('Mon, Thu 2 pm', 'Next working day 7 pm');
  const changes = async (...rows) =>
    atOnce(planMenuImport([test], await read(...rows))).changed.flatMap(it =>
      describeChanges(it.before, it.after)
    );
  expect(await changes('Test,MRP', 'ANA,900')).toEqual([]);
  expect(await changes('Test,MRP,Run days,TAT', 'ANA,900,Daily,1 day')).toEqual([
    'Turnaround: Next working day at 7 pm → 1 day',
    'Run days: Mon, Thu → Daily',
  ]);
  expect(await changes('Test,MRP,Cutoff', 'ANA,900,4 pm')).toEqual(['Cut-off: 2 pm → 4 pm']);
});
