import { AppError } from '@/lib/errors';
import { looksLikeTable } from '@/lib/media/content-type';
import { extensionOf } from '@/lib/media/file-types';

const EXTENSION = /\.([a-z]\w*)$/i;
const KNOWN_EXTENSION = /\.(jpe?g|png|pdf|docx?|xlsx?|[ct]sv)$/i;
const LONGEST_STEM = 120;

/** Any text reads as a CSV of one column. So its ending must say that it is one, or else its rows. */
export function checkIsTable(picked: string, text: Uint8Array) {
  const called = EXTENSION.exec(picked)?.[1];
  if (called ? /^([ct]sv|xlsx?)$/i.test(called) : looksLikeTable(text)) return;
  throw new AppError(
    'invalid',
    `${picked} is plain text. Paste it into a message, or save it as a PDF. If it is a table, save it as CSV.`
  );
}

/** The name that a file is sent under. Other apps go by its ending, so that follows the content. */
export function attachmentName(picked: string, mime: string): string {
  const stem = picked.replace(KNOWN_EXTENSION, '').replace(/[\p{Cc}\u202a-\u202e]/gu, '');
  return `${[...stem].slice(0, LONGEST_STEM).join('').trim() || 'Attachment'}.${extensionOf(mime)}`;
}
