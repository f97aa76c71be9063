import { fromHex } from '@exodus/bytes/hex.js';
import { memoize } from 'es-toolkit/function/memoize';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

/** A message's separators, each under the letter that stands for it in an escape. */
export type Marks = Record<'F' | 'S' | 'R' | 'E' | 'T', string>;

/** From a header segment. A message that leaves out its last marks does not use them. */
export function marksOf(header: string): Marks {
  const F = header.charAt(3);
  const [S = '^', R = '\0', E = '\0', T = '\0'] = header.slice(4, 8).split(F)[0] ?? '';
  return { F, S, R, E, T };
}

export const USUAL_MARKS = marksOf('MSH|^~\\&');

/** `decode` turns the bytes of a hexadecimal escape into text. An unknown escape stays as it is. */
export function createUnescape(marks: Marks, decode: (bytes: Uint8Array) => string) {
  const mark = escapeRegExp(marks.E);
  const codes = '[FSRETPHN]|X(?:[\\dA-Fa-f]{2}){1,500}|\\.[a-z]{2} ?[+-]?\\d{0,3}';
  const escapes = new RegExp(`${mark}(?:${codes})${mark}`, 'g');
  const plain: Record<string, string> = { ...marks, P: '#', H: '', N: '' };
  const meaning = memoize((escape: string) => {
    const code = escape.slice(1, -1);
    return plain[code] ?? (code.startsWith('X') ? decode(fromHex(code.slice(1))) : '\n');
  });
  return (text: string) => (text.includes(marks.E) ? text.replace(escapes, meaning) : text);
}

const inHex = (character: string) =>
  `X${character.charCodeAt(0).toString(16).padStart(2, '0').toUpperCase()}`;

/** Makes text safe in a field: it can end no field, segment or frame, nor be HL7's null, `""`. */
export function escapeText(text: string, marks = USUAL_MARKS): string {
  const letters = new Map(Object.entries(marks).map(([letter, mark]) => [mark, letter]));
  return [...text]
    .map(character => {
      const code =
        letters.get(character) ?? ((character < ' ' || text === '""') && inHex(character));
      if (!code) return character;
      return marks.E === '\0' ? ' ' : marks.E + code + marks.E;
    })
    .join('');
}
