import { z } from 'zod';

import { time } from '@/lib/fields';
import { datedActSchema, type DatedAct } from '@/lib/lasting-act';
import { accountSchema } from '@/lib/people/account';
import { correctableSchema } from '@/lib/samples/lasting-acts';

/** A sample that changed after the backup, as the old database had it. */
const laterSampleSchema = z.object({
  id: z.string(),
  details: correctableSchema,
  detailsVersion: z.number(),
  /** The PDFs that were in use, and so had passed with these details. */
  reportPaths: z.array(z.string()),
  openCriticalIds: z.array(z.string()),
});

export type LaterSample = z.infer<typeof laterSampleSchema>;

/** All that is known of the time since the backup. It lies in a file while the database is replaced. */
export const restoreRecordSchema = z.object({
  restoreId: z.number(),
  backupAt: time,
  acts: z.array(datedActSchema),
  samples: z.array(laterSampleSchema),
  accounts: z.array(accountSchema),
  userNames: z.record(z.string(), z.string()),
  /** What people must see to, in words. Reapplying adds what a repeated run could not find again. */
  todo: z.array(z.string()),
});

export type RestoreRecord = z.infer<typeof restoreRecordSchema>;

export interface RecordStore {
  read(): RestoreRecord | null;
  write(record: RestoreRecord): void;
}

/** Oldest first. */
export const actsOfKind = <Kind extends DatedAct['kind']>(acts: DatedAct[], kind: Kind) =>
  acts
    .filter((act): act is Extract<DatedAct, { kind: Kind }> => act.kind === kind)
    .sort((a, b) => a.at - b.at);

/** The last act of a kind on each record. */
export const lastActs = <Kind extends DatedAct['kind']>(acts: DatedAct[], kind: Kind) => [
  ...new Map(actsOfKind(acts, kind).map(act => [act.id, act])).values(),
];
