import { memoize } from 'es-toolkit/function/memoize';

import { BLOOD, type Row } from './rows';
import type { TestNames } from './test-names';

const ABOUT_OTHERS = /\b(?:other|remaining|rest|some)\b/i;

/**
 * The tests whose name has a value beside it, or heads lines that have one. A name in a list, in a
 * sentence or beside "pending" counts for nothing.
 */
export function findResults(pages: Row[][], tests: TestNames[]) {
  const [found, owed] = [new Set<TestNames>(), new Set<TestNames>()];
  /** The tests whose heading these lines are under. */
  let section: TestNames[] = [];
  let aside: Row['aside'] = null;
  let listed: TestNames[] = [];
  let specimen = '';

  const mentionedIn = ({ text }: Row) => tests.filter(test => test.isMentionedIn(text));

  /** Words that fit two tests equally well, as "Biopsy" fits two biopsies, name neither. */
  const namedBy = memoize((text: string) => {
    const fitting = tests.filter(test => text && test.is(text));
    return fitting.filter(test =>
      fitting.every(other => other === test || test.distanceTo(text) < other.distanceTo(text))
    );
  });

  function notePending(row: Row) {
    const mentioned = mentionedIn(row);
    // Of several tests on one line, it cannot be told which are meant.
    if (mentioned.length > 1) return;
    const unnamed = row.aside === 'list' || ABOUT_OTHERS.test(row.text) ? [] : section;
    (mentioned.length > 0 ? mentioned : unnamed).forEach(test => owed.add(test));
  }

  function openAside(row: Row) {
    // "Interpretation: Negative" is itself the result.
    const isResult = row.aside === 'note' && row.results.some(it => it.exact && !it.inline);
    if (isResult) section.forEach(test => found.add(test));
    if (row.aside !== 'note') section = [];
    aside = row.aside === 'past' && row.results.length > 0 ? null : row.aside;
    listed = aside === 'list' ? mentionedIn(row) : [];
  }

  function openSection(headed: TestNames[], row: Row) {
    // A list names each test once, so a name that comes again is a heading.
    if (aside === 'list' && !headed.some(test => listed.includes(test))) {
      listed.push(...headed);
      return;
    }
    if (aside !== 'note') aside = null;
    if (!headed.some(test => test.isMeasuredIn(specimen))) specimen = '';
    section = headed;
    if (row.finding && /grow|isolated/i.test(row.text)) headed.forEach(test => found.add(test));
  }

  function readResults(row: Row) {
    const results = aside === 'past' ? [] : row.results.filter(it => it.exact || !aside);
    const headed = row.headings.map(it => namedBy(it)).find(named => named.length > 0) ?? [];
    const valued = headed.length > 0 ? [] : results.flatMap(it => namedBy(it.name));
    if (valued.length > 0) {
      const measured = valued.filter(it => it.isMeasuredIn(specimen) || BLOOD.test(row.text));
      (measured.length > 0 ? measured : section).forEach(test => found.add(test));
      if (measured.length > 0) section = [];
    } else if (headed.length > 0) {
      return openSection(headed, row);
    } else if (results.some(it => it.exact) || (row.finding && !aside)) {
      section.forEach(test => found.add(test));
    }
    if (aside === 'list' && results.length > 0) aside = null;
  }

  for (const rows of pages) {
    [aside, specimen] = [null, ''];
    for (const row of rows) {
      specimen = row.specimen ?? specimen;
      if (row.pending) notePending(row);
      if (row.aside) openAside(row);
      else if (!row.pending) readResults(row);
    }
  }
  return { found, owed };
}
