import { logActs } from '@/functions/core/act-log';
import { db, serverTime, type Writer } from '@/functions/core/firestore';
import { removeFile, withdrawFile } from '@/functions/media/files';
import {
  filesOf,
  messageSchema,
  NO_FILE,
  NO_SAMPLE,
  type Message,
  type Removal,
} from '@/lib/chat/message';
import { messageKeys } from '@/lib/chat/search';
import { AppError } from '@/lib/errors';
import type { User } from '@/lib/people/profile';
import { isClient } from '@/lib/roles';
import { readStored } from '@/lib/stored';

import { takeBackHoldAnswer } from './hold-answers';
import { messageRef, refreshThread } from './threads';

const EMPTIED: Record<Removal, Partial<Message>> = {
  attachment: NO_FILE,
  // With no side, it counts neither as unread, nor as a question, nor as a reply.
  message: { ...NO_FILE, ...NO_SAMPLE, body: null, replyToId: null, side: null },
};

/** Empties a message and stops its files' links. Follow the commit with `refreshThread`. */
export function removeFrom(writer: Writer, message: Message, removed: Removal) {
  // Phones drop their copies of these.
  const removedPaths = filesOf(message);
  removedPaths.forEach(path => withdrawFile(writer, path));
  writer.update(messageRef(message.id), {
    ...EMPTIED[removed],
    searchKeys: messageKeys({ ...message, ...EMPTIED[removed] }),
    removed,
    removedPaths,
    updatedAt: serverTime(),
  });
}

export async function unsend(
  { messageId }: { messageId: string },
  caller: Pick<User, 'id' | 'role'>
) {
  const unsent = await db.runTransaction(async tx => {
    const record = await tx.get(messageRef(messageId));
    // A phone that cancels a message cannot know whether it had arrived.
    if (!record.exists) return null;
    const message = readStored(messageSchema, record);
    if (message.senderId !== caller.id || message.call) throw new AppError('forbidden');
    if (message.removed !== 'message') removeFrom(tx, message, 'message');
    return message;
  });
  if (!unsent) return;
  logActs([{ kind: 'unsend', id: messageId }]);
  await Promise.all([
    refreshThread(unsent.clientAccountId),
    isClient(caller) && takeBackHoldAnswer(unsent),
    ...filesOf(unsent).map(removeFile),
  ]);
}
