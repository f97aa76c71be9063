import { upperFirst } from 'es-toolkit/string/upperFirst';
import { z } from 'zod';

import { requiredText, time } from '@/lib/fields';
import type { View } from '@/lib/live/view';
import { nameMatches } from '@/lib/name-search';

export const savedReplyFields = z.object({
  // Firestore would list a small first letter after every capital.
  title: requiredText(60, 'Give it a short name.').transform(upperFirst),
  text: requiredText(1000, 'Write the reply.'),
});

/** Words that all staff can put in a message. A removed one stays, empty, to tell the phones. */
export const savedReplySchema = z.object({
  id: z.string(),
  title: z.string(),
  text: z.string(),
  removed: z.boolean(),
  updatedAt: time,
});

export type SavedReply = z.infer<typeof savedReplySchema>;

/** A to Z, narrowed by any words of the name or the text. */
export const savedRepliesMatching = (query: string): View<SavedReply> => ({
  where: [['removed', '==', false]],
  orderBy: [['title', 'asc']],
  pageSize: 50,
  ...(query && { matches: it => !it.removed && nameMatches(`${it.title} ${it.text}`, query) }),
});
