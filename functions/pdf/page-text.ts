import { type Engine, readBox } from './engine';
import { type Box, overlap } from './geometry';

/** PDFium joins a word that wraps at a hyphen, and leaves this mark in the hyphen's place. */
export const WRAPPED_HYPHEN = '\u0002';
/** Some fonts call their hyphen a soft one. */
export const HYPHENS = new RegExp(`[${WRAPPED_HYPHEN}\u00ad]`, 'g');
const WORD_AND_SPACE = new RegExp(`([^\\s${WRAPPED_HYPHEN}]+${WRAPPED_HYPHEN}?)(\\s*)`, 'g');

export interface Word {
  text: string;
  space: string;
  /** Clockwise, in radians. */
  angle: number;
  /** The boxes of its first and last letters. */
  first: Box;
  last: Box;
}

/** The part of a page that a reader is shown, in the page's own coordinates. */
export const visibleBox = (engine: Engine, page: number): Box =>
  readBox(engine, out => engine.FPDF_GetPageBoundingBox(page, out));

/**
 * The text drawn on a page. Pieces that touch are one word in whatever order they were drawn, as
 * when a template prints "LV-" and the number is filled in afterwards.
 */
export function textOf(words: Word[]): string {
  const next = continuations(words);
  const tails = new Set(next.values());
  const whole = (word: Word): string => {
    const tail = next.get(word);
    return word.text + (tail ? whole(tail) : word.space);
  };
  return words
    .map(word => (tails.has(word) ? ' ' : whole(word)))
    .join('')
    .replace(HYPHENS, '-')
    .replaceAll('\r', '')
    .trim();
}

/** The words that a reader sees on a page, in the order that PDFium gives them. */
export function wordsOn(engine: Engine, page: number): Word[] {
  const visible = visibleBox(engine, page);
  const { FPDFText_GetUnicode, FPDFText_GetCharAngle, FPDFText_GetLooseCharBox } = engine.direct;
  const letters = engine.FPDFText_LoadPage(page);
  const boxAt = (at: number) => readBox(engine, out => FPDFText_GetLooseCharBox(letters, at, out));
  let all = '';
  for (let at = 0, count = engine.FPDFText_CountChars(letters); at < count; at++) {
    all += String.fromCharCode(FPDFText_GetUnicode(letters, at));
  }
  const words = [...`${all}\n`.matchAll(WORD_AND_SPACE)].map(
    ({ 1: text = '', 2: space = '', index }) => ({
      text,
      space,
      angle: FPDFText_GetCharAngle(letters, index),
      first: boxAt(index),
      last: boxAt(index + text.length - 1),
    })
  );
  engine.FPDFText_ClosePage(letters);
  return words.filter(word => overlap(word.first, visible));
}

/** For each word that has one, the word that starts where it ends. */
function continuations(words: Word[]): Map<Word, Word> {
  const upright = words.filter(word => word.angle === 0);
  const startingAt: Record<number, Word[]> = {};
  for (const word of upright) (startingAt[Math.round(word.first.x)] ??= []).push(word);
  const next = new Map<Word, Word>();
  for (const word of upright) {
    const { first, last } = word;
    const end = last.x + last.width;
    const touches = ({ first: { x, y } }: Word) =>
      x > first.x && Math.abs(x - end) < last.height / 10 && Math.abs(y - last.y) < last.height / 5;
    const near = (step: number) => startingAt[Math.round(end) + step]?.find(touches);
    const tail = near(-1) ?? near(0) ?? near(1);
    if (tail) next.set(word, tail);
  }
  return next;
}
