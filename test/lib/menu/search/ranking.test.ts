import { namesOf, searchOf } from './menu';

test.each([
  ['a prefix', 'fructosam', 'Fructosamine', 'Semen Fructose'],
  ['prefixes of several words', 'osm frag', 'Osmotic Fragility', 'Osmolality'],
  ['a letter and a prefix of one word', 'd di', 'D-Dimer', 'Digoxin'],
  ['one meaning typed twice', 'anti histone antib', 'Anti Histone Antibody', 'Histamine'],
  ['a letter after a minor word', 'fever s', 'Fever Screen', 'Ferritin'],
  ['an abbreviation', 'TIBC', 'Total Iron Binding Capacity', 'Iron'],
  ['a name that the menu abbreviates', 'sex hormone bind', 'SHBG', 'Growth Hormone'],
  ['initials that no vocabulary lists', 'pdw', 'Platelet Distribution Width', 'Platelet Count'],
  ['a whole abbreviation before a prefix', 'alt', 'SGPT', 'Alternaria IgE'],
  ['an everyday name', 'sugar after food', 'Glucose, Post-Prandial', 'Glucose, Fasting'],
  ['one abbreviation for another', 'PLBS', 'Sugar PP', 'Sugar Fasting'],
  ['a brand name', 'keppra level', 'Levetiracetam', 'Lithium Level'],
  ['American spelling', 'leukocyte esterase', 'Leucocyte Esterase', 'Leucocyte Count'],
  ['British spelling', 'haemosiderin', 'Hemosiderin', 'Hemoglobin'],
  ['a typo', 'haptoglobni', 'Haptoglobin', 'Haemoglobin'],
  ['a typo in an unfinished word', 'haptgl', 'Haptoglobin', 'Haemoglobin'],
  ['a typo in another name', 'somatomeden c', 'IGF-1', 'Vitamin C'],
  ["the menu's typo", 'aldosterone', 'Aldosteron', 'Aldolase'],
  ["the menu's wrongly doubled letter", 'potassium', 'Pottasium', 'Electrolytes'],
  ["an abbreviation of the menu's typo", 'ALP', 'Alkaline Phosphatse', 'Acid Phosphatase'],
  ["the menu's clipped word", 'PT', 'Prothr. Time', 'PTH'],
  ["a prescription's blood", 'urea', 'B. Urea', 'BUN'],
  ['any word order', 'urine zinc', 'Zinc, Urine', 'Zinc'],
  ['words typed apart', 'cd 19', 'CD19', 'CD20'],
  ['words run together', 'scl70', 'Scl-70 Antibody', 'Jo-1 Antibody'],
  ['dotted initials', 'ggt', 'G.G.T.', 'GTT'],
  ['Roman numerals', 'factor 13', 'Factor XIII', 'Factor XII'],
  ['Greek letters', 'β2 microglobulin', 'Beta-2 Microglobulin', 'Alpha-1 Microglobulin'],
  ['accents and subscripts', 'mullerian b6', 'Müllerian B₆', 'Mullerian B1'],
  ['another script', 'शर्करा', 'रक्त शर्करा', 'रक्त समूह'],
  ['one of two listed types', 'influenza b', 'Influenza A & B', 'Influenza A'],
  ['words that add nothing', 'blood test for lipase level', 'Lipase', 'Lipase, Fluid'],
  ["a prescription's serum", 'Sr. Magnesium', 'Magnesium', 'Magnesium, Urine'],
  [
    'a main word before an aside',
    'lactose load',
    'Lactose Load, 50 g, 2 Hours',
    'Insulin (Lactose Load)',
  ],
])('%s: "%s" puts %s first', (_kind, query, right, wrong) => {
  expect(namesOf(searchOf(wrong, right)(query))[0]).toBe(right);
});

test.each([
  'Anaemia Panel: Ferritin, Iron',
  'Anaemia Panel (Ferritin + Iron)',
  'Anaemia Panel - Ferritin, Iron',
  'Wellness: Ferritin, Iron, CBC',
])('a plain test ranks above "%s"', name => {
  const plain = 'Ferritin by Chemiluminescent Microparticle Immunoassay';
  expect(namesOf(searchOf(name, plain)('ferritin'))).toEqual([plain, name]);
});

test.each([
  [
    'herpes 2 igm',
    'HERPES SIMPLEX VIRUS (HSV) 2 IgM, SERUM',
    'HERPES SIMPLEX VIRUS (HSV) 1+2, IgM, SERUM',
  ],
  ['herpes 1 igg', 'Herpes Simplex Virus 1 IgG by Chemiluminescence', 'HSV I & II IgG'],
  ['hsv 2', 'HSV-2 Glycoprotein Specific Immunoblot', 'HSV-1 and HSV-2'],
  ['mumps igm', 'Mumps Virus IgM Antibody, Capture Immunoassay', 'Mumps IgG/IgM'],
  ['flu b', 'Influenza B, Nasopharyngeal Immunoassay', 'Influenza A + B'],
  ['c4', 'Complement C4 by Immunoturbidimetric Technique', 'C3 & C4'],
])('"%s" puts the single test above the combined one', (query, single, combined) => {
  expect(namesOf(searchOf(combined, single)(query))).toEqual([single, combined]);
  expect(namesOf(searchOf(single, combined)(combined))[0]).toBe(combined);
});

test('a combined test stays first where no single one fits the words as well', () => {
  const search = searchOf('HIV-1 RNA', 'HIV 1 and 2 Antibodies');
  expect(namesOf(search('hiv 1 antibody'))[0]).toBe('HIV 1 and 2 Antibodies');
});

test.each([
  ['folic acd', ['Folic Acid']],
  ['urc acid', ['Uric Acid']],
  ['folic acud', ['Folic Acid']],
  ['hippuric acd', ['Hippuric Acid']],
  ['serum irn', ['Iron']],
  ['acd', []],
  ['mumps igx', []],
])('a slip in a short word counts only beside a word that fits: "%s"', (query, names) => {
  const search = searchOf('Folic Acid', 'Uric Acid', 'Hippuric Acid', 'Iron', 'Mumps IgG');
  expect(namesOf(search(query))).toEqual(names);
});

test('a specimen may be in the sample type alone', () => {
  const search = searchOf(
    { name: 'Amylase', sampleType: '2 ml serum' },
    { name: 'Amylase', sampleType: '10 ml spot urine' }
  );
  expect(search('urine amylase').map(hit => hit.test.sampleType)).toEqual(['10 ml spot urine']);
  expect(search('amylase')[0].test.sampleType).toBe('2 ml serum');
});

describe('codes', () => {
  const search = searchOf(
    'Iron',
    { code: 'IRON', name: 'Anaemia Profile' },
    { code: 'BC/007', name: 'Zinc' },
    { code: 'BC007', name: 'Copper' }
  );

  test('an exact code beats an exact name', () => {
    expect(namesOf(search(' iron '))).toEqual(['Anaemia Profile', 'Iron']);
  });

  test('punctuation matters only between two codes that differ in nothing else', () => {
    expect(namesOf(search('bc007'))).toEqual(['Copper', 'Zinc']);
    expect(namesOf(search('bc/007'))).toEqual(['Zinc', 'Copper']);
  });

  test('the start of a code finds it', () => {
    expect(search('bc/0').map(hit => hit.codeMatched)).toEqual([true, true]);
  });
});
