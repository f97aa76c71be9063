import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { zip } from 'es-toolkit/array/zip';

import type { LabTest } from '@/lib/menu/lab-test';
import { type Work } from '@/lib/slices';
import { headingWords, quoted } from '@/lib/tables';
import { searchWords } from '@/lib/text';

import type { FurtherColumns } from './further-columns';
import { MANIFEST_LAYOUT, REMARKS } from './layout';
import { type MenuLookup, namesOf } from './menu-lookup';
import { ordersIn } from './remarks';
import type { ListedTest } from './test-list';

const candidatesOf = (listed: ListedTest) => (listed.sure ? [listed.test] : listed.candidates);

const doubted = (note: string, ...listed: ListedTest[]): ListedTest => ({
  sure: false,
  typed: listed.map(({ typed }) => typed).join(' / '),
  candidates: uniqBy(listed.flatMap(candidatesOf), ({ code }) => code),
  note,
});

/** Whether a name says nothing that the test's own names do not, as "Dengue" of Dengue IgG. */
function describes(typed: string, test: LabTest): boolean {
  const own = namesOf(test).flatMap(searchWords);
  const fits = (word: string) =>
    own.some(it => (word.length < 3 ? it === word : it.startsWith(word)));
  return searchWords(typed).every(word => word === 'test' || fits(word));
}

/** One list from a row's test codes and its test names. Whatever only one of them says is doubted. */
function reconcile(codes: ListedTest[], names: ListedTest[], menu: MenuLookup): ListedTest[] {
  if (codes.length === 0 || names.length === 0) return [...codes, ...names];
  const agreed: ListedTest[] = [];
  const otherCodes: ListedTest[] = [];
  const otherNames = [...names];
  for (const code of codes) {
    const at = otherNames.findIndex(name =>
      name.sure
        ? candidatesOf(code).some(test => test.code === name.test.code)
        : code.sure && describes(name.typed, code.test)
    );
    const [name] = at < 0 ? [] : otherNames.splice(at, 1);
    if (name) agreed.push(name.sure ? name : code);
    else otherCodes.push(code);
  }
  const rest =
    otherCodes.length === otherNames.length
      ? zip(otherCodes, otherNames).map(([code, name]) =>
          // A code that means nothing here is the client's own.
          code.sure || menu.finds(code.typed)
            ? doubted('The code and the name disagree.', code, name)
            : name
        )
      : [...otherCodes, ...otherNames].map(it =>
          doubted('The codes and the names do not list the same tests.', it)
        );
  return [...agreed, ...rest];
}

const TICK = /^(?:y|yes|true|1|x|✓|✔|√)$/i;
const NO_TICK = /^(?:n|no|false|0|nil|none)$/i;

/** What "Test code 2" and "Investigation name 2" have in common. */
const pairKey = (words: string) =>
  words.replace(
    /(?:test|investigation|code|name|description|required|requested|ordered|advised)s?|\b(?:id|of|the)\b| /g,
    ''
  );

/** Returns a reader of the tests in a sample's rows, from these columns. */
export function createTestsReader(
  headings: string[],
  { tests: columns, remarks }: FurtherColumns,
  menu: MenuLookup
) {
  const inWords = headings.map(headingWords);
  const words = (at: number) => inWords[at] ?? '';
  const [codeColumns, unpaired] = partition(columns, at => /codes? ?\d*$|\bid\b/.test(words(at)));
  const pairs = codeColumns.map(code => {
    const name = unpaired.findIndex(at => pairKey(words(at)) === pairKey(words(code)));
    return name < 0 ? [code] : [code, ...unpaired.splice(name, 1)];
  });
  const groups = [...pairs, ...unpaired.map(at => [at])];

  // A sheet may have a column for each test, with ticks under its name.
  const ticked = columns.filter(at => !MANIFEST_LAYOUT.testCodes.continuedIn?.test(words(at)));
  function* readCell(cells: string[], at: number | undefined): Work<ListedTest[]> {
    if (at === undefined) return [];
    const cell = cells[at] ?? '';
    if (ticked.includes(at) && TICK.test(cell)) return yield* menu.readList(headings[at] ?? '');
    return NO_TICK.test(cell) && !menu.names(cell) ? [] : yield* menu.readList(cell);
  }

  /** A remark is never sure, and one that only speaks of an ordered test is no order. */
  function* readRemark(cell: string, at: number, ordered: Set<LabTest>): Work<ListedTest[]> {
    const { adds, wordings } = yield* ordersIn(cell, REMARKS.test(words(at)), menu);
    const listed: ListedTest[] = [];
    for (const wording of wordings) listed.push(...(yield* menu.readList(wording)));
    return listed
      .filter(it => (adds && !it.sure) || !candidatesOf(it).some(test => ordered.has(test)))
      .map(it => doubted(`The column ${quoted(headings[at] ?? '')} has ${quoted(cell)}.`, it));
  }

  return function* readTests(rows: string[][]): Work<ListedTest[]> {
    const lists: ListedTest[][] = [];
    for (const cells of rows) {
      for (const [codes, names] of groups) {
        const list = reconcile(yield* readCell(cells, codes), yield* readCell(cells, names), menu);
        if (list.length > 0) lists.push(list);
      }
      yield;
    }
    // Alone in a cell beside other tests, "NA" is sodium or no test at all.
    const listed = lists.flatMap(list =>
      lists.length > 1 && list.every(({ typed }) => typed === 'NA')
        ? doubted('It may mean no test.', ...list)
        : list
    );
    const ordered = new Set(listed.flatMap(it => (it.sure ? it.test : [])));
    for (const cells of rows) {
      for (const at of remarks) {
        if (cells[at]) listed.push(...(yield* readRemark(cells[at], at, ordered)));
      }
      yield;
    }
    return listed;
  };
}
