import type { Filter } from '@/lib/query';
import type { Side } from '@/lib/schemas/message';
import type { Role } from '@/lib/schemas/profile';

export const sideOf = ({ role }: { role: Role }): Side =>
  role === 'client' ? 'client' : 'support';

/** The messages that a side has yet to read. An unsent one has no side, and so is left out. */
export const unreadBy = (reader: Side): Filter[] => [
  ['side', '==', reader === 'client' ? 'support' : 'client'],
  ['readAt', '==', null],
];
