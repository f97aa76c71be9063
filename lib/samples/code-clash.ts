import { searchWords } from '@/lib/text';

import type { Registration, Sample } from './sample';

export const differ = (one: string, other: string) =>
  searchWords(one).join('') !== searchWords(other).join('');

/** Why an entry is not the sample that holds its code, or null if it is that sample again. */
export function codeClash(holder: Sample, entry: Registration): string | null {
  const taken = `${entry.code} is already registered for ${holder.patientName}`;
  if (holder.code !== entry.code) return `${taken}, whose sample is now ${holder.code}.`;
  if (differ(holder.patientName, entry.patientName)) return `${taken}.`;
  if (holder.clientAccountId !== entry.clientAccountId) return `${taken}, in another account.`;
  const { hospitalNumber } = holder;
  return hospitalNumber && differ(hospitalNumber, entry.hospitalNumber ?? hospitalNumber)
    ? `${taken}, with the hospital number ${hospitalNumber}.`
    : null;
}
