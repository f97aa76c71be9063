import type { LabTest } from '@/lib/menu/lab-test';

import type { Field } from './field';
import { hasBit } from './masks';
import type { Query } from './query';
import { explainedBy, type Match, type Ranked } from './rank';
import { toWords, type Word } from './words';

/** As for `text.slice(start, end)`. A hit's ranges are in order and never overlap. */
export type TextRange = [start: number, end: number];

interface OtherName {
  /** An alias is the laboratory's own; an everyday name comes from the vocabulary. */
  kind: 'alias' | 'everyday';
  text: string;
  ranges: TextRange[];
}

export interface MenuHit {
  test: LabTest;
  nameRanges: TextRange[];
  codeMatched: boolean;
  /** The name that matched, where the test's own does not explain the hit. */
  via?: OtherName;
}

/** One range for each run of marked words. */
function toRanges(text: string, words: Word[], offset = 0): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { start, end } of words) {
    const last = ranges[ranges.length - 1];
    if (last && /^[\s.-]?$/.test(text.slice(last[1] - offset, start))) last[1] = end + offset;
    else ranges.push([start + offset, end + offset]);
  }
  return ranges;
}

function rangesIn(field: Field, matches: Match[]): TextRange[] {
  const marked = field.words.filter((_, position) =>
    matches.some(match => match.field === field && hasBit(match.mask, position))
  );
  return toRanges(field.text, marked, field.offset);
}

/** Whether the test's own name shows why it matched. */
const isEvident = ({ field, reading: { phrase } }: Match) =>
  field.role !== 'alias' && (phrase?.terms ?? []).every(term => field.terms.includes(term));

function otherName(matches: Match[], query: Query): OtherName | undefined {
  const evident = explainedBy(matches.filter(isEvident));
  const [match] = matches
    .filter(({ reading }) => reading.mask & ~evident)
    .sort((a, b) => a.reading.cost - b.reading.cost);
  if (match?.field.role === 'alias') {
    return { kind: 'alias', text: match.field.text, ranges: rangesIn(match.field, matches) };
  }
  if (!match?.reading.phrase) return undefined;
  const { text, terms } = match.reading.phrase;
  const wasTyped = ({ term }: Word) =>
    terms.length === 1 || query.readings.has(term) || query.words.some(word => word.term === term);
  return { kind: 'everyday', text, ranges: toRanges(text, toWords(text).filter(wasTyped)) };
}

export function toHit(
  { entry, matches }: Pick<Ranked, 'entry' | 'matches'>,
  query: Query,
  codeMatched: boolean
): MenuHit {
  const nameRanges = entry.fields
    .filter(({ role }) => role === 'title' || role === 'content')
    .flatMap(field => rangesIn(field, matches))
    .sort(([a], [b]) => a - b);
  const via = codeMatched ? undefined : otherName(matches, query);
  return { test: entry.test, nameRanges, codeMatched, via };
}
