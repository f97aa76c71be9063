import { searchOf } from './menu';

const { resolve } = searchOf(
  { code: 'GF', name: 'Glucose, Fasting', aliases: ['Morning sugar'] },
  { code: 'GR', name: 'Glucose, Random' },
  { code: 'HB', name: 'Haemoglobin' },
  { code: 'V12', name: 'Vitamin B12' },
  { code: 'PS', name: 'Protein S' },
  { code: 'TP', name: 'Protein, Total' },
  { code: 'UE', name: 'Electrolytes (Na, K, Cl), Urine' },
  { code: 'Z1', name: 'Zinc' },
  { code: 'Z2', name: 'Zinc' },
  { code: 'IRON', name: 'Anaemia Profile' },
  { code: 'FE', name: 'Iron' }
);

test.each([
  [' gf ', 'GF'],
  ['GLUCOSE FASTING', 'GF'],
  ['fasting glucose', 'GF'],
  ['morning sugar', 'GF'],
  ['Hemoglobin', 'HB'],
  ['vitamin b-12', 'V12'],
])('"%s" is surely %s', (typed, code) => {
  expect(resolve(typed)).toMatchObject({ sure: true, test: { code } });
});

test.each([
  ['part of a name', 'glucose', ['GF', 'GR']],
  ['a typo', 'haemoglobn', ['HB']],
  ["a name that is not the laboratory's", 'cobalamin', ['V12']],
  ['a look-alike', 'vitamin b1', ['V12']],
  ['serum protein', 'S. Protein', ['PS', 'TP']],
  ['a name without its specimen', 'electrolytes', ['UE']],
  ['a name that two tests share', 'zinc', ['Z1', 'Z2']],
  ["one test's code and another's name", 'iron', ['FE', 'IRON']],
  ['nothing known', 'qqqq', []],
  ['nothing', '', []],
])('%s is left to a person', (_kind, typed, codes) => {
  const { sure, candidates } = resolve(typed);
  expect(sure).toBe(false);
  expect(candidates.map(test => test.code).sort()).toEqual(codes);
});
