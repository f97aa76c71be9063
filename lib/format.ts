import { z } from 'zod';

/** The shape of all that this release stores, on the server and on a phone. The rules repeat it. */
export const FORMAT = 3;

/** Every release reads this document, so its path and these fields never change. */
export const STORED_FORMAT_PATH = 'format/stored';

/** How far a restore has come: the old database is `closed`, and the rest are the restored one's. */
export type RestoreStage = 'closed' | 'restored' | 'reapplied';

/** Format 1 had no such document. */
export const storedFormatSchema = z
  .object({
    format: z.number(),
    migratingTo: z.number().nullable(),
    /** Names the latest restore. A later one has a higher number. */
    restoreId: z.number().optional(),
    /** Set while that restore keeps the laboratory closed. */
    restoring: z.string().nullish(),
  })
  .default({ format: 1, migratingTo: null });

export type StoredFormat = z.infer<typeof storedFormatSchema>;

/** No document is here. Rules allow the read only if they were written for this format. */
export const rulesProbePath = (format: number) => `format/${format}`;

/** Why this release cannot work on a laboratory's data. */
export type FormatGap = 'app_behind' | 'restoring' | 'migrating' | 'server_behind';

export function formatGap({ format, migratingTo, restoring }: StoredFormat): FormatGap | null {
  if ((migratingTo ?? format) > FORMAT) return 'app_behind';
  if (restoring) return 'restoring';
  if (migratingTo !== null) return 'migrating';
  return format < FORMAT ? 'server_behind' : null;
}
