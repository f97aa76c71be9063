import { BONUS, COST } from './costs';
import type { Entry } from './entry';
import type { Field } from './field';
import { bitCount, hasBit, sumOver, total, union } from './masks';
import type { Query, Reading } from './query';
import type { SampleKind } from './sample-kind';
import { isLetter, WEIGHT } from './words';

// A keystroke can rank thousands of tests with no JIT, so the innermost loops are plain ones.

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
  /** The part of that which is for how the typed words were read. */
  wordCost: number;
  /** It combines the test that was asked for with another. */
  partlyAsked: boolean;
  matches: Match[];
}

const BLOOD: SampleKind[] = ['Serum', 'Plasma', 'Whole blood'];

const COST_IN_OTHER_FIELD: Record<Field['role'], number> = {
  title: COST.inAnotherName,
  alias: COST.inAnotherName,
  content: COST.inPackage,
  sample: COST.inSampleType,
};

function matchesOf(entry: Entry, query: Query): Match[] {
  const matches: Match[] = [];
  for (const field of entry.fields) {
    const { terms, masks } = field;
    for (let at = 0; at < terms.length; at++) {
      const readings = query.readings.get(terms[at] ?? '');
      if (!readings) continue;
      for (const reading of readings) matches.push({ reading, field, mask: masks[at] ?? 0 });
    }
  }
  return matches;
}

/** The query words that these matches account for. */
export const explainedBy = (matches: Match[]) =>
  matches.reduce((words, { reading }) => words | reading.mask, 0);

/** Whether the title says the opposite of a query word that the test lacks. */
function contradicts(entry: Entry, query: Query, matches: Match[]): boolean {
  const ruledOut = entry.names[0]?.rulesOut;
  if (!ruledOut?.length) return false;
  const said = explainedBy(matches.filter(({ reading }) => !reading.phrase?.loose));
  return query.words.some(({ term }, at) => !hasBit(said, at) && ruledOut.includes(term));
}

/** What each query word costs at best, when the query aims at `name`. */
function cheapestPerWord(query: Query, matches: Match[], name: Field): number[] {
  const costs = query.absentCosts.slice();
  for (const { reading, field } of matches) {
    const extra = field === name ? 0 : COST_IN_OTHER_FIELD[field.role];
    for (let at = 0; at < costs.length; at++) {
      const cost = (reading.shares?.[at] ?? reading.cost) + extra;
      if (cost < (costs[at] ?? 0) && hasBit(reading.mask, at)) costs[at] = cost;
    }
  }
  return costs;
}

/** "Coxsackie A" is not the start of "Coxsackie B Antibody". */
function skipsALetter(query: Query, wordCosts: number[], name: Field, typed: number) {
  if (!query.loneLetters) return false;
  const next = ~typed & (typed << 1);
  return (
    wordCosts.some((cost, at) => hasBit(query.loneLetters, at) && cost >= COST.prefix) &&
    name.words.some((word, at) => hasBit(next, at) && typed >> at > 0 && isLetter(word))
  );
}

/** The cost of what the name says beyond its typed words, less its bonuses. */
function nameCost(name: Field, typed: number, entry: Entry, query: Query): number {
  const untyped = sumOver(~typed, name.weights);
  let cost = (COST.untypedWordsAtMost * untyped) / (COST.untypedWordsAtMost + untyped);
  if (!(typed & name.mainWords)) cost += COST.noMainWord;
  if (entry.isPackage && untyped >= WEIGHT.detail && !(typed & name.packageWords)) {
    cost += COST.unaskedPackage;
  }
  if (!BLOOD.includes(entry.kind)) cost += COST.unusualSample;
  if (name.routine) cost -= BONUS.routine;
  if (name.wording === query.wording) cost -= BONUS.sameWording;
  if (name.role === 'title' && name.wording.startsWith(query.wording)) cost -= BONUS.sameStart;
  return cost;
}

/** Whether the query names one member of a combined test, and not the other. */
function asksForOneMember(name: Field, matches: Match[]): boolean {
  if (name.combined.length === 0) return false;
  const asked = union(matches.filter(it => it.field === name && !it.reading.phrase?.loose));
  return name.combined.some(pair => bitCount(pair & asked) === 1);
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
  const wordCost = total(wordCosts);
  const cost = wordCost + nameCost(name, typed, entry, query);
  return { entry, matches, cost, wordCost, partlyAsked: asksForOneMember(name, matches) };
}

/** How well a test answers the query, or nothing if it leaves a telling word unexplained. */
export function rank(entry: Entry, query: Query): Ranked | undefined {
  const matches = matchesOf(entry, query);
  const unexplained = query.required & ~explainedBy(matches);
  if (unexplained || contradicts(entry, query, matches)) return undefined;

  let best: Ranked | undefined;
  for (const name of entry.names) {
    const ranked = rankAs(name, entry, query, matches);
    if (ranked && (!best || ranked.cost < best.cost)) best = ranked;
  }
  return best;
}

const least = (ranked: Ranked[], key: 'cost' | 'wordCost') =>
  ranked.reduce((lowest, it) => Math.min(lowest, it[key]), Infinity);

/** Puts combined tests behind the best single one that fits the words as well, however wordy it is. */
export function singleTestFirst(ranked: Ranked[]): Ranked[] {
  const combined = ranked.filter(it => it.partlyAsked);
  if (combined.length === 0) return ranked;
  const worse = least(combined, 'wordCost') + COST.prefix;
  const single = ranked.filter(it => !it.partlyAsked && it.wordCost < worse);
  const gap = least(single, 'cost') + COST.behindMember - least(combined, 'cost');
  if (single.length === 0 || gap <= 0) return ranked;
  return ranked.map(it => (it.partlyAsked ? { ...it, cost: it.cost + gap } : it));
}

function bestFirst(a: Ranked, b: Ranked): number {
  const one = a.entry.test;
  const other = b.entry.test;
  return a.cost - b.cost || one.name.length - other.name.length || (one.code < other.code ? -1 : 1);
}

/** The best few, in order. Numbers sort natively, so only those few are compared in full. */
export function bestOf(ranked: Ranked[], limit: number): Ranked[] {
  const costs = new Float64Array(ranked.map(({ cost }) => cost)).sort();
  const dearest = costs[limit - 1] ?? Infinity;
  return ranked
    .filter(({ cost }) => cost <= dearest)
    .sort(bestFirst)
    .slice(0, limit);
}
