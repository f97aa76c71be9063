import { z } from 'zod';

import { id, time } from './fields';

const actOf = <Kind extends string, Fields extends z.ZodRawShape>(kind: Kind, fields: Fields) =>
  z.object({ kind: z.literal(kind), id, ...fields });

/**
 * Something taken back or put right, which an older backup must not undo. It goes to the log, so it
 * holds ids and the app's own words alone. A later release may read it, so a kind only gains fields.
 */
const lastingActSchema = z.discriminatedUnion('kind', [
  // The id of these four is a sample's.
  actOf('report', { version: z.number(), reason: z.string().nullable() }),
  actOf('critical', { criticalId: z.string() }),
  actOf('correction', { detailsVersion: z.number(), fields: z.array(z.string()) }),
  actOf('move', { accountId: id }),

  // The id of a PDF that was taken back is the SHA-256 of its content.
  actOf('file', {}),
  actOf('deletion', {}),
  actOf('account', { active: z.boolean() }),
  actOf('key', { keyId: z.string().nullable() }),
  actOf('unsend', {}),
]);

export type LastingAct = z.infer<typeof lastingActSchema>;

export const datedActSchema = lastingActSchema.and(z.object({ at: time }));
export type DatedAct = z.infer<typeof datedActSchema>;

/** The message of every log entry that holds one. */
export const ACT_LOG_MESSAGE = 'Lasting act';
