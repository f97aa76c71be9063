import fc from 'fast-check';

import { createMenuLookup } from '@/lib/desk/manifest';
import { createMenuSearch } from '@/lib/menu/search';
import { atOnce } from '@/lib/slices';
import { struck, withHiddenRows, workbook } from '@/test/lib/tables/files';

import { like, MENU, messages, read, readBytes, registered, stopTheClock } from './reading';

stopTheClock();

describe('a row with tests and no patient', () => {
  it('is reported if anything stands before them', async () => {
    const manifest = await read([
      'Sr No,Sample code,Patient name,Tests',
      '1,OR-1,Asha Rao,CBC',
      '2,,,HIV',
      '3,NA,NA,VDRL',
      ',,,ESR',
    ]);
    expect(registered(manifest, 'testCodes')).toEqual([['CBC']]);
    expect(messages(manifest)).toEqual(like(/^3 .*no sample code/, /^4 .*Row 5 is left out/));
  });

  it.each([
    ['Sr No,Code,Name,Tests', '1,S1,Asha,CBC', ',,,HIV', ['CBC', 'HIV']],
    ['Code,Name,Sample type,Tests,Rate', 'S1,Asha,EDTA,CBC,300', ',,Serum,HIV,400', ['CBC', 'HIV']],
    ['Code,Name,Tests', 'S1,Asha,CBC', '-,-,HIV', ['CBC']],
    ['Code,Name,Tests,Bill No', 'S1,Asha,CBC,71', ',,HIV,72', ['CBC']],
  ])('under %s, after %s, as %s, leaves %j', async (headings, first, second, codes) => {
    const manifest = await read([headings, first, second]);
    expect(registered(manifest, 'testCodes')).toEqual([codes]);
    expect(manifest.problems).toHaveLength(2 - codes.length);
  });

  it('does not pass a hidden patient to reach the one above, but does pass a struck test', async () => {
    const Box = [
      ['Code', 'Name', 'Tests'],
      ['S1', 'Asha', 'CBC'],
      [null, null, struck('ESR')],
      [null, null, 'GF'],
      ['S2', 'Ravi', 'CBC'],
      [null, null, 'HIV'],
    ];
    const manifest = await readBytes(withHiddenRows(await workbook({ Box }), 5));
    expect(registered(manifest, 'testCodes')).toEqual([['CBC', 'GF']]);
    expect(messages(manifest)).toEqual(like(/^6 .*no sample code/));
  });
});

describe('a test code beside a test name', () => {
  const pair = (code, name, answers) =>
    read(['Barcode,Patient,Test Code,Test Name', `S1,Asha,"${code}","${name}"`], answers);

  it.each([
    ['', 'Vitamin D', ['VITD']],
    ['PT', '', ['PT']],
    ['PT', 'Prothrombin', ['PT']],
    ['ZQ-901', 'Vitamin D', ['VITD']],
    ['CBC, VITD', 'Vitamin D, Complete Blood Count', ['CBC', 'VITD']],
  ])('%j and %j are %j', async (code, name, codes) => {
    expect(registered(await pair(code, name), 'testCodes')).toEqual([codes]);
  });

  it('is asked about where they disagree', async () => {
    const { samples, questions } = await pair('PT', 'Pregnancy Test');
    expect(samples).toEqual([]);
    expect(questions).toMatchObject([
      { note: 'The code and the name disagree.', candidates: [{ code: 'PT' }, { code: 'UPT' }] },
    ]);
    const [{ key, candidates }] = questions;
    const answered = await pair('PT', 'Pregnancy Test', { tests: { [key]: [candidates[1]] } });
    expect(registered(answered, 'testCodes')).toEqual([['UPT']]);
  });

  it.each([
    ['PT', 'Paternity Test'],
    ['DG', 'Dengue NS1'],
    ['CBC, ESR', 'Complete Blood Count'],
  ])('%j and %j wait for the agent', async (code, name) => {
    expect(await pair(code, name)).toMatchObject({ samples: [], questions: [{ kind: 'test' }] });
  });
});

