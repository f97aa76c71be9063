import { unzipSync } from 'fflate';

/** The first that fits decides. Those after `csv` are short enough for a text to begin with. */
const SIGNATURES = [
  ['jpg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['zip', /^PK\x03\x04/],
  ['compound', /^\xd0\xcf\x11\xe0/],
  ['archive', /^(Rar!\x1a\x07|7z\xbc\xaf|\x1f\x8b|[^]{256}\0ustar)/],
  ['program', /^(MZ[^]*\0|\x7fELF|#!\/)/],
  // A cell can hold a PDF's first word too, but then no PDF object follows it.
  ['pdf', /^(\xef\xbb\xbf)?\s*%PDF-(?![ -~]*[,;\t])|%PDF-\d\.\d[^]*\d\s+\d+\s+obj\b/],
  ['markup', /^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)?[\s\0]*(<\0?[!?a-z]|MIME-Version:)/i],
  ['rtf', /^\{\\rtf/],
  // Excel's "Unicode text" is UTF-16. Text in any other encoding has no control characters.
  ['csv', /^(\xff\xfe|\xfe\xff|[^\0-\x08\x0e-\x19]+$)/],
  ['picture', /^(GIF8|BM|II\*\0|MM\0\*|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif|avif))/],
  ['recording', /^(ID3|OggS|RIFF|#!AMR|\x1aE\xdf\xa3|[^]{4}ftyp)/],
] as const;

/** What a ZIP file is, by the first of these that it holds. */
const ZIP_ENTRIES = [
  ['binaryWorkbook', /^xl\/workbook\.bin$/],
  // Under the ending of a file without macros, Office would refuse to open it.
  ['macros', /^(xl|word)\/vbaProject\.bin$/],
  ['docx', /^word\/document\d*\.xml$/],
  ['xlsx', /^xl\/workbook\.xml$/],
  ['slides', /^ppt\/presentation\.xml$/],
  ['openDocument', /^META-INF\/manifest\.xml$/],
  ['iWork', /^Index\/Document\.iwa$/],
  ['program', /^AndroidManifest\.xml$/],
] as const;

const STREAMS = [
  ['doc', /^WordDocument$/],
  ['xls', /^(Workbook|Book)$/],
  ['slides', /^PowerPoint Document$/],
  ['email', /^__properties_version/],
  ['locked', /^EncryptedPackage$/],
] as const;

export type ContentType = Exclude<
  (typeof SIGNATURES | typeof ZIP_ENTRIES | typeof STREAMS)[number][0],
  'compound'
>;

const latin1 = (bytes: Uint8Array) => String.fromCharCode(...bytes);

/** A PDF may start anywhere in its first 1,024 bytes, and its first object comes just after. */
const HEAD_LENGTH = 1280;
const signatureIn = (head: string) =>
  SIGNATURES.find(([, signature]) => signature.test(head))?.[0] ?? null;

/** What a file's first bytes say that it is, even if the rest is damaged. */
export const signatureOf = (bytes: Uint8Array) =>
  signatureIn(latin1(bytes.subarray(0, HEAD_LENGTH)));

/** JSON, or the early NUL of a binary file. */
const UNSIGNED_FORMAT = /^\s*(?:\[\s*)?\{|^[^]{0,15}\0/;

/** Whether decoded text is really another format, such as a web page saved as ".xls". */
export function isOtherFormat(text: string): boolean {
  const head = text.slice(0, HEAD_LENGTH);
  return (signatureIn(head) ?? 'csv') !== 'csv' || UNSIGNED_FORMAT.test(head);
}

const TABLE_HEAD_LENGTH = 8192;
const DELIMITERS = [',', ';', '\t'];

/** Whether a text opens with several rows, all with the same columns. */
export function looksLikeTable(bytes: Uint8Array): boolean {
  const text = latin1(bytes.subarray(0, TABLE_HEAD_LENGTH)).replaceAll('\0', '');
  const rows = (text.replace(/"[^"]*"/g, 'cell').match(/[^\r\n]+/g) ?? []).slice(0, 5);
  const parts = (delimiter: string) => {
    const [headings = [], ...others] = rows.map(row => row.split(delimiter));
    // In prose and in code, a comma or a semicolon is followed by a space or ends its line.
    return /^\S/.test(headings[1] ?? '') && others.every(row => row.length === headings.length);
  };
  return rows.length > 1 && !UNSIGNED_FORMAT.test(text) && DELIMITERS.some(parts);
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
  return ZIP_ENTRIES.find(([, entry]) => names.some(name => entry.test(name)))?.[0] ?? 'zip';
}

const ENTRY = { size: 128, nameLength: 64, kind: 66 };
const STREAM = 2;

/** Office's old container lists its streams in aligned entries, each opening with a UTF-16 name. */
function typeOfCompound(bytes: Uint8Array): ContentType | null {
  for (let at = 0; at < bytes.length; at += ENTRY.size) {
    if (bytes[at + ENTRY.kind] !== STREAM) continue;
    const name = latin1(bytes.subarray(at, at + (bytes[at + ENTRY.nameLength] ?? 0)));
    const known = STREAMS.find(([, stream]) => stream.test(name.replaceAll('\0', '')));
    if (known) return known[0];
  }
  return null;
}

/** What a file really is, or null if it is nothing that the app knows. */
export function contentType(bytes: Uint8Array): ContentType | null {
  const type = signatureOf(bytes);
  if (type === 'zip') return typeOfZip(bytes);
  return type === 'compound' ? typeOfCompound(bytes) : type;
}
