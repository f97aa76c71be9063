import { z } from 'zod';

import { normalizeCode } from '@/lib/codes';
import { optionalText, requiredText } from '@/lib/fields';

export const labTestSchema = z.object({
  code: requiredText(60, 'Enter a code.').transform(normalizeCode),
  name: requiredText(300, 'Enter a name.'),
  aliases: z
    .array(requiredText(120, 'An alias cannot be empty.'))
    .max(30, 'Give at most 30 aliases.'),
  /** Empty where the laboratory did not say. */
  sampleType: z.string().trim().max(400, 'Use at most 400 characters.'),
  mrp: z.number().positive().max(99_999_999.99),
  turnaroundHours: z.number().int().positive().nullable(),
  active: z.boolean(),
  tube: optionalText(120).optional(),
  preparation: optionalText(500).optional(),
});

export type LabTest = z.infer<typeof labTestSchema>;
