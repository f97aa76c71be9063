import { z } from 'zod';

import { countOf } from './text';

export const MAX_REASON = 200;
export const MAX_NOTE = 1000;

const tooLong = (max: number) => `Use at most ${countOf(max, 'character')}.`;

export const requiredText = (max: number, whenMissing: string) =>
  z.string(whenMissing).trim().min(1, whenMissing).max(max, tooLong(max));

/** Absent, empty and blank all become null, so that no screen shows a stray label. */
export const optionalText = (max: number) =>
  z
    .string()
    .trim()
    .max(max, tooLong(max))
    .nullish()
    .transform(text => text || null);

/** A stored field that may be absent. */
export const orNull = <T extends z.ZodType>(field: T) => field.nullable().default(null);

/** A document id or request id, safe to put in a Firestore path. */
export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'This could not be found.');

/** Firestore stores timestamps; everywhere else a time is milliseconds since 1970. */
export const time = z.number();

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email address.')
  .pipe(z.email('This does not look like an email address.').max(254, tooLong(254)));
