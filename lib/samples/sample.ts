import { z } from 'zod';

import { serverNow } from '@/lib/clock';
import { cleanSampleCode, normalizeCode } from '@/lib/codes';
import { id, orNull, requiredText, time } from '@/lib/fields';
import { DAY, MINUTE } from '@/lib/time';

import { clientRequestSchema } from './client-request';
import { criticalSchema } from './critical';
import { orderedTestSchema } from './ordered-test';
import { enteredDetails, storedDetails } from './patient-details';
import { reportPartSchema } from './report-part';
import { statusSchema, timelineEventSchema } from './sample-event';

const sampleLink = z.object({ id: z.string(), code: z.string() });

export const sampleSchema = z.object({
  id: z.string(),
  clientAccountId: z.string(),
  code: z.string(),
  ...storedDetails,
  /** How often the details have changed, so that a correction undoes nothing unseen. */
  detailsVersion: z.number().default(0),
  testCodes: z.array(z.string()),
  tests: z.array(orderedTestSchema),
  status: statusSchema,
  statusReason: orNull(z.string()),
  statusNote: orNull(z.string()),
  collectedAt: time,
  /** The laboratory's date then, which is the day that the month's figures count it under. */
  collectedOn: z.string().default(''),
  receivedAt: orNull(time),
  heldAt: orNull(time),
  /** The client has written about it since the present hold began, and since `askedAgainAt`. */
  holdAnswered: z.boolean().default(false),
  askedAgainAt: orNull(time),
  /** Its tube came during the present hold, at `receivedAt`, so the release also receives it. */
  arrivedOnHold: z.boolean().default(false),
  /** Time spent on hold since receipt, which does not count towards the turnaround. */
  pausedMs: z.number().default(0),
  /** Its report. Empty until one is published. */
  parts: z.array(reportPartSchema).default([]),
  /** Whether a report of it was ever corrected, or ever withdrawn. */
  wasCorrected: z.boolean().default(false),
  wasWithdrawn: z.boolean().default(false),
  criticals: z.array(criticalSchema).default([]),
  requests: z.array(clientRequestSchema).default([]),
  /** Every rejection so far was re-collected or otherwise dealt with. */
  resolved: z.boolean().default(false),
  remindedAt: orNull(time),
  replaces: orNull(sampleLink),
  /** Its latest redraw. Each rejected test names its own. */
  replacedBy: orNull(sampleLink),
  /** The booking that it was made from. */
  bookingId: orNull(z.string()),
  /** The box that lists it. */
  boxId: orNull(z.string()),
  /** On a follow-on: the code on its tube. */
  tubeLabel: orNull(z.string()),
  /** On a follow-on: the sample that its tube came as, which lists them all in `followOnIds`. */
  followsId: orNull(z.string()),
  followOnIds: z.array(z.string()).default([]),
  /** It came from another account, so the rules leave its full record of events to staff. */
  transferred: z.boolean().default(false),
  /** The latest events again, so that Sample Detail opens at once and offline. For display only. */
  timeline: z.array(timelineEventSchema).default([]),
  // `summaryOf` works these out from the rest, so that queries can use them.
  lateAt: orNull(time),
  attention: orNull(z.enum(['on_hold', 'rejected', 'to_send', 'resend'])),
  awaitsCorrection: z.boolean().default(false),
  toSend: z.boolean().default(false),
  hasProblem: z.boolean().default(false),
  criticalAt: orNull(time),
  askedAt: orNull(time),
  /** Its doctor and ward, as a filter asks for them. They are worked out at each write. */
  referrerKeys: z.array(z.string()).optional(),
  /** The month's figures that it is behind. These too are worked out at each write. */
  monthKeys: z.array(z.string()).optional(),
  createdAt: time.optional(),
  updatedAt: time,
});

export type Sample = z.infer<typeof sampleSchema>;

export const MAX_CODE_LENGTH = 32;
export const MAX_TESTS = 60;

export const sampleCodeSchema = z
  .string('Enter the sample code.')
  .transform(cleanSampleCode)
  .pipe(
    requiredText(MAX_CODE_LENGTH, 'Enter the sample code.')
      .regex(/^[A-Z0-9]+([-/._ ][A-Z0-9]+)*$/, 'Use letters and digits, joined by - / . or _')
      .regex(/\d/, 'A sample code needs at least one digit.')
      // Anywhere else, a space could as well part two codes.
      .regex(/^([^\d ]+ (?=\d))?\S*$/, 'Enter one code. A space can only follow its first letters.')
  );

/** What staff enter about a sample, and can correct later. */
export const sampleDetailsSchema = z.object({
  ...enteredDetails,
  testCodes: z
    .array(z.string().trim().min(1).max(60).transform(normalizeCode))
    .min(1, 'Choose at least one test.')
    .max(MAX_TESTS, `A sample takes at most ${MAX_TESTS} tests.`),
});

// The time on a requisition may come from a watch that runs a little fast.
const CLOCK_SLACK = 5 * MINUTE;

export const registrationSchema = sampleDetailsSchema.extend({
  clientAccountId: z.string('Choose an account.').min(1, 'Choose an account.').pipe(id),
  code: sampleCodeSchema,
  collectedAt: z
    .number('Enter a time such as 8:05 am.')
    .refine(at => at <= serverNow() + CLOCK_SLACK, 'The collection time is in the future.')
    .refine(at => at >= serverNow() - 366 * DAY, 'The collection time is over a year ago.'),
  /** The rejected sample that this one was drawn to replace. */
  replacesId: id.nullish(),
});

export type SampleDetails = z.output<typeof sampleDetailsSchema>;
export type Registration = z.output<typeof registrationSchema>;
