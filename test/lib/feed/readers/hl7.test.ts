import { writeSegment } from '@/lib/feed/hl7/write';

import {
  BASE64,
  msh,
  obr,
  obx,
  ofType,
  orc,
  PDF,
  pdfsOf,
  pid,
  read,
  readAll,
  report,
  result,
  spm,
  statesOf,
} from './messages';

const at = Date.parse;

test('an order gives its ids, client, patient and tests', async () => {
  const order = [
    msh({ 9: 'OML^O21^OML_O21' }),
    pid({ 5: 'Rao^Mira^K^^Mrs', 13: '^PRN^FX^^91^80^22334455~^PRN^CP^^91^^9876543210' }),
    'PV1|1|I|ICU\r',
    orc({ 1: 'NW', 2: 'O-1', 4: 'G-1', 21: 'Rao & Sons^^C7' }),
    'TQ1|1||||||||S\r',
    obr({ 4: 'CBC^Blood count^L^58410-2', 16: '9^Bhat^Anil^^^Dr', 25: '' }),
    obx({ 3: 'FASTING' }),
    spm({ 2: 'T-1&EHR^T-2&LIS', 17: '202701080805' }),
  ];
  const update = await read(order.join(''));
  expect(update).toMatchObject({
    kind: 'HL7 OML^O21',
    controlId: 'M1',
    setAside: null,
    training: false,
    ids: ['LV-12', 'O-1', 'G-1', 'T-1', 'T-2'],
    patientName: 'Mira K Rao',
    sample: 'collected',
    collectedAt: at('2027-01-08T08:05+05:30'),
    tests: [{ code: 'CBC', name: 'Blood count', otherCodes: ['58410-2'], state: 'ordered' }],
  });
  expect(update.patient).toEqual({
    patientAge: '34',
    patientSex: 'F',
    patientMobile: '+919876543210',
    hospitalNumber: 'H77',
    ward: 'ICU',
    referringDoctor: 'Dr Anil Bhat',
    urgent: true,
  });
  expect(update.idFields).toContainEqual({ field: 'SPM-2.2', value: 'T-2' });
  expect(update.clientFields).toContainEqual({ field: 'ORC-21', value: 'Rao & Sons' });
});

test('a baby is not given its mother’s name', async () => {
  const baby = msh() + pid({ 5: 'Rao^Mira^^^B/O', 7: '20270105' }) + obr();
  expect(await read(baby)).toMatchObject({
    patientName: 'B/O Mira Rao',
    patient: { patientAge: '3 d' },
  });
});

test.each([
  ['I', '', 'in_progress'],
  ['R', 'R', 'in_progress'],
  ['A', 'F I', 'preliminary'],
  ['P', 'P', 'preliminary'],
  ['F', 'F P', 'preliminary'],
  ['F', 'F', 'final'],
  ['', 'F', 'final'],
  ['', '', 'in_progress'],
  ['C', 'F', 'corrected'],
  ['F', 'F C', 'corrected'],
  ['C', 'W W', 'retracted'],
  ['X', 'W X', 'retracted'],
  ['I', 'W I', 'retracted'],
  ['X', 'X', 'cancelled'],
  // One analyte is not its whole test.
  ['F', 'F X', 'final'],
  ['', 'F X', 'final'],
  ['I', 'X', 'in_progress'],
  ['F', 'X', 'final'],
  ['F', 'F D', 'corrected'],
  ['C', 'D', 'corrected'],
  ['C', 'F W', 'corrected'],
])('OBR-25 "%s" with analytes "%s" is %s', async (status, analytes, state) => {
  const results = analytes.split(' ').map(it => obx({ 11: it }));
  expect(statesOf(await read(result(obr({ 25: status }), ...results)))).toBe(`LYTES ${state}`);
});

test.each([
  ['M', 'P', true],
  ['P', 'P C', true],
  ['A', 'F W', true],
  ['P', 'P', undefined],
])(
  'OBR-25 "%s" with analytes "%s" amends an earlier result: %s',
  async (status, analytes, amends) => {
    const results = analytes.split(' ').map(it => obx({ 11: it }));
    const { tests } = await read(result(obr({ 25: status }), ...results));
    expect([tests[0].state, tests[0].amends]).toEqual(['preliminary', amends]);
  }
);

test('a critical result is kept though its order names no test', async () => {
  const update = await read(result(obr({ 4: '' }), obx({ 5: '7.1', 8: 'HH' })));
  expect(update.critical).toEqual([{ testCode: 'K', value: '7.1 mmol/L' }]);
});

