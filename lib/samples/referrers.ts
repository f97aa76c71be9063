import { dropWhile } from 'es-toolkit/array/dropWhile';
import { partition } from 'es-toolkit/array/partition';

import { compact, DOCTOR_TITLES, isInitial, wordsOf } from './search-words';

type Name = string | null | undefined;

/** "Dr. S. Bhat" is "bhat s". Without the initial it may be another doctor, and stays apart. */
function doctorKey(name: Name): string | null {
  const bare = dropWhile(wordsOf(name), word => DOCTOR_TITLES.includes(word));
  const [initials, words] = partition(bare, isInitial);
  return [...initials, ...words].join('') || null;
}

/** "Ward 4-B" is "4b". */
const wardKey = (name: Name): string | null => compact(name).replace(/^ward(?=.)/, '') || null;

/** Who in an account sent a sample: the field as it was typed, and the stored field for its key. */
export const REFERRERS = {
  doctor: { field: 'referringDoctor', keyField: 'doctorKey', keyOf: doctorKey },
  ward: { field: 'ward', keyField: 'wardKey', keyOf: wardKey },
} as const;

export type ReferrerKind = keyof typeof REFERRERS;

/** One key for a doctor, a ward or both, so that one index serves all three. */
export function referrerKey(doctor: Name, ward: Name): string | null {
  const keys = [doctorKey(doctor), wardKey(ward)];
  return keys.some(Boolean) ? keys.join('|') : null;
}
