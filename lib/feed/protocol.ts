import { z } from 'zod';

import { id } from '@/lib/fields';

/** Cloud Functions take a request of at most 32 MB. */
export const MAX_MESSAGE_BYTES = 30_000_000;
export const MAX_BATCH_ITEMS = 200;
/** Before base64. A larger item travels alone, as a bare body. */
export const MAX_BATCH_BYTES = 6_000_000;

/** Counting each message of an HL7 batch. */
export const MAX_MESSAGES_A_REQUEST = 5000;
/** For each source. The request that passes it is taken whole, and the next is asked to wait. */
export const MAX_MESSAGES_A_MINUTE = 20_000;

export const ITEM_KINDS = ['message', 'report', 'preliminary-report'] as const;

/**
 * How long before its request a PDF was written, or a message reached the connector. It is an age so
 * that the connector's clock does not matter. A bare body has it in X-Age-Ms.
 */
export const ageSchema = z.object({ ageMs: z.number().int().nonnegative().optional() });

/** 256 kbit/s, the weakest link that is allowed for. */
export const SLOWEST_BYTES_A_MS = 32;

/** POST /batch. A bare body goes to /message, /report or /preliminary-report. */
export const batchSchema = z.object({
  items: z
    .array(
      ageSchema.extend({
        kind: z.enum(ITEM_KINDS),
        fileName: z.string().max(300).optional(),
        base64: z.string(),
      })
    )
    .min(1)
    .max(MAX_BATCH_ITEMS),
});

/** POST /heartbeat */
export const heartbeatSchema = z.object({
  queued: z.number().int().nonnegative(),
  /** How long the oldest item has waited, so that the connector's clock does not matter. */
  oldestMs: z.number().nonnegative().nullable(),
  /** Items that the server refused for good, which the connector keeps aside. */
  refused: z.number().int().nonnegative(),
  /** Its jobs that have been failing for a while, such as "Reading REPORTS_FOLDER". */
  failing: z.array(z.string().max(60)).max(10).default([]),
});

/** GET /orders answers `{ orders }`, and offers each again until POST /orders/taken has its id in `{ ids }`. */
export const orderSchema = z.object({
  id: z.string(),
  /** A whole HL7 message, with `id` as its control id. */
  hl7: z.string(),
  json: z.record(z.string(), z.unknown()),
});

export const takenSchema = z.object({ ids: z.array(id).max(500) });
