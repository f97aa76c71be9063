import fc from 'fast-check';

import { describeSpecimen, tubeOfTest } from '@/lib/menu/tube';

test.each([
  ['EDTA whole blood', 'Lavender top, 2 mL', 'Lavender', 'EDTA whole blood · Lavender top'],
  ['Serum', 'Royal blue top (metal-free), 3 mL', 'Royal blue', 'Serum · Royal blue top'],
  ['Serum', 'Dark-blue cap', 'Royal blue', 'Serum · Royal blue top'],
  ['Serum / Plasma', 'Red', 'Red', 'Serum / Plasma · Red top'],
  ['PURPLE - EDTA', 'PURPLE - EDTA', 'Lavender', 'PURPLE - EDTA'],
  ['SKY', 'SKY', 'Light blue', 'SKY'],
  ['', 'Gray', 'Grey', 'Grey top'],
  [
    '2 ml Na Fluoride Plasma (Grey Top), collected without a tourniquet',
    null,
    'Grey',
    'Fluoride Plasma… · Grey top',
  ],
  // An additive does not say which cap this laboratory's tubes have.
  ['3 ml EDTA Whole Blood', null, null, '3 ml EDTA Whole Blood'],
  ['Urine', 'Sterile container', null, 'Urine · Sterile container'],
  // More than one tube.
  ['RED & PURPLE', 'RED & PURPLE', null, 'RED & PURPLE'],
  ['RED & Urine', 'RED & Urine', null, 'RED & Urine'],
  ['3 ml Serum, 2 ml Citrate Plasma (blue top), 10 ml Urine', null, null, 'Serum, Citrate Plasma…'],
  // A colour that is no cap's.
  ['Packed red cells', null, null, 'Packed red cells'],
  ['Serum, covered in black paper', null, null, 'Serum, covered in black paper'],
  ['Blood', 'QuantiFERON-TB Gold tubes', null, 'Blood · QuantiFERON-TB Gold tubes'],
  ['Central line tip in a sterile container', null, null, 'Central line tip in a sterile…'],
  ['', null, null, 'Sample unknown'],
])('%j in %j has the cap %s, and reads %j', (sampleType, tube, cap, words) => {
  expect(tubeOfTest({ sampleType, tube }).cap).toBe(cap);
  expect(describeSpecimen({ sampleType, tube })).toBe(words);
});

test('whatever a list says, a row stays short and a drawn cap is named', () => {
  const word = fc.constantFrom(
    ...'3 ml, EDTA serum Plasma urine red (Blue top) & keep frozen'.split(' ')
  );
  const text = fc.array(word, { maxLength: 60, size: 'max' }).map(words => words.join(' '));
  fc.assert(
    fc.property(fc.record({ sampleType: text, tube: fc.option(text) }), specimen => {
      const { cap, name } = tubeOfTest(specimen);
      expect(describeSpecimen(specimen).length).toBeLessThan(80);
      expect(cap ? [`${cap} top`] : [null, specimen.tube, specimen.sampleType]).toContain(name);
    })
  );
});
