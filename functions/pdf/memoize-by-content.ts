import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

/** Does slow work on a file once. Files are told apart by content, and the latest few are kept. */
export function memoizeByContent<T extends object>(work: (bytes: Uint8Array) => Promise<T>) {
  const results = new LRUCache<string, T, Uint8Array>({
    max: 4,
    fetchMethod: (_key, _stale, { context }) => work(context),
    // Work that is pushed out before it ends must still answer whoever asked for it.
    ignoreFetchAbort: true,
  });
  return (bytes: Uint8Array) => results.forceFetch(hash('sha256', bytes), { context: bytes });
}
