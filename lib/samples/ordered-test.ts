import { z } from 'zod';

import { AppError } from '@/lib/errors';
import { orNull, time } from '@/lib/fields';
import { timingSchema } from '@/lib/laboratory/due-time';

/** As the menu had it when the test was ordered, so that a list of samples needs no menu. */
const menuFactsSchema = timingSchema.extend({
  code: z.string(),
  name: z.string(),
  sampleType: z.string(),
  tube: orNull(z.string()),
  /** Null for a test that was ordered before prices were kept. */
  mrp: orNull(z.number()),
});

export const orderedTestSchema = menuFactsSchema.extend({
  /** Staff set the last two. The others follow from the sample's parts. */
  state: z
    .enum(['pending', 'preliminary', 'ready', 'withdrawn', 'rejected', 'cancelled'])
    .default('pending'),
  /** Null for a test that was registered with its sample. */
  addedAt: orNull(time),
  /** Both are null until the laboratory has the sample. */
  startsAt: orNull(time),
  dueAt: orNull(time),
  /** When the lab system said that it has the final result. Its PDF may come later. */
  resultAt: orNull(time),
  /** When its first final result was published. */
  readyAt: orNull(time),
  /** When and why it was rejected or cancelled. */
  droppedAt: orNull(time),
  reason: orNull(z.string()),
  note: orNull(z.string()),
  /** The sample that was drawn for it after its rejection. */
  redrawId: orNull(z.string()),
});

export type OrderedTest = z.infer<typeof orderedTestSchema>;
export type MenuFacts = z.input<typeof menuFactsSchema>;

export const orderTest = (test: MenuFacts): OrderedTest =>
  orderedTestSchema.parse(menuFactsSchema.parse(test));

/** The laboratory still owes its final result. */
export const isOpen = ({ state }: OrderedTest) =>
  state === 'pending' || state === 'preliminary' || state === 'withdrawn';

export const isDropped = ({ state }: OrderedTest) => state === 'rejected' || state === 'cancelled';

export const codesOf = (tests: { code: string }[]) => tests.map(test => test.code);
export const namesOf = (tests: { name: string }[]) => tests.map(test => test.name).join(' · ');

interface Ordered {
  code: string;
  tests: OrderedTest[];
}

/** The sample's tests with these codes, in its own order. A code that it lacks is refused. */
export function testsWithCodes({ code, tests }: Ordered, codes: string[]): OrderedTest[] {
  const stranger = codes.find(it => !codesOf(tests).includes(it));
  if (stranger) throw new AppError('conflict', `${stranger} is not a test of ${code}.`);
  return tests.filter(test => codes.includes(test.code));
}

/** A cancelled sample is stored as rejected, but nothing was wrong with it. */
export const isCancelled = ({ tests }: Pick<Ordered, 'tests'>) =>
  tests.length > 0 && tests.every(test => test.state === 'cancelled');

/** Its whole report was withdrawn, and then its tests rejected. Report ready is final, so it stays. */
export const isVoided = ({ status, tests }: Pick<Ordered, 'tests'> & { status: string }) =>
  status === 'report_ready' && tests.length > 0 && tests.every(isDropped);

/** The tests that were neither rejected nor cancelled. */
export const testsLeft = ({ tests }: Pick<Ordered, 'tests'>) =>
  tests.filter(test => !isDropped(test));

export const testsToRedraw = ({ tests }: Pick<Ordered, 'tests'>) =>
  tests.filter(test => test.state === 'rejected' && !test.redrawId);
