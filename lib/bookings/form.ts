import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';

import { serverNow } from '@/lib/clock';
import { registrationFormSchema } from '@/lib/desk/registration-form';
import { AppError } from '@/lib/errors';
import { MAX_NOTE, optionalText } from '@/lib/fields';
import type { Menu } from '@/lib/menu/menu';
import type { Quote } from '@/lib/quotes/quote';
import { codesOf, namesOf, testsToRedraw } from '@/lib/samples/ordered-test';
import { enteredDetails, patientFormValues } from '@/lib/samples/patient-details';
import type { Sample } from '@/lib/samples/sample';
import { formatClock } from '@/lib/time';

import {
  bookedTestSchema,
  bookingContentSchema,
  type BookedTest,
  type Booking,
  type BookingContent,
} from './booking';
import { agedSince } from './returning';

const { code, testCodes, collectedAt } = registrationFormSchema.shape;

/** A booking is checked by the registration's rules, so the laboratory can take it as it is. */
export const bookingFormSchema = z.object({
  ...enteredDetails,
  tests: z.array(bookedTestSchema).superRefine((tests, context) => {
    const [issue] = testCodes.safeParse(codesOf(tests)).error?.issues ?? [];
    if (issue) context.addIssue({ code: 'custom', message: issue.message });
  }),
  code: z.string().trim().min(1, 'Scan or type the tube’s label.').pipe(code),
  note: optionalText(MAX_NOTE),
  /** Null is "Now", which is when the booking is made and not when its form opened. */
  collectedAt: collectedAt.nullable().transform(at => at ?? startOfMinute(serverNow()).getTime()),
  replacesId: z.string().nullable(),
});

/** What the form holds, however unfinished. */
export const bookingDraftSchema = bookingContentSchema.extend({
  collectedAt: z.object({ day: z.number(), clock: z.string() }).nullable(),
});

export type BookingDraft = z.infer<typeof bookingDraftSchema>;

export const EMPTY_BOOKING: BookingDraft = {
  ...patientFormValues(),
  tests: [],
  code: '',
  note: '',
  collectedAt: null,
  replacesId: null,
};

export const toBookedTest = (test: z.input<typeof bookedTestSchema>) =>
  bookedTestSchema.parse(test);

export const draftOfBooking = (booking: BookingContent): BookingDraft =>
  bookingDraftSchema.parse({
    ...booking,
    ...patientFormValues(booking),
    note: booking.note ?? '',
    collectedAt: {
      day: startOfDay(booking.collectedAt).getTime(),
      clock: formatClock(booking.collectedAt),
    },
  });

export const draftOfQuote = ({ recipientName, items }: Quote): BookingDraft => ({
  ...EMPTY_BOOKING,
  patientName: recipientName ?? '',
  tests: items.map(({ testCode, name }) => toBookedTest({ code: testCode, name, sampleType: '' })),
});

/** The same patient, with the rejected tests that none of these redraws has yet. */
export const draftOfRedraw = (sample: Sample, redraws: Booking[], now: number): BookingDraft => ({
  ...EMPTY_BOOKING,
  ...patientFormValues(sample),
  patientAge: agedSince(sample.patientAge, sample.collectedAt, now) ?? '',
  tests: testsToRedraw(sample)
    .filter(test => !redraws.some(({ tests }) => codesOf(tests).includes(test.code)))
    .map(toBookedTest),
  replacesId: sample.id,
});

/** The tests as the menu has them now. One that it has retired is refused. */
export function asOnMenu(tests: BookedTest[], menu: Menu): BookedTest[] {
  const retired = tests.filter(test => menu.get(test.code)?.active === false);
  if (retired.length > 0) {
    throw new AppError('invalid', `The laboratory no longer offers ${namesOf(retired)}.`, 'tests');
  }
  return tests.map(test => toBookedTest(menu.get(test.code) ?? test));
}
