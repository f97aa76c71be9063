import { DETAIL, FILLER, GLUE, SAME_WORDS } from './vocabulary/general';

export interface Word {
  /** As written, in lower case. */
  typed: string;
  /** In one spelling, and singular. */
  stem: string;
  /** What it is indexed under: "sugar" and "glucose" share a term. */
  term: string;
  start: number;
  end: number;
}

/** A term and the words that spell it, one bit a word. */
export interface Span {
  term: string;
  mask: number;
}

/** As many as fit a mask. */
const MAX_WORDS = 30;

// "Anticardiolipin" is two words and so is "HIV1", but "B12" and "CD4" are one each.
const WORD =
  /anti(?=[ac-fh-np-z]|g[abl])|[a-z]{1,2}\d+|\d(?:st|nd|rd|th)\b|\d+|[a-z]+(?:['’]s\b)?|[α-ωß]|[\u0400-\u1fff]+/g;

/** Drops accents and lowers subscripts, keeping every character's position. */
const plain = (text: string) =>
  text
    .replace(/[\u00b2-\u209f\uff01-\uff5e]/g, sign => sign.normalize('NFKD').charAt(0))
    .toLowerCase();

const SPELLINGS: Record<string, string> = {
  ae: 'e',
  oe: 'e',
  sulph: 'sulf',
  leuk: 'leuc',
  iz: 'is',
  our: 'or',
  tre: 'ter',
};

const respell = (word: string) =>
  word.length < 4
    ? word
    : word.replace(/[ao]e|sulph|leuk|iz|our$|tre$/g, found => SPELLINGS[found] ?? found);

const singular = (word: string) =>
  word.length < 5 ? word : word.replace(/ies$/, 'y').replace(/([^aiosu])s$/, '$1');

const stemOf = (word: string) => respell(singular(word));

export const listed = (list: string) => list.trim().split(/\s+/);

const STANDS_FOR = new Map(
  SAME_WORDS.split(',').flatMap(group => {
    const stems = listed(group).map(stemOf);
    return stems.map(stem => [stem, stems[0]] as const);
  })
);

const termOf = (stem: string) => STANDS_FOR.get(stem) ?? stem;

export const termsOf = (list: string) => listed(list).map(word => termOf(stemOf(word)));

/** "S. Creatinine", "Sr Calcium" and "B. Urea" are how a prescription names the specimen. */
function leadingSpecimen(text: string) {
  if (/^\s*sr?[.\s]+[a-z]{2}/.test(text)) return 'serum';
  return /^\s*b\.\s*[a-z]{2}/.test(text) ? 'blood' : undefined;
}

export function toWords(text: string): Word[] {
  const lower = plain(text);
  return [...lower.matchAll(WORD)].slice(0, MAX_WORDS).map(({ 0: written, index: start }, at) => {
    const typed = written.replace(/['’]/, '');
    const stem = stemOf(typed);
    const term = (at === 0 && leadingSpecimen(lower)) || termOf(stem);
    return { typed, stem, term, start, end: start + written.length };
  });
}

/** Equal for two texts that differ only in case, punctuation or spelling. */
export const wording = (words: Word[]) => words.map(word => word.stem).join('');

export const WEIGHT = { glue: 0.01, filler: 0.05, detail: 0.3, full: 1 };

const WEIGHTS = new Map([
  ...termsOf(GLUE).map(term => [term, WEIGHT.glue] as const),
  ...termsOf(FILLER).map(term => [term, WEIGHT.filler] as const),
  ...termsOf(DETAIL).map(term => [term, WEIGHT.detail] as const),
]);

/** How much a word says about which test is meant. */
export const weightOf = (term: string) => WEIGHTS.get(term) ?? WEIGHT.full;

/** A lone letter or a number: the C of Protein C, the 2 of HSV 2. */
export const isMarker = (term: string) => /^(?:[a-z]|\d+)$/.test(term);

/** Neighbours run together, so that "b 12" meets "B12" and "typhidot" meets "Typhi Dot". */
function runsFrom(words: Word[], first: number): Span[] {
  const spans: Span[] = [];
  let run = '';
  let mask = 0;
  for (const [count, word] of words.slice(first, first + 5).entries()) {
    const joined = run + word.stem;
    if (count > 2 && joined.length > 8) break;
    mask |= 1 << (first + count);
    if (count > 0 && /\D/.test(joined)) spans.push({ term: termOf(respell(joined)), mask });
    run += word.typed;
  }
  return spans;
}

/** A word with each marker after it: "HSV I and II" holds "hsv1" and "hsv2". */
function markersAfter(words: Word[], head: Word, first: number): Span[] {
  const spans: Span[] = [];
  for (let at = first + 1, word = words[at]; word; word = words[++at]) {
    if (word.term === 'and') continue;
    if (!isMarker(word.term)) break;
    spans.push({ term: head.term + word.term, mask: (1 << first) | (1 << at) });
  }
  return spans;
}

/** Every term that the words spell, alone or together. */
export const spansOf = (words: Word[]): Span[] =>
  words.flatMap((word, position) => [
    { term: word.term, mask: 1 << position },
    ...runsFrom(words, position),
    ...(isMarker(word.term) ? [] : markersAfter(words, word, position)),
  ]);

// These terms have a sign of their own, so that no prefix or typo reaches them.
export const sampleTerm = (specimen: string) => `@${specimen}`;
export const initialsTerm = (letters: string) => `^${letters}`;

/** The initials of the first three words of a name, the first four, and so on. */
export function initialsOf(words: Word[]): Span[] {
  const spans: Span[] = [];
  let letters = '';
  let mask = 0;
  for (const [position, { typed, term }] of words.slice(0, 7).entries()) {
    const skipped = term === 'serum' || (term !== 'test' && weightOf(term) === WEIGHT.glue);
    if (skipped) continue;
    letters += typed.charAt(0);
    mask |= 1 << position;
    if (letters.length > 2) spans.push({ term: initialsTerm(letters), mask });
  }
  return spans;
}
