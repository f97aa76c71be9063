import { DEMO_MENU } from '@/dev/demo/menu';
import { createMenuLookup, MANIFEST_LAYOUT, mayNameClients } from '@/lib/desk/manifest';
import { createMenuSearch } from '@/lib/menu/search';
import { atOnce } from '@/lib/slices';
import { openTable } from '@/lib/tables';
import { lines } from '@/test/lib/tables/files';

import { like, messages, read, registered, stopTheClock } from './reading';

stopTheClock();

const sheet = (headings, ...cells) => [
  `Code,Name,Tests,${headings}`,
  ...cells.map((cell, n) => `S${n},Asha,CBC,${cell}`),
];

/** Expects one question, about a column, which every row waits for, and answers it. */
async function answered(rows, value) {
  const { samples, questions } = await read(rows);
  expect([samples, questions]).toMatchObject([[], [{ kind: 'column' }]]);
  return read(rows, { choices: { [questions[0].key]: value } });
}

describe('an age that goes on in another column', () => {
  it.each([
    [
      'Age,Unit',
      ['9,Months', '34,Yrs.', '3,D', '40,', ',Years'],
      ['9 mo', '34', '3 d', '40', null],
    ],
    ['Age,', ['9,Month(s)'], ['9 mo']],
    ['Age/Sex,Unit', ['9/F,Months'], ['9 mo']],
    ['Age,Months', ['2,6', ',9', '0,18', '34,0', '9,-'], ['2 y 6 mo', '9 mo', '18 mo', '34', '9']],
    ['Age,Months', ['9,Months'], ['9 mo']],
    ['Age,Age (Months)', ['2,6', '2,30', '34,410', '0.5,6'], ['2 y 6 mo', '30 mo', '34', '6 mo']],
    ['Age (Months),Age (Years)', ['6,2', '12,1'], ['2 y 6 mo', '12 mo']],
    ['Years,Months,Days', ['0,1,12', '0,0,3'], ['1 mo 12 d', '3 d']],
  ])('under %s, as %j, is %j', async (headings, cells, ages) => {
    const manifest = await read(sheet(headings, ...cells));
    expect(manifest).toMatchObject({ problems: [], questions: [], unreadColumns: [] });
    expect(registered(manifest, 'patientAge')).toEqual(ages);
  });

  it.each([
    ['Age,Unit', '9,D', '9 d'],
    ['Age,Sex,Type', '9,F,months', '9 mo'],
    ['Age,Months', '9,Yes', '9 mo'],
    ['Age,Weeks', '9,12', '9 y 12 wk'],
    ['Age,Sex,Months', '9,F,2', '9 y 2 mo'],
  ])('under %s, as %s, is asked about', async (headings, cell, age) => {
    const rows = sheet(headings, cell);
    expect(registered(await answered(rows, 'read'), 'patientAge')).toEqual([age]);
    const skipped = await answered(rows, 'skip');
    expect([registered(skipped, 'patientAge'), skipped.unreadColumns.length]).toEqual([['9'], 1]);
  });

  it.each([
    ['Age,Months', '2,50'],
    ['Age,Months', '9,Y'],
    ['Age,Unit', '9 years,Months'],
  ])('under %s, as %s, is reported', async (headings, cell) => {
    const manifest = await read(sheet(headings, cell), { choices: { 'age column 4': 'read' } });
    expect(messages(manifest)).toEqual(like(/^2 Age .*Write one age/));
  });

  it.each([
    ['Age,Unit', '28,Medicine 2'],
    ['Age,Fasting', '28,Y'],
    ['Age,Gestational age (weeks)', '28,12'],
    ['Age,Sex,Marital status', '28,F,M'],
    ['Age,Sex,TAT', '28,F,2 days'],
  ])('is not seen under %s, in %s', async (headings, cell) => {
    expect(registered(await read(sheet(headings, cell)), 'patientAge')).toEqual(['28']);
  });
});

