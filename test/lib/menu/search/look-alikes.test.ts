import { namesOf, searchOf } from './menu';

const PAIRS = [
  ['T3', 'T4'],
  ['Free T3', 'Free T4'],
  ['FT4', 'Total T4'],
  ['Mumps IgG', 'Mumps IgM'],
  ['Immunoglobulin A', 'Immunoglobulin E'],
  ['Vitamin B1', 'Vitamin B12'],
  ['Vit B 1', 'Vitamin B-12'],
  ['Vitamin A', 'Vitamin E Assay'],
  ['Vitamin K', 'Vitamin C'],
  ['Protein C', 'Protein S'],
  ['Protein C', 'C-Reactive Protein'],
  ['Protein C', 'Protein Creatinine Ratio'],
  ['Protein S', 'Total Proteins, Serum'],
  ['Troponin I', 'Troponin T'],
  ['Factor V', 'Factor VIII'],
  ['Factor VII', 'Factor VIII'],
  ['Factor IX', 'Factor XI'],
  ['Hepatitis A', 'Hepatitis E Antibody'],
  ['Hepatitis C', 'Hepatitis B Core Antibody'],
  ['HBsAg', 'HBeAg'],
  ['HBsAg', 'HBsAb'],
  ['HAV', 'HIV'],
  ['HIV DNA PCR', 'HIV RNA PCR'],
  ['HSV 1 IgG', 'HSV 2 IgG'],
  ['CD4', 'CD45'],
  ['HLA B5', 'HLA B51'],
  ['Interleukin 1', 'Interleukin 10'],
  ['CA 15-3', 'CA 19-9'],
  ['c-ANCA', 'p-ANCA'],
  ['ASCA', 'ASMA'],
  ['SGOT', 'SGPT'],
  ['LDL', 'VLDL'],
  ['LDL', 'LDH'],
  ['Coxsackie A', 'Coxsackie B Antibody'],
  ['Direct Coombs', 'Indirect Coombs'],
  ['Aerobic Culture', 'Anaerobic Culture'],
  ['Giardia Antigen', 'Giardia Antibody'],
  ['Fasting Insulin', 'Insulin PP'],
  ['Serum Copper', 'Urine Copper'],
  ['Rubella', 'Rubeola'],
  ['Cortisol', 'Cortisone'],
  ['Ethanol', 'Methanol'],
  ['Cystine', 'Cysteine'],
  ['Oestriol', 'Oestradiol'],
  ['Calcitonin', 'Procalcitonin'],
  ['Calcium', 'Cadmium'],
  ['Microglobulin', 'Macroglobulin'],
];

describe.each(PAIRS)('%s and %s', (one, other) => {
  test('each finds itself first', () => {
    const search = searchOf(one, other);
    expect([search(one)[0].test.name, search(other)[0].test.name]).toEqual([one, other]);
  });

  test('neither stands in for the other on a menu that lacks it', () => {
    expect(namesOf(searchOf(other)(one))).toEqual([]);
    expect(namesOf(searchOf(one)(other))).toEqual([]);
  });
});

test('a typo elsewhere does not loosen the letter that tells two tests apart', () => {
  expect(searchOf('Protein C', 'Protein, Serum')('protien s')).toEqual([]);
});

// The plainer name's words are all in the other, which therefore follows it in the list.
test.each([
  ['Thyroglobulin', 'Antithyroglobulin'],
  ['HBsAg', 'Anti-HBsAg'],
  ['S. Protein', 'Protein S'],
])('%s is first for itself and never stands in for %s', (plain, other) => {
  const search = searchOf(other, plain);
  expect(namesOf(search(plain))).toEqual([plain, other]);
  expect(namesOf(search(other))).toEqual([other]);
});

test('the name of a missing test is not taken for the start of a code', () => {
  expect(searchOf({ code: 'VITB12', name: 'Vitamin B12' })('vit b1')).toEqual([]);
});
