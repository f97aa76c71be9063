import type { z } from 'zod';

import type { Filter } from '@/lib/live/query';
import type { Backlog, Notice } from '@/lib/notifications/notice';

/** Rows that a user should hear about, for as long as their `readAt` is null. */
export interface NoticeSource<T = unknown> {
  collection: string;
  where: Filter[];
  schema: z.ZodType<T>;
  timeField: string;
  /** Rows from before this sign-in are news too. */
  fromTheStart?: true;
  /** After an absence, which values of a field are only counted. Without this, all are read. */
  backlog?: { field: string; counted: string[]; read: string[] };
  /** Gets each piece of news once, oldest first. */
  toNotices(fresh: T[], backlog: Backlog[]): Notice[];
}
