import { latin1toString } from '@exodus/bytes/single-byte.js';

import { AFTER_HEADER, firstHeader } from './hl7/segments';
import { MAX_MESSAGES } from './reading/statement';
import { withoutUtf16 } from './reading/text';

/** The start of a message, or of a batch's header or trailer. Files that were joined keep their marks. */
const BOUNDARY = new RegExp(
  `(?:(?:MSH|[FB]HS)(?=${AFTER_HEADER})|[FB]TS(?![\\w+/=]))` +
    '(?<=(?:^|[\\r\\n\\v])(?<lead>[ \\t\\xef\\xbb\\xbf]{0,16})...)',
  'g'
);

/**
 * The single messages of an HL7 batch, byte for byte. Anything else comes back as one, and so does
 * a batch that is empty or past the limit, which the reader then sets aside.
 */
export function splitMessages(bytes: Uint8Array): Uint8Array[] {
  const plain = withoutUtf16(bytes);
  const opening = firstHeader(plain);
  if (!opening) return [bytes];
  const text = latin1toString(plain);

  const messages: Uint8Array[] = [];
  let start: number | null = null;
  for (const match of text.matchAll(BOUNDARY)) {
    const end = match.index - (match.groups?.lead?.length ?? 0);
    if (start !== null) messages.push(plain.subarray(start, end));
    if (messages.length > MAX_MESSAGES) break;
    start = match[0] === 'MSH' ? match.index : null;
  }
  if (start !== null) messages.push(plain.subarray(start));
  const isBatch = messages.length > (opening.startsWith('MSH') ? 1 : 0);
  return isBatch && messages.length <= MAX_MESSAGES ? messages : [bytes];
}
