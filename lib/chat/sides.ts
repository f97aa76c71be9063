import { AppError } from '@/lib/errors';
import type { Filter } from '@/lib/live/query';
import { isClient, isStaff, type Role } from '@/lib/roles';

import type { Message, Side } from './message';

export function sideOf(user: { role: Role }): Side {
  if (isClient(user)) return 'client';
  if (isStaff(user)) return 'support';
  throw new AppError('forbidden');
}

const otherSide = (side: Side): Side => (side === 'client' ? 'support' : 'client');

/** When the other side's newest of these messages was sent, or 0 if there is none. */
export const lastHeardAt = (reader: Side, messages: Message[]): number =>
  messages.reduce((at, it) => (it.side === otherSide(reader) ? Math.max(at, it.sentAt) : at), 0);

/** The messages that a side has yet to read. An unsent one has no side, and so is left out. */
export const unreadBy = (reader: Side): Filter[] => [
  ['side', '==', otherSide(reader)],
  ['readAt', '==', null],
];

/**
 * A reply answers what its writer had before them. One that an earlier release left in the outbox
 * does not say what that was, and answers what had been sent when it was written.
 */
export const answersUpTo = ({
  seenUpTo,
  writtenAt,
  sentAt,
}: Pick<Message, 'seenUpTo' | 'writtenAt' | 'sentAt'>): number =>
  Math.min(seenUpTo ?? writtenAt ?? sentAt, sentAt);
