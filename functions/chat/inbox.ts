import { existing, users } from '@/functions/core/records';
import type { Handler } from '@/functions/core/serve';
import { changeThread } from '@/functions/core/threads';
import type { inboxCalls } from '@/lib/chat/contract';
import { handTo, moveHandler } from '@/lib/chat/handler';
import { AppError } from '@/lib/errors';
import { isLockedOut, userRecordSchema } from '@/lib/people/profile';
import { can } from '@/lib/roles';

import { refreshThread, unreadOf } from './threads';

type Calls = typeof inboxCalls;

export const handle: Handler<Calls['handle']> = ({ clientAccountId, move }, caller) =>
  changeThread(clientAccountId, thread => moveHandler(thread, move, caller.id, Date.now()));

export const handOn: Handler<Calls['handOn']> = async ({ clientAccountId, userId }, caller) => {
  const user = existing(userRecordSchema, await users.doc(userId).get());
  if (!can(user, 'workInbox') || isLockedOut(user)) {
    throw new AppError('conflict', 'Choose someone on the staff who can sign in.');
  }
  const thread = await changeThread(clientAccountId, it =>
    handTo(it, userId, caller.id, Date.now())
  );
  if (!thread) throw new AppError('not_found');
};

export const markDone: Handler<Calls['markDone']> = async ({ clientAccountId, upTo }, caller) => {
  // Whatever the phone says, a message that nobody has read is not done.
  const { firstAt } = await unreadOf(clientAccountId, 'support');
  const doneUpTo = Math.min(upTo, firstAt === null ? Date.now() : firstAt - 1);
  await changeThread(clientAccountId, thread => {
    if (doneUpTo <= thread.doneUpTo) return null;
    const done = { by: caller.id, before: thread.doneUpTo };
    const freed = moveHandler(thread, 'release', caller.id, Date.now());
    return { doneUpTo, done, markedUnread: false, ...freed };
  });
  const thread = await refreshThread(clientAccountId);
  if (!thread) throw new AppError('not_found');
  return { stillWaiting: thread.askedAt !== null };
};

export const reopen: Handler<Calls['reopen']> = async ({ clientAccountId }) => {
  await changeThread(clientAccountId, ({ done }) => done && { doneUpTo: done.before, done: null });
  await refreshThread(clientAccountId);
};

export const markUnread: Handler<Calls['markUnread']> = async ({ clientAccountId, unread }) => {
  await changeThread(clientAccountId, ({ markedUnread }) =>
    markedUnread === unread ? null : { markedUnread: unread }
  );
};
