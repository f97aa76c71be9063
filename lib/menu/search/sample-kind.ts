import { memoize } from 'es-toolkit/function/memoize';

import type { LabTest } from '@/lib/menu/lab-test';

/** In the order of the filter chips. */
export const SAMPLE_KINDS = [
  'Serum',
  'Plasma',
  'Whole blood',
  'Urine',
  'Stool',
  'Body fluid',
  'Swab or sputum',
  'Tissue',
  'Other',
] as const;

export type SampleKind = (typeof SAMPLE_KINDS)[number];

type Clues = [SampleKind, RegExp][];

const SPECIMENS: Clues = [
  ['Serum', /serum/i],
  ['Plasma', /\bplasma/i],
  ['Whole blood', /whole\s*blood|\bw\.?\s?b(lood)?\b|(capillary|cord|arterial|dried) blood/i],
  ['Urine', /urin(e|ary)/i],
  ['Stool', /stool|\bfa?ec(es|al)/i],
  ['Body fluid', /fluid|\b(csf|semen|saliva|bal|aspirate)\b/i],
  ['Swab or sputum', /swab|sputum|\bpus\b|secretion|discharge|scraping|brushing|respiratory s/i],
  ['Tissue', /tissue(?! trans)|biops|\bblock|ffpe|formalin|marrow|\bvill(i|us)|slides/i],
];

const TUBES: Clues = [
  ['Serum', /\b(plain|sst|gel|clot|clotted|red|yellow|gold)\b/i],
  ['Plasma', /fl[ou]+ride|citrate|\b(naf|gr[ae]y|blue)\b/i],
  ['Whole blood', /edta|heparin|\b(lavend[ae]r|purple|violet|green|black)\b/i],
];

function firstMentioned(text: string, clues: Clues): SampleKind | undefined {
  return clues
    .map(([kind, clue]) => ({ kind, at: text.search(clue) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)[0]?.kind;
}

/** The first specimen that the sample type names, or else the one that its tube yields. */
export const sampleKind = memoize(
  ({ sampleType, tube }: Pick<LabTest, 'sampleType' | 'tube'>): SampleKind =>
    firstMentioned(sampleType, SPECIMENS) ??
    firstMentioned(`${sampleType} ${tube ?? ''}`, TUBES) ??
    (/blood/i.test(sampleType) ? 'Whole blood' : 'Other'),
  // Thousands of tests share a few dozen wordings.
  { getCacheKey: ({ sampleType, tube }) => `${sampleType}\n${tube ?? ''}` }
);
