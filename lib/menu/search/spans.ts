import { isMarker, respell, termOf, WEIGHT, weightOf, type Word } from './words';

/** A term and the words that spell it, one bit a word. */
export interface Span {
  term: string;
  mask: number;
}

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
