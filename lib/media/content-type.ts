import { unzipSync } from 'fflate';

const SIGNATURES = [
  ['jpg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['zip', /^PK\x03\x04/],
  ['compound', /^\xd0\xcf\x11\xe0/],
  ['program', /^(MZ[^]*\0|\x7fELF|#!\/)/],
  ['pdf', /%PDF-/],
  ['markup', /^(\xef\xbb\xbf)?\s*<[!?a-z]/i],
  // Excel's "Unicode text" is UTF-16. Text in any other encoding has no control characters.
  ['csv', /^(\xff\xfe|\xfe\xff|[^\0-\x08\x0e-\x19]+$)/],
] as const;

export type ContentType =
  Exclude<(typeof SIGNATURES)[number][0], 'compound'> | 'doc' | 'docx' | 'xls' | 'xlsx' | 'locked';

const latin1 = (bytes: Uint8Array) => String.fromCharCode(...bytes);

const HEAD_LENGTH = 1024;
const signatureIn = (head: string) =>
  SIGNATURES.find(([, signature]) => signature.test(head))?.[0] ?? null;

/** What a file's first bytes say that it is, even if the rest is damaged. */
export const signatureOf = (bytes: Uint8Array) =>
  signatureIn(latin1(bytes.subarray(0, HEAD_LENGTH)));

/** JSON or RTF, or the early NUL of a binary file. */
const UNSIGNED_FORMAT = /^\s*(?:\[\s*)?\{|^[^]{0,15}\0/;

/** Whether decoded text is really another format, such as a web page saved as ".xls". */
export function isOtherFormat(text: string): boolean {
  const head = text.slice(0, HEAD_LENGTH);
  return (signatureIn(head) ?? 'csv') !== 'csv' || UNSIGNED_FORMAT.test(head);
}

/** Reads the archive's list of names, and unpacks nothing. */
function typeOfZip(bytes: Uint8Array): ContentType | null {
  const names: string[] = [];
  try {
    unzipSync(bytes, {
      filter({ name }) {
        names.push(name);
        return false;
      },
    });
  } catch {
    return null;
  }
  if (names.some(name => /^word\/document\d*\.xml$/.test(name))) return 'docx';
  return names.includes('xl/workbook.xml') ? 'xlsx' : 'zip';
}

const STREAM_TYPES = new Map<string, ContentType>([
  ['WordDocument', 'doc'],
  ['Workbook', 'xls'],
  ['Book', 'xls'],
  ['EncryptedPackage', 'locked'],
]);
const ENTRY = { size: 128, nameLength: 64, kind: 66 };
const STREAM = 2;

/** Office's old container lists its streams in aligned entries, each opening with a UTF-16 name. */
function typeOfCompound(bytes: Uint8Array): ContentType | null {
  for (let at = 0; at < bytes.length; at += ENTRY.size) {
    if (bytes[at + ENTRY.kind] !== STREAM) continue;
    const name = latin1(bytes.subarray(at, at + (bytes[at + ENTRY.nameLength] ?? 0)));
    const type = STREAM_TYPES.get(name.replaceAll('\0', ''));
    if (type) return type;
  }
  return null;
}

/** What a file really is, or null if it is nothing that the app knows. */
export function contentType(bytes: Uint8Array): ContentType | null {
  const type = signatureOf(bytes);
  if (type === 'zip') return typeOfZip(bytes);
  return type === 'compound' ? typeOfCompound(bytes) : type;
}
