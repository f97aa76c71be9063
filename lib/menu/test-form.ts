import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';

import { priceField } from './file/price';
import { turnaroundField, turnaroundText } from './file/turnaround';
import { labTestSchema, type LabTest } from './lab-test';

/** One alias a line. A fault in any of them is reported on the field as a whole. */
const aliasesField = z.string().transform((text, context) => {
  const aliases = uniq(text.split('\n').map(line => line.trim())).filter(Boolean);
  const [issue] = labTestSchema.shape.aliases.safeParse(aliases).error?.issues ?? [];
  if (issue) context.addIssue(issue.message);
  return aliases;
});

export const testFormSchema = labTestSchema.extend({
  mrp: priceField,
  turnaroundHours: turnaroundField,
  aliases: aliasesField,
  active: z.stringbool(),
});

export const toTestForm = (test: LabTest | null): z.input<typeof testFormSchema> => ({
  name: test?.name ?? '',
  code: test?.code ?? '',
  mrp: test?.mrp.toFixed(2) ?? '',
  turnaroundHours: turnaroundText(test?.turnaroundHours ?? null),
  sampleType: test?.sampleType ?? '',
  tube: test?.tube ?? '',
  preparation: test?.preparation ?? '',
  aliases: test?.aliases.join('\n') ?? '',
  active: test?.active === false ? 'no' : 'yes',
});
