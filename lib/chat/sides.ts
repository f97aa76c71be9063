import { AppError } from '@/lib/errors';
import type { Filter } from '@/lib/live/query';
import { isClient, isStaff, type Role } from '@/lib/roles';

import type { Side } from './message';

export function sideOf(user: { role: Role }): Side {
  if (isClient(user)) return 'client';
  if (isStaff(user)) return 'support';
  throw new AppError('forbidden');
}

/** The messages that a side has yet to read. An unsent one has no side, and so is left out. */
export const unreadBy = (reader: Side): Filter[] => [
  ['side', '==', reader === 'client' ? 'support' : 'client'],
  ['readAt', '==', null],
];
