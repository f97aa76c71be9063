import fc from 'fast-check';

import { reportFileName } from '@/lib/reports/part-names';
import { sampleCodeSchema } from '@/lib/samples/sample';
import { searchKeys, searchProbes, similarHeading } from '@/lib/samples/search';
import { storedKeys } from '@/lib/samples/stored-keys';
import { OTHER_NAME, SAME_NAME } from '@/test/fixtures/name-spellings';
import { newSample } from '@/test/support/sample';

const fetches = (probe, sample) => probe.keys.some(key => searchKeys(sample).includes(key));
/** The best way in which both the server and the phone find it. */
const found = (sample, query) =>
  Object.entries(searchProbes(query)).find(([, it]) => it.fits(sample) && fetches(it, sample))?.[0];

const named = patientName => ({ patientName });
const RADHA = { patientName: 'Radha Kulkarni', code: 'RB-307788' };
const MOBILE = { patientMobile: '+919876543210' };

test.each([
  [MOBILE, 'whole', ['9876543210', '43210', '+91 98765 43210', '098765-43210', '४३२१०']],
  [MOBILE, 'whole', ['\u202a+91 98765\u200b43210\u202c', '919876543210']],
  [MOBILE, 'part', ['mira 43210']],
  [MOBILE, undefined, ['210', '8876543210', 'radha 43210']],
  [{ patientMobile: '+971501234567' }, 'whole', ['+971 50 123 4567', '050 123 4567']],
  [{ hospitalNumber: 'UH/0041023' }, 'whole', ['uh/0041023', 'UH 0041023', '41023']],
  [{ hospitalNumber: 'UH/0041023' }, 'similar', ['UH41023']],
  [named('Mira Rao'), 'whole', ['Mrs Mira Rao', 'Smt. Rao, Mira', 'dr mrs mira', 'Mi\u200bra']],
  [named('Mira Rao'), 'part', ['m rao', 'Kumari Mira']],
  [named('Mira Rao'), undefined, ['Mrs Mina Rao', 'Rima Rao', 'mrs']],
  [named('Mrs. Mira Rao'), 'whole', ['Ms Mira Rao', 'mira rao']],
  [named('Sridevi'), 'whole', ['sri devi']],
  [named('Sunita Devi'), 'part', ['sri devi']],
  [named('Rajkumar'), 'whole', ['raj kumar']],
  [named('Rajkumar'), 'part', ['raj ku']],
  [named('Ram Kumar Yadav'), 'whole', ['ramkumar', 'yadav ramkumar', 'ram yadav']],
  [named('Ram Kumar Yadav'), 'part', ['ramku', 'rk yadav', 'R.K. Yadav', 'ramkumar ya']],
  [named('Ramesh Kumar'), 'part', ['ram kumar']],
  [named('S.K. Lakshmi'), 'whole', ['sk lakshmi', 'lakshmi s k', 'lakshmi sk']],
  [named('SK Lakshmi'), 'whole', ['S. K. Lakshmi']],
  [named('S.K. Lakshmi'), 'similar', ['laxmi', 'sk laxmi', 'Salem Krishna Lakshmi']],
  [named('Mohammed Ali'), 'similar', ['mohd', 'Md. Ali']],
  [named('Pooja Kumar'), 'similar', ['puja', 'kumaar', 'kumaar puja']],
  [named('मीरा शर्मा'), 'whole', ['श्रीमती मीरा शर्मा']],
  [named('மீனா குமார்'), 'similar', ['மினா']],
  [RADHA, 'whole', ['RB307788', '7788']],
  [RADHA, 'part', ['Radha 7788', '3077', '7788 radha', 'radha rb-3077', 'kul 88']],
  [RADHA, 'similar', ['raadha 7788', 'RB-0307788', 'RB-37788', 'rb3007788']],
  [RADHA, undefined, ['Rekha 7788', 'Radha 7789', 'RB-377808']],
  [{ code: '850076' }, 'similar', ['0850076']],
  [{ code: 'ES-000001' }, 'similar', ['ES-1', 'es00001']],
])('%j is a %s match for %j', (fields, match, queries) => {
  const sample = newSample(fields);
  expect(queries.filter(query => found(sample, query) !== match)).toEqual([]);
});

test('a near match is marked for what is near', () => {
  const headings = ['raadha 7788', 'RB-37788'].map(it => similarHeading(newSample(RADHA), it));
  expect(headings).toEqual(['Similar spelling', 'Similar number']);
});

test('spellings of one name find each other, and look-alikes do not', () => {
  const meet = ([a, b]) => found(newSample(named(a)), b) && found(newSample(named(b)), a);
  expect(SAME_NAME.filter(pair => !meet(pair)).map(([name]) => name)).toEqual([
    'Ritu',
    'Sandhya',
    'Tiwari',
  ]);
  expect(OTHER_NAME.filter(meet)).toEqual([]);
});

