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
  /** Of what a correction says, which tells it from another with the same time. */
  digest: z.number().optional(),
  /** The message's place in the order of arrival. */
  order: z.number(),
  /** When the message reached the connector, if it came through one. */
  reachedAt: z.number().optional(),
  /** When a folder's PDF was written, which can be long before it was picked up. */
  writtenAt: z.number().optional(),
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

/** Whether a PDF lay in its folder before this correction or retraction came. */
const predates = ({ writtenAt }: Stamp, news: Stamp) =>
  writtenAt !== undefined &&
  voids(news) &&
  orderAt(writtenAt) <= (news.reachedAt === undefined ? news.order : orderAt(news.reachedAt));

const differ = (a: Stamp, b: Stamp) =>
  a.digest !== undefined && b.digest !== undefined && a.digest !== b.digest;

export function isLater(a: Stamp, b: Stamp): boolean {
  if (predates(a, b) || predates(b, a)) return predates(b, a);
  const rank = ({ state, amends }: Stamp) => STATES.indexOf(state) + (amends ? 0.5 : 0);
  const ahead = rank(a) - rank(b);
  // Only a correction takes a test back from final to preliminary, whatever the clocks say.
  const isPlainResult = (it: Stamp) => isResult(it) && !it.amends;
  if (isPlainResult(a) && isPlainResult(b) && isFinal(a) !== isFinal(b)) return ahead > 0;
  if (a.time === null || b.time === null) return a.order > b.order;
  // Some systems give every correction the result's first time. Arrival is then enough to take a
  // report down, though not to put one out.
  const arrival = differ(a, b) && !a.hasPdf ? a.order - b.order : 0;
  return (a.time - b.time || ahead || arrival) > 0;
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

function repeats(heard: Stamp[], stamp: Stamp, earlier: Stamp): boolean {
  if (stamp.state !== earlier.state || stamp.amends !== earlier.amends) return false;
  if (stamp.messageId === earlier.messageId) return true;
  if (stamp.hasPdf || stamp.time === null || stamp.time !== earlier.time) return false;
  if (stamp.digest === undefined) return true;
  // A third correction can go back to the values of the first.
  const isUndone = since(heard, earlier).some(it => it.time === stamp.time && differ(it, stamp));
  return stamp.digest === earlier.digest && !isUndone;
}

/** Those that say something new. Many systems repeat every earlier result in each message. */
export const unheard = (heard: Stamp[], stamps: Stamp[]) =>
  stamps.filter(
    stamp =>
      stamp.state !== 'in_progress' &&
      !stampsOf(heard, stamp.testCode).some(it => repeats(heard, stamp, it))
  );
