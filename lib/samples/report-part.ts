import { differenceBy } from 'es-toolkit/array/differenceBy';
import { z } from 'zod';

import { time } from '@/lib/fields';

import { isDropped, type OrderedTest } from './ordered-test';

export const HANDOVER_KINDS = ['send', 'download', 'print', 'by_hand'] as const;
export type HandoverKind = (typeof HANDOVER_KINDS)[number];

export const isHandover = (kind: string): kind is HandoverKind =>
  HANDOVER_KINDS.some(it => it === kind);

/** One time that a report left the app. */
export const handoverSchema = z.object({
  kind: z.enum(HANDOVER_KINDS),
  version: z.number().int(),
  actorId: z.string(),
  at: time,
  /** For a send, the number that the phone showed, if it showed one. */
  mobile: z.string().nullable(),
  /** No further send of this version is asked for. Only a migration sets it. */
  settled: z.boolean().optional(),
  /** Its report is void, and someone has marked the recall of this copy as dealt with. */
  takenBack: z.boolean().optional(),
});

export type Handover = z.infer<typeof handoverSchema>;

/**
 * One PDF of a report. It is kept on its sample, so one listener has both. Every PDF that a sample
 * gets takes the next version, so a version also says which part is meant.
 */
export const reportPartSchema = z.object({
  version: z.number().int(),
  testCodes: z.array(z.string()),
  preliminary: z.boolean(),
  plainPath: z.string(),
  /** The plain path again where there was no letterhead to stamp. */
  letterheadPath: z.string(),
  publishedAt: time,
  /** What it puts right. Null for a part that only adds results. */
  correctedReason: z.string().nullable(),
  withdrawnReason: z.string().nullable(),
  /** The PDFs whose place it took. A `wrong` one was corrected or withdrawn. */
  earlier: z.array(
    z.object({ version: z.number().int(), testCodes: z.array(z.string()), wrong: z.boolean() })
  ),
  /** Of all those versions, by the sample's present account. Oldest version first, then by time. */
  handovers: z.array(handoverSchema),
});

export type ReportPart = z.infer<typeof reportPartSchema>;

interface Reported {
  /** Oldest first. */
  parts: ReportPart[];
  tests: OrderedTest[];
}

/** The version of the sample's newest PDF, or 0 if it has had none. */
export const versionOf = ({ parts }: Pick<Reported, 'parts'>) => parts.at(-1)?.version ?? 0;

/** The part that has a test's latest result. */
export const partOfTest = ({ parts }: Pick<Reported, 'parts'>, code: string): ReportPart | null =>
  parts.filter(part => part.testCodes.includes(code)).at(-1) ?? null;

/** The tests that depend on this part: no later one covers them, and they have not been dropped. */
export const testsOfPart = (sample: Reported, { version }: ReportPart): OrderedTest[] =>
  sample.tests.filter(it => !isDropped(it) && partOfTest(sample, it.code)?.version === version);

/** The parts that the sample's account may open. */
export const currentParts = ({ parts }: Pick<Reported, 'parts'>) =>
  parts.filter(part => !part.withdrawnReason);

/** Those of them that show a result of any of these tests. */
export const partsShowing = (sample: Pick<Reported, 'parts'>, codes: string[]) =>
  currentParts(sample).filter(part => part.testCodes.some(code => codes.includes(code)));

/**
 * This part, and every other in use that would go on showing a result that is withdrawn with it.
 * A final result stands by itself, so it outlives a preliminary one.
 */
export function withOverlapping(sample: Pick<Reported, 'parts'>, part: ReportPart): ReportPart[] {
  const found = [part];
  for (const { testCodes, preliminary } of found) {
    const others = partsShowing(sample, testCodes).filter(it => it.preliminary || !preliminary);
    found.push(...differenceBy(others, found, it => it.version));
  }
  return found;
}

export const holdsVersion = (part: ReportPart, version: number) =>
  [part, ...part.earlier].some(it => it.version === version);

/** The part that is this version, or that took its place. */
export const partHolding = ({ parts }: Pick<Reported, 'parts'>, version?: number | null) =>
  parts.find(part => holdsVersion(part, version ?? 0)) ?? null;

export const withPart = (parts: ReportPart[], part: ReportPart): ReportPart[] =>
  parts.map(it => (it.version === part.version ? part : it));
