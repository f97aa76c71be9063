import type { Word } from './words';

/** The kinds of word that tell a family's tests apart, and what joins two of them in one test. */
const FAMILIES: [member: RegExp, joiner: RegExp][] = [
  [/^\d\d?$/, /[+&/]|\band\b/i],
  [/^ig[agme]$/, /[+&/,]|\band\b|^ $/i],
  [/^[a-z]{1,2}\d+$/, /[+&/,]|\band\b/i],
  // A stroke between letters makes an abbreviation, such as C/S.
  [/^[a-z]$/, /[+&]|\band\b/i],
];

/** "HSV 1 and HSV 2" has two words between its members. */
const MOST_APART = 3;
const NONE: number[] = [];

/** A mask for each two members that a name combines: "1+2", "IgG & IgM", "A and B". */
export function combinedMembers(words: Word[], text: string): number[] {
  const pairs = words.flatMap((word, at) => {
    const [member, joiner] = FAMILIES.find(([kind]) => kind.test(word.term)) ?? [];
    if (!member || !joiner) return NONE;
    const other = words.slice(at + 1, at + 1 + MOST_APART).find(it => member.test(it.term));
    if (!other || other.term === word.term) return NONE;
    const joined = joiner.test(text.slice(word.end, other.start));
    return joined ? (1 << at) | (1 << words.indexOf(other)) : NONE;
  });
  return pairs.length > 0 ? pairs : NONE;
}
