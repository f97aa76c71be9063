import { uniq } from 'es-toolkit/array/uniq';

import { nameKeyFor, nameKeys, nameMatches, prefixes, spellings } from '@/lib/name-search';
import { searchWords } from '@/lib/text';

import type { Sample } from './sample';

type Findable = Pick<Sample, 'code' | 'patientName'>;

const compact = (text: string) => searchWords(text).join('');

/** A code is found by its start, and by its end, which is what people read off a tube. */
function codeKeys(code: string): string[] {
  const letters = compact(code);
  return [...prefixes(letters), ...[...letters].map((_, from) => letters.slice(from))];
}

export const sampleKeys = ({ code, patientName }: Findable): string[] =>
  uniq([...nameKeys(spellings(patientName)), ...codeKeys(code)]);

/** What was typed may be a name or a code, so the query asks for either key. */
export const sampleKeysFor = (query: string): string[] => uniq([nameKeyFor(query), compact(query)]);

export function sampleMatches({ code, patientName }: Findable, query: string): boolean {
  const [letters, typed] = [compact(code), compact(query)];
  if (!typed) return false;
  return (
    letters.startsWith(typed) ||
    letters.endsWith(typed) ||
    nameMatches(spellings(patientName), query)
  );
}
