import type { Sex } from '@/lib/samples/patient';
import { searchWords } from '@/lib/text';

/** Titles wherever they stand, as in "IYER, Mrs Divya". */
const TITLES = /^(mr|mrs|ms|miss|mx|smt|shrimati|srimati|dr|prof|master|mstr|mast|mst)$/;
/** Titles only at the start: each is also a name, or part of one. */
const OPENING_TITLES =
  /^(shri|sri|shree|sh|kumari|kum|km|baby|baba|thiru|tmt|selvi|sr|sister|fr|rev|capt|col|maj|lt|adv|er)$/;
const SHORT_FORMS: [RegExp, string][] = [
  [/^(md|mohd)$/, '^m[ou]h[ae]mm?[ae]d$'],
  [/^kr$/, '^kumar$'],
  [/^pd$/, '^prasad$'],
];

const BABY_OF = /\b(?:b ?\/ ?o|(?:baby|newborn|infant)(?: boy| girl)? of)\b/i;
/** What follows this is a relative's name. */
export const RELATION = /\b(?:[sdwch] ?\/ ?o|(?:son|daughter|wife|husband|care) of)\b/i;

const ownWords = (name: string) =>
  searchWords((name.split(RELATION)[0] ?? '').replace(BABY_OF, ' '));

function withoutTitles(words: string[]): string[] {
  const rest = words.filter(word => !TITLES.test(word));
  return rest.length > 1 && OPENING_TITLES.test(rest[0]!) ? rest.slice(1) : rest;
}

const isInitial = (word: string) => /^\p{L}$/u.test(word);
const shortens = (short: string, long: string) =>
  SHORT_FORMS.some(([form, full]) => form.test(short) && long.match(full));

/** "SK Lakshmi" has two initials. A short word with a vowel is a name, unless the other side spells it out. */
const splitInitials = (words: string[], others: string[]) =>
  words.flatMap(word => {
    const spelt = [...word].every(letter => others.includes(letter));
    return /^[a-z]{2,3}$/.test(word) && (spelt || !/[aeiouy]/.test(word)) ? [...word] : word;
  });

/** Joins the neighbours that the other name writes as one word: Raj Kumar and Rajkumar. */
function joinedLike(words: string[], others: string[]): string[] {
  const joined: string[] = [];
  for (let at = 0; at < words.length;) {
    const run = (length: number) => words.slice(at, at + length).join('');
    const length = [3, 2].find(it => others.includes(run(it))) ?? 1;
    joined.push(run(length));
    at += length;
  }
  return joined;
}

/** What is left of each list when its words have been paired off. */
function unpaired(a: string[], b: string[], pairs: (a: string, b: string) => boolean) {
  const restOfB = [...b];
  const restOfA = a.filter(word => {
    const at = restOfB.findIndex(other => pairs(word, other) || pairs(other, word));
    return at < 0 || restOfB.splice(at, 1).length === 0;
  });
  return [restOfA, restOfB] as const;
}

function sameWords(first: string[], second: string[]): boolean {
  const [a, b] = [joinedLike(first, second), joinedLike(second, first)];
  const [oddA, oddB] = unpaired(a, b, (x, y) => x === y || shortens(x, y));
  const whole = (words: string[]) => words.filter(word => !isInitial(word)).length;
  const shared = whole(a) - whole(oddA);
  if (shared === 0) return a.length > 0 && a.join() === b.join();

  const [restA, restB] = unpaired(
    splitInitials(oddA, oddB),
    splitInitials(oddB, oddA),
    (x, y) => isInitial(x) && y.startsWith(x)
  );
  if (restA.length > 0 && restB.length > 0) return false;
  // One of the two may leave out an initial or a middle name, but not a first or last name.
  const [extra, longer] = restA.length > 0 ? [restA, a] : [restB, b];
  const isMiddle = (word: string) =>
    shared > 1 && !/\d|^twin$/.test(word) && longer.slice(1, -1).includes(word);
  return extra.every(word => isInitial(word) || isMiddle(word));
}

/**
 * Whether two ways of writing a name are the same name. Titles, capitals, order, initials and
 * spacing may differ. Spelling may not: Divya and Diya are two people, as are a mother and her baby.
 */
export function sameName(a: string, b: string): boolean {
  const twin = (name: string) => /\btwin\W*(\w+)/i.exec(name)?.[1]?.toLowerCase();
  if (BABY_OF.test(a) !== BABY_OF.test(b) || twin(a) !== twin(b)) return false;
  const [first, second] = [ownWords(a), ownWords(b)];
  const letters = (words: string[]) => words.filter(word => !TITLES.test(word)).join('');
  return (
    (letters(first) !== '' && letters(first) === letters(second)) ||
    sameWords(withoutTitles(first), withoutTitles(second))
  );
}

/** The sex that a name's title gives away. "MS" may be initials, and a baby has its mother's title. */
export function sexOfTitle(name: string): Sex | null {
  if (BABY_OF.test(name)) return null;
  if (/^(mr|master)\b/i.test(name)) return 'M';
  return /^(mrs|miss|smt)\b/i.test(name) || /^Ms\b/.test(name) ? 'F' : null;
}
