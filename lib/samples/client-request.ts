import { z } from 'zod';

import { orNull, time } from '@/lib/fields';

/** What a client asks the laboratory to do with a sample. Staff accept or decline it. */
export const clientRequestSchema = z.object({
  id: z.string(),
  kind: z.enum(['add', 'cancel', 'urgent']),
  tests: z.array(z.object({ code: z.string(), name: z.string() })),
  note: orNull(z.string()),
  askedBy: z.string(),
  askedAt: time,
  state: z.enum(['open', 'accepted', 'declined']),
});

export type ClientRequest = z.infer<typeof clientRequestSchema>;

/** Oldest first. */
export const openRequests = ({ requests }: { requests: ClientRequest[] }) =>
  requests.filter(it => it.state === 'open');
