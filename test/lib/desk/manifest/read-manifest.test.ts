import { MANIFEST_LAYOUT, manifestTemplate, readManifest } from '@/lib/desk/manifest';
import { atOnce } from '@/lib/slices';
import { openTable } from '@/lib/tables';
import { lines, withSheetXml, workbook } from '@/test/lib/tables/files';

import {
  at,
  CONTEXT,
  like,
  MENU,
  messages,
  read,
  readBytes,
  registered,
  stopTheClock,
} from './reading';

stopTheClock();

describe('a manifest', () => {
  const expected = {
    clientAccountId: 'centre',
    code: 'LV/26/0183',
    patientName: "B/O Anne-Marie D'Souza",
    patientAge: '3 d',
    patientSex: 'F',
    patientMobile: '+919876543210',
    referringDoctor: 'Dr Rao',
    hospitalNumber: null,
    ward: null,
    urgent: false,
    testCodes: ['CBC', 'GF'],
    collectedAt: at('2026-03-04T00:10'),
  };

  it('is read from the filled-in template', async () => {
    const row =
      "lv/26/0183,B/O Anne-Marie D'Souza,3 days,female,98765 43210,cbc; GF,4 Mar 2026,12:10 am,Dr Rao";
    expect(await readBytes(Buffer.concat([manifestTemplate(), lines(row)]))).toEqual({
      samples: [
        {
          row: 2,
          registration: expected,
          tests: [MENU[0], MENU[2]],
          states: { urgent: false, day: true, clock: true },
        },
      ],
      codes: ['LV/26/0183'],
      unreadColumns: [],
      problems: [],
      questions: [],
    });
  });

  it('is read from a client’s own workbook', async () => {
    const drawn = { value: new Date('2026-03-04T00:10Z'), format: 'dd/mm/yyyy hh:mm' };
    const bytes = await workbook({
      Box: [
        ['Dispatch sheet'],
        [
          'Client code',
          'Barcode No.',
          'First name',
          'Surname',
          'Age/Sex',
          'Date of birth',
          'Dr. mobile',
          'Ref. by',
          'Contact No',
          'Test 1',
          'Test 2',
          'Test 3',
          'Date',
        ],
        [
          'C1',
          'LV/26/0183',
          'B/O Anne-Marie',
          "D'Souza",
          '3 D / F',
          '01/03/2026',
          9123456780,
          'Dr Rao',
          9876543210,
          'CBC',
          'Glucose, Fasting',
          '-',
          drawn,
        ],
      ],
    });
    expect(await readBytes(bytes)).toMatchObject({
      samples: [{ row: 3, registration: expected }],
      questions: [],
    });
  });

  it.each([
    ['Age/Sex', '9 M', '9', 'M'],
    ['Age/Sex', '9M/F', '9 mo', 'F'],
    ['Age & Gender', '34YF', '34', 'F'],
    ['Sex/Age', 'Male - 60 yrs', '60', 'M'],
    ['Age/Sex', 'Female', null, 'F'],
    ['Age/Sex', '9 mo', '9 mo', null],
    ['Age/Sex', '2Y 6M', '2 y 6 mo', null],
    ['Age/Sex', '2Y 6M / F.', '2 y 6 mo', 'F'],
    ['Age/Sex', '34 Year(s)/U', '34', null],
    ['Age', '72M', '72', 'M'],
    ['Age (months)', '9', '9 mo', null],
    ['Age', 'N/A', null, null],
  ])('reads %j of %j', async (heading, cell, patientAge, patientSex) => {
    const { samples } = await read([`Code,Name,Test,${heading}`, `S1,सीता,CBC,${cell}`]);
    expect(samples[0].registration).toMatchObject({ patientName: 'सीता', patientAge, patientSex });
  });

  it.each([
    ['Rider Mobile,Phone', '9123456780,9876543210', { patientMobile: '+919876543210' }],
    ['Clinic Contact No', '9123456780', { patientMobile: null }],
    ['Mobile of sender', '9123456780', { patientMobile: null }],
    ['Patient’s Mobile No. (10 digits)', '9876543210', { patientMobile: '+919876543210' }],
    [
      'Admission Date,Date (DD/MM/YY)',
      '14/03/26,19/03/26',
      { collectedAt: at('2026-03-19T08:00') },
    ],
    ['Last meal time,Time', '1:00,7:30', { collectedAt: at('2026-03-20T07:30') }],
    ['Date of sampling', '19/03/26', { collectedAt: at('2026-03-19T08:00') }],
    ['Gestational Age,Age', '12,29', { patientAge: '29' }],
    ['Age Unit,Age', 'Months,9', { patientAge: '9 mo' }],
    ['Age,Age Unit', ',Years', { patientAge: null }],
  ])('takes only the patient’s own details from %s', async (headings, cells, details) => {
    const { samples } = await read([`Code,Name,Test,${headings}`, `S1,Asha,CBC,${cells}`]);
    expect(samples[0].registration).toMatchObject(details);
  });

  it('does not make a baby of a man of “45M”', async () => {
    const rows = ['Code,Name,Test,Age', 'S1,Ravi,CBC,45M'];
    expect(await read(rows)).toMatchObject({ samples: [], questions: [{ answered: false }] });
    const mixed = await read([...rows, 'S2,Asha,CBC,34F']);
    expect(registered(mixed, 'patientAge')).toEqual(['45', '34']);
    expect(registered(mixed, 'patientSex')).toEqual(['M', 'F']);
  });

  it.each(['NA', '0'])('does not take %j for a name', async name => {
    expect(messages(await read(['Code,Name,Test', `S1,${name},CBC`]))).toEqual(like(/^2 .*name/));
  });

  it('does not take a code that uses a heading’s word for a heading', async () => {
    expect(registered(await read(['Code,Name,Test', 'SID-7,Test,CBC']), 'code')).toEqual(['SID-7']);
  });

  it('reports a barcode with more digits than a workbook keeps', async () => {
    const Box = [
      ['Code', 'Name', 'Test'],
      [2603200000001230, 'Asha', 'CBC'],
      [260320000000123, 'Ravi', 'CBC'],
    ];
    const manifest = await readBytes(await workbook({ Box }));
    expect(messages(manifest)).toEqual(like(/^2 .*as Text/));
    expect(registered(manifest, 'code')).toEqual(['260320000000123']);
  });

  it('undoes a spreadsheet’s number formats', async () => {
    const { samples } = await read([
      'Code;Name;Test;Mobile;Age',
      '240183.0;Asha;CBC;9,87,65,43,210.00;2,5',
    ]);
    expect(samples[0].registration).toMatchObject({
      code: '240183',
      patientMobile: '+919876543210',
      patientAge: '2.5',
    });
  });

  it('reports each bad cell by row, and keeps the good rows', async () => {
    const manifest = await read([
      'Code,Name,Tests,Sex,Mobile,Date',
      ',Asha,CBC,,,',
      'S2,,CBC,,,',
      'S3,Asha,,,,',
      'S4,Asha,CBC,X,12345,',
      'S5,Asha,CBC,,,21 Mar 2026',
      'S6,Asha,CBC,,,soon',
      '2.60318E+11,Asha,CBC,,,',
      'S8,???? ???,CBC,,,',
      'S9,Unknown,NA,-,NA,',
    ]);
    expect(registered(manifest, 'code')).toEqual(['S9']);
    expect(messages(manifest)).toEqual(
      like(
        /^2 .*sample code/,
        /^3 .*name/,
        /^4 .*one test/,
        /^5 Mobile “12345”/,
        /^5 Sex “X”/,
        /^6 .*future/,
        /^7 Collected “soon”/,
        /^8 .*as Text/,
        /^9 .*garbled/
      )
    );
  });
});

