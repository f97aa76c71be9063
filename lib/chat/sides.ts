import type { Filter } from '@/lib/live/query';
import type { Role } from '@/lib/roles';

import type { Side } from './message';

export const sideOf = ({ role }: { role: Role }): Side =>
  role === 'client' ? 'client' : 'support';

/** The messages that a side has yet to read. An unsent one has no side, and so is left out. */
export const unreadBy = (reader: Side): Filter[] => [
  ['side', '==', reader === 'client' ? 'support' : 'client'],
  ['readAt', '==', null],
];
