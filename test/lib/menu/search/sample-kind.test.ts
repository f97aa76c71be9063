import { sampleKind } from '@/lib/menu/search';

test.each([
  ['2 mL serum, with the history', 'Serum'],
  ['Serum in a royal blue tube', 'Serum'],
  ['Red top', 'Serum'],
  ['Blood, plain vial', 'Serum'],
  ['EDTA plasma', 'Plasma'],
  ['Flouride', 'Plasma'],
  ['GREY', 'Plasma'],
  ['EDTA whole blood and serum', 'Whole blood'],
  ['Lavender', 'Whole blood'],
  ['Blood', 'Whole blood'],
  ['24-hour urine in a plain can', 'Urine'],
  ['Faeces', 'Stool'],
  ['Pleural fluid in EDTA', 'Body fluid'],
  ['Throat swab', 'Swab or sputum'],
  ['Paraffin block', 'Tissue'],
  ['Hair', 'Other'],
  ['', 'Other'],
])('"%s" is %s', (sampleType, kind) => {
  expect(sampleKind({ sampleType })).toBe(kind);
});

test('the tube decides where the sample type does not', () => {
  expect(sampleKind({ sampleType: 'Blood', tube: 'Yellow top' })).toBe('Serum');
});

test.each([
  ['URINE ROUTINE', 'CONTAINER', 'Urine'],
  ['Stool for occult blood', 'Plain container, red cap', 'Stool'],
  ['Sputum AFB', '', 'Swab or sputum'],
  ['Kidney profile with urine routine', 'Red top', 'Serum'],
  ['Rapid plasma reagin', '', 'Other'],
])('"%s" in "%s" is %s', (name, sampleType, kind) => {
  expect(sampleKind({ name, sampleType })).toBe(kind);
});
