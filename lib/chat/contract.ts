import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id } from '@/lib/fields';

export const chatCalls = defineCalls('chat', {
  /** Ticks the other side's messages among those that the caller has on screen. */
  markRead: action(
    'chat',
    z.object({ clientAccountId: id, messageIds: z.array(id).min(1).max(100) })
  ).returns(),

  /** Takes back the caller's own message, with its file. */
  unsend: action('chat', z.object({ messageId: id })).returns(),
});