describe('a sample on several rows', () => {
  it('is one sample with all its tests', async () => {
    const manifest = await read([
      'Code,Name,Test',
      'S1,Asha,CBC',
      ',,ESR',
      ',,CBC',
      'S2,Ravi,CBC',
      ' s1,ASHA,GF',
    ]);
    expect(registered(manifest, 'testCodes')).toEqual([['CBC', 'ESR', 'GF'], ['CBC']]);
  });

  it('is withheld when the rows name two patients', async () => {
    const manifest = await read(['Code,Name,Test', 'S1,Asha,CBC', 'S1,Ravi,ESR']);
    expect(manifest.samples).toEqual([]);
    expect(messages(manifest)).toEqual(like(/^3 Row 2 .*“Asha”.*“Ravi”.*Row 2 is left out/));
  });

  it('does not take the tests of a patient whose formulas failed', async () => {
    const Box = [
      ['Code', 'Name', 'Test'],
      ['S1', 'Asha', 'CBC'],
      [404, 404, 'ESR'],
    ];
    const failed = withSheetXml(await workbook({ Box }), xml =>
      xml.replaceAll('><v>404<', ' t="e"><v>#N/A<')
    );
    const text = lines(...Box.map(row => row.join().replaceAll('404', '#N/A')));
    for (const manifest of [await readBytes(failed), await readBytes(text)]) {
      expect(manifest.samples).toEqual([]);
      expect(messages(manifest)).toEqual(like(/^3 A formula has failed.*Row 2 is left out/));
    }
  });

  it('does not take a test from beyond an empty row', async () => {
    const manifest = await read(['Code,Name,Test', 'S1,Asha,CBC', '', ',,ESR']);
    expect(registered(manifest, 'testCodes')).toEqual([['CBC']]);
    expect(manifest.problems[0].row).toBe(4);
  });
});

