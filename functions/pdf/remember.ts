import { createHash } from 'node:crypto';

const KEPT = 4;

/** Does slow work on a file once. Files are told apart by content, and the latest few are kept. */
export function rememberByContent<T>(work: (bytes: Uint8Array) => Promise<T>) {
  const results = new Map<string, Promise<T>>();
  return (bytes: Uint8Array): Promise<T> => {
    const key = createHash('sha256').update(bytes).digest('base64');
    const result = results.get(key) ?? work(bytes);
    results.delete(key);
    results.set(key, result);
    for (const stale of [...results.keys()].slice(0, -KEPT)) results.delete(stale);
    result.catch(() => results.delete(key));
    return result;
  };
}
