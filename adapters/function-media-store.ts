import { isEqual } from 'es-toolkit/predicate/isEqual';
import { Bytes } from 'firebase/firestore';
import pLimit from 'p-limit';

import { UPLOAD_PART_SECONDS } from '@/constants/http';
import { AppError, toAppError } from '@/lib/errors';
import { mediaCalls } from '@/lib/media/contract';
import { checkSize } from '@/lib/media/file-types';
import { linkTo, requestFor } from '@/lib/media/links';
import { INLINE_BYTES, partRange } from '@/lib/media/parts';
import type { MediaStore } from '@/ports/media-store';
import type { Session } from '@/services/session/session';

export interface MediaTransport {
  /** The media function's address. */
  url: string;
  fetch(
    url: string,
    request: {
      method: string;
      headers: Record<string, string>;
      body: Uint8Array<ArrayBuffer>;
      signal: AbortSignal;
    }
  ): Promise<{ ok: boolean; json(): Promise<unknown> }>;
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}

const PARTS_AT_ONCE = 3;

const toHex = (digest: ArrayBuffer) =>
  Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');

/** Resolves to whether the server now has the whole file. */
async function sendPart(
  transport: MediaTransport,
  link: string,
  body: Uint8Array<ArrayBuffer>,
  signal?: AbortSignal
) {
  const request = new AbortController();
  const abort = () => request.abort();
  const timeout = setTimeout(abort, UPLOAD_PART_SECONDS * 1000);
  signal?.addEventListener('abort', abort);
  const { url, headers: ticket } = requestFor(link);
  const headers = { ...ticket, 'Content-Type': 'application/octet-stream' };
  const response = await transport
    .fetch(url, { method: 'PUT', headers, body, signal: request.signal })
    .catch(() => Promise.reject(new AppError('offline')))
    .finally(() => {
      clearTimeout(timeout);
      signal?.removeEventListener('abort', abort);
    });
  // An answer that is not the function's own came from a gateway that could not reach it.
  if (!response.ok) throw await response.json().then(toAppError, () => new AppError('offline'));
  // A Wi-Fi sign-in page also answers OK, so only the function's own word counts.
  return isEqual(await response.json().catch(() => null), { stored: true });
}

/** The shipped MediaStore: files go to the media function in parts, and resume where they stopped. */
export const functionMediaStore =
  (transport: MediaTransport) =>
  ({ call }: Pick<Session, 'call'>): MediaStore => {
    /**
     * Uploads that have failed. Parts that share a slow link can all time out, so these go singly.
     * A small file then goes as a part too, which is given far longer than a call.
     */
    const struggling = new Set<string>();
    return {
      async put(path, bytes, mime, { onProgress, signal } = {}) {
        const size = bytes.length;
        checkSize({ size, mime });
        const sha256 = toHex(await transport.sha256(bytes as Uint8Array<ArrayBuffer>));
        const inline = size <= INLINE_BYTES && !struggling.has(path);
        const base64 = inline ? Bytes.fromUint8Array(bytes).toBase64() : null;
        const partOf = (part: number) => bytes.subarray(...partRange(size, part));

        // What the server had before this round. A round that adds nothing ends the upload.
        let confirmed = -1;
        while (!signal?.aborted) {
          const { missing, ticket } = await call(mediaCalls.upload, {
            path,
            size,
            sha256,
            mime,
            base64,
          }).catch(error => {
            if (inline) struggling.add(path);
            throw error;
          });
          let sent = missing.reduce((left, part) => left - partOf(part).length, size);
          onProgress?.(sent);
          if (missing.length === 0) return;
          if (sent <= confirmed) throw new AppError('offline');
          confirmed = sent;

          let isStored = false;
          const failures: AppError[] = [];
          const limit = pLimit(struggling.has(path) ? 1 : PARTS_AT_ONCE);
          const send = async (part: number) => {
            if (failures.length > 0 || signal?.aborted) return;
            isStored = await sendPart(
              transport,
              linkTo(transport.url, path, ticket, part),
              new Uint8Array(partOf(part)),
              signal
            );
            sent += partOf(part).length;
            onProgress?.(sent);
          };
          await Promise.all(
            missing.map(part =>
              limit(() => send(part).catch(error => failures.push(toAppError(error))))
            )
          );
          if (isStored) return;
          if (failures.length > 0) struggling.add(path);
          // A slow upload can outlast its ticket, and the next round gets a new one.
          const failure = failures.find(({ kind }) => kind !== 'forbidden');
          if (failure) throw failure;
        }
        throw new AppError('offline', 'The upload was stopped.');
      },

      getUrl: async path =>
        linkTo(transport.url, path, (await call(mediaCalls.link, { path })).ticket),
      remove: path => call(mediaCalls.remove, { path }),
    };
  };
