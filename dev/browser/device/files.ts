import { fetchFile } from '@/dev/local/fetch-file';
import type { Files } from '@/ports/device';

import { clearTemporary } from './temporary';

const segmentsOf = (path: string) => path.split('/').filter(Boolean);
const keyOf = (path: string) => `/${segmentsOf(path).map(encodeURIComponent).join('/')}`;

/** Files live in the Cache API, and are handed out as object URLs that last until a reload. */
export function createFiles(phoneName: string): Files {
  const open = () => caches.open(`files of ${phoneName}`);
  const uris = new Map<string, string>();

  function forget(key: string) {
    const uri = uris.get(key);
    if (uri) URL.revokeObjectURL(uri);
    uris.delete(key);
  }

  function uriOf(key: string, blob: Blob) {
    const uri = uris.get(key) ?? URL.createObjectURL(blob);
    uris.set(key, uri);
    return uri;
  }

  async function store(path: string, blob: Blob) {
    const key = keyOf(path);
    await (await open()).put(key, new Response(blob));
    // Not revoked: on a phone, whoever holds the old uri can go on using it.
    uris.delete(key);
    return uriOf(key, blob);
  }

  /** The keys of the file at this path, or of everything below the folder. */
  async function keysAt(path: string) {
    const prefix = segmentsOf(keyOf(path));
    const requests = await (await open()).keys();
    return requests
      .map(request => new URL(request.url).pathname)
      .filter(key => prefix.every((segment, index) => segmentsOf(key)[index] === segment));
  }

  return {
    read: async uri => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

    write: (path, bytes) => store(path, new Blob([new Uint8Array(bytes)])),

    async find(path) {
      const stored = await (await open()).match(keyOf(path));
      return stored ? uriOf(keyOf(path), await stored.blob()) : null;
    },

    download: async (url, path, watch) => store(path, await fetchFile(url, watch)),

    async list(folder) {
      const depth = segmentsOf(folder).length;
      const names = (await keysAt(folder)).flatMap(key => segmentsOf(key)[depth] ?? []);
      return [...new Set(names)].map(decodeURIComponent);
    },

    async remove(path) {
      const cache = await open();
      for (const key of await keysAt(path)) {
        await cache.delete(key);
        forget(key);
      }
    },

    clearTemporary,
  };
}
