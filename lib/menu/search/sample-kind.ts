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

/** "Plasma" and "WB" in a name are as often a protein's name or a western blot. */
const IN_NAMES = SPECIMENS.filter(([kind]) => kind !== 'Plasma' && kind !== 'Whole blood');
/** A container can be plain or have a red cap, and hold no blood. */
const CONTAINER = /\b(container|cup|jar|pot)s?\b/i;

// Thousands of tests share a few dozen wordings, and a list is sorted again at each change.
const specimenIn = memoize((text: string) => firstMentioned(text, SPECIMENS));
const yieldOf = memoize((tube: string) => firstMentioned(tube, TUBES));
const namedIn = memoize((name: string) => firstMentioned(name, IN_NAMES));

type Described = Pick<LabTest, 'sampleType' | 'tube'> & { name?: string };

/** The first specimen that the sample type names, or else its tube's, or else the one in its name. */
export function sampleKind({ sampleType, tube, name = '' }: Described): SampleKind {
  const drawnIn = `${sampleType} ${tube ?? ''}`;
  return (
    specimenIn(drawnIn) ??
    (CONTAINER.test(drawnIn) ? namedIn(name) : undefined) ??
    yieldOf(drawnIn) ??
    (/blood/i.test(sampleType) ? 'Whole blood' : namedIn(name)) ??
    'Other'
  );
}