describe('tests', () => {
  const listing = (...cells) => [
    'Code,Name,Tests',
    ...cells.map((cell, index) => `S${index},Asha,"${cell}"`),
  ];

  it.each([
    ['CBC,ESR', ['CBC', 'ESR']],
    ['CBC, Glucose, Fasting, ESR,', ['CBC', 'GF', 'ESR']],
    ['complete blood count\nHIV 1 & 2', ['CBC', 'HIV']],
    ['CBC + ESR / Sodium', ['CBC', 'ESR', 'NA']],
  ])('in %j are sure', async (cell, codes) => {
    expect(registered(await read(listing(cell)), 'testCodes')).toEqual([codes]);
  });

  it.each(['Dengue', 'Calcium, urine', 'Dengue IgG/IgM', 'constructor'])(
    '%j is put to the agent',
    async typed => {
      expect(await read(listing(`CBC, ${typed}`))).toMatchObject({
        samples: [],
        problems: [],
        questions: [{ kind: 'test', typed, answered: false }],
      });
    }
  );

  it.each([
    'Tests,,Remarks',
    'Test Name 1,Test Name 2,Remarks',
    'Tests,Additional tests,Remarks',
    'Tests,Profile,Remarks',
  ])('are all read under %s', async headings => {
    const manifest = await read([`Code,Name,${headings},`, 'S1,Asha,CBC,ESR,Urgent,Paid']);
    expect(registered(manifest, 'testCodes')).toEqual([['CBC', 'ESR']]);
  });

  it('do not gain sodium from a spare column filled with NA', async () => {
    expect(await read(['Code,Name,Test 1,Test 2', 'S1,Asha,CBC,NA'])).toMatchObject({
      samples: [],
      questions: [{ typed: 'NA', candidates: [{ name: 'Sodium' }] }],
    });
  });

  it('are asked about once, and the answer serves every row', async () => {
    const rows = listing('Dengue', 'CBC; dengue', 'ESR');
    const first = await read(rows);
    expect(registered(first, 'testCodes')).toEqual([['ESR']]);
    expect(first.questions).toMatchObject([
      { rows: [2, 3], candidates: [{ code: 'DG' }, { code: 'DM' }] },
    ]);

    const [{ key, candidates }] = first.questions;
    const second = await read(rows, { tests: { [key]: [candidates[1]] } });
    expect(registered(second, 'testCodes')).toEqual([['DM'], ['CBC', 'DM'], ['ESR']]);
    expect(second.questions[0].answered).toBe(true);

    const leftOut = await read(rows, { tests: { [key]: [] } });
    expect(registered(leftOut, 'testCodes')).toEqual([['CBC'], ['ESR']]);
    expect(messages(leftOut)).toEqual(like(/^2 .*one test/));
  });
});

describe('a date that reads two ways', () => {
  const dated = (...dates) => [
    'Code,Name,Tests,Date',
    ...dates.map((date, index) => `S${index},Asha,CBC,${date}`),
  ];
  const readings = { 'day-first': at('2026-03-02T08:00'), 'month-first': at('2026-02-03T08:00') };

  it('waits for the agent', async () => {
    expect(await read(dated('02/03/2026', '01/03/2026'))).toEqual({
      samples: [],
      problems: [],
      codes: ['S0', 'S1'],
      unreadColumns: [],
      questions: [{ kind: 'date', typed: '02/03/2026', rows: [2, 3], readings, answered: false }],
    });
  });

  it.each(Object.entries(readings))('takes the answer %s', async (dateOrder, time) => {
    expect(registered(await read(dated('02/03/2026'), { dateOrder }), 'collectedAt')).toEqual([
      time,
    ]);
  });

  it('needs no question where the file’s other dates prove the order', async () => {
    const manifest = await read(dated('02/03/2026', '14/03/2026'));
    expect(manifest.questions).toEqual([]);
    expect(registered(manifest, 'collectedAt')[0]).toBe(readings['day-first']);
  });

  it('may be one that an American spreadsheet stored with its day and month swapped', async () => {
    const { questions } = atOnce(
      readManifest(await openTable(lines(...dated('2026-01-03')), 'box', MANIFEST_LAYOUT), {
        ...CONTEXT,
        collectedAt: at('2026-03-02T08:00'),
      })
    );
    expect(questions).toMatchObject([
      { readings: { 'day-first': at('2026-03-01T08:00'), 'month-first': at('2026-01-03T08:00') } },
    ]);
  });

  it('may be an empty one, below a date that is not the box’s', async () => {
    const earlier = await read(dated('18 Mar', ''));
    expect(registered(earlier, 'code')).toEqual(['S0']);
    expect(messages(earlier)).toEqual(like(/^3 This row has no date, and row 2 has “18 Mar”/));
    expect(registered(await read(dated('20 Mar', '')), 'code')).toEqual(['S0', 'S1']);
  });

  it('is still asked about where they disagree', async () => {
    const { questions } = await read(dated('02/03/2026', '14/03/2026', '03/15/2026'));
    expect(questions).toMatchObject([{ kind: 'date', rows: [2] }]);
  });
});