describe('a column of accounts', () => {
  it.each(['Hospital', 'Referring Lab', 'Referred by', 'Misc', ''])(
    'headed %j is asked about',
    async heading => {
      const rows = sheet(`Age,${heading}`, '30,City Hospital', '30,NORTHSIDE CLINIC');
      const ids = async value => registered(await answered(rows, value), 'clientAccountId');
      expect(await ids('read')).toEqual(['city', 'north2']);
      expect(await ids('skip')).toEqual(['centre', 'centre']);
    }
  );

  it.each([
    ['Hospital', 'City Hosp.'],
    ['Hospital', 'City Hospital Pune'],
    ['Lab', 'Northside'],
    ['Client code,Hospital', 'C104,City Hospital'],
  ])('under %s is known by %s', async (headings, cell) => {
    const { questions } = await answered(sheet(headings, cell), 'read');
    expect(questions).toMatchObject([{ kind: 'column' }, { kind: 'account' }]);
  });

  it.each([
    ['Hospital', ['Lakeview Collection Center', 'Lakeview', '-'], []],
    ['Address', ['Northside', 'City Road', '4 Hospital Lane'], [3]],
    ['Doctor', ['Dr Rao', 'Lakeview Collection Centre'], []],
  ])('is no question under %s, of %j', async (heading, cells, unreadColumns) => {
    const manifest = await read(sheet(heading, ...cells));
    expect(manifest).toMatchObject({ questions: [], unreadColumns });
    expect(registered(manifest, 'clientAccountId')).toEqual(cells.map(() => 'centre'));
  });

  it.each([
    ['Hospital', 'City Hospital', true],
    ['Sr No', '1', false],
  ])('under %s, of %s, needs the accounts: %s', async (heading, cell, needs) => {
    const table = await openTable(lines(...sheet(heading, cell)), 'box', MANIFEST_LAYOUT);
    expect(atOnce(mayNameClients(table))).toBe(needs);
  });
});

describe('among ordinary remarks', () => {
  const menu = atOnce(createMenuLookup(DEMO_MENU, createMenuSearch(DEMO_MENU)));
  const ORDINARY = `checked|urgent|call before sending|paid by card|home collection|fasting sample
    |old patient|staff discount|send hard copy also|do not call|add to bill|report by evening|fever
    |known diabetic|on thyroid medication|difficult vein|second sample|repeat sample|low volume
    |haemolysed|add mobile number|check name spelling|extra tube sent|needs report today|VIP|camp
    |senior citizen|12 hrs fasting|collected at home|credit|balance due 200|follow up|ok|new|free
    |walk in|keep cold|non fasting|also inform the ward|insurance|pre op|clotted|self|corporate
    |complete blood count urgent`.split(/\s*\|/);
  const withRemarks = (cells, answers) =>
    read(sheet('Remarks', ...ORDINARY, ...cells), answers, { menu });

  it('an order on a line of its own is asked of the sample above', async () => {
    const rows = [...sheet('Remarks', ...ORDINARY), ',,,add sugar fasting'];
    const { questions } = await read(rows, {}, { menu });
    expect(questions).toMatchObject([{ typed: 'sugar fasting', rows: [rows.length - 1] }]);
  });

  it('nothing is asked', async () => {
    const { questions, unreadColumns } = await withRemarks([]);
    expect([questions.map(it => `${it.typed}: ${it.note}`), unreadColumns]).toEqual([[], [3]]);
  });

  it.each([
    ['add sugar fasting', /Glucose.*Fasting|Fasting.*Glucose/],
    ['sugar fasting', /Glucose.*Fasting|Fasting.*Glucose/],
    ['Dr says add sugar fasting if possible', /Glucose.*Fasting|Fasting.*Glucose/],
    ['sugar', /Glucose/],
    ['lipid', /Lipid/],
    ['pls do thyroid also', /Thyroid/],
    ['call first. check liver', /Liver/],
    ['+ creatinin', /Creatinine/],
  ])('%j alone is asked about', async (cell, name) => {
    const { samples, questions } = await withRemarks([cell]);
    expect(questions).toMatchObject([{ kind: 'test', note: expect.stringContaining(cell) }]);
    expect(samples).toHaveLength(ORDINARY.length);
    const [{ key, candidates }] = questions;
    const names = async tests =>
      (await withRemarks([cell], { tests: { [key]: tests } })).samples
        .at(-1)
        .tests.map(it => it.name);
    expect(await names([candidates[0]])).toEqual(like(/Blood Count/, name));
    expect(await names([])).toEqual(like(/Blood Count/));
  });
});
