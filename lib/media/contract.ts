import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';

import { INLINE_BYTES } from './parts';
import { mediaPathSchema } from './paths';

const file = z.object({ path: mediaPathSchema });

/** A ticket is the signed part of a link to the media function's own address. */
export const mediaCalls = defineCalls('media', {
  /** Starts, resumes and finishes an upload: the file is stored once no part is missing. */
  upload: action(
    'useFiles',
    file.extend({
      size: z.number().int().nonnegative(),
      sha256: z.string().regex(/^[0-9a-f]{64}$/),
      mime: z.string().max(200),
      /** A small file comes whole, to save two round trips. */
      base64: z
        .string()
        .max(INLINE_BYTES * 2)
        .nullish(),
    })
  ).returns<{ missing: number[]; ticket: string }>(),

  link: action('useFiles', file).returns<{ ticket: string }>(),

  /** Takes back the caller's own upload, unless a record already points at it. */
  remove: action('useFiles', file).returns(),
});
