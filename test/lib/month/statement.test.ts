import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/universal';

import { AppError } from '@/lib/errors';
import { statementSample } from '@/lib/month/statement';
import { openWorkbook } from '@/lib/month/workbook';
import { makeStatement } from '@/services/month/statement';
import { memoryFiles } from '@/test/support/handset';
import { moved, newSample, published } from '@/test/support/sample';

const COLLECTED = Date.parse('2026-12-04T20:00Z');
const priced = (sample, ...prices) => ({
  ...sample,
  tests: sample.tests.map((it, n) => ({ ...it, mrp: prices[n] })),
});
const stated = sample => statementSample(sample, null, 'Asia/Kolkata');
const received = fields => moved(newSample({ collectedAt: COLLECTED, ...fields }), 'receive');

const SAMPLES = [
  priced(
    published(
      received({ code: '0850076', patientName: '=HYPERLINK("x") <b>', referringDoctor: 'डॉ. भट' })
    ),
    450.1,
    300.2
  ),
  priced(moved(received({ code: '12-345' }), 'reject'), 100, 200),
  received({ code: 'OLD-1' }),
].map(stated);

/** A phone whose server answers with these pages. An error stands for a request that fails. */
function phoneWith(pages, size = pages.flat().length) {
  const [left, printed, files] = [[...pages], [], memoryFiles()];
  const session = {
    user: { id: 'u' },
    ports: {
      lab: { name: 'Lab' },
      device: { files, printToPdf: async (page, name) => (printed.push(page), { name }) },
    },
    async call(_, { after }) {
      const samples = left.shift();
      if (samples instanceof Error) throw samples;
      return {
        samples,
        next: left.length > 0 ? {} : null,
        start: after ? null : { size, madeAt: COLLECTED, timeZone: 'Asia/Kolkata' },
      };
    },
  };
  const make = (format, watch = {}) =>
    makeStatement(
      session,
      { from: '2026-12-01', to: '2026-12-31', client: { id: 'a', name: 'Lake/view' }, format },
      { signal: new AbortController().signal, onProgress() {}, ...watch }
    );
  return { make, printed, files, left };
}

test('the spreadsheet lists every test, and totals those that were not rejected', async () => {
  const phone = phoneWith([SAMPLES.slice(0, 1), new AppError('offline'), SAMPLES.slice(1)]);
  const { files, totals } = await phone.make('xlsx');
  expect(files[0].name).toBe('Statement Lake view December 2026.xlsx');
  expect(totals).toEqual({ rows: 6, samples: 3, tests: 4, paise: 75_030, unpriced: 2 });

  const rows = await readSheet(Buffer.from(await phone.files.read(files[0].uri)));
  expect(rows.find(row => row[0] === 'Total at MRP (₹)').slice(1, 3)).toEqual([
    750.3,
    'The total leaves out 2 tests from before prices were kept.',
  ]);
  const table = rows.slice(rows.findIndex(row => row[0] === 'Sample') + 1);
  expect(table[0].slice(0, 4)).toEqual(['0850076', '=HYPERLINK("x") <b>', null, 'डॉ. भट']);
  expect(Math.round(table[0][6] / 1000) * 1000).toBe(Date.parse('2026-12-05T01:30Z'));
  expect(table.map(row => [row[0], ...row.slice(-3)])).toEqual([
    ['0850076', 'Reported', 450.1, 450.1],
    ['0850076', 'Reported', 300.2, 300.2],
    ['12-345', 'Rejected: Clotted', 100, null],
    ['12-345', 'Rejected: Clotted', 200, null],
    ['OLD-1', 'Not reported yet', 'Price not kept', null],
    ['OLD-1', 'Not reported yet', 'Price not kept', null],
  ]);
});

test('any text is stored as that text', () => {
  const unit = fc.constantFrom(
    '<',
    '&',
    '_x0041_',
    '_',
    'x',
    '\0',
    '\r',
    '\n',
    ' ',
    '=',
    '🧪',
    '\uffff',
    ']]>'
  );
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), text => {
      const workbook = openWorkbook('Sheet', [10]);
      workbook.add([[text]]);
      const xml = strFromU8(unzipSync(workbook.finish())['xl/worksheets/sheet1.xml']);
      const [, stored] = /t="inlineStr"><is><t [^>]+>([^<>\0\r\uffff]*)<\/t>/.exec(xml);
      const sign = (_, code) => String.fromCharCode(parseInt(code, 16));
      expect(stored.replace(/&#x(\w+);/g, sign).replace(/_x([\da-f]{4})_/gi, sign)).toBe(text);
    })
  );
});

test('a long PDF comes in parts, which hold every row once and each give the totals', async () => {
  const phone = phoneWith([Array(2501).fill(SAMPLES[0])]);
  const { files } = await phone.make('pdf');
  expect(files.map(it => it.name.slice(-15))).toEqual(['part 1 of 2.pdf', 'part 2 of 2.pdf']);
  expect(phone.printed.map(page => page.split('0850076').length - 1)).toEqual([5000, 2]);
  expect(phone.printed[1]).toContain('₹18,76,500.30');
  expect(phone.printed[1]).toContain('=HYPERLINK(&#34;x&#34;) &#60;b&#62;');
});

test('a cancelled statement fetches no more, and writes no file', async () => {
  const phone = phoneWith([SAMPLES, SAMPLES, SAMPLES]);
  const job = new AbortController();
  await expect(
    phone.make('xlsx', { signal: job.signal, onProgress: () => job.abort() })
  ).rejects.toThrow();
  expect([phone.left.length, phone.files.contents.size]).toEqual([2, 0]);
});

test('too many samples are refused after the first page, and none make no file', async () => {
  await expect(phoneWith([SAMPLES, SAMPLES], 25_001).make('pdf')).rejects.toThrow('25,001 samples');
  expect((await phoneWith([[]]).make('xlsx')).files).toEqual([]);
});
