import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id, time } from '@/lib/fields';

import { HANDLER_MOVES } from './handler';
import { savedReplyFields } from './saved-reply';
import type { Thread } from './thread';

export const chatCalls = defineCalls('chat', {
  /** Ticks the other side's messages among those that the caller has on screen. */
  markRead: action(
    'chat',
    z.object({ clientAccountId: id, messageIds: z.array(id).min(1).max(100) })
  ).returns(),

  /** Takes back the caller's own message, with its file. */
  unsend: action('chat', z.object({ messageId: id })).returns(),
});

const ofThread = z.object({ clientAccountId: id });

/** What staff do to a thread as a team. The same function serves them, so it is already running. */
export const inboxCalls = defineCalls('chat', {
  /** Answers with the thread, which shows who has it now. Null if it has no messages yet. */
  handle: action(
    'workInbox',
    ofThread.extend({ move: z.enum(HANDLER_MOVES) })
  ).returns<Thread | null>(),

  handOn: action('workInbox', ofThread.extend({ userId: id })).returns(),

  /** The client's messages need no answer, up to the newest that the agent had before them. */
  markDone: action('workInbox', ofThread.extend({ upTo: time })).returns<{
    stillWaiting: boolean;
  }>(),

  /** Undoes the last `markDone`. */
  reopen: action('workInbox', ofThread).returns(),

  markUnread: action('workInbox', ofThread.extend({ unread: z.boolean() })).returns(),

  saveReply: action('workInbox', savedReplyFields.extend({ replyId: id })).returns(),
  deleteReply: action('workInbox', z.object({ replyId: id })).returns(),
});
