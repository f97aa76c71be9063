import { BONUS, COST } from './costs';
import type { Entry, Field } from './entry';
import { has, sumOver, union } from './masks';
import type { Query, Reading } from './query';
import type { SampleKind } from './sample-kind';
import { RIVALS } from './vocabulary/general';
import { termsOf, WEIGHT, weightOf, type Word } from './words';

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

const RIVAL_TERMS = new Map(
  Object.entries(RIVALS).map(([word, list]) => [termsOf(word)[0], termsOf(list)])
);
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

const hasRival = ({ names: [title] }: Entry, { term }: Word) =>
  RIVAL_TERMS.get(term)?.some(rival => title?.says.includes(rival));

const isLetter = ({ typed }: Word) => typed.length === 1 && typed >= 'a';

/** What each query word costs at best, when the query aims at `name`. */
function cheapestPerWord(query: Query, matches: Match[], name: Field): number[] {
  return query.words.map((word, position) => {
    let least = has(query.required, position) ? Infinity : weightOf(word.term) * COST.absent;
    for (const { reading, field } of matches) {
      if (!has(reading.mask, position)) continue;
      const cost = reading.shares?.[position] ?? reading.cost;
      least = Math.min(least, field === name ? cost : cost + ELSEWHERE[field.role]);
    }
    return least;
  });
}

/** "Coxsackie A" is not the start of "Coxsackie B Antibody". */
function skipsALetter(query: Query, wordCosts: number[], name: Field, typed: number) {
  const next = ~typed & (typed << 1);
  return (
    query.words.some(
      (word, at) =>
        at > 0 && isLetter(word) && !has(query.named, at) && (wordCosts[at] ?? 0) >= COST.prefix
    ) && name.words.some((word, at) => has(next, at) && typed >> at > 0 && isLetter(word))
  );
}

const asksForPackage = ({ words }: Field, typed: number) =>
  words.some(({ term }, at) => has(typed, at) && (term === 'profile' || term === 'function'));

/** The cost of what the name says beyond its typed words, less its bonuses. */
function nameCost(name: Field, typed: number, entry: Entry, query: Query): number {
  const untyped = sumOver(~typed, name.weights);
  let cost = (COST.untypedWordsAtMost * untyped) / (COST.untypedWordsAtMost + untyped);
  if (!name.weights.some((weight, at) => has(typed, at) && weight === WEIGHT.full)) {
    cost += COST.noMainWord;
  }
  if (entry.isPackage && untyped >= WEIGHT.detail && !asksForPackage(name, typed)) {
    cost += COST.unaskedPackage;
  }
  if (!BLOOD.includes(entry.kind)) cost += COST.unusualSample;
  if (name.routine) cost -= BONUS.routine;
  if (name.wording === query.wording) cost -= BONUS.sameWording;
  if (name.role === 'title' && name.wording.startsWith(query.wording)) cost -= BONUS.sameStart;
  return cost;
}

/** Judges a test as if the query were an attempt at one of its names. */
function rankAs(name: Field, entry: Entry, query: Query, all: Match[]): Ranked | undefined {
  const wordCosts = cheapestPerWord(query, all, name);
  // Beside the best matches, keep a second name for the same thing, as in "SGPT (ALT)".
  const matches = all.filter(
    ({ reading }) => reading.cost < sumOver(reading.mask, wordCosts) + COST.inAnotherName
  );
  const typed = matches.reduce(
    (mask, match) => (match.field === name ? mask | match.mask : mask),
    0
  );
  if (!typed && name.role === 'alias') return undefined;
  if (skipsALetter(query, wordCosts, name, typed)) return undefined;
  return { entry, matches, cost: sumOver(~0, wordCosts) + nameCost(name, typed, entry, query) };
}

/** How well a test answers the query, or nothing if it leaves a telling word unexplained. */
export function rank(entry: Entry, query: Query): Ranked | undefined {
  const matches = matchesOf(entry, query);
  const readings = matches.map(match => match.reading);
  if (query.required & ~union(readings)) return undefined;
  const said = union(readings.filter(({ phrase }) => !phrase?.loose));
  if (query.words.some((word, at) => !has(said, at) && hasRival(entry, word))) return undefined;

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