test.each([
  [
    "Anne-Marie D'Souza",
    ['marie', 'dsouza', 'D’Souza anne', 'd souza', 'souza'],
    'Anne-Marie DSouza',
  ],
  ['B/O Sunita Devi', ['b/o sunita', 'devi sun'], 'B O Sunita Devi'],
  ['Kamala', ['k', 'KAMALA'], 'Kamala'],
  ['मीरा शर्मा', ['शर्मा', 'मी'], 'मीरा शर्मा'],
  ['José Venkatanarasimharaju', ['jose', 'venkatanarasimhar'], 'José Venkatanarasimharaju'],
])('%s is found, and is safe in a file name', (patientName, queries, inFileName) => {
  const sample = newSample({ patientName, code: 'LV/24/0183' });
  expect(queries.filter(query => !found(sample, query))).toEqual([]);
  expect(reportFileName(sample, { testCodes: sample.testCodes }, false)).toBe(
    `${inFileName} LV-24-0183.pdf`
  );
});

test('a code is found whole, by its start or by its last digits', () => {
  const sample = newSample({ code: 'LV-240183' });
  const queries = [
    'lv-240183',
    ' LV 240183 ',
    'lv24',
    '240183',
    '183',
    '184',
    'LV-2401831',
    'mira shah',
    '-',
  ];
  expect(queries.filter(query => found(sample, query))).toEqual(queries.slice(0, 5));
  expect(found(sample, 'LV-2401830')).toBe('similar');
});

const text = (units, maxLength) =>
  fc.string({ unit: fc.constantFrom(...units), minLength: 1, maxLength, size: 'max' });
const NAME_PARTS = [..."abksम1    '-", 'h', 'ee', 'x', 'mr ', 'sri '];

test('whatever matches on the phone is also fetched from the server', () => {
  const samples = fc.record({
    patientName: text(NAME_PARTS, 40),
    code: text('AB0012-', 16),
    hospitalNumber: fc.option(text('U012/', 8)),
    patientMobile: fc.option(text('012', 10).map(digits => `+91${digits}`)),
  });
  // Pieces of the sample itself match far more often than random text.
  const piece = fc.tuple(
    fc.nat(5),
    fc.nat(20),
    fc.nat(14),
    fc.constantFrom('', ' ', ' ', '0', 'h')
  );
  const matched = { whole: 0, part: 0, similar: 0 };
  fc.assert(
    fc.property(samples, fc.array(piece, { minLength: 1, maxLength: 3 }), (sample, pieces) => {
      const query = pieces
        .map(([field, from, length, glue]) => {
          const value = Object.values(sample)[field] ?? sample.patientName;
          return value.slice(from % value.length).slice(0, length + 1) + glue;
        })
        .join('');
      for (const [match, probe] of Object.entries(searchProbes(query))) {
        if (!probe.fits(sample)) continue;
        matched[match]++;
        expect([match, query, fetches(probe, sample)]).toEqual([match, query, true]);
      }
    }),
    { numRuns: 1500 }
  );
  expect(Math.min(...Object.values(matched))).toBeGreaterThan(20);
});

// Firestore allows 100 conditions. Each key brings four: itself, the account and two dates.
test('a query asks for at most 24 keys', () => {
  fc.assert(
    fc.property(text(NAME_PARTS, 24), query =>
      Object.values(searchProbes(query)).every(({ keys }) => keys.length <= 24)
    ),
    { numRuns: 500, examples: [['Mrs Radha Devi Kulkarni']] }
  );
});

test('a sample has a bounded number of keys', () => {
  const count = fields => storedKeys(newSample(fields)).searchKeys.length;
  const letters = n =>
    String.fromCharCode(...Array.from({ length: 14 }, (_, at) => 0x4e00 + n * 14 + at));
  const longest = {
    ...MOBILE,
    code: 'ABCDEFGHIJKLMNOPQRSTUVW123456789',
    hospitalNumber: '9876543210'.repeat(4),
  };
  const ofWords = (words, length) =>
    Array.from({ length: words }, (_, n) => letters(n).slice(0, length)).join(' ');
  expect(count({ ...RADHA, ...MOBILE })).toBeLessThanOrEqual(70);
  for (const patientName of [ofWords(8, 14), ofWords(8, 4), ofWords(60, 1)])
    expect(count({ ...longest, patientName })).toBeLessThanOrEqual(420);
});

test('codes ignore case and padding, and may hold slashes', () => {
  const read = typed => sampleCodeSchema.safeParse(typed).data;
  expect(['lv-240183', ' LV-240183 ', 'LV–240183', 'LV/24/0183'].map(read)).toEqual([
    'LV-240183',
    'LV-240183',
    'LV-240183',
    'LV/24/0183',
  ]);
  expect(['', 'LV-1 LV-2', 'ABC', '../1', '1'.repeat(33)].filter(read)).toEqual([]);
});

test('the longest name still makes a file name that every system accepts', () => {
  const sample = newSample({ patientName: 'श'.repeat(120), code: '9'.repeat(32) });
  const part = { testCodes: sample.testCodes, version: 12, correctedReason: 'Wrong unit' };
  expect(Buffer.byteLength(reportFileName(sample, part, true))).toBeLessThan(255);
});
