import { BASE64, pdfsOf, read, readAll, statesOf } from './messages';

const code = 'LV-12';

test('names, statuses and values may be written as a system finds easiest', async () => {
  const tidy = await read({
    code: '850076',
    status: 'in_progress',
    patient: { name: 'Mira Rao' },
    urgent: true,
    collectedAt: '2027-01-08T08:05:00+05:30',
    tests: [{ code: 'CBC' }, { code: 'TSH' }],
  });
  expect(tidy).toMatchObject({ ids: ['850076'], patientName: 'Mira Rao', sample: 'received' });
  expect(
    await read({
      Code: 850076,
      STATUS: 'In Progress',
      patient: ' Mira Rao ',
      urgent: 'Y',
      collected_at: '2027-01-08 08:05',
      receivedAt: '',
      client: null,
      tests: 'CBC, TSH',
    })
  ).toEqual(tidy);
});

test.each([
  [{ status: 'rejected' }, 'rejected', ''],
  [{ status: 'rejected', tests: ['CBC'] }, null, 'CBC rejected'],
  [{ status: 'on hold', tests: ['CBC'] }, 'held', 'CBC ordered'],
  [
    { status: 'final', tests: ['CBC', { code: 'TSH', status: 'cancelled' }] },
    'received',
    'CBC final, TSH cancelled',
  ],
  [{ tests: 'CBC', pdf: BASE64 }, 'received', 'CBC final'],
])('a status is of the listed tests, or else of the sample: %#', async (fields, sample, tests) => {
  const update = await read({ code, ...fields });
  expect([update.sample, statesOf(update)]).toEqual([sample, tests]);
});

test('a PDF with no tests keeps its status', async () => {
  const pdf = `data:application/pdf;base64,${BASE64}`;
  const update = await read({ code, status: 'provisional', pdf });
  expect([update.report, pdfsOf(update)]).toEqual(['preliminary', [BASE64]]);
});

test('a test carries its critical results', async () => {
  const { critical } = await read({ code, tests: { code: 'K', critical: '7.1 mmol/L' } });
  expect(critical).toEqual([{ testCode: 'K', value: '7.1 mmol/L' }]);
});

test.each([
  [{}, '“code” is missing.'],
  [{ code, staus: 'final' }, '“staus” is not a field.'],
  [{ code, Code: 'LV-13' }, '“Code” is given twice.'],
  [{ code, tests: [{ code: 'K', critcal: '7' }] }, '“critcal” is not a field of “tests[0]”.'],
  [{ code, tests: [{ code: 'K', critical: 'yes' }] }, '“tests[0].critical[0]” must be the result'],
  [{ code, status: 'done' }, '“status” must be one of collected, received'],
  [{ code, status: 'rejected', tests: [] }, '“tests” is empty'],
  [{ code, collectedAt: '01/02/2027' }, '“collectedAt” must be a time such as'],
  [{ code, patient: { sex: '2' } }, '“patient.sex” must be F, M or O.'],
  [{ code, client: { id: 1 } }, '“client” must be text.'],
  ['{"code": 12345678901234567890}', 'put it in quotes'],
  ['{"code": "LV-12", "sta', 'damaged or cut off'],
])('a field that is not understood is named, and nothing is used: %j', async (sent, cause) => {
  expect(await read(sent)).toMatchObject({ setAside: expect.stringContaining(cause), ids: [] });
});

test('one bad update in a list does not hold up the others', async () => {
  const updates = await readAll([{ code }, 7, { code: 'LV-13' }]);
  expect(updates.map(it => it.setAside)).toEqual([null, 'An update must be an object.', null]);
});
