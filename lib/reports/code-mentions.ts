import { uniq } from 'es-toolkit/array/uniq';

import { normalizeCode } from '@/lib/codes';
import { MAX_CODE_LENGTH } from '@/lib/samples/sample';

/** The ways to read one run of text as a sample code, longest first. */
export type Mention = string[];

const RUN = /[A-Z0-9]+(?:[-/._][A-Z0-9]+)*/g;
const LONGEST_RUN = 200;

/** A code can end at a word ("LV-12-FINAL") or a file name's separator, but not inside "LV-12-3". */
const canCut = (separator = '', beyond = '') =>
  /^[._]?$/.test(separator) || /^[A-Z]{2,}$/.test(beyond);

function readings(run: string): Mention {
  // Even positions hold the pieces, odd ones the separators between them.
  const parts = run.split(/([-/._])/);
  const found: string[] = [];
  for (let first = 0; first < parts.length; first += 2) {
    if (!canCut(parts[first - 1], parts[first - 2])) continue;
    for (let last = first; last < parts.length; last += 2) {
      const code = parts.slice(first, last + 1).join('');
      if (code.length > MAX_CODE_LENGTH) break;
      if (/\d/.test(code) && canCut(parts[last + 1], parts[last + 2])) found.push(code);
    }
  }
  return found.sort((a, b) => b.length - a.length);
}

const isMeasurement = (run: string) => /^\d+\.\d+(-[\d.]+)?$|^\d+-\d+\.\d+$/.test(run);

/** A code's first letters can stand apart from the rest, as in "ES 000001". */
const LETTERS_BEFORE = /(?<![A-Z0-9])[A-Z][A-Z/._-]{0,7} $/;

/**
 * Everything in some text or a file name that could be a whole sample code, from the left. A bare
 * number of fewer digits than `fewestDigits` is taken for a result.
 */
export function codeMentions(text: string, fewestDigits = 5): Mention[] {
  const plausible = (code: string) =>
    /[A-Z]/.test(code) || code.replace(/\D/g, '').length >= fewestDigits;
  const clean = normalizeCode(text);
  const spaced = (run: string, at: number) => {
    const letters =
      /^\d.{2}/.test(run) && LETTERS_BEFORE.exec(clean.slice(Math.max(0, at - 10), at));
    return letters ? readings(run).map(code => letters[0] + code) : [];
  };
  return [...clean.matchAll(RUN)]
    .filter(([run]) => run.length <= LONGEST_RUN && /\d/.test(run) && !isMeasurement(run))
    .map(({ 0: run, index }) => [...spaced(run, index), ...readings(run)].filter(plausible))
    .filter(mention => mention.length > 0);
}

/** The registered codes among the mentions. One inside a longer registered code does not count. */
export function registeredCodes(mentions: Mention[], registered: Set<string>): string[] {
  return uniq(
    mentions.flatMap(mention => {
      const codes = mention.filter(code => registered.has(code));
      const pieces = (code: string) => `-${code.replace(/[/._ ]/g, '-')}-`;
      return codes.filter(
        code => !codes.some(other => other !== code && pieces(other).includes(pieces(code)))
      );
    })
  );
}
