import { z } from 'zod';

import { MAX_NOTE, optionalText } from '@/lib/fields';

import { sampleDetailsSchema } from './sample';

export const noteFormSchema = z.object({ note: optionalText(MAX_NOTE) });

export const testsFormSchema = noteFormSchema.extend({
  testCodes: sampleDetailsSchema.shape.testCodes,
});

export type ChosenTests = z.output<typeof testsFormSchema>;
