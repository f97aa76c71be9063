import { BONUS, COST } from './costs';
import type { Entry, Field } from './entry';
import type { Query, Reading } from './query';
import type { SampleKind } from './sample-kind';
import { RIVALS } from './vocabulary/general';
import { has, termsOf, WEIGHT, weightOf, type Word } from './words';

/** A reading of the query that a test bears out. */
export interface Match {
  reading: Reading;
  field: Field;
  /** The field's words that matched. */
  mask: number;
}

export interface Ranked {
  entry: Entry;
  cost: number;
  matches: Match[];
}

const RIVAL_TERMS = new Map(Object.entries(RIVALS).map(([term, list]) => [term, termsOf(list)]));
const BLOOD: SampleKind[] = ['Serum', 'Plasma', 'Whole blood'];

const ELSEWHERE: Record<Field['role'], number> = {
  title: COST.inAnotherName,
  alias: COST.inAnotherName,
  content: COST.inPackage,
  sample: COST.inSampleType,
};

function matchesOf(entry: Entry, query: Query): Match[] {
  const matches: Match[] = [];
  for (const field of entry.fields) {
    for (const { term, mask } of field.spans) {
      const readings = query.readings.get(term);
      if (readings) for (const reading of readings) matches.push({ reading, field, mask });
    }
  }
  return matches;
}

const sumOver = (mask: number, values: number[]) =>
  values.reduce((sum, value, position) => (has(mask, position) ? sum + value : sum), 0);

const countOf = (mask: number): number => (mask ? 1 + countOf(mask & (mask - 1)) : 0);

function hasRival({ fields }: Entry, { term }: Word) {
  const rivals = RIVAL_TERMS.get(term);
  const says = (field: Field) => field.words.some(word => rivals?.includes(word.term));
  return fields.some(field => field.role === 'title' && says(field));
}

const isLetter = ({ typed }: Word) => typed.length === 1 && typed >= 'a';

/** Judges a test as if the query were an attempt at one of its names. */
function rankAs(name: Field, entry: Entry, query: Query, all: Match[]): Ranked | undefined {
  const costPerWord = ({ reading, field }: Match) =>
    reading.cost / countOf(reading.mask) + (field === name ? 0 : ELSEWHERE[field.role]);
  const wordCosts = query.words.map((word, position) => {
    let least = has(query.required, position) ? Infinity : weightOf(word.term) * COST.absent;
    for (const match of all) {
      if (has(match.reading.mask, position)) least = Math.min(least, costPerWord(match));
    }
    return least;
  });

  // Beside the best matches, keep a second name for the same thing, as in "SGPT (ALT)".
  const matches = all.filter(match => {
    const { mask } = match.reading;
    return costPerWord(match) * countOf(mask) < sumOver(mask, wordCosts) + COST.inAnotherName;
  });
  const typed = matches.reduce(
    (mask, match) => (match.field === name ? mask | match.mask : mask),
    0
  );
  if (!typed && name.role === 'alias') return undefined;

  // "Coxsackie A" is not the start of "Coxsackie B Antibody".
  const letterGuessed = query.words.some(
    (word, at) =>
      at > 0 &&
      isLetter(word) &&
      !has(query.named, at) &&
      sumOver(1 << at, wordCosts) >= COST.prefix
  );
  if (
    letterGuessed &&
    name.words.some((word, at) => isLetter(word) && has(~typed & (typed << 1), at))
  ) {
    return undefined;
  }

  const untyped = sumOver(~typed, name.weights);
  let cost = sumOver(~0, wordCosts);
  cost += (COST.untypedWordsAtMost * untyped) / (COST.untypedWordsAtMost + untyped);
  if (entry.isPackage && untyped > WEIGHT.full) cost += COST.otherPackage;
  if (!BLOOD.includes(entry.kind)) cost += COST.unusualSample;
  if (name.routine) cost -= BONUS.routine;
  if (name.wording === query.wording) cost -= BONUS.sameWording;
  if (name.role === 'title' && name.wording.startsWith(query.wording)) cost -= BONUS.sameStart;
  return { entry, cost, matches };
}

/** How well a test answers the query, or nothing if it leaves a telling word unexplained. */
export function rank(entry: Entry, query: Query): Ranked | undefined {
  const matches = matchesOf(entry, query);
  const absent = ~matches.reduce((mask, match) => mask | match.reading.mask, 0);
  if (absent & query.required) return undefined;
  if (query.words.some((word, at) => has(absent, at) && hasRival(entry, word))) return undefined;

  let best: Ranked | undefined;
  for (const name of entry.names) {
    const ranked = rankAs(name, entry, query, matches);
    if (ranked && (!best || ranked.cost < best.cost)) best = ranked;
  }
  return best;
}

export function bestFirst(a: Ranked, b: Ranked): number {
  const one = a.entry.test;
  const other = b.entry.test;
  return a.cost - b.cost || one.name.length - other.name.length || (one.code < other.code ? -1 : 1);
}
