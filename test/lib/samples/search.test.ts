import fc from 'fast-check';

import { reportFileName } from '@/lib/samples/describe';
import { sampleCodeSchema } from '@/lib/samples/sample';
import { sampleKeys, sampleKeysFor, sampleMatches } from '@/lib/samples/search';
import { newSample } from '@/test/support/sample';

const fetched = (sample, query) =>
  sampleKeysFor(query).some(key => sampleKeys(sample).includes(key));
const found = (sample, query) => fetched(sample, query) && sampleMatches(sample, query);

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
  expect(reportFileName(sample, 1, false)).toBe(`${inFileName} LV-24-0183.pdf`);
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
    'LV-2401830',
    'mira shah',
    '-',
  ];
  expect(queries.filter(query => found(sample, query))).toEqual(queries.slice(0, 5));
});

test('whatever matches on the phone is also fetched from the server', () => {
  const text = max =>
    fc.string({ unit: fc.constantFrom(..."abम1 '-"), minLength: 1, maxLength: max });
  fc.assert(
    fc.property(text(14), text(5), (patientName, query) => {
      const sample = { patientName, code: 'AB-11' };
      if (sampleMatches(sample, query)) expect(fetched(sample, query)).toBe(true);
    }),
    { numRuns: 5000, examples: [['Mira Rao', 'mi mira']] }
  );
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
  expect(Buffer.byteLength(reportFileName(sample, 12, true))).toBeLessThan(255);
});
