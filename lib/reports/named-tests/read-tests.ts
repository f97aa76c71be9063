import { memoize } from 'es-toolkit/function/memoize';

import { toField } from '@/lib/menu/search/field';
import { loadVocabulary } from '@/lib/menu/search/thesaurus';
import type { Reading } from '@/lib/reports/reading';

import { findResults } from './find-results';
import { PANELS } from './panels';
import { FINAL_TO_FOLLOW, readRows } from './rows';
import { namesOfTest, type Nameable, type TestNames } from './test-names';

/** Some hundreds of pages. In a longer report no test is looked for, so the agent is asked. */
const MOST_LINES = 20_000;

const PRELIMINARY = /\b(?:preliminary|prelim|provisional|interim)\b(?! (?:clinical )?diagnos)/i;
const OF_ANOTHER_REPORT =
  /\b(?:supersed\w+|replac\w+|marked|earlier|previous) (?:\w+ ){0,2}["'“]?(?:prelim|provisional|interim)/i;

const saysPreliminary = (line: string) =>
  FINAL_TO_FOLLOW.test(line) || (PRELIMINARY.test(line) && !OF_ANOTHER_REPORT.test(line));

/** Which of these tests a report gives results for. It takes each page's lines, as their cells. */
export function readTests(pages: string[][][], tests: Nameable[]): Reading {
  const lines = pages.flat();
  const preliminary = lines.some(cells => saysPreliminary(cells.join('  ')));
  if (tests.length === 0 || lines.length > MOST_LINES) return { testCodes: [], preliminary };

  Array.from(loadVocabulary());
  const read = memoize((text: string) => toField('title', text));
  const rows = pages.map(readRows);

  function hasAnalytes({ name, sampleType }: Nameable, names: TestNames) {
    const [, enough, usual] = PANELS.find(([panel]) => names.is(panel)) ?? [];
    const own = names.contents.length > 0 ? names.contents : name.split(/ (?:with|and|&|\+) /i);
    const analytes = usual?.split(', ') ?? own;
    if (analytes.length < 2) return false;
    // The "IgM" of "Dengue Profile (NS1, IgM)" is printed as "Dengue IgM".
    const inFull = (analyte: string) => (usual ? [] : [`${name.split(' ')[0]} ${analyte}`]);
    const each = analytes.map(it =>
      namesOfTest({ code: '', name: it, aliases: inFull(it), sampleType }, read)
    );
    return findResults(rows, each).found.size >= (enough ?? analytes.length);
  }

  const known = new Map(tests.map(test => [test, namesOfTest(test, read)]));
  const { found, owed } = findResults(rows, [...known.values()]);
  const testCodes = [...known]
    .filter(([test, names]) => !owed.has(names) && (found.has(names) || hasAnalytes(test, names)))
    .map(([test]) => test.code);
  return { testCodes, preliminary };
}
