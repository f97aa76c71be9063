import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id, MAX_NOTE, MAX_REASON, optionalText, requiredText } from '@/lib/fields';
import { searchWords } from '@/lib/text';

export const MAX_CRITICALS = 40;

const NAME_IN_FULL = 'Give the full name, or a name and an initial.';
const fullName = requiredText(80, NAME_IN_FULL).refine(
  name => searchWords(name).filter(word => /\p{L}/u.test(word)).length > 1,
  NAME_IN_FULL
);

export const raisingSchema = z.object({
  testCode: requiredText(60, 'Choose the test.'),
  value: requiredText(120, 'Enter the result, with its unit.'),
  note: optionalText(MAX_NOTE),
});

export const acknowledgementSchema = z.object({ name: fullName, passedTo: optionalText(80) });

export const readBackSchema = z.object({
  name: fullName,
  readBack: z.boolean().refine(Boolean, 'Ask them to read the value back first.'),
});

const aboutSample = z.object({ requestId: id, sampleId: id });
/** Those that were on the screen. One that was raised since stays open. */
const aboutSeen = aboutSample.extend({ criticalIds: z.array(id).min(1).max(MAX_CRITICALS) });

export const criticalCalls = defineCalls('samples', {
  /** Answers false if the sample already has this very result, which is then not raised again. */
  raiseCritical: action(
    'raiseCriticals',
    aboutSample.extend(raisingSchema.shape)
  ).returns<boolean>(),

  retractCritical: action(
    'raiseCriticals',
    aboutSample.extend({ criticalId: id, reason: requiredText(MAX_REASON, 'Give a reason.') })
  ).returns(),

  acknowledgeCritical: action(
    'acknowledgeCriticals',
    aboutSeen.extend(acknowledgementSchema.shape)
  ).returns(),

  recordReadBack: action('raiseCriticals', aboutSeen.extend(readBackSchema.shape)).returns(),
  recordNoAnswer: action('raiseCriticals', aboutSeen).returns(),
});