test('a rejection or a cancellation is of the tests that it names, with the reason', async () => {
  const clotted = await read(result(obr({ 25: 'X' }), spm({ 21: 'RC^Clotting' })));
  expect(clotted).toMatchObject({
    sample: null,
    tests: [{ state: 'rejected', reason: 'Clotted' }],
  });
  const cancelled = await read(
    ofType('ORM^O01', orc({ 1: 'CA' }), obr({ 25: '' }), 'NTE|1||Twice')
  );
  expect(cancelled).toMatchObject({
    sample: null,
    tests: [{ state: 'cancelled', reason: 'Twice' }],
  });
  expect((await read(ofType('ORM^O01', orc({ 1: 'CA' })))).sample).toBe('cancelled');
});

test('one broken tube of several rejects nothing', async () => {
  const tubes = [spm({ 18: '202701081000' }), spm({ 2: 'T-2', 21: 'RB' })];
  const update = await read(result(obr({ 25: 'I' }), ...tubes));
  expect([update.sample, statesOf(update)]).toEqual(['received', 'LYTES in_progress']);
});

test('a test that is cancelled and ordered again is ordered', async () => {
  const again = [orc({ 1: 'NW' }), obr({ 25: '' }), orc({ 1: 'CA' }), obr({ 25: '' })];
  expect(statesOf(await read(ofType('ORM^O01', ...again)))).toBe('LYTES ordered');
});

test('an order is held and released', async () => {
  const order = fields => read(ofType('ORM^O01', orc(fields), obr({ 25: '' })));
  expect(await order({ 1: 'OH', 16: '^No form' })).toMatchObject({
    sample: 'held',
    reason: 'No form',
  });
  expect((await order({ 1: 'RL' })).sample).toBe('released');
});

test('an SSU speaks of each tube', async () => {
  const sac = (code, status) => writeSegment('SAC', { 3: code, 7: '202701081000', 8: status });
  const tubes = [sac('LV-1', 'I'), sac('LV-2', 'X'), spm({ 2: '', 21: 'RH' }), sac('LV-3', 'M')];
  expect(await readAll([msh({ 9: 'SSU^U03' }), 'EQU|1\r', ...tubes].join(''))).toMatchObject([
    { ids: ['LV-1'], sample: 'received', receivedAt: at('2027-01-08T10:00+05:30') },
    { ids: ['LV-2'], sample: 'rejected', reason: 'Haemolysed' },
    { ids: ['LV-3'], sample: null },
  ]);
});

test.each([
  ['T02', 'AU', 'final', 1],
  ['T02', 'PA', 'preliminary', 1],
  ['T10', 'LA', 'corrected', 1],
  ['T11', 'AU', 'retracted', 0],
])('an MDM %s whose document is %s is %s', async (event, completion, state, pdfs) => {
  const txa = writeSegment('TXA', { 15: 'LV-12', 17: completion });
  const update = await read(ofType(`MDM^${event}`, txa, report(BASE64)));
  expect(update).toMatchObject({ ids: ['LV-12'], tests: [], report: state });
  expect(update.pdfs).toHaveLength(pdfs);
});

test('each patient and each sample of a message keeps its own results', async () => {
  const other = pid({ 5: 'Das^Anjali' }) + obr({ 3: 'LV-14' }) + report(BASE64);
  const updates = await readAll(result(obr(), obx({ 8: 'HH' }), obr({ 3: 'LV-13' }), other));
  expect(updates.map(it => [it.patientName, it.ids, it.critical.length, it.pdfs.length])).toEqual([
    ['Mira Rao', ['LV-12'], 1, 0],
    ['Mira Rao', ['LV-13'], 0, 0],
    ['Anjali Das', ['LV-14'], 0, 1],
  ]);
});

describe('two accessions of one requisition', () => {
  const first = orc({ 4: 'G-1' }) + obr();
  const second = (fields = {}) =>
    orc({ 3: 'LV-13', 4: 'G-1' }) + obr({ 3: 'LV-13', 4: 'TSH', ...fields });
  const [apart, together] = [['LYTES final', 'TSH final'], ['LYTES final, TSH final']];

  test.each([
    ['are two samples', [first, second()], undefined, apart],
    ['are two though only one gives its tube', [first, spm(), second()], 'OBR-3', apart],
    ['are one where the requisition’s number is on the tube', [first, second()], 'ORC-4', together],
    ['are one if they share a tube', [first, spm(), second(), spm()], 'OBR-3', together],
    ['are one if they are parent and child', [first, second({ 29: '^LV-12' })], 'OBR-3', together],
  ])('%s', async (_, segments, codeField, expected) => {
    expect((await readAll(result(...segments), { codeField })).map(statesOf)).toEqual(expected);
  });
});

