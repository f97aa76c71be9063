import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';

import type { Timing } from '@/lib/laboratory/due-time';
import { weekday } from '@/lib/laboratory/week';

import { priceField } from './file/price';
import { asRunDays, cutOffText, parseSchedule } from './file/schedule';
import { readTurnaround, turnaroundText } from './file/turnaround';
import { labTestSchema, type LabTest } from './lab-test';

/** One alias a line. A fault in any of them is reported on the field as a whole. */
const aliasesField = z.string().transform((text, context) => {
  const aliases = uniq(text.split('\n').map(line => line.trim())).filter(Boolean);
  const [issue] = labTestSchema.shape.aliases.safeParse(aliases).error?.issues ?? [];
  if (issue) context.addIssue(issue.message);
  return aliases;
});

/** Only a blank means unknown. Any other text must be understood whole. */
const blankOr = (isUnderstood: (text: string) => boolean, message: string) =>
  z.string().refine(text => !text.trim() || isUnderstood(text), message);

const timingFields = z.object({
  turnaroundHours: blankOr(
    text => readTurnaround(text)?.partly === false,
    'Write a length of time, such as 6 hours, next day 7 pm or 5 working days.'
  ),
  runDays: z.array(weekday),
  cutOff: blankOr(text => {
    const stated = parseSchedule(text);
    return stated !== null && !stated.days && !stated.partly;
  }, 'Write a time, such as 2 pm, or hours, such as 9 am to 7 pm.'),
});

function toTiming({ turnaroundHours, runDays, cutOff }: z.infer<typeof timingFields>): Timing {
  const schedule = { ...asRunDays(runDays), ...parseSchedule(cutOff)?.times };
  const turnaround = readTurnaround(turnaroundHours, schedule)?.turnaround;
  return { turnaroundHours: null, ...turnaround, ...schedule };
}

export const timingFormSchema = timingFields.transform(toTiming);

export const testFormSchema = labTestSchema
  .pick({ code: true, name: true, sampleType: true, tube: true, preparation: true })
  .extend({ mrp: priceField, aliases: aliasesField, active: z.stringbool(), ...timingFields.shape })
  .transform(({ turnaroundHours, runDays, cutOff, ...test }): LabTest => ({
    ...test,
    ...toTiming({ turnaroundHours, runDays, cutOff }),
  }));

export const toTestForm = (test: LabTest | null): z.input<typeof testFormSchema> => ({
  name: test?.name ?? '',
  code: test?.code ?? '',
  mrp: test?.mrp.toFixed(2) ?? '',
  turnaroundHours: test ? turnaroundText(test) : '',
  runDays: test?.runDays ?? [],
  cutOff: cutOffText(test ?? {}),
  sampleType: test?.sampleType ?? '',
  tube: test?.tube ?? '',
  preparation: test?.preparation ?? '',
  aliases: test?.aliases.join('\n') ?? '',
  active: test?.active === false ? 'no' : 'yes',
});
