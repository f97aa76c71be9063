import { AppError } from '@/lib/errors';
import { formatBytes } from '@/lib/text';

import type { Purpose } from './paths';

export const MIME = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
} as const;

type Extension = keyof typeof MIME;

const MB = 1024 * 1024;
export const MAX_IMAGE_BYTES = 10 * MB;
export const MAX_DOCUMENT_BYTES = 20 * MB;

const ACCEPTED: Record<Purpose, { types: Extension[]; inWords: string }> = {
  report: { types: ['pdf'], inWords: 'a PDF' },
  letterhead: { types: ['png', 'jpg'], inWords: 'a PNG or JPEG image' },
  chat: { types: ['jpg', 'png', 'pdf'], inWords: 'a photo or a PDF' },
};

function typeOfContent(bytes: Uint8Array): Extension | null {
  const head = String.fromCharCode(...bytes.subarray(0, 1024));
  if (head.startsWith('\xff\xd8\xff')) return 'jpg';
  if (head.startsWith('\x89PNG\r\n')) return 'png';
  return head.includes('%PDF-') ? 'pdf' : null;
}

export function checkSize({ size, mime }: { size: number; mime: string }, name = 'This file') {
  if (size === 0) throw new AppError('invalid', `${name} is empty.`);
  const [kind, limit] = mime.startsWith('image/')
    ? ['Images', MAX_IMAGE_BYTES]
    : ['Documents', MAX_DOCUMENT_BYTES];
  if (size > limit) {
    const message = `${name} is ${formatBytes(size)}. ${kind} can be up to ${formatBytes(limit)}.`;
    throw new AppError('too_large', message);
  }
}

/** Checks a file by its content, whatever it is called, and gives its real MIME type. */
export function checkFile(purpose: Purpose, bytes: Uint8Array, name = 'This file'): string {
  const type = typeOfContent(bytes);
  const mime = type ? MIME[type] : '';
  checkSize({ size: bytes.length, mime }, name);
  const { types, inWords } = ACCEPTED[purpose];
  if (type && types.includes(type)) return mime;
  const really = mime.startsWith('image/') ? 'a picture, ' : '';
  throw new AppError('invalid', `${name} is ${really}not ${inWords}.`);
}
