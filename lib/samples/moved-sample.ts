import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';

import { time } from '@/lib/fields';

import { stands, type Critical } from './critical';
import { weightiest } from './handovers';
import { CRITICAL_NEWS, type News } from './news';
import { handoverSchema, holdsVersion, type ReportPart } from './report-part';
import { sampleSchema, type Sample } from './sample';

/**
 * What an account keeps of a sample that was moved out of it: the code and its own acts, but not
 * the patient's name. The sample takes these up again if it comes back.
 */
export const movedSampleSchema = sampleSchema
  .pick({ clientAccountId: true, code: true, resolved: true, replaces: true, requests: true })
  .extend({
    id: z.string(),
    sampleId: z.string(),
    /** The samples that the account drew to replace it. */
    redrawIds: z.array(z.string()).default([]),
    /** Null once it has come back. */
    movedAt: time.nullable(),
    handovers: z.array(handoverSchema),
    /** Null if the report never left the app from this account. */
    recall: z.enum(['open', 'closed']).nullable(),
    updatedAt: time,
  });

export type MovedSample = z.infer<typeof movedSampleSchema>;

export const movedSampleId = (sampleId: string, accountId: string) => `${sampleId}_${accountId}`;

export function handoversKept(parts: ReportPart[]): Pick<MovedSample, 'handovers' | 'recall'> {
  const handovers = parts.flatMap(part => part.handovers);
  return { handovers, recall: handovers.length > 0 ? 'open' : null };
}

/** The parts with that account's handovers, or none for an account that is new to the sample. */
export const partsFor = (parts: ReportPart[], moved: MovedSample | null): ReportPart[] =>
  parts.map(part => ({
    ...part,
    handovers: moved?.handovers.filter(it => holdsVersion(part, it.version)) ?? [],
  }));

export const leftBehind = (sample: Sample, now: number): MovedSample =>
  movedSampleSchema.parse({
    ...sample,
    ...handoversKept(sample.parts),
    id: movedSampleId(sample.id, sample.clientAccountId),
    sampleId: sample.id,
    redrawIds: uniq(compact([...sample.tests.map(it => it.redrawId), sample.replacedBy?.id])),
    movedAt: now,
    updatedAt: now,
  });

/** The handover that a recall is mainly about. */
export const recalledHandover = (moved: MovedSample) => weightiest(moved.handovers);

/** What the account that lost the sample is told, whatever its users' toggles. */
export function newsOfLeaving({ recall }: MovedSample, criticals: Critical[] = []): News {
  if (criticals.some(stands)) {
    const what = recall === 'open' ? 'Critical result and report' : 'Critical result';
    return { ...CRITICAL_NEWS, title: `${what} recalled: not your sample` };
  }
  return recall === 'open'
    ? { kind: 'report_ready', title: 'Report recalled: not your sample', tone: 'bad', always: true }
    : { kind: 'received', title: 'Moved to another account', tone: 'warning', always: true };
}
