import { namesOf, searchOf } from './menu';

const marked = (text, ranges) => ranges.map(range => text.slice(...range));

test.each([
  ['sugar pp', 'Glucose, Post-Prandial', ['Glucose', 'Post-Prandial']],
  ['osm urine', 'Osmolality (Spot Urine)', ['Osmolality', 'Urine']],
  ['24 hour', 'Urea, 24 Hrs', ['24 Hrs']],
  ['widal', 'Fever Panel: CBC, Widal, ESR', ['Widal']],
  ['lead urine', 'Metals (Lead, Tin, Zinc), Urine', ['Lead', 'Urine']],
])('"%s" marks its words in %s', (query, name, words) => {
  const [hit] = searchOf(name)(query);
  expect(marked(name, hit.nameRanges)).toEqual(words);
  expect(hit.via).toBeUndefined();
});

test("a hit says which of the laboratory's aliases matched", () => {
  const [hit] = searchOf({ name: 'Package 4', aliases: ['Gold', 'Monsoon special'] })('monso');
  expect(hit.via).toEqual({ kind: 'alias', text: 'Monsoon special', ranges: [[0, 7]] });
  expect(hit.nameRanges).toEqual([]);
});

test('a hit says which everyday name matched', () => {
  const [hit] = searchOf('Varicella Zoster IgG')('shingles');
  expect(hit.via).toEqual({ kind: 'everyday', text: 'shingles', ranges: [[0, 8]] });
});

test('an alias goes unmentioned when the name explains the hit', () => {
  const [hit] = searchOf({ name: 'Zinc, Serum', aliases: ['Zinc'] })('zinc');
  expect(hit).toMatchObject({ via: undefined, nameRanges: [[0, 4]] });
});

test('the kind of sample is filtered before the limit', () => {
  const search = searchOf(
    { name: 'Zinc', sampleType: 'Serum' },
    { name: 'Zinc, 24 Hours', sampleType: 'Urine' }
  );
  expect(namesOf(search('zinc', { limit: 1 }))).toEqual(['Zinc']);
  expect(namesOf(search('zinc', { limit: 1, kind: 'Urine' }))).toEqual(['Zinc, 24 Hours']);
});

test('an inactive test is never a hit, a suggestion or a candidate', () => {
  const search = searchOf({ code: 'ZINC', name: 'Zinc', active: false });
  expect(search('zinc')).toEqual([]);
  expect(search.suggest('zinc')).toEqual([]);
  expect(search.resolve('zinc')).toEqual({ sure: false, candidates: [] });
});

test.each(['', '  ', '-/.', 'qqqq', 'x'.repeat(100_000)])('nothing answers query %#', query => {
  const search = searchOf('Zinc');
  expect([...search(query), ...search.suggest(query)]).toEqual([]);
});

test.each([
  ['mumps iga', 'Mumps IgG'],
  ['ca 12', 'CA 125'],
  ['seruloplazmeen', 'Ceruloplasmin'],
  ['vitamin b13', 'Vitamin B12'],
])('"%s" has no hit and suggests %s', (query, name) => {
  const search = searchOf(
    'Calcium',
    'Mumps IgG',
    'CA 125',
    'Ceruloplasmin',
    'Vitamin A',
    'Vitamin B12'
  );
  expect(search(query)).toEqual([]);
  expect(search.suggest(query)[0].name).toBe(name);
});
