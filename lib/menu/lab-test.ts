import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';

import { normalizeCode } from '@/lib/codes';
import { optionalText, requiredText } from '@/lib/fields';
import { timingSchema } from '@/lib/laboratory/due-time';

const MOST_FORMER_NAMES = 5;

export const labTestSchema = timingSchema.extend({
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
  /** Oldest first. A price list may still use one, and the code may have been made from the first. */
  formerNames: z.array(z.string().max(300)).max(MOST_FORMER_NAMES).nullish(),
});

export type LabTest = z.infer<typeof labTestSchema>;

/** The `formerNames` of a stored test, once it has this name. */
export function formerNamesAfter(stored: LabTest, name: string): Pick<LabTest, 'formerNames'> {
  const [first, ...later] = uniq([...(stored.formerNames ?? []), stored.name]).filter(
    former => normalizeCode(former) !== normalizeCode(name)
  );
  return first ? { formerNames: [first, ...later.slice(1 - MOST_FORMER_NAMES)] } : {};
}
