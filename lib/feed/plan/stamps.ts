import { z } from 'zod';

import type { ReportPart } from '@/lib/samples/report-part';

/** Of two pieces of news with the same time, the one further along here came later. */
const STATES = [
  'held',
  'released',
  'ordered',
  'in_progress',
  'preliminary',
  'final',
  'corrected',
  'retracted',
  'cancelled',
  'rejected',
] as const;

/** One thing that a message said of a test. A tube's stamps are kept, so that late news is known as late. */
export const stampSchema = z.object({
  /** Empty for a hold or a release. */
  testCode: z.string(),
  state: z.enum(STATES),
  /** A preliminary result that corrects an earlier one. */
  amends: z.boolean().optional(),
  /** By the lab system's clock, if the message gave a time. */
  time: z.number().nullable(),
  /** The message's place in the order of arrival. */
  order: z.number(),
  messageId: z.string(),
  hasPdf: z.boolean(),
});

export type Stamp = z.infer<typeof stampSchema>;
type Stated = Pick<Stamp, 'state' | 'amends'>;

/** A place in the order of arrival, for the message at this position in a request. */
export const orderAt = (time: number, position = 0) => time * 1000 + position;

export const isFinal = ({ state }: Stated) => state === 'final' || state === 'corrected';
export const isResult = (it: Stated) => isFinal(it) || it.state === 'preliminary';
/** It says that the results before it were wrong. */
export const voids = ({ state, amends = false }: Stated) =>
  amends || state === 'corrected' || state === 'retracted';

export function isLater(a: Stamp, b: Stamp): boolean {
  const rank = ({ state, amends }: Stamp) => STATES.indexOf(state) + (amends ? 0.5 : 0);
  const ahead = rank(a) - rank(b);
  // Only a correction takes a test back from final to preliminary, whatever the clocks say.
  const isPlainResult = (it: Stamp) => isResult(it) && !it.amends;
  if (isPlainResult(a) && isPlainResult(b) && isFinal(a) !== isFinal(b)) return ahead > 0;
  return a.time === null || b.time === null ? a.order > b.order : (a.time - b.time || ahead) > 0;
}

export const stampsOf = (heard: Stamp[], testCode: string) =>
  heard.filter(it => it.testCode === testCode);

/** What has been heard of the same test since. */
export const since = (heard: Stamp[], stamp: Stamp) =>
  stampsOf(heard, stamp.testCode).filter(it => isLater(it, stamp));

/** Whether a retraction stands. A final result with no time may be the retracted one, come late. */
export function isRetracted(heard: Stamp[], testCode: string): boolean {
  const answers = (retraction: Stamp) => (it: Stamp) =>
    it.state === 'corrected' || (isResult(it) && it.time !== null && retraction.time !== null);
  return stampsOf(heard, testCode).some(
    it => it.state === 'retracted' && !since(heard, it).some(answers(it))
  );
}

/** What the message that brought a part said of this test. Staff's own parts have no such stamp. */
export const stampOfPart = (heard: Stamp[], part: ReportPart | null, testCode: string) =>
  stampsOf(heard, testCode).find(it => isResult(it) && part?.plainPath.includes(it.messageId));

/** Those that say something new. Many systems repeat every earlier result in each message. */
export const unheard = (heard: Stamp[], stamps: Stamp[]) =>
  stamps.filter(
    ({ testCode, state, amends, time, messageId, hasPdf }) =>
      state !== 'in_progress' &&
      !stampsOf(heard, testCode).some(
        it =>
          it.state === state &&
          it.amends === amends &&
          (it.messageId === messageId || (!hasPdf && time !== null && it.time === time))
      )
  );
