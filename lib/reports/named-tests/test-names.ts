import { xor } from 'es-toolkit/array/xor';
import { memoize } from 'es-toolkit/function/memoize';

import type { LabTest } from '@/lib/menu/lab-test';
import { toEntry } from '@/lib/menu/search/entry';
import type { Field } from '@/lib/menu/search/field';
import { maskOf } from '@/lib/menu/search/masks';
import { termsOf, toWords } from '@/lib/menu/search/words';
import { searchWords } from '@/lib/text';

import { BLOOD } from './rows';

export type Nameable = Pick<LabTest, 'code' | 'name' | 'sampleType'> & { aliases?: string[] };

/** These tell two tests apart, even from inside brackets. */
const QUALIFIERS = new Set(termsOf('igg igm iga ige pp random free'));
/** A menu has these to set a price, and a report leaves them out. */
const PRICED_BY = new Set(termsOf('small medium large single'));
/** A report adds these to a name without meaning another test. */
const ADDED = termsOf(`
  final preliminary provisional interim result calculated surgical ultrasensitive third
  hplc ise ifcc enzymatic westergren photometry colorimetric kinetic jaffe
`);

const maskWhere = ({ terms, masks }: Field, wanted: (term: string, mask: number) => boolean) =>
  masks.reduce((all, mask, at) => (wanted(terms[at] ?? '', mask) ? all | mask : all), 0);

/** The words that say which test is meant. "Blood" is one in "Complete Blood Count". */
function keyWords(field: Field): number {
  const among = (terms: Set<string>) => maskOf(field.words, word => terms.has(word.term));
  const main = field.mainWords | among(QUALIFIERS);
  const phrases = maskWhere(field, (term, mask) => term[0] === '#' && (!main || (mask & main) > 0));
  return (main | phrases) & ~among(PRICED_BY);
}

/** Two names can share their initials, so those prove nothing. */
function isSaidBy(field: Field, terms: string[], alsoWanted = 0): boolean {
  const wanted = keyWords(field) | alsoWanted;
  const said = maskWhere(field, term => term[0] !== '^' && terms.includes(term));
  return wanted > 0 && (wanted & ~said) === 0;
}

const wordsOf = ({ words }: Field) => words.map(word => word.term);
const lettersOf = (text: string) => searchWords(text).join('');

/** How one test is recognised in print. `read` is the search's own reading of a text. */
export function namesOfTest(test: Nameable, read: (text: string) => Field) {
  const listed = { aliases: [], ...test, mrp: 0, turnaroundHours: null, active: true };
  const { names, fields } = toEntry(listed);
  const letters = lettersOf(test.name);
  const specimens = toWords(test.sampleType).map(word => word.term);
  const known = [...names.flatMap(name => name.terms), ...specimens, ...ADDED];

  function isMentionedIn(text: string) {
    const { terms, words } = read(text);
    const strange = words.map(word => word.term).filter(term => !known.includes(term));
    // "Platelet Count" is no test for antibodies to platelets.
    const antibodyIn = (name: Field) => maskOf(name.words, word => word.term === 'antibody');
    const said = terms.some(term => /^ig[gmae]$/.test(term)) ? [...terms, 'antibody'] : terms;
    return names.some(
      name =>
        isSaidBy(name, said, antibodyIn(name)) && !strange.some(it => name.rulesOut.includes(it))
    );
  }

  return {
    isMentionedIn,
    /** Whether the text is its name and no more: "Haemoglobin A1c" is not "Haemoglobin". */
    is: memoize(
      (text: string) =>
        lettersOf(text) === letters ||
        (text === test.code && !specimens.includes(text.toLowerCase())) ||
        (isMentionedIn(text) && isSaidBy(read(text), known))
    ),
    /** How many words the text and its nearest name do not share. */
    distanceTo: (text: string) =>
      Math.min(...names.map(name => xor(wordsOf(name), wordsOf(read(text))).length)),
    /** The albumin of a urine report is not the serum's. */
    isMeasuredIn: (specimen: string) =>
      BLOOD.test(specimen) ||
      !BLOOD.test(test.sampleType) ||
      test.sampleType.toLowerCase().includes(specimen),
    /** What its name says that it holds. */
    contents: fields.filter(it => it.role === 'content').map(it => it.text.replace(/[():]/g, ' ')),
  };
}

export type TestNames = ReturnType<typeof namesOfTest>;
