import { z } from 'zod';

import { orNull, time } from '@/lib/fields';

const outcomeSchema = z.enum([
  'completed',
  'dropped',
  'cancelled',
  // Given up for a call that was coming the other way.
  'crossed',
  'unanswered',
  'declined',
  'unconnected',
]);

export const callSchema = z.object({
  id: z.string(),
  clientAccountId: z.string(),
  startedBy: z.string(),
  state: z.enum(['connecting', 'ringing', 'active', 'ended', 'failed']),
  startedAt: time,
  durationSec: z.number(),
  fromClient: z.boolean().default(true),
  declinedBy: z.array(z.string()).default([]),
  answeredBy: orNull(z.string()),
  answeredAt: orNull(time),
  /** An open call counts as over after this, whatever its state says. */
  expiresAt: time.default(0),
  outcome: orNull(outcomeSchema),
});

/** What a thread keeps of a call. */
export const callSummarySchema = callSchema
  .pick({ startedBy: true, fromClient: true, durationSec: true, answeredBy: true })
  .extend({
    outcome: outcomeSchema,
    /** On a missed call: who spoke to its caller later, and whether by calling back. */
    followUp: orNull(z.object({ userId: z.string(), calledBack: z.boolean() })),
  });

/** All that one end has to tell the other. Each replaces the last, so none can come out of order. */
export const handshakeSchema = z.object({
  sdp: z.string().max(20_000),
  candidates: z.array(z.string().max(1000)).max(100),
});

export type CallRecord = z.infer<typeof callSchema>;
export type CallSummary = z.infer<typeof callSummarySchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
export type Handshake = z.infer<typeof handshakeSchema>;

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}
