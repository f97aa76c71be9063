import { mapValues } from 'es-toolkit/object/mapValues';

import type { Booking } from '@/lib/bookings/booking';
import { normalizeCode } from '@/lib/codes';
import { id } from '@/lib/fields';
import type { Entry } from '@/lib/samples/change';
import { codeClash, differ } from '@/lib/samples/code-clash';
import { codesOf, namesOf } from '@/lib/samples/ordered-test';
import { enteredDetails, patientInWords } from '@/lib/samples/patient-details';
import { registrationSchema, type Registration, type Sample } from '@/lib/samples/sample';

const linksOf = (booking: Booking) => ({
  bookingId: booking.id,
  boxId: booking.boxId,
  note: booking.note && `Booked with the note: ${booking.note}`,
});

/** A client wrote the booking, so it is checked like any registration. A string says what is wrong. */
export function entryOfBooking(booking: Booking, now: number): Entry | string {
  const { data, error } = registrationSchema.safeParse({
    ...booking,
    testCodes: codesOf(booking.tests),
  });
  if (error) return error.issues[0]?.message ?? '';
  return { ...data, ...linksOf(booking), collectedAt: Math.min(data.collectedAt, now) };
}

const testsLeftOut = (booking: Booking, { testCodes }: Pick<Sample, 'testCodes'>) =>
  booking.tests.filter(test => !testCodes.includes(normalizeCode(test.code)));

/** Whether this sample is the booking's own order, typed in before the booking reached the server. */
export const isSameOrder = (sample: Sample, booking: Booking): boolean =>
  sample.bookingId === null &&
  codeClash(sample, { ...booking, testCodes: [] }) === null &&
  testsLeftOut(booking, sample).length === 0;

/** Lines that name what the booking says and that sample does not, since the sample stays as it is. */
export function lostToSample(sample: Sample, booking: Booking): string[] {
  const has = patientInWords(sample);
  const wanted = patientInWords({ ...booking, urgent: booking.urgent || sample.urgent });
  const lost = Object.entries({ ...wanted, Note: booking.note })
    .filter(([label, words]) => words && label !== 'Name' && words !== has[label])
    .map(([label, words]) => `${label}: ${words}`);
  return lost.length > 0 ? ['That sample does not get these from the booking:', ...lost] : [];
}

const WAY_ON = 'scan the tube in Receive a box to accept the booking.';

/**
 * Staff can type a label that its account has booked. The sample then takes the booking's place,
 * and the details that they left empty. `clash` says why the two are not the same order.
 */
export function withItsBooking(
  typed: Registration,
  bookings: Booking[]
): { entry: Entry; clash?: string } {
  const { code, clientAccountId, patientName } = typed;
  const booked = bookings.filter(
    it => it.state === 'booked' && it.code === code && it.clientAccountId === clientAccountId
  );
  const booking = booked.find(it => {
    const name = enteredDetails.patientName.safeParse(it.patientName).data;
    return !name || !differ(name, patientName);
  });
  if (!booking) {
    const other = booked[0]?.patientName;
    return {
      entry: typed,
      clash: other && `${code} is booked for ${other}. Check it, or ${WAY_ON}`,
    };
  }
  const leftOut = namesOf(testsLeftOut(booking, typed));
  if (leftOut) {
    return { entry: typed, clash: `${code} is also booked for ${leftOut}. Add that, or ${WAY_ON}` };
  }
  const details = mapValues(
    enteredDetails,
    (schema, field) => typed[field] || (schema.safeParse(booking[field]).data ?? typed[field])
  ) as Pick<Registration, keyof typeof enteredDetails>;
  const replacesId = typed.replacesId ?? id.safeParse(booking.replacesId).data;
  return { entry: { ...typed, ...details, ...linksOf(booking), replacesId } };
}
