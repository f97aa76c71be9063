import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import { serverNow } from '@/lib/clock';
import { patientFormValues } from '@/lib/samples/patient-details';
import { registrationSchema, type Sample } from '@/lib/samples/sample';
import { formatClock, parseClock } from '@/lib/time';

/** On the form, the collection time is a day from a calendar and a typed time of day. */
export const registrationFormSchema = registrationSchema.extend({
  collectedAt: z
    .object({ day: z.number(), clock: z.string() })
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