test('a test’s content changes with its values and notes, and not with its PDF or numbering', async () => {
  const contentOf = async (...segments) =>
    (await read(result(obr({ 25: 'C' }), ...segments))).tests[0].content;
  const content = await contentOf(obx({ 11: 'C' }), report(BASE64));
  expect(await contentOf(obx({ 1: '7' }))).toBe(content);
  expect(await contentOf(obx({ 5: '5.1' }))).not.toBe(content);
  expect(await contentOf(obx(), 'NTE|1||Haemolysed')).not.toBe(content);
});

test('in an OUL the tube comes first, and the ORC after its OBR', async () => {
  const first = [spm(), obr(), orc(), obr({ 4: 'TSH', 25: '' }), orc({ 1: 'OC' })];
  const updates = await readAll(
    ofType('OUL^R22', ...first, spm({ 2: 'T-2' }), obr({ 3: 'LV-13' }))
  );
  expect(updates.map(it => [it.ids, statesOf(it)])).toEqual([
    [['LV-12', 'T-1'], 'LYTES final, TSH cancelled'],
    [['LV-13', 'T-2'], 'LYTES final'],
  ]);
});

test('a system’s name in SPM-2 is no id', async () => {
  const { ids } = await read(result(obr({ 2: 'O-1^ward' }), spm({ 2: 'T-1^ward' })));
  expect(ids).toEqual(['O-1', 'LV-12', 'T-1']);
});

test.each([
  [{ 5: '7.1', 8: 'HH' }, ['Potassium 7.1 mmol/L']],
  [{ 2: 'SN', 5: '>^9', 8: 'H~AA^Critical' }, ['Potassium >9 mmol/L']],
  [{ 3: 'LYTES', 5: '2', 6: '10^3/uL', 8: 'LL' }, ['2 10^3/uL']],
  [{ 2: 'CWE', 5: '260373001^Detected', 6: '', 8: 'AA' }, ['Potassium Detected']],
  [{ 8: 'H' }, []],
  [{ 8: 'HH', 11: 'D' }, []],
])('the critical results of %j', async (fields, values) => {
  const { critical } = await read(result(obr(), obx(fields), obx({ 3: 'NA' })));
  expect(critical).toEqual(values.map(value => ({ testCode: 'LYTES', value })));
});

test.each([
  ['202701080805-0500', '2027-01-08T13:05Z'],
  ['20270108080530.25', '2027-01-08T04:05:30.250Z'],
  ['20270108', '2027-01-07T20:00Z'],
  ['20270230', null],
])('the time %s in Dubai is %s', async (sent, time) => {
  const { collectedAt } = await read(result(obr({ 7: sent })), { timeZone: 'Asia/Dubai' });
  expect(collectedAt).toBe(time && at(time));
});

test.each(['T', 'D'])('MSH-11 %s marks a training message', async mode => {
  expect((await read(msh({ 11: mode }) + obr())).training).toBe(true);
});

