import { z } from 'zod';

import { noticeSchema } from './notice';

/** Everything up to `since` was announced, and so were the rows in `recent`, which came after. */
export const announcedSchema = z.object({
  since: z.number(),
  recent: z.record(z.string(), z.number()),
  /** Saved with the rest and cleared once shown, so that a kill in between loses nothing. */
  unshown: z.array(noticeSchema).default([]),
});

export type Announced = z.infer<typeof announcedSchema>;

interface Stamp {
  id: string;
  at: number;
}

export const announcedUpTo = (since: number): Announced => ({ since, recent: {}, unshown: [] });

export const isNews = ({ since, recent }: Announced, { id, at }: Stamp): boolean =>
  at > (recent[id] ?? since);

export const newestAnnounced = ({ since, recent }: Announced): number =>
  Object.values(recent).reduce((newest, at) => Math.max(newest, at), since);

/** Adds rows, and forgets the ids of those up to `since`. */
export function withAnnounced(before: Announced, rows: Stamp[], since: number): Announced {
  const known = [...Object.entries(before.recent), ...rows.map(it => [it.id, it.at] as const)];
  return { ...before, since, recent: Object.fromEntries(known.filter(([, at]) => at > since)) };
}
