import { uniq } from 'es-toolkit/array/uniq';

import {
  headingWords,
  nameOrBlank,
  oneLine,
  quoted,
  sourcesOf,
  type Table,
  type TableRecord,
  unreadColumns,
} from '@/lib/tables';

import { ABOUT_A_TEST, MANIFEST_LAYOUT, type ManifestField, REMARKS, TEST_WORD } from './layout';
import type { MenuLookup } from './menu-lookup';
import type { Questions } from './questions';
import { QUALIFIER } from './test-list';

/** How many of a column's wordings are put to the menu's search, which costs more than a lookup. */
const WORDINGS_SEARCHED = 12;

/** A search takes their "Mr" for MRSA, and their "Card" for Cardiolipin. */
const ABOUT_THE_VISIT = /\b(title|salutation|prefix|payment|paid|mode|(patient|visit) type)\b/;

/** Numbers, initials and "NA" fill many columns, and are also the codes of some tests. */
const isWording = (text: string) =>
  /\p{L}.|.\p{L}/u.test(nameOrBlank(text)) && !/^(yes|no)$/i.test(text);

function mayHoldTests(heading: string, cells: string[], menu: MenuLookup): boolean {
  const words = headingWords(heading);
  const split = (at: RegExp) =>
    uniq(cells.flatMap(cell => cell.split(at)).map(oneLine)).filter(isWording);
  const wordings = split(/[,;|+&\n]/);
  const inRemarks = REMARKS.test(words) ? split(/[^\p{L}\p{N}]+/u) : [];
  if ([heading, ...cells, ...wordings, ...inRemarks].filter(isWording).some(menu.names))
    return true;
  // A search finds tests by their sample type or department too.
  if (ABOUT_A_TEST.test(words) || ABOUT_THE_VISIT.test(words)) return false;
  const searched = wordings.filter(it => !QUALIFIER.test(it)).slice(0, WORDINGS_SEARCHED);
  return (
    TEST_WORD.test(words) || searched.filter(it => menu.finds(it)).length > searched.length / 3
  );
}

const READ_OR_NOT = [
  { value: 'read', label: 'Yes, add them' },
  { value: 'skip', label: 'No, leave it out' },
];

/**
 * The columns that tests are read from, and those that nothing is. A column that may hold tests
 * under some other heading is put to the agent, and the rows that fill it wait.
 */
export function settleTestColumns(
  table: Table<ManifestField>,
  records: TableRecord<ManifestField>[],
  menu: MenuLookup,
  questions: Questions
) {
  const read = sourcesOf('testCodes', table, MANIFEST_LAYOUT);
  const others = unreadColumns(table, MANIFEST_LAYOUT);
  const undecided: number[] = [];
  for (const at of others) {
    const heading = table.headings[at] ?? '';
    const filled = records.filter(({ cells, setAside }) => cells[at] && !setAside);
    const cells = uniq(filled.map(record => record.cells[at] ?? ''));
    if (!mayHoldTests(heading, cells, menu)) continue;
    const doubt = {
      kind: 'column' as const,
      key: `column ${at}`,
      title: `Does the column ${quoted(heading)} order tests?`,
      note: `It has ${cells.slice(0, 3).map(quoted).join(', ')}${cells.length > 3 ? ' and more' : ''}.`,
      options: READ_OR_NOT,
    };
    const [answer] = filled.map(({ row }) => questions.choose(row, doubt));
    if (answer === 'read') read.push(at);
    if (!answer) undecided.push(at);
  }
  return { read, unread: others.filter(at => !read.includes(at)), undecided };
}
