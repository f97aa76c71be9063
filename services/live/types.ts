import type { z } from 'zod';

import type { Filter } from '@/lib/live/query';

/** The rows of one collection that a user follows. Each has a server `updatedAt`. */
export interface Source<T> {
  /** Its entry in the mirror. */
  name: string;
  collection: string;
  scope: Filter[];
  schema: z.ZodType<T>;
  /** How many of the most recently changed rows the mirror keeps. */
  keep: number;
  /** Whether rows can leave a client's scope, which the server marks with a tombstone. */
  tombstones?: boolean;
}
