import { AppError } from '@/lib/errors';
import { formatBytes } from '@/lib/text';

import { contentType } from './content-type';
import type { Purpose } from './paths';
import { explainFile } from './refused-files';

export const MIME = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
  doc: 'application/msword',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xls: 'application/vnd.ms-excel',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
} as const;

type Extension = keyof typeof MIME;
const EXTENSIONS = Object.keys(MIME) as Extension[];

const MB = 1024 * 1024;
const MAX_IMAGE_BYTES = 10 * MB;
export const MAX_DOCUMENT_BYTES = 20 * MB;
/** A photo before it is shrunk. A phone's own camera can give more than may be sent. */
export const MAX_ORIGINAL_BYTES = 50 * MB;

const ACCEPTED: Record<Purpose, { types: Extension[]; inWords: string }> = {
  report: { types: ['pdf'], inWords: 'a PDF' },
  letterhead: { types: ['png', 'jpg'], inWords: 'a PNG or JPEG image' },
  chat: { types: EXTENSIONS, inWords: 'a photo or a PDF, Word, Excel or CSV file' },
};

export const isImage = (mime: string) => mime.startsWith('image/');
export const extensionOf = (mime: string) => EXTENSIONS.find(it => MIME[it] === mime);

/** Whether every use of a picked file refuses it by its size alone. */
export const isTooLargeToPick = ({ size, mime }: { size: number; mime: string }) =>
  size > (isImage(mime) ? MAX_ORIGINAL_BYTES : MAX_DOCUMENT_BYTES);

export function checkSize(
  { size, mime }: { size: number; mime: string },
  name = 'This file',
  imageLimit = MAX_IMAGE_BYTES
) {
  if (size === 0) throw new AppError('invalid', `${name} is empty.`);
  const [kind, limit] = isImage(mime) ? ['Images', imageLimit] : ['Documents', MAX_DOCUMENT_BYTES];
  if (size > limit) {
    const message = `${name} is ${formatBytes(size)}. ${kind} can be up to ${formatBytes(limit)}.`;
    throw new AppError('too_large', message);
  }
}

/** Checks a file by its content, whatever it is called, and gives its real MIME type. */
export function checkFile(purpose: Purpose, bytes: Uint8Array, name = 'This file'): string {
  const { types, inWords } = ACCEPTED[purpose];
  const found = contentType(bytes);
  const type = types.find(it => it === found);
  checkSize({ size: bytes.length, mime: type ? MIME[type] : '' }, name);
  if (type) return MIME[type];
  if (found === 'locked') {
    throw new AppError('invalid', `${name} has a password. Save a copy without one.`);
  }
  const { is, instead } = explainFile(found, name) ?? {};
  if (purpose === 'chat' && instead) throw new AppError('invalid', `${name} is ${is}. ${instead}`);
  throw new AppError('invalid', `${name} is ${is ? `${is}, ` : ''}not ${inWords}.`);
}
