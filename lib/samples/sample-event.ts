import { sortBy } from 'es-toolkit/array/sortBy';
import { z } from 'zod';

import { time } from '@/lib/fields';

import { isCancelled, isVoided, type OrderedTest } from './ordered-test';
import { HANDOVER_KINDS } from './report-part';

export const STATUSES = ['collected', 'received', 'report_ready', 'rejected', 'on_hold'] as const;
export const statusSchema = z.enum(STATUSES);
export type Status = z.infer<typeof statusSchema>;

export const STATUS_LABELS: Record<Status, string> = {
  collected: 'Collected',
  received: 'Received',
  report_ready: 'Report ready',
  rejected: 'Rejected',
  on_hold: 'On hold',
};

export const statusLabel = (sample: { status: Status; tests: OrderedTest[] }): string =>
  isCancelled(sample) ? 'Cancelled' : isVoided(sample) ? 'Withdrawn' : STATUS_LABELS[sample.status];

export const sampleEventSchema = z.object({
  /** The id of the request that caused it, so that a repeat is recognised. */
  id: z.string(),
  kind: z.enum([
    'register',
    'arrive',
    'receive',
    'hold',
    'answer_hold',
    'unsend_answer',
    'ask_again',
    'release',
    'reject',
    'reject_tests',
    'cancel',
    'cancel_tests',
    'add_tests',
    'follow_on',
    'mark_urgent',
    'ask',
    'take_back',
    'accept',
    'decline',
    'lapse',
    'result',
    'retract_result',
    'publish_preliminary',
    'publish_part',
    'publish',
    'correct_report',
    'withdraw_report',
    'raise_critical',
    'ring_critical',
    'close_critical',
    'retract_critical',
    ...HANDOVER_KINDS,
    'edit',
    'transfer',
    'close_recall',
    'reopen_recall',
    'resolve',
    'reopen',
    'replace',
    'lose_redraw',
    'remind',
  ]),
  /** The sample's status after the event. */
  status: statusSchema,
  reason: z.string().nullable(),
  note: z.string().nullable(),
  actorId: z.string(),
  at: time,
  /** The account that had the sample then. It is set when the sample leaves that account. */
  formerAccountId: z.string().optional(),
  version: z.number().optional(),
  /** The tests that it was about. */
  testCodes: z.array(z.string()).optional(),
  /** What it was about in words, where that need not be the sample's own tests. */
  about: z.string().optional(),
  /** The number that the phone showed for a send. */
  mobile: z.string().optional(),
  /** The PDF did not prove whose report it is, and the agent vouched for it. */
  confirmedByAgent: z.boolean().optional(),
  edits: z.array(z.object({ label: z.string(), from: z.string(), to: z.string() })).optional(),
});

export type SampleEvent = z.infer<typeof sampleEventSchema>;

const { version, testCodes, about, mobile, edits } = sampleEventSchema.shape;

/**
 * An event as its sample carries it, for display. It may be of a kind that a later version added,
 * so only its id, kind and time are required, and fields that are not known are passed through.
 */
export const timelineEventSchema = sampleEventSchema.loose().extend({
  kind: z.string(),
  status: z.string().optional(),
  reason: z.string().nullable().catch(null),
  note: z.string().nullable().catch(null),
  actorId: z.string().catch(''),
  version: version.catch(undefined),
  testCodes: testCodes.catch(undefined),
  about: about.catch(undefined),
  mobile: mobile.catch(undefined),
  edits: edits.catch(undefined),
});

export type TimelineEvent = z.infer<typeof timelineEventSchema>;

export const TIMELINE_LENGTH = 100;

/** The note of one of these is the code of another sample. */
export const LINKING_KINDS = ['replace', 'follow_on'];

export const withCodeCorrected = (events: TimelineEvent[], from: string, to: string) =>
  events.map(it =>
    LINKING_KINDS.includes(it.kind) && it.note === from ? { ...it, note: to } : it
  );

/** As they happened, which is not always as they were recorded. */
export const inOrder = (events: TimelineEvent[]): TimelineEvent[] =>
  sortBy(events, [event => (event.kind === 'register' ? 0 : event.at)]);
