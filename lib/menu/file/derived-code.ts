import { normalizeCode } from '@/lib/codes';

const PLAIN_NAME = /^[A-Z0-9 ]{1,18}$/;
const STEM_LENGTH = 12;
const SUFFIX_LENGTH = 5;

/** FNV-1a. Stored codes depend on it, so it must never change. */
function fingerprint(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36).padStart(SUFFIX_LENGTH, '0').slice(-SUFFIX_LENGTH);
}

/**
 * A code made from the name alone, so that it survives a new order, price or letter case.
 * A short plain name is its own code. Any other ends in a fingerprint of the whole name, which
 * keeps "CD4+" apart from "CD4", and a long name's IgG apart from its IgM.
 */
export function deriveCode(name: string): string {
  const key = normalizeCode(name).replace(/ ?([^A-Z0-9 ]) ?/g, '$1');
  if (PLAIN_NAME.test(key)) return key.replace(/ /g, '-');
  const stem = key.slice(0, STEM_LENGTH).match(/[A-Z0-9]+/g) ?? ['TEST'];
  return [...stem, fingerprint(key).toUpperCase()].join('-');
}
