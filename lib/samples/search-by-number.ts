import { range } from 'es-toolkit/math/range';

import { byKeys, NOTHING, oncePerSample, type Findable, type Probe } from './search-probe';
import { compact, hasDigit, wordsOf } from './search-words';

/** Fewer characters than this are found only at either end of a code. */
const SHORTEST_PIECE = 3;
const LONGEST_PIECE = 6;
const LONGEST_ENDING = 12;
const MOBILE_ENDING = 4;
const MOBILE_DIGITS = 10;

const endings = (text: string, shortest: number, longest: number) =>
  range(shortest, longest + 1).map(length => text.slice(-length));

/** The code and the hospital number, as words. */
const labels = oncePerSample(({ code, hospitalNumber }) =>
  [code, hospitalNumber].map(wordsOf).filter(words => words.length > 0)
);
const codeOf = oncePerSample(sample => compact(sample.code));

const endingKey = (ending: string) => `#${ending}`;
const mobileKey = (ending: string) => `@${ending}`;
const pieceKey = (piece: string) => `*${piece}`;
const zerolessKey = (words: string[]) => `0:${words.join('').replace(/0/g, '')}`;

const endingKeys = oncePerSample(sample => [
  ...labels(sample)
    .map(words => words.join(''))
    .flatMap(label => [label, ...endings(label, SHORTEST_PIECE, LONGEST_ENDING).filter(hasDigit)])
    .map(endingKey),
  ...endings(compact(sample.patientMobile), MOBILE_ENDING, MOBILE_DIGITS)
    .filter(hasDigit)
    .map(mobileKey),
]);

function pieces(code: string): string[] {
  const inside = range(SHORTEST_PIECE, LONGEST_PIECE + 1).flatMap(length =>
    range(code.length).map(from => code.slice(from, from + length))
  );
  return [...range(1, SHORTEST_PIECE).map(length => code.slice(0, length)), ...inside];
}

export const numberKeys = (sample: Findable): string[] => [
  ...endingKeys(sample),
  ...pieces(codeOf(sample)).map(pieceKey),
  ...labels(sample).map(zerolessKey),
];

/** A code, hospital number or mobile: all of it, or its end, which is what people read out. */
export function wholeNumber(typed: string[]): Probe {
  const text = typed.join('');
  // A whole mobile may come with a country code or a trunk zero.
  const mobile = text.length < MOBILE_DIGITS ? text : text.replace(/^0/, '').slice(-MOBILE_DIGITS);
  return byKeys([endingKey(text), ...(/^\d+$/.test(text) ? [mobileKey(mobile)] : [])], endingKeys);
}

export function partOfCode(typed: string[]): Probe {
  const text = typed.join('');
  if (!/^[a-z\d]+$/.test(text)) return NOTHING;
  const holds = (code: string) =>
    text.length < SHORTEST_PIECE
      ? code.startsWith(text) || code.endsWith(text)
      : code.includes(text);
  return { keys: [pieceKey(text.slice(-LONGEST_PIECE))], fits: it => holds(codeOf(it)) };
}

const unpadded = (words: string[]) =>
  words.map(word => word.replace(/(^|\D)0+(?=\d)/g, '$1')).join('');

const hasOneMoreZero = (longer: string, shorter: string) =>
  range(shorter.length + 1).some(at => longer === `${shorter.slice(0, at)}0${shorter.slice(at)}`);

/** A code or hospital number with other padding, or with one zero more or less. */
export function similarNumber(typed: string[]): Probe {
  const text = typed.join('');
  if (!hasDigit(text)) return NOTHING;
  const isSimilar = (label: string[]) =>
    unpadded(label) === unpadded(typed) ||
    hasOneMoreZero(label.join(''), text) ||
    hasOneMoreZero(text, label.join(''));
  return { keys: [zerolessKey(typed)], fits: sample => labels(sample).some(isSimilar) };
}
