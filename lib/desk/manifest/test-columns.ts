import { uniq } from 'es-toolkit/array/uniq';

import { headingWords, nameOrBlank, oneLine } from '@/lib/tables';

import { ABOUT_A_TEST, REMARKS, TEST_WORD } from './layout';
import type { MenuLookup } from './menu-lookup';
import type { Questions } from './questions';
import { type Column, settleColumns } from './spare-columns';
import { QUALIFIER } from './test-list';

/** How many of a column's wordings are put to the menu's search, which costs more than a lookup. */
const WORDINGS_SEARCHED = 12;

/** A search takes their "Mr" for MRSA, and their "Card" for Cardiolipin. */
const ABOUT_THE_VISIT = /\b(title|salutation|prefix|payment|paid|mode|(patient|visit) type)\b/;

/** Numbers, initials and "NA" fill many columns, and are also the codes of some tests. */
const isWording = (text: string) =>
  /\p{L}.|.\p{L}/u.test(nameOrBlank(text)) && !/^(yes|no)$/i.test(text);

function mayHoldTests({ heading, cells }: Column, menu: MenuLookup): boolean {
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

/** A column that may hold tests under some other heading is put to the agent. */
export const settleTestColumns = (spare: Column[], menu: MenuLookup, questions: Questions) =>
  settleColumns(
    spare,
    {
      key: 'column',
      does: 'order tests',
      yes: 'Yes, add them',
      no: 'No, leave it out',
      fits: column => (mayHoldTests(column, menu) ? 'maybe' : 'no'),
    },
    questions
  );
