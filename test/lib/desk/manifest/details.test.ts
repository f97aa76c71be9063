import { workbook } from '@/test/lib/tables/files';

import { at, like, messages, read, readBytes, registered, stopTheClock } from './reading';

stopTheClock();

const sheet = (headings, ...cells) => [
  `Code,Name,Tests,${headings}`,
  ...cells.map((cell, n) => `S${n},Asha,CBC,${cell}`),
];

/** Reads the rows, expects a question for each label, and answers with the options so labelled. */
async function answering(rows, labels, context) {
  const { questions } = await read(rows, {}, context);
  expect(questions).toHaveLength(labels.length);
  const choices = questions.map(({ key, options }, n) => [
    key,
    options.find(it => it.label === labels[n]).value,
  ]);
  return read(rows, { choices: Object.fromEntries(choices) }, context);
}

describe('a Client column', () => {
  it.each(['Client', 'Centre'])('headed %s sends each row to its own account', async heading => {
    const rows = sheet(
      heading,
      'LAKEVIEW COLLECTION CENTER',
      'Northside',
      'city hospital',
      'northside'
    );
    expect(registered(await read(rows), 'clientAccountId')).toEqual(['centre', 'city']);
    const manifest = await answering(rows, ['Northside Clinic'], { clientAccountId: '' });
    expect(registered(manifest, 'clientAccountId')).toEqual(['centre', 'north2', 'city', 'north2']);
  });

  it.each([
    [['Lakeview', ''], [], ['centre', 'centre']],
    [['City Hospital'], ['City Hospital'], ['city']],
    [['Lakeview', 'City Hospital', ''], ['City Hospital'], ['centre', 'city', 'city']],
  ])('of %j, in Lakeview’s box, is answered with %j', async (cells, labels, ids) => {
    expect(
      registered(await answering(sheet('Client', ...cells), labels), 'clientAccountId')
    ).toEqual(ids);
  });

  it('reports the rows of a client that the agent leaves out', async () => {
    const manifest = await answering(sheet('Client', 'Sunrise'), ['Leave these out']);
    expect(messages(manifest)).toEqual(like(/^2 .*no account/));
  });
});

test('a hospital’s columns are read', async () => {
  const { samples } = await read(
    sheet('UHID,Ward,Priority,DOB', 'UH0071,ICU,STAT,25/03/1990', ',,Routine,')
  );
  expect(samples.map(it => it.registration)).toMatchObject([
    { hospitalNumber: 'UH0071', ward: 'ICU', urgent: true, patientAge: '35' },
    { hospitalNumber: null, ward: null, urgent: false, patientAge: null },
  ]);
});

test('a test for another bed does not go to the patient above', async () => {
  const manifest = await read(['Tests,Code,Name,Bed', 'CBC,S1,Asha,4', 'HIV,,,7']);
  expect(registered(manifest, 'testCodes')).toEqual([['CBC']]);
  expect(messages(manifest)).toEqual(like(/^3 .*no sample code/));
});

test('a sample is urgent if one of its tests is', async () => {
  const manifest = await read([...sheet('Priority', 'Routine'), 'S0,Asha,ESR,Urgent']);
  expect(registered(manifest, 'urgent')).toEqual([true]);
});

