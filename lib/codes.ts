/** Sample and test codes ignore letter case, outer spaces and the kind of dash that was typed. */
export const normalizeCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();

/** A code as a Firestore document id, which cannot hold "/" or look like "." or "__x__". */
export const codeKey = (code: string): string =>
  encodeURIComponent(normalizeCode(code)).replace(/\./g, '%2E').replace(/^_/, '%5F');

/** Direction marks, zero-width spaces and control characters, which come along with pasted text. */
const INVISIBLE = /\p{Cf}|(?!\s)\p{Cc}/gu;
/** A scanner may put the kind of barcode first, as in "]C1", and Code 39 stands between asterisks. */
const SCANNER_MARKS = /\][A-Z][0-9A-Z]|\*/gi;

/**
 * A sample code as it is stored, from what was typed, pasted or scanned. Test codes do not go
 * through this: they may hold any character, and their keys depend on it.
 */
export const cleanSampleCode = (entered: string): string =>
  normalizeCode(entered.replace(INVISIBLE, ''))
    .replace(/^\][A-Z][0-9A-Z] ?/, '')
    .replace(/^\* ?(.*?) ?\*$/, '$1')
    .replace(/^([A-Z]+) ?([-/]) ?/, '$1$2');

/** Letters alone cannot be a code, so they stay with the number after them: "ES 000001". */
const CODE_IN_LINE = /(?:[A-Z][A-Z/._-]*(?: [-/] ?| )(?=\d))?\S+/g;

/** The sample codes in a pasted list, or in what a keyboard-type scanner typed. */
export const splitSampleCodes = (list: string): string[] =>
  list
    .replace(INVISIBLE, '')
    .replace(SCANNER_MARKS, '\n')
    .split(/[\t\n\r,;]/)
    .flatMap(line => normalizeCode(line).match(CODE_IN_LINE) ?? [])
    .map(cleanSampleCode);

/** What codes share if they differ only in separators or leading zeros. It never identifies one. */
export const looseCode = (code: string): string =>
  code.replace(/[^A-Z0-9]/g, '').replace(/(^|[A-Z])0+(?=\d)/g, '$1');

/** The loose codes that a scan may stand for: also without a pasted heading, or Codabar's end letters. */
export const looseReadings = (scanned: string): string[] =>
  [scanned, scanned.replace(/^\S+ /, ''), scanned.replace(/^[A-D](\d+)[A-D]$/, '$1')]
    .map(looseCode)
    .filter(code => /\d/.test(code));
