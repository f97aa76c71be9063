import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id, MAX_NOTE, MAX_REASON, optionalText, orNull, requiredText, time } from '@/lib/fields';
import { batchOf, LONGEST_SCAN } from '@/lib/samples/contract';

import { OBSTACLES, type Answer } from './answer';
import { MOST_IN_A_BOX, type Box } from './box';

const request = z.object({ requestId: id });

export const handOverFormSchema = z.object({
  courier: requiredText(80, 'Enter who takes the box.'),
});

/** The obstacles that the agent was shown, and chose to go on past. */
const despite = z.array(z.enum(OBSTACLES)).max(OBSTACLES.length).default([]);

const acceptanceSchema = z.object({
  id,
  /** The revision that the agent saw. A booking that has changed since is refused. */
  revision: z.number().optional(),
  /** When its tube was scanned, if that was not just now. */
  at: time.optional(),
  despite,
});

/** A hold or a rejection that follows its scan. */
const problemSchema = request.extend({
  move: z.enum(['hold', 'reject']),
  reason: requiredText(MAX_REASON, 'Give a reason.'),
  note: optionalText(MAX_NOTE),
  /** For a rejection: which tests. Null is all the open ones. */
  testCodes: orNull(z.array(z.string()).min(1)),
});

export const sentScanSchema = z.object({
  code: z.string().max(LONGEST_SCAN),
  at: time,
  /** The box that was open, within which the label is matched. */
  boxId: orNull(id),
  /** What the phone showed for the label. Nothing else is received without a question. */
  seen: orNull(
    z.object({ sampleId: z.string(), booking: z.object({ id, revision: z.number() }).nullish() })
  ),
  /** The agent picked `seen` from among the tubes with this label. */
  chosen: z.boolean().default(false),
  despite,
  problem: orNull(problemSchema),
});

const foundSchema = z.object({
  key: id,
  code: z.string().max(LONGEST_SCAN),
  sampleId: orNull(id),
});

export type Acceptance = z.output<typeof acceptanceSchema>;
export type Problem = z.output<typeof problemSchema>;
export type SentScan = z.output<typeof sentScanSchema>;
export type Found = z.output<typeof foundSchema>;

const TOO_MANY = `A box takes at most ${MOST_IN_A_BOX} samples.`;

/** Batch actions answer item by item, in the order asked. */
export const boxCalls = defineCalls('bookings', {
  handOver: action(
    'handOverBoxes',
    request.extend({
      ...handOverFormSchema.shape,
      bookingIds: z.array(id).min(1, 'Choose at least one booking.').max(MOST_IN_A_BOX, TOO_MANY),
    })
  ).returns<{ boxId: string }>(),

  /** Takes a booking out of this box, so that the next hand-over offers it. */
  moveToNextBox: action('handOverBoxes', z.object({ boxId: id, bookingId: id })).returns(),

  /** Its creator withdraws a booking by writing it, so no function hears that its box has changed. */
  recountBox: action('handOverBoxes', z.object({ boxId: id })).returns(),

  /** Registers and receives each booking, in one transaction. */
  acceptBookings: action(
    'registerSamples',
    request.extend({ bookings: batchOf(acceptanceSchema) })
  ).returns<Answer[]>(),

  /** Receives whatever has each label. `opens` has the boxes that scans outside any box led to. */
  scan: action('receiveBoxes', request.extend({ scans: batchOf(sentScanSchema) })).returns<{
    answers: Answer[];
    opens: string[];
  }>(),

  /** A second agent's closing adds the strangers that they found. */
  closeBox: action(
    'receiveBoxes',
    z.object({ boxId: id, strangers: z.array(foundSchema).max(MOST_IN_A_BOX, TOO_MANY) })
  ).returns<Box>(),
});
