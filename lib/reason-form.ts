import { z } from 'zod';

import { MAX_NOTE, MAX_REASON, optionalText } from './fields';

export const OTHER_REASON = 'Other';

/** A reason from a list or, under "Other", as typed. The client never reads the word "Other". */
export const reasonFormSchema = z
  .object({
    choice: z.string('Choose a reason.'),
    typed: optionalText(MAX_REASON),
    note: optionalText(MAX_NOTE),
  })
  .refine(({ choice, typed }) => choice !== OTHER_REASON || typed, {
    path: ['typed'],
    message: 'Give a reason.',
  })
  .transform(({ choice, typed, note }) => ({
    reason: (choice === OTHER_REASON && typed) || choice,
    note,
  }));

export type GivenReason = z.output<typeof reasonFormSchema>;
