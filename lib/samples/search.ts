import { unique } from '@/lib/lists';
import { nameKeyFor, nameKeys, nameMatches, prefixes, spellings } from '@/lib/name-search';
import type { Sample } from '@/lib/schemas/sample';
import { searchWords } from '@/lib/text';

type Findable = Pick<Sample, 'code' | 'patientName'>;

const compact = (text: string) => searchWords(text).join('');

/** A code is found by its start, and by its end, which is what people read off a tube. */
function codeKeys(code: string): string[] {
  const letters = compact(code);
  return [...prefixes(letters), ...[...letters].map((_, from) => letters.slice(from))];
}

export const sampleKeys = ({ code, patientName }: Findable): string[] =>
  unique([...nameKeys(spellings(patientName)), ...codeKeys(code)]);

/** What was typed may be a name or a code, so the query asks for either key. */
export const sampleKeysFor = (query: string): string[] =>
  unique([nameKeyFor(query), compact(query)]);

export function sampleMatches({ code, patientName }: Findable, query: string): boolean {
  const [letters, typed] = [compact(code), compact(query)];
  if (!typed) return false;
  return (
    letters.startsWith(typed) ||
    letters.endsWith(typed) ||
    nameMatches(spellings(patientName), query)
  );
}
