import { randomFillSync } from 'node:crypto';

import { blobs } from '@/functions/media/blob-store';
import { requestFor } from '@/lib/media/links';
import { parseMediaPath } from '@/lib/media/paths';

export const KB = 1024;
export const MB = 1024 * KB;

/** A PDF by its first bytes, and noise after them. */
export function pdfOfSize(size) {
  const bytes = randomFillSync(new Uint8Array(size));
  bytes.set(Buffer.from('%PDF-1.7\n'));
  return bytes;
}

export const chunksOf = path => blobs.storedParts(parseMediaPath(path).fileId);

export const kindOf = work =>
  work.then(
    () => 'done',
    error => error.kind
  );

export function fetchLink(link, request = {}) {
  const { url, headers } = requestFor(link);
  return fetch(url, { ...request, headers: { ...request.headers, ...headers } });
}
