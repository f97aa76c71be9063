import { z } from 'zod';

/** A banner and a system notification. Its words reach the lock screen, so they name nobody. */
export const noticeSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  tone: z.enum(['info', 'good', 'warning', 'bad']),
  /** A phone gives it a channel of its own, so that muting other news does not mute it. */
  critical: z.boolean().optional(),
  /** The screen that a tap opens. */
  link: z.string(),
  /** For staff, on news from a client's chat: what the banner in the app needs to name them. */
  fromClient: z
    .object({ accountId: z.string(), kind: z.enum(['message', 'call', 'handed']) })
    .optional(),
  /** What is new in a running count, with the title and link of its latest piece. */
  added: z
    .object({ kind: z.string(), codes: z.array(z.string()), title: z.string(), link: z.string() })
    .optional(),
});

export type Notice = z.infer<typeof noticeSchema>;

/** Routine news of one kind, from before `upTo`, that was counted and not read. */
export interface Backlog {
  kind: string;
  count: number;
  upTo: number;
}
