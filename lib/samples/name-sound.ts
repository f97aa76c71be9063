/** Names whose usual spellings no general rule joins. */
const KNOWN: [RegExp, string][] = [
  [/^(md|mohd|m[ou]h[ao]m+[aeu]d)$/, 'mohamad'],
  [/^kr$/, 'kumar'],
  [/^pd$/, 'prasad'],
  [/^aha?m+[ae]d$/, 'ahmad'],
  [/^s(a?y+|aiy)[aei]d$/, 'sayed'],
  [/^ch(au|ou|ow)dh?[au]?r[iy]$/, 'chaudhari'],
  [/^ag+a?ra?[vw]al$/, 'agarwal'],
  [/^y(u|ou|oo)s+[ue](f|ph)$/, 'yusuf'],
  [/^fath?[ie]mah?$/, 'fatima'],
  [/^a+(ye|y|i|yi)shah?$/, 'aisha'],
  [/^(i|ai|ay)y[ae]r$/, 'iyer'],
  [/^nay+ar$/, 'nair'],
];

/** In order. Vowels stay, since they are all that parts Amit from Amita, or Patel from Patil. */
const RULES: [RegExp, string][] = [
  [/nder$/, 'ndra'],
  [/w$/, 'v'],
  [/x/g, 'ks'],
  [/ph/g, 'f'],
  [/qu(?=[ie])|q|c(?![chiey])/g, 'k'],
  [/z$/, 's'],
  [/z/g, 'j'],
  [/([bcdgjkst])h+/g, '$1'],
  [/([aeiou])h$/, '$1'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/ou|[ao]w(?![aeiou])/g, 'au'],
  [/[bw]/g, 'v'],
  [/y/g, 'i'],
  [/ei/g, 'ai'],
  [/e(?=[rh][^aeiou])/g, 'a'],
  [/([a-z])\1+/g, '$1'],
  // The a that is hardly spoken, as in Mamata.
  [/([aeiou][^aeiou]+)a(?=[^aeiou]a$)/, '$1'],
];

// India's scripts share one layout in Unicode, so a letter has the same place in each block.
const INDIC = /[\u0900-\u0d7f]/g;
const NUKTA = 0x3c;
/** Long i and u as short, the two nasal marks as one, and the three letters for s as one. */
const INDIC_ALIKE: Record<number, number> = {
  0x01: 0x02,
  0x08: 0x07,
  0x0a: 0x09,
  0x36: 0x38,
  0x37: 0x38,
  0x40: 0x3f,
  0x42: 0x41,
};

function indicSound(letter: string): string {
  const code = letter.charCodeAt(0);
  const place = code % 0x80;
  return place === NUKTA ? '' : String.fromCharCode(code - place + (INDIC_ALIKE[place] ?? place));
}

/** What the usual spellings of a search word have in common: lakshmi and laxmi give the same. */
export const wordSound = (word: string): string =>
  [...KNOWN, ...RULES].reduce(
    (text, [pattern, sound]) => text.replace(pattern, sound),
    word.replace(INDIC, indicSound)
  );
