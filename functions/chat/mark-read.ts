import { canAccessAccount } from '@/functions/core/caller';
import { db, serverTime } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import type { chatCalls } from '@/lib/chat/contract';
import { sideOf, unreadBy } from '@/lib/chat/sides';
import { AppError } from '@/lib/errors';
import { passesAll, type Filter } from '@/lib/live/query';

import { messageRef, refreshThread } from './threads';

export const markRead: Handler<typeof chatCalls.markRead> = async (input, caller) => {
  const { clientAccountId, messageIds } = input;
  if (!canAccessAccount(caller, clientAccountId)) throw new AppError('not_found');
  const unread: Filter[] = [
    ['clientAccountId', '==', clientAccountId],
    ...unreadBy(sideOf(caller)),
  ];
  await db.runTransaction(async tx => {
    for (const message of await tx.getAll(...messageIds.map(messageRef))) {
      if (!passesAll(message.data() ?? {}, unread)) continue;
      tx.update(message.ref, { readAt: serverTime(), updatedAt: serverTime() });
    }
  });
  await refreshThread(clientAccountId);
};
