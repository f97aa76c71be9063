import { debounce } from 'es-toolkit/function/debounce';
import { useEffect, useState } from 'react';

import { createSignal } from '@/lib/signal';

/** Long enough that typing does not start a query a key. */
const PAUSE = 250;

function createSearchText(pause: number, onQuery: (query: string) => void) {
  const text = createSignal('');
  const settle = debounce(() => onQuery(text.get().trim()), pause);

  /** For text that comes whole, such as a scanned code, or none. */
  function set(next: string) {
    text.set(next);
    settle.cancel();
    onQuery(next.trim());
  }

  function type(next: string) {
    if (!next.trim()) return set(next);
    text.set(next);
    settle();
  }

  return { text, set, type, stop: settle.cancel };
}

export type SearchText = ReturnType<typeof createSearchText>;

/**
 * The query that a screen lists, and the text for its `SearchBox`. A key draws only the box again.
 * The screen hears once the typing pauses, or at once when the box is emptied.
 */
export function useSearchText(pause = PAUSE): [query: string, search: SearchText] {
  const [query, setQuery] = useState('');
  const [search] = useState(() => createSearchText(pause, setQuery));
  useEffect(() => search.stop, [search]);
  return [query, search];
}
