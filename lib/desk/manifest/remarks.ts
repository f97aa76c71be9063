// Tests that are asked for in passing, as in "please add sugar fasting".

import { windowed } from 'es-toolkit/array/windowed';

import type { MenuLookup } from './menu-lookup';
import { QUALIFIER } from './test-list';

const anyOf = (words: string) => new RegExp(`^(?:${words.trim().replace(/\s+/g, '|')})$`, 'i');

const ADDS = anyOf('add added adding addon additional also include plus extra');
const ORDERS = anyOf(`do run check repeat perform tests? needs? needed wants? required requested
  adv advised ordered`);
const FILLER = anyOf(`please pls plz kindly too as well for on to the a an of in is it if be this
  not no with by at from same one more levels? done dr doctor patient urgent urgently stat asap`);
/** What ordinary remarks are about. A search finds tests by some of these words too. */
const ROUTINE = anyOf(`samples? specimens? tubes? vials? edta fluoride citrate plain container
  reports? cop(y|ies) bill charges? cash card paid due discount name age address mobile phone
  number call send sent home collect\\w* morning evening first second time hrs? hours? am pm \\d+`);
/** These describe the patient unless a test is asked for, and also start the names of profiles. */
const CONDITION = anyOf(`fever diabet\\w+ pregnan\\w+ ana?emi\\w+ jaundice cardiac newborn senior
  citizen male female non pre post op`);

const LONGEST_NAME = 4;
const CLAUSE_END = /[,;|&\n()]|\.\s|\s(?:and|-)\s/i;

const saysSomething = (word: string) =>
  word.length > 1 && !QUALIFIER.test(word) && !ROUTINE.test(word);

/** Every run of neighbouring words, the longest first. */
const runsOf = (words: string[]) =>
  Array.from({ length: LONGEST_NAME }, (_, less) => windowed(words, LONGEST_NAME - less)).flat();

/**
 * The wordings in a cell that may order a test. The more plainly it asks, the less has to match:
 * any words beside "add", and otherwise a whole clause. A lone word that nothing asks for must
 * name the test, since a search finds something for "VIP" or "new" too.
 */
export function* ordersIn(cell: string, isRemark: boolean, menu: MenuLookup) {
  const clauses = cell
    .replace(/\+(?=\s*\p{L})(?!ve\b)/giu, ', add ')
    .split(CLAUSE_END)
    .map((clause): string[] => clause.match(/[\p{L}\p{N}]+/gu) ?? []);
  const has = (cue: RegExp) => clauses.flat().some(word => cue.test(word));
  const adds = has(ADDS);
  const asks = adds || has(ORDERS);
  if (!asks && !isRemark) return { adds, wordings: [] };

  const wordings: string[] = [];
  for (const clause of clauses) {
    const words = clause.filter(word => ![ADDS, ORDERS, FILLER].some(it => it.test(word)));
    if (!asks && words.filter(saysSomething).every(word => CONDITION.test(word))) continue;
    const matches = asks || words.length > 1 ? menu.finds : menu.findsByName;
    const tried = (adds ? runsOf(words) : [words]).filter(run => run.some(saysSomething));
    for (const text of tried.map(run => run.join(' '))) {
      // Each of these may be a search.
      yield;
      if (!matches(text)) continue;
      wordings.push(text);
      break;
    }
  }
  return { adds, wordings };
}
