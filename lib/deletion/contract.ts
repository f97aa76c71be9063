import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id, requiredText, time, MAX_REASON } from '@/lib/fields';

import type { DataCounts, DeletionRequest } from './deletion-request';

/** A user's own records, each list oldest first. */
export interface OwnRecords {
  messages: { at: number; body: string | null; sampleCode: string | null; file: string | null }[];
  notifications: { at: number; title: string; sampleCode: string }[];
  quotes: { at: number; recipientName: string | null; tests: string[]; total: number }[];
  bookings: { at: number; code: string; state: string }[];
  calls: { at: number; durationSec: number }[];
}

const request = z.object({ id });

/** A request that came by phone or email, as an admin enters it. */
export const recordedRequestSchema = z.object({
  userId: z.string('Choose who asked.').pipe(id),
  via: z.enum(['phone', 'email'], 'Choose how the request came.'),
  requestedAt: time.positive(),
});

export const deletionCalls = defineCalls('deletion', {
  /** Anyone's for an admin, and otherwise one's own. */
  countPersonalData: action('manageOwnData', z.object({ userId: id })).returns<DataCounts>(),
  copyOwnRecords: action('manageOwnData', z.object({})).returns<OwnRecords>(),

  /** A user has one pending request at most, and asking again changes nothing. */
  requestDeletion: action('manageOwnData', z.object({})).returns<{ id: string }>(),
  withdrawDeletion: action('manageOwnData', request).returns(),
  markRefusalRead: action('manageOwnData', request).returns(),

  /** If the user has a different request pending, nothing is written and that one is returned. */
  recordDeletion: action('processDeletions', recordedRequestSchema).returns<{
    id: string;
    alreadyPending: DeletionRequest | null;
  }>(),
  correctDeletion: action(
    'processDeletions',
    recordedRequestSchema.omit({ userId: true }).extend({ id })
  ).returns(),
  refuseDeletion: action(
    'processDeletions',
    request.extend({ reason: requiredText(MAX_REASON, 'Give a reason.') })
  ).returns(),

  /** Works for as long as one call may last. Call it again until it is done. */
  processDeletion: action('processDeletions', request).returns<{ done: boolean }>(),
});
