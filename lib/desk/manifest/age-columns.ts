// An age that goes on in further columns: its unit ("9 | Months") or its remainder ("2 | 6").

import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';

import { ageInDays, ageUnit, type AgeUnit, parseAge, saysNotStated } from '@/lib/samples/patient';
import { filterInSteps, flatMapInSteps, someInSteps, type Work } from '@/lib/slices';
import { headingWords, quoted, sourcesOf, type Table } from '@/lib/tables';

import type { Entry } from './entries';
import { MANIFEST_LAYOUT, type ManifestField } from './layout';
import type { Questions } from './questions';
import { type Column, type Fit, settleColumns } from './spare-columns';

/** The unit of every age under a heading that says no more than "Age (Mths)/Sex" does. */
export function unitIn(heading: string): string | undefined {
  const rest = heading.replace(/^.*\bage\b|\b(in|and|sex|gender|m f)\b/g, '').trim();
  return ageUnit(rest) && rest;
}

const TICK = /^(?:yes|true|x|✓|✔|√)$/i;
const ANOTHERS_AGE = /\b(gest\w*|fo?etal|sample|group|mother|maternal|father|husband)\b/;
const isStated = (cell: string) => !saysNotStated(cell) && !/^(?:n|false)$/i.test(cell);

/** A cell's unit, or else its heading's, and its number if it has one. */
function partIn(cell: string, heading: string): { amount?: string; unit: AgeUnit } | undefined {
  const [, amount, word = ''] = /^(\d+(?:\.\d+)?)?\s*(.*)$/s.exec(cell.replace(TICK, '')) ?? [];
  const named = heading.split(' ').filter(it => ageUnit(it));
  const unit = ageUnit(word || named.join());
  return unit && { amount, unit };
}

export function settleAgeColumns(
  table: Table<ManifestField>,
  spare: Column[],
  questions: Questions
) {
  const own = sourcesOf('patientAge', table, MANIFEST_LAYOUT);
  const wordsAt = (at: number) => headingWords(table.headings[at] ?? '');
  const isMonthsAfterAge = (at: number) =>
    own.includes(at - 1) && /^(months|mths)$/.test(wordsAt(at));

  function* fits({ at, cells: all }: Column): Work<Fit> {
    const heading = wordsAt(at);
    if (own.length === 0 || ANOTHERS_AGE.test(heading)) return 'no';
    const cells = yield* filterInSteps(all, isStated);
    const parts = yield* flatMapInSteps(cells, cell => partIn(cell, heading) ?? []);
    if (parts.length === 0) return 'no';

    const follows = own.includes(at - 1);
    const saysAge = /\bage\b/.test(heading);
    if (parts.some(({ amount }) => amount)) {
      // Weeks may be a pregnancy's and days an illness's, even beside the age.
      const continues = isMonthsAfterAge(heading === 'days' ? at - 1 : at);
      if (unitIn(heading)) return saysAge || continues ? 'surely' : 'maybe';
      return saysAge || follows ? 'maybe' : 'no';
    }

    const isSpelt = yield* someInSteps(cells, cell => cell.length > 2 && ageUnit(cell));
    if (isSpelt && parts.length === cells.length && (follows || saysAge)) return 'surely';
    // A lone letter is as often "yes" or "married", and years are what an age is in anyway.
    const matters = unitIn(heading) || parts.some(({ unit }) => unit.suffix !== 'y');
    const saysUnit = heading.split(' ').some(it => ageUnit(it) ?? /^(units?|uom)$/.test(it));
    return matters && (isSpelt || follows || saysAge || saysUnit) ? 'maybe' : 'no';
  }

  const wording = { does: 'belong to the age', yes: 'Yes, read it', no: 'No, leave it out' };
  return settleColumns(spare, { key: 'age column', ...wording, fits }, questions);
}

interface Amount {
  text: string;
  days: number;
  /** The days in its smallest unit. */
  step: number;
}

function amountOf(age: string): Amount {
  const text = age.replace(/\d$/, '$& y');
  const step = ageUnit(text.replace(/^.*\d[\s-]*/s, ''))?.days ?? NaN;
  const [first, second] = text.match(/\d+(?:\.\d+)?/g) ?? [];
  return { text, step, days: second ? (ageInDays(text) ?? NaN) : Number(first) * step };
}

/** Beside 2 years, 6 months is the remainder, 30 is the same age again, and 50 is a mistake. */
function combine(age: Amount | undefined, next: Amount): Amount | undefined {
  if (!age || next.days === 0) return age;
  if (age.days === 0) return next;
  if (next.days < age.step && !/\.\d/.test(age.text))
    return { ...next, text: `${age.text} ${next.text}`, days: age.days + next.days };
  if (Math.abs(next.days - age.days) < age.step) return parseAge(next.text) ? next : age;
  return undefined;
}

const isYesOrYears = ({ cell, heading }: { cell: string; heading: string }) =>
  /^y$/i.test(cell) && /^[^y]/.test(unitIn(headingWords(heading)) ?? '');

/** Returns a function that completes the text of an entry's age from these further columns. */
export function createAgeCompleter({ headings }: Table<ManifestField>, columns: number[]) {
  return ({ rows }: Entry, written: string, usual?: string): { age: string; problem?: string } => {
    const cells = columns.flatMap(at =>
      uniq(rows.map(row => row.cells[at] ?? ''))
        .filter(isStated)
        .map(cell => ({ cell, heading: headings[at] ?? '' }))
    );
    const parts = cells.flatMap(it => partIn(it.cell, headingWords(it.heading)) ?? []);
    const [unit, rival] = uniq(parts.filter(({ amount }) => !amount).map(it => it.unit));
    const word = unit?.suffix ?? usual;
    const own = word && /\d$/.test(written) ? `${written} ${word}` : written;
    if (cells.length === 0) return { age: own };

    const further = parts.map(it => (it.amount ? `${it.amount} ${it.unit.suffix}` : ''));
    const amounts = [own, ...further].filter(Boolean).map(amountOf);
    const [largest, ...rest] = sortBy(amounts, [({ step }) => -step]);
    const age = largest ? rest.reduce(combine, largest)?.text : '';
    const unitsClash = rival ?? (unit && own && amountOf(own).step !== unit.days);
    const isClear = parts.length === cells.length && !cells.some(isYesOrYears);
    if (age !== undefined && !unitsClash && isClear) return { age };

    const others = cells.map(it => `${quoted(it.cell)} under ${quoted(it.heading)}`).join(' and ');
    return {
      age: '',
      problem: `Age ${written && `${quoted(written)}, with `}${others}: Write one age, like 2Y 6M.`,
    };
  };
}
