import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

/** Windows saves "Unicode" as UTF-16. In every other encoding, a message's marks are plain ASCII. */
export const withoutUtf16 = (bytes: Uint8Array): Uint8Array =>
  getBOMEncoding(bytes)?.startsWith('utf-16')
    ? utf8fromStringLoose(legacyHookDecode(bytes))
    : bytes;

/** Systems often declare the wrong encoding, and other text is almost never valid UTF-8 by chance. */
export function decodeText(bytes: Uint8Array, otherwise = () => 'windows-1252'): string {
  try {
    return utf8toString(bytes);
  } catch {
    return legacyHookDecode(bytes, otherwise());
  }
}

/** One line of at most `max` characters. */
export function shortened(text: string, max: number): string {
  const line = text
    .slice(0, 10 * max)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return line.length > max ? `${line.slice(0, max - 1)}…` : line;
}