test.each([
  ['DOB,Date', ['14 Mar 2026,18 Mar 2026'], [], { patientAge: '4 d' }],
  ['D.O.B.', ['2023-09-01'], [], { patientAge: '2 y 6 mo' }],
  ['DOB', ['14-Jun-58'], [], { patientAge: '67' }],
  ['DOB', ['05/06/1990'], [], { patientAge: '35' }],
  ['DOB', ['01/06/2025'], ['1 Jun 2025'], { patientAge: '9 mo' }],
  ['DOB', ['01/06/2025', '12/25/1980'], [], { patientAge: '1 y 2 mo' }],
  ['Priority', ['P1'], ['Urgent'], { urgent: true }],
  ['Age', ['22 M', '19 M', '24M'], ['22 years, male'], { patientAge: '22', patientSex: 'M' }],
  ['Age', ['22 M', '19 M', '24M'], ['22 months'], { patientAge: '22 mo', patientSex: null }],
  ['Age,Sex', ['9 M,F.'], [], { patientAge: '9 mo', patientSex: 'F' }],
  ['Age,Sex', ['45 M,M'], ['45 years, male'], { patientAge: '45' }],
  ['Age,Sex', ['9 M,M', '30 M,F'], [], { patientAge: '9 mo' }],
  ['Age,Sex', ['22 M,M', '34 F,F'], ['22 years, male'], { patientAge: '22' }],
  ['Age,Sex', ['22 M,M', '45 M,M'], ['22 years, male'], { patientAge: '22' }],
  ['Age (Months)/Sex', ['6/F'], [], { patientAge: '6 mo', patientSex: 'F' }],
  ['Age in Mo', ['6'], [], { patientAge: '6 mo' }],
  ['Age (hrs)', ['6'], [], { patientAge: 'under a day' }],
  ['Age/Sex (M/F)', ['6/F'], [], { patientAge: '6' }],
  ['Age (months if an infant)', ['34'], [], { patientAge: '34' }],
  ['Age,Y/M/D', ['3,D'], [], { patientAge: '3 d' }],
  ['Age,Sex', ['2Y 6M,Transgender'], [], { patientAge: '2 y 6 mo', patientSex: 'O' }],
  ['Age,Sex', ['0 Years 0 Months 12 Days,U'], [], { patientAge: '12 d', patientSex: null }],
  ['Age,Sex', ['6 hrs,Unknown'], [], { patientAge: 'under a day', patientSex: null }],
  ['Mobile', ['9.123456789E+09'], [], { patientMobile: '+919123456789' }],
  ['Remarks', ['checked', 'Fasting'], [], { testCodes: ['CBC'] }],
  ['Mobile', ['0', 'Nil', '0000000000'], [], { patientMobile: null }],
  ['Mobile', ['\u202a98765\u200b43210\u202c'], [], { patientMobile: '+919876543210' }],
  ['Mobile', ['9876543210/9123456789'], ['+91 91234 56789'], { patientMobile: '+919123456789' }],
])('%s of %j, answered with %j, gives %j', async (headings, cells, labels, details) => {
  const { samples } = await answering(sheet(headings, ...cells), labels);
  expect(samples).toHaveLength(cells.length);
  expect(samples[0].registration).toMatchObject(details);
});

test.each([
  ['Mobile', '9.12346E+09', /Mobile/],
  ['Priority', '#REF!', /formula has failed under “Priority”/],
  ['UHID', '1.23457E+11', /spreadsheet has changed/],
  ['DOB', '25/03/2030', /Date of birth/],
  ['Age,DOB', '62,25/03/1990', /makes the age 35/],
  ['Age,Sex', '34/F,M', /both “F” and “M”/],
])('%s of %s is reported', async (headings, cell, message) => {
  expect(messages(await read(sheet(headings, cell)))).toEqual(like(message));
});

test.each([
  [['2:30'], ['2:30 pm'], ['14:30']],
  [['02:30'], ['2:30 am'], ['02:30']],
  [
    ['9:00', '11:15', '12:10', '2:30', '3:05'],
    ['9:00 am', '2:30 pm'],
    ['09:00', '11:15', '12:10', '14:30', '15:05'],
  ],
  [['2:30', '14:10'], [], ['02:30', '14:10']],
  [['1:45 pm', '2:30', '3:10 pm'], [], ['13:45', '14:30', '15:10']],
  [['8:00 am', '2:30'], ['2:30 pm'], ['08:00', '14:30']],
  [['08:05', '10:40'], [], ['08:05', '10:40']],
])('the times %j, answered with %j, are %j', async (times, labels, moments) => {
  const manifest = await answering(
    sheet('Date,Time', ...times.map(time => `19 Mar,${time}`)),
    labels
  );
  expect(registered(manifest, 'collectedAt')).toEqual(
    moments.map(time => at(`2026-03-19T${time}`))
  );
});

test('a workbook’s afternoon does not prove that its 2:30 is at night', async () => {
  const time = clock => ({ value: new Date(`2026-03-19T${clock}Z`), format: 'd mmm h:mm' });
  const Box = [
    ['Code', 'Name', 'Tests', 'Date'],
    ['S1', 'Asha', 'CBC', time('14:10')],
    ['S2', 'Ravi', 'CBC', time('02:30')],
  ];
  expect((await readBytes(await workbook({ Box }))).questions).toMatchObject([{ rows: [3] }]);
});
