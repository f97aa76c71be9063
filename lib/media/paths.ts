import { z } from 'zod';

export type Purpose = 'chat' | 'report' | 'letterhead';

/** In place of an account, for the laboratory's own files. A report gets one when published. */
export const LABORATORY = 'lab';

export interface MediaPath {
  purpose: Purpose;
  accountId: string;
  uploaderId: string;
  /** Random, and never used twice. */
  fileId: string;
}

export const mediaPathSchema = z
  .string()
  .regex(
    /^(chat|report|letterhead)(\/[\w-]{1,128}){2}\/[A-Za-z0-9-]{16,64}$/,
    'This file could not be found.'
  );

export const mediaPath = ({ purpose, accountId, uploaderId, fileId }: MediaPath): string =>
  [purpose, accountId, uploaderId, fileId].join('/');

export function parseMediaPath(path: string): MediaPath {
  const [purpose, accountId, uploaderId, fileId] = mediaPathSchema.parse(path).split('/');
  return { purpose, accountId, uploaderId, fileId } as MediaPath;
}
