import { z } from 'zod';

/** The shape of all that this release stores, on the server and on a phone. The rules repeat it. */
export const FORMAT = 3;

/** Every release reads this document, so its path and these fields never change. */
export const STORED_FORMAT_PATH = 'format/stored';

/** Format 1 had no such document. */
export const storedFormatSchema = z
  .object({ format: z.number(), migratingTo: z.number().nullable() })
  .default({ format: 1, migratingTo: null });

export type StoredFormat = z.infer<typeof storedFormatSchema>;

/** No document is here. Rules allow the read only if they were written for this format. */
export const rulesProbePath = (format: number) => `format/${format}`;

/** Why this release cannot work on a laboratory's data. */
export type FormatGap = 'app_behind' | 'migrating' | 'server_behind';

export function formatGap({ format, migratingTo }: StoredFormat): FormatGap | null {
  if ((migratingTo ?? format) > FORMAT) return 'app_behind';
  if (migratingTo !== null) return 'migrating';
  return format < FORMAT ? 'server_behind' : null;
}
