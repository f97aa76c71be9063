import { startOfDay } from 'date-fns/startOfDay';
import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { sampleCodeSchema, sampleDetailsSchema, type Sample } from '@/lib/samples/sample';
import { formatClock } from '@/lib/time';

import { detailsOf, registrationFormSchema } from './registration-form';

export const correctionFormSchema = sampleDetailsSchema.extend({
  code: sampleCodeSchema,
  // The limits on a new time are the server's to check, since an old sample may keep its own.
  collectedAt: registrationFormSchema.shape.collectedAt.in.pipe(
    z.number('Enter a time such as 8:05 am.')
  ),
});

export const correctionOf = (sample: Sample) => ({
  ...detailsOf(sample),
  code: sample.code,
  collectedAt: {
    day: startOfDay(sample.collectedAt).getTime(),
    clock: formatClock(sample.collectedAt),
  },
});

type Values = z.input<typeof correctionFormSchema>;

/** A colleague's saved values, with whatever the agent has changed since `opened` laid over them. */
export function keepTyped(opened: Values, typed: Values, saved: Values): Values {
  const added = difference(typed.testCodes, opened.testCodes);
  const removed = difference(opened.testCodes, typed.testCodes);
  return {
    ...saved,
    ...pickBy(typed, (value, field) => !isEqual(value, opened[field])),
    testCodes: union(difference(saved.testCodes, removed), added),
  };
}
