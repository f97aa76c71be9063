import { AppError } from '@/lib/errors';
import { extensionOf } from '@/lib/media/file-types';

const EXTENSION = /\.([a-z][a-z\d]{1,3})$/i;
const KNOWN_EXTENSION = /\.(jpe?g|png|pdf|docx?|xlsx?|[ct]sv)$/i;
const LONGEST_STEM = 120;

/** The name that a file is sent under. Other apps go by its ending, so that follows the content. */
export function attachmentName(picked: string, mime: string): string {
  const extension = extensionOf(mime);
  const called = EXTENSION.exec(picked)?.[1];
  // Any text reads as a CSV of one column, so here alone the name has a say.
  if (extension === 'csv' && called && !/^([ct]sv|xlsx?)$/i.test(called)) {
    throw new AppError('invalid', `${picked} is plain text, not a PDF, Word, Excel or CSV file.`);
  }
  const stem = picked.replace(KNOWN_EXTENSION, '').replace(/[\p{Cc}\u202a-\u202e]/gu, '');
  return `${[...stem].slice(0, LONGEST_STEM).join('').trim() || 'Attachment'}.${extension}`;
}
