import type { LabTest } from '@/lib/menu/lab-test';

const STERILE = 'Sterile container';

const SPECIMENS = {
  serum: { sampleType: 'Serum', tube: 'Yellow top (gel), 3 mL' },
  plain: { sampleType: 'Serum', tube: 'Red top (no gel), 3 mL' },
  trace: { sampleType: 'Serum', tube: 'Royal blue top (metal-free), 3 mL' },
  edta: { sampleType: 'EDTA whole blood', tube: 'Lavender top, 2 mL' },
  heparin: { sampleType: 'Heparin whole blood', tube: 'Green top, 4 mL' },
  cellFree: { sampleType: 'Whole blood', tube: 'Cell-free DNA tube, 10 mL' },
  bottle: { sampleType: 'Whole blood', tube: 'Blood culture bottle, 8 to 10 mL' },
  capillary: { sampleType: 'Capillary blood' },
  spot: { sampleType: 'Dried blood spot' },
  plasma: { sampleType: 'EDTA plasma', tube: 'Lavender top, 4 mL' },
  fluoride: { sampleType: 'Fluoride plasma', tube: 'Grey top, 2 mL' },
  citrate: { sampleType: 'Citrate plasma', tube: 'Light blue top, filled to the mark' },
  urine: { sampleType: 'Urine', tube: STERILE },
  urine24: { sampleType: '24-hour urine', tube: '24-hour urine can' },
  stool: { sampleType: 'Stool', tube: STERILE },
  semen: { sampleType: 'Semen', tube: STERILE },
  sputum: { sampleType: 'Sputum', tube: STERILE },
  csf: { sampleType: 'CSF', tube: STERILE },
  fluid: { sampleType: 'Body fluid', tube: STERILE },
  swab: { sampleType: 'Swab' },
  cervical: { sampleType: 'Cervical brushing', tube: 'Liquid cytology vial' },
  scraping: { sampleType: 'Skin scraping, hair or nail' },
  marrow: { sampleType: 'Bone marrow' },
  tissue: { sampleType: 'Tissue', tube: 'Jar of 10% buffered formalin' },
  block: { sampleType: 'Paraffin block' },
  slides: { sampleType: 'Fixed slides' },
  several: { sampleType: 'Serum, EDTA whole blood, fluoride plasma and urine' },
  unknown: { sampleType: '' },
};

export type Row = [
  code: string,
  name: string,
  mrp: number,
  specimen: keyof typeof SPECIMENS,
  turnaroundHours: number | null,
  details?: Partial<LabTest>,
];

export const FAST = { preparation: 'Fast for 10 to 12 hours. Water is allowed.' };
export const DARK = { preparation: 'Wrap the tube in foil to keep out light.' };
export const ICE = { preparation: 'Send on ice at once.' };
export const CYCLE = { preparation: 'Note the day of the menstrual cycle.' };
export const SCAN = { preparation: "Send the latest scan, with the mother's age and weight." };
export const TROUGH = { preparation: 'Collect just before the next dose.' };
export const MIDSTREAM = { preparation: 'Collect a clean midstream sample.' };

export function toTest([code, name, mrp, specimen, turnaroundHours, details]: Row): LabTest {
  const plain = { code, name, mrp, turnaroundHours, aliases: [], active: true };
  return { ...plain, ...SPECIMENS[specimen], ...details };
}
