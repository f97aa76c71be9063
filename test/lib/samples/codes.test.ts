import fc from 'fast-check';

import { codeKey, splitSampleCodes } from '@/lib/codes';
import { sampleCodeSchema } from '@/lib/samples/sample';

const read = typed => sampleCodeSchema.safeParse(typed).data;
const plainCode = fc.stringMatching(/^([A-Z]{1,3}[-/._]?)?[0-9]{1,7}([-/._][A-Z0-9]{1,3})?$/);
const code = fc.oneof(plainCode, fc.stringMatching(/^[A-Z]{1,3} [0-9]{1,7}$/));

test.each([
  ['\u202aLV-1234\u202c', 'LV-1234'],
  ['\u200eLV-\u200b12\ufeff34\u2060', 'LV-1234'],
  ['\u0002LV-1234\u0003', 'LV-1234'],
  ['es\u00a0 000001', 'ES 000001'],
  ['LV - 1234', 'LV-1234'],
  [']C1LV-1234', 'LV-1234'],
  [']d2lv-1234', 'LV-1234'],
  ['*LV1234*', 'LV1234'],
  [']A0*ES 000001*', 'ES 000001'],
])('%j is the code %s, in a form and in a list', (entered, stored) => {
  expect(read(entered)).toBe(stored);
  expect(splitSampleCodes(entered)).toEqual([stored]);
});

test('the place of a separator tells two samples apart', () => {
  expect(codeKey(read('12-345'))).not.toBe(codeKey(read('123-45')));
});

test('a stored code reads as itself, and a test’s code keeps its key', () => {
  fc.assert(fc.property(code, stored => read(stored) === stored));
  expect(['*CBC*', ']C1X', 'A\u200bB', 'VIT - D'].map(codeKey)).toEqual([
    '*CBC*',
    '%5DC1X',
    'A%E2%80%8BB',
    'VIT%20-%20D',
  ]);
});

test('two codes in one field are refused', () => {
  fc.assert(fc.property(code, code, (one, other) => read(`${one} ${other}`) === undefined));
  expect(read('*LV1**LV2*')).toBeUndefined();
});

test('a list gives back its codes, however they are parted', () => {
  const gap = fc.constantFrom(' ', '  ', ',', ', ', ';', '\t', '\n', '\r\n', ']C1', '**');
  fc.assert(
    fc.property(fc.array(code), gap, (codes, between) => {
      expect(splitSampleCodes(codes.join(between))).toEqual(codes);
    })
  );
  expect(splitSampleCodes('Code\n850076 oops LV-2')).toEqual(['CODE', '850076', 'OOPS', 'LV-2']);
});
