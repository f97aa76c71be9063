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