describe('a PDF', () => {
  const lines = BASE64.match(/.{1,76}/g);
  const apart = [PDF.subarray(0, 100), PDF.subarray(100)].map(it => it.toString('base64'));

  test.each([
    ['with spaces', [report(lines.join(' '))]],
    ['with bare line breaks', [report(lines.join('\r\n'))]],
    ['with escaped line breaks', [report(lines.join('\\X0D\\\\X0A\\'))]],
    ['with formatted line breaks', [report(lines.join('\\.br\\'))]],
    ['in repetitions', [report(lines.join('~'))]],
    ['over several OBX', BASE64.match(/.{1,101}/g).map(piece => report(piece))],
    ['in pieces that were encoded apart', apart.map(piece => report(piece))],
    ['in OBX of another type', lines.map(line => obx({ 2: 'TX', 3: 'DOC', 5: line }))],
    ['with its components out of place', [report('', { 5: `PDF^Base64^${BASE64}` })]],
    ['in hexadecimal', [report('', { 5: `^AP^PDF^Hex^${PDF.toString('hex')}` })]],
    ['under each test', [report(BASE64), obr({ 4: 'TSH' }), report(BASE64)]],
    ['before a picture', [report(BASE64), report('', { 5: '^IM^JPEG^Base64^AAAA' })]],
  ])('%s is read whole', async (_, segments) => {
    const update = await read(result(obr(), ...segments, obx()));
    expect([pdfsOf(update), update.pdfProblems]).toEqual([[BASE64], []]);
  });

  test.each([
    [report(BASE64.slice(0, 8)), /cut off/],
    [report(BASE64.slice(0, 200)), /cut off/],
    [report(''), /empty/],
    [report('See the attached file.'), /not valid base64/],
    [report(btoa('<html>')), /not a PDF/],
    [report('https://lis.example/1'), /link/],
    [obx({ 2: 'RP', 5: 'https://lis.example/1^^AP^PDF' }), /link/],
    [obx({ 2: 'ST', 3: 'REPORT', 5: 'https://lis.example/1' }), /link/],
  ])('that cannot be used is named: %#', async (segment, problem) => {
    const update = await read(result(obr(), segment));
    expect(update).toMatchObject({ pdfs: [], pdfProblems: [expect.stringMatching(problem)] });
  });

  test('of unverified results, or with an order, is no report', async () => {
    const unverified = await read(result(obr({ 25: 'R' }), report(BASE64)));
    expect([unverified.pdfs, unverified.pdfProblems.length]).toEqual([[], 1]);
    const order = await read(ofType('ORM^O01', orc({ 1: 'NW' }), obr({ 25: '' }), report(BASE64)));
    expect(order).toMatchObject({ pdfs: [], pdfProblems: [] });
  });

  test('under an order of its own adds no test', async () => {
    const update = await read(result(obr(), obr({ 3: 'D-1', 4: 'PDF1^Report' }), report(BASE64)));
    expect([statesOf(update), pdfsOf(update)]).toEqual(['LYTES final', [BASE64]]);
  });

  test('in a message of 25 MB is read', async () => {
    const pdf = Buffer.concat([PDF, Buffer.alloc(18.7e6, 'MSH|'), PDF]);
    const { pdfs } = await read(result(obr(), report(pdf.toString('base64'))));
    expect(pdf.equals(pdfs[0])).toBe(true);
  });
});

describe('as other systems write it', () => {
  const message = msh() + pid({ 5: 'Müller^José' }) + obr() + obx({ 8: 'HH' });

  test.each([
    ['line feeds', message.replaceAll('\r', '\n')],
    ['blank lines', `\r\n${message.replaceAll('\r', ' \r\n\r\n')}`],
    ['a byte-order mark', `\uFEFF${message}`],
    ['its frame', `\v${message}\x1c\r`],
    ['padded fields', message.replaceAll('LV-12', 'LV-12\0\0')],
    ['Latin-1', Buffer.from(message, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${message}`, 'utf16le')],
    ['hexadecimal escapes', message.replace('ü', '\\XC3BC\\').replace('é', '\\XE9\\')],
    ['other separators', message.replaceAll('|', '#').replaceAll('^', '*')],
    ['a batch round it', `FHS|^~\\&\rBHS|^~\\&\r${message}BTS|1\rFTS|1\r`],
  ])('a message with %s says the same', async (_, variant) => {
    expect(await read(variant)).toEqual({ ...(await read(message)), patientName: 'José Müller' });
  });

  test('a declared character set is used', async () => {
    const inSet = set => Buffer.from(msh({ 18: set }) + pid({ 5: '\xa3uk' }) + obr(), 'latin1');
    expect((await read(inSet('8859/2'))).patientName).toBe('Łuk');
    expect((await read(inSet('BIG-5'))).setAside).toMatch(/UTF-8/);
  });
});

test.each([
  [ofType('ADT^A40'), 'ADT^A40 is not a message about samples.'],
  [result(), 'It names no order, tube or report.'],
  [result(obr().repeat(501)), 'It has more than 500 orders or tubes for one patient.'],
  ['BHS|^~\\&\rBTS|0', 'It is a batch with no messages.'],
  [result(obr(), `> ${pid()}`, obr()), 'One of its PID segments has stray marks before it.'],
  [' ', 'It is empty.'],
  ['code,status', 'It is not HL7 v2, FHIR or JSON.'],
  [PDF, 'It is a PDF. Send it as a report, not as a message.'],
])('what cannot be used is set aside with its cause: %#', async (message, cause) => {
  expect(await read(message)).toMatchObject({ setAside: cause, tests: [] });
});
