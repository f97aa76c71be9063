import { fromBase64any } from '@exodus/bytes/base64.js';
import { fromHex } from '@exodus/bytes/hex.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { uniq } from 'es-toolkit/array/uniq';

import { signatureOf } from '@/lib/media/content-type';

import type { LabUpdate } from '../update';

/** "%PDF-" in base64 or in hexadecimal. */
export const opensPdf = (text: string) =>
  /^(data:[\w/.+-]+;base64,)?(JVBERi|255044462[Dd])/.test(text.slice(0, 200).replace(/\s/g, ''));

export const isLink = (text: string) => /^([a-z]{2,8}:\/\/|[a-z]:\\|\\\\)|\.pdf$/i.test(text);

/** Stands for a report that a message only points to, by whatever kind of address. */
export const A_LINK = 'link://';

/** Some systems pad a file after its last line. */
const TAIL_LENGTH = 8192;
const MAX_PIECES = 500_000;

function decode(text: string): Uint8Array | null {
  try {
    if (text.startsWith('25504446')) return fromHex(text);
    const padding = text.indexOf('=');
    if (padding < 0 || padding >= text.length - 2) return fromBase64any(text);
    // Pieces that were encoded one by one have padding between them.
    const pieces = text.split(/=+/, MAX_PIECES);
    return latin1fromString(pieces.map(piece => latin1toString(fromBase64any(piece))).join(''));
  } catch {
    return null;
  }
}

/** The PDF, or what is wrong with it. */
function readPdf(text: string): Uint8Array | string {
  if (!text) return 'Its PDF is empty.';
  if (text.length < 4096 && isLink(text)) {
    return 'It has a link in place of the PDF. Vialine never follows a link.';
  }
  const bytes = decode(text.replace(/^data:[\w/.+-]{0,80};base64,/, ''));
  if (!bytes) return 'Its PDF is not valid base64.';
  if (signatureOf(bytes) !== 'pdf') return 'Its report is not a PDF.';
  const isWhole = latin1toString(bytes.subarray(-TAIL_LENGTH)).includes('%%EOF');
  return isWhole ? bytes : 'Its PDF is cut off.';
}

/** A report that a message repeats under each of its tests counts once. */
export function readPdfs(documents: string[]): Pick<LabUpdate, 'pdfs' | 'pdfProblems'> {
  const read = uniq(uniq(documents).map(text => text.replace(/\s+/g, ''))).map(readPdf);
  return {
    pdfs: read.filter(it => typeof it !== 'string'),
    pdfProblems: uniq(read.filter(it => typeof it === 'string')),
  };
}
