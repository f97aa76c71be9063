import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { memoize } from 'es-toolkit/function/memoize';

import { dotted } from '@/lib/text';

const CAPS = {
  'Royal blue': /(royal|dark)[ -]blue|\bnavy\b/,
  'Light blue': /(?<!(royal|dark|navy|methylene)[ -])\bblue\b|\bsky\b/,
  Lavender: /lavend[ae]r|purple|\bviolet/,
  // QuantiFERON Gold is a kit of several tubes, none of them gold.
  Gold: /(?<!(quantiferon|tb)[ -])\bgold(en)?\b/,
  Yellow: /yellow/,
  Red: /\bred\b(?! (blood )?cell)/,
  Green: /\bgreen\b/,
  Grey: /\bgr[ae]y\b/,
  Black: /\bblack\b(?! (paper|cover|bag))/,
  Pink: /\bpink\b/,
};

export type Cap = keyof typeof CAPS;

export interface Tube {
  /** Null unless the laboratory names one tube, by its colour. Makers differ, so none is inferred. */
  cap: Cap | null;
  /** "Lavender top", the laboratory's own words if they are few, or null. */
  name: string | null;
}

interface Specimen {
  sampleType: string;
  tube?: string | null;
}

const MOST_LETTERS = 32;

/** Whether the laboratory's words fit a row. Real lists hold whole paragraphs here. */
export const isBrief = (words: string): boolean => words.length <= MOST_LETTERS;

const SPECIMEN =
  /(?:\b(?:edta|citrated?|fl[ou]+r\w+|heparin|24[ -]h(?:ou)?rs?\.?|spot|random|morning) )?\b(whole blood|blood culture|serum|plasma|urine|stool|semen|sputum|saliva|csf|(?:[a-z]{4,} )?fluid|swab|pus\b|tissue|bone marrow|block|slides?|smears?)/gi;

const specimensIn = (text: string) =>
  uniqBy([...text.matchAll(SPECIMEN)], match => match[1]?.toLowerCase()).map(([words]) => words);

/** As in "RED & Urine", where one colour does not tell all that is needed. */
const namesSeveral = (text: string) =>
  specimensIn(text).length > 1 || /[&+,]\s*(urine|stool|swab|sputum)/i.test(text);

// Thousands of tests share a few dozen wordings, and each row asks several times.
const capsIn = memoize((text: string) =>
  (Object.keys(CAPS) as Cap[]).filter(cap => CAPS[cap].test(text.toLowerCase()))
);

/** A test's tube, as it is drawn and named. */
export function tubeOfTest({ sampleType, tube }: Specimen): Tube {
  const coloured = [tube ?? '', sampleType].filter(text => capsIn(text).length > 0);
  const [cap, ...others] = uniq(coloured.flatMap(capsIn));
  if (cap && others.length === 0 && !coloured.some(namesSeveral))
    return { cap, name: `${cap} top` };
  return { cap: null, name: [tube, sampleType].find(words => words && isBrief(words)) ?? null };
}

/** The sample type or, of a long one, its first specimens or words: "Serum, Citrate Plasma…". */
export function briefSampleType(sampleType: string): string {
  if (isBrief(sampleType)) return sampleType;
  const named = specimensIn(sampleType).slice(0, 2).join(', ');
  const words = named || sampleType.slice(0, MOST_LETTERS).replace(/[\s,;(/]+\S*$/, '');
  return `${words.charAt(0).toUpperCase()}${words.slice(1)}…`;
}

/** What to collect and in what, for a row: "Serum · Yellow top". */
export function describeSpecimen(test: Specimen): string {
  const { cap, name } = tubeOfTest(test);
  const sample = briefSampleType(test.sampleType);
  const saysCap = cap !== null && capsIn(sample).includes(cap);
  return dotted(...uniq([sample, !saysCap && name])) || 'Sample unknown';
}
