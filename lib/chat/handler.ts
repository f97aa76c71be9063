import { HOUR, MINUTE } from '@/lib/time';

import { handlingSchema, type Thread } from './thread';

/** A thread stays with its handler this long after they began a reply or a call. */
export const LAPSE = 10 * MINUTE;
/** One that was handed on waits longer for its colleague. */
const HANDED_LAPSE = HOUR;

export const NO_HANDLER = handlingSchema.parse({});

/** `reply` gives way to a colleague and `overrule` does not. `pause` stops replying but keeps it. */
export const HANDLER_MOVES = ['reply', 'overrule', 'pause', 'release'] as const;
export type HandlerMove = (typeof HANDLER_MOVES)[number];

export const handlerAt = ({ handlerId, lapsesAt }: Thread, now: number) =>
  now < lapsesAt ? handlerId : null;

/** The reply itself ends this, which so costs no write. */
const isReplying = ({ replyingAt, repliedAt }: Thread, now: number) =>
  replyingAt !== null && (repliedAt ?? 0) < replyingAt && now < replyingAt + LAPSE;

/** What a move changes, or null if it is repeated or not this user's to make. */
export function moveHandler(
  thread: Thread,
  move: HandlerMove | 'call',
  userId: string,
  now: number
): Partial<Thread> | null {
  const holder = handlerAt(thread, now);
  const isOwn = holder === userId;
  const replying = isOwn && isReplying(thread, now);
  if (move === 'release') return isOwn ? NO_HANDLER : null;
  if (move === 'pause') return replying ? { replyingAt: null } : null;
  if (replying || (holder && !isOwn && move !== 'overrule')) return null;

  const taken = isOwn
    ? { lapsesAt: Math.max(thread.lapsesAt, now + LAPSE) }
    : { ...NO_HANDLER, handlerId: userId, lapsesAt: now + LAPSE };
  return move === 'call' ? taken : { ...taken, replyingAt: now };
}

/** A thread given to a colleague, or taken for later by the giver. */
export function handTo(thread: Thread, userId: string, by: string, now: number) {
  if (handlerAt(thread, now) === userId) return null;
  const handed = userId !== by && { handedBy: by, handedAt: now };
  return { ...NO_HANDLER, ...handed, handlerId: userId, lapsesAt: now + HANDED_LAPSE };
}

export interface Presence {
  userId: string;
  doing: 'replying' | 'calling' | 'handling';
}

/** Who is on a thread now. `onCall` is whoever of the staff is on a call with its account. */
export function presenceOn(
  thread: Thread | null,
  onCall: string | null,
  now: number
): Presence | null {
  if (onCall) return { userId: onCall, doing: 'calling' };
  const userId = thread && handlerAt(thread, now);
  if (!userId) return null;
  return { userId, doing: isReplying(thread, now) ? 'replying' : 'handling' };
}

const WORDS = {
  replying: ['You are replying', 'is replying'],
  calling: ['You are on a call', 'is on a call'],
  handling: ['You have this chat', 'has this chat'],
} as const;

/** "Anita Desai is replying". The name is null for the reader, and empty while it is not known. */
export const describePresence = (doing: Presence['doing'], name: string | null): string =>
  name === null ? WORDS[doing][0] : `${name || 'A colleague'} ${WORDS[doing][1]}`;
