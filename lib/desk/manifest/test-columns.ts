import { filterInSteps, mapInSteps, someInSteps, type Work } from '@/lib/slices';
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

function* mayHoldTests({ heading, cells }: Column, menu: MenuLookup): Work<boolean> {
  const words = headingWords(heading);
  function* split(at: RegExp): Work<string[]> {
    const parts = new Set<string>();
    yield* mapInSteps(cells, cell => cell.split(at).forEach(part => parts.add(oneLine(part))));
    return yield* filterInSteps([...parts], isWording);
  }
  const wordings = yield* split(/[,;|+&\n]/);
  const inRemarks = REMARKS.test(words) ? yield* split(/[^\p{L}\p{N}]+/u) : [];
  const texts = [heading].concat(cells, wordings, inRemarks);
  if (yield* someInSteps(texts, text => menu.names(text) && isWording(text))) return true;
  // A search finds tests by their sample type or department too.
  if (ABOUT_A_TEST.test(words) || ABOUT_THE_VISIT.test(words)) return false;
  if (TEST_WORD.test(words)) return true;

  const plain = yield* filterInSteps(wordings, it => !QUALIFIER.test(it));
  const searched = plain.slice(0, WORDINGS_SEARCHED);
  let found = 0;
  for (const wording of searched) {
    if (menu.finds(wording)) found += 1;
    yield;
  }
  return found > searched.length / 3;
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
      *fits(column) {
        return (yield* mayHoldTests(column, menu)) ? 'maybe' : 'no';
      },
    },
    questions
  );
