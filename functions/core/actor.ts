import type { User } from '@/lib/people/profile';
import { isClient, isStaff, rightsOf, type Right } from '@/lib/roles';

/** Whoever asks for an operation: a user, or a system that is no user. */
export interface Actor {
  /** Records hold this id, and screens look its name up in `names`. */
  id: string;
  rights: readonly Right[];
  /** The accounts whose records it may touch. */
  accounts: 'all' | readonly string[];
}

export function actorOf(user: User): Actor {
  const own = isClient(user) && user.clientAccountId ? [user.clientAccountId] : [];
  return { id: user.id, rights: rightsOf(user), accounts: isStaff(user) ? 'all' : own };
}

/** A record of no account is the laboratory's own. */
export const reaches = ({ accounts }: Actor, clientAccountId: string | null): boolean =>
  accounts === 'all' || accounts.some(id => id === clientAccountId);
