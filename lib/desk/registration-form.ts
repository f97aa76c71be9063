import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import { serverNow } from '@/lib/clock';
import { patientFormValues } from '@/lib/samples/patient-details';
import { registrationSchema, type Sample } from '@/lib/samples/sample';
import { formatClock, parseClock } from '@/lib/time';

/** A bare "2:30" is half past two in the afternoon too, once that has passed. "02:30" is not. */
function readsTwoWays({ day, clock }: { day: number; clock: string }): boolean {
  const afternoon = /^\s*[1-9]/.test(clock) && parseClock(`${clock} pm`);
  if (!afternoon || afternoon.hours === 12) return false;
  return set(day, afternoon).getTime() <= serverNow();
}

/** On the form, the collection time is a day from a calendar and a typed time of day. */
export const registrationFormSchema = registrationSchema.extend({
  collectedAt: z
    .object({ day: z.number(), clock: z.string() })
    .refine(typed => !readsTwoWays(typed), 'Add am or pm.')
    .transform(({ day, clock }) => {
      const time = parseClock(clock);
      return time ? set(day, time).getTime() : NaN;
    })
    .pipe(registrationSchema.shape.collectedAt),
});

export const collectedJustNow = () => ({
  day: startOfDay(serverNow()).getTime(),
  clock: formatClock(serverNow()),
});

/** A sample's details as a form holds them, or with no sample, an empty form. */
export const detailsOf = (sample?: Sample) => ({
  ...patientFormValues(sample),
  testCodes: sample?.testCodes ?? [],
});