describe('a further column', () => {
  it('is read if its heading says tests, and named if it is not read', async () => {
    const manifest = await read([
      'Sr No,Code,Name,Tests,Add-on Test,Special Tests,Paid,Spare',
      '1,S1,Asha,CBC,ESR,HIV,Cash,',
    ]);
    expect(registered(manifest, 'testCodes')).toEqual([['CBC', 'ESR', 'HIV']]);
    expect(manifest.unreadColumns).toEqual([0, 6]);
  });

  it.each([
    ['Serology', 'HIV'],
    ['HIV', 'Yes'],
  ])('headed %s that holds %s is asked about', async (heading, cell) => {
    const rows = [`Code,Name,Tests,${heading}`, `S1,Asha,CBC,${cell}`];
    const { samples, questions } = await read(rows);
    expect(samples).toEqual([]);
    const answer = value => read(rows, { choices: { [questions[0].key]: value } });
    expect(registered(await answer('read'), 'testCodes')).toEqual([['CBC', 'HIV']]);
    expect(await answer('skip')).toMatchObject({ samples: [{ row: 2 }], unreadColumns: [3] });
  });

  it.each([
    ['Remarks', 'please add ESR too'],
    ['Others', 'Dengue'],
    ['Tests sent out', 'Karyotype'],
  ])('headed %s is not passed over for %j', async (heading, cell) => {
    const { questions } = await read([`Code,Name,Tests,${heading}`, `S1,Asha,CBC,${cell}`]);
    expect(questions).toMatchObject([{ kind: 'column' }]);
  });

  it('withholds its sample where a formula has failed', async () => {
    const manifest = await read(['Code,Name,Test 1,Test 2', 'S1,Asha,CBC,#N/A']);
    expect(messages(manifest)).toEqual(like(/^2 A formula has failed/));
  });
});

test('no test is moved to another patient, or dropped in silence', async () => {
  const code = fc.constantFrom('CBC', 'ESR', 'GF', 'HIV', 'VDRL', 'VITD');
  const line = fc.record({
    start: fc.constantFrom('patient', 'patient', 'blank', 'serial', 'NA', 'no code', 'no name'),
    tests: fc.tuple(fc.option(code, { nil: '' }), fc.option(code, { nil: '', freq: 2 })),
  });
  const heading = fc.constantFrom('Test 2', 'Add-on Test', 'Special Tests', 'Remarks', 'Misc', '');
  const answer = fc.constantFrom(undefined, 'read');

  await fc.assert(
    fc.asyncProperty(
      fc.array(line, { maxLength: 8 }),
      heading,
      answer,
      async (rest, further, choice) => {
        let owner;
        const rows = [{ start: 'patient', tests: ['CBC', ''] }, ...rest].map(
          ({ start, tests }, at) => {
            const row = at + 2;
            // An empty row ends a sample too.
            if (start !== 'blank' || !tests.some(Boolean)) owner = `S${row}`;
            const cells = {
              patient: `${at},S${row},Asha`,
              blank: ',,',
              serial: `${at},,`,
              NA: ',NA,NA',
              'no code': ',,Ravi',
              'no name': `,S${row},`,
            }[start];
            return { row, owner, tests: tests.filter(Boolean), text: `${cells},${tests}` };
          }
        );
        const { samples, problems, questions } = await read(
          [`Sr No,Code,Name,Tests,${further}`, ...rows.map(it => it.text)],
          { choices: { 'column 4': choice } }
        );

        for (const { registration } of samples) {
          const own = rows.filter(it => it.owner === registration.code).flatMap(it => it.tests);
          expect(new Set(registration.testCodes)).toEqual(new Set(own));
        }
        const reported = problems.flatMap(({ row, message }) => [
          row,
          ...(message.match(/\d+/g) ?? []).map(Number),
        ]);
        const asked = questions.filter(it => !it.answered).flatMap(it => it.rows);
        const accountedFor = [
          ...samples.map(it => it.registration.code),
          ...rows.filter(it => asked.includes(it.row)).map(it => it.owner),
        ];
        expect(
          rows.filter(
            it =>
              it.tests.length > 0 && !accountedFor.includes(it.owner) && !reported.includes(it.row)
          )
        ).toEqual([]);
      }
    ),
    { seed: 13, numRuns: 400 }
  );
});

test('500 rows cost a few searches, and reading them again costs none', async () => {
  const real = createMenuSearch(MENU);
  const search = Object.assign(jest.fn(real), { resolve: jest.fn(real.resolve) });
  const searches = () => search.mock.calls.length + search.resolve.mock.calls.length;
  const menu = atOnce(createMenuLookup(MENU, search));
  const rows = [
    'Code,Name,Tests,Address',
    ...Array.from({ length: 500 }, (_, n) => `S${n},Asha,CBC;ESR,${n} Lake Road`),
  ];
  expect((await read(rows, {}, { menu })).samples).toHaveLength(500);
  const first = searches();
  expect(first).toBeLessThan(20);
  await read(rows, {}, { menu });
  expect(searches()).toBe(first);
});
