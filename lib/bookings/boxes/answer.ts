import { z } from 'zod';

import { sampleIdOfBooking, type Booking } from '@/lib/bookings/booking';
import { normalizeCode } from '@/lib/codes';
import { tubeOfTest } from '@/lib/menu/tube';
import { firstFew } from '@/lib/samples/describe';
import { orderTest } from '@/lib/samples/ordered-test';
import { ageAndSex } from '@/lib/samples/patient';
import { SCAN_OUTCOMES, tubeSchema } from '@/lib/samples/scanned';
import { byTube } from '@/lib/samples/tubes';

/** A sample's tube, or a booking's. The second has the id that its sample will have. */
export const boxTubeSchema = tubeSchema.extend({
  note: z.string().nullish(),
  booking: z.object({ id: z.string(), revision: z.number(), withdrawn: z.boolean() }).nullish(),
});

/** What can stand between a booking and its sample. */
export const OBSTACLES = [
  'edited',
  'withdrawn',
  'details',
  'account',
  /** Another sample has its label. */
  'label',
  /** The sample that has its label seems to be this very order, registered by hand. */
  'registered',
  'tests',
  'redraw',
] as const;

/** What has come of a scan. */
export const answerSchema = z.discriminatedUnion('outcome', [
  /** The last two are the phone's own, until the server answers. */
  z.object({ outcome: z.enum(['unknown', 'checking', 'failed']) }),
  /** Nothing was received. The offers have a code like this one, or for `choose`, this very label. */
  z.object({ outcome: z.enum(['similar', 'choose']), offers: z.array(boxTubeSchema) }),
  z.object({
    outcome: z.literal('refused'),
    message: z.string(),
    obstacle: z.enum(OBSTACLES).nullable(),
    tube: boxTubeSchema.nullable(),
  }),
  boxTubeSchema.extend({ outcome: z.enum([...SCAN_OUTCOMES, 'part_rejected']) }),
]);

export type BoxTube = z.infer<typeof boxTubeSchema>;
export type Obstacle = (typeof OBSTACLES)[number];
export type Answer = z.infer<typeof answerSchema>;

/** The one tube that an answer is about, if there is one. */
export const tubeIn = (answer: Answer): BoxTube | null =>
  'sampleId' in answer ? answer : answer.outcome === 'refused' ? answer.tube : null;

export const tubeOfBooking = (booking: Booking): BoxTube => ({
  sampleId: sampleIdOfBooking(booking.id),
  clientAccountId: booking.clientAccountId,
  boxId: booking.boxId,
  code: booking.code,
  patientName: booking.patientName,
  ageAndSex: ageAndSex(booking),
  urgent: booking.urgent,
  tests: firstFew(booking.tests.map(test => test.name)),
  openTests: booking.tests.map(({ code, name, sampleType, tube }) => ({
    code: normalizeCode(code),
    name,
    sampleType,
    tube,
  })),
  receivedAt: null,
  note: booking.note,
  booking: { id: booking.id, revision: booking.revision, withdrawn: booking.state === 'withdrawn' },
});

export const testsOn = ({ openTests }: BoxTube) =>
  openTests.map(test => orderTest({ ...test, turnaroundHours: null }));

/** The tubes that should carry this label. */
export const tubesToExpect = (tube: BoxTube) =>
  byTube(testsOn(tube)).map(({ name, tests: [first] }) => ({
    name: name || 'Tube not stated',
    cap: first ? tubeOfTest(first).cap : null,
  }));
