import { z } from 'zod';

import type { Holdings } from '@/lib/schemas/deletion-request';
import { id, requiredText, time } from '@/lib/schemas/fields';

import { action, ADMINS, defineCalls, EVERYONE } from './define';
import { MAX_REASON } from './samples';

/** A user's own records, each list oldest first. */
export interface OwnRecords {
  messages: { at: number; body: string | null; sampleCode: string | null; file: string | null }[];
  notifications: { at: number; title: string; sampleCode: string }[];
  quotes: { at: number; recipientName: string | null; tests: string[]; total: number }[];
  calls: { at: number; durationSec: number }[];
}

const request = z.object({ id });

export const deletionCalls = defineCalls('people', {
  /** Anyone's for an admin, and otherwise one's own. */
  countHoldings: action(EVERYONE, z.object({ userId: id })).returns<Holdings>(),
  copyOwnRecords: action(EVERYONE, z.object({})).returns<OwnRecords>(),

  /** A user has one pending request at most, dated by the earliest time that they asked. */
  requestDeletion: action(EVERYONE, z.object({})).returns<{ id: string }>(),
  withdrawDeletion: action(EVERYONE, request).returns(),

  recordDeletion: action(
    ADMINS,
    z.object({
      userId: z.string('Choose who asked.').pipe(id),
      via: z.enum(['phone', 'email'], 'Choose how the request came.'),
      requestedAt: time.positive(),
    })
  ).returns<{ id: string }>(),
  refuseDeletion: action(
    ADMINS,
    request.extend({ reason: requiredText(MAX_REASON, 'Give a reason.') })
  ).returns(),

  /** Works for as long as one call may last. Call it again until it is done. */
  processDeletion: action(ADMINS, request).returns<{ done: boolean }>(),
});
