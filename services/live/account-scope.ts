import type { Filter } from '@/lib/live/query';
import { isStaff } from '@/lib/roles';
import type { Session } from '@/services/session/session';

/** A client follows its own account's rows, and staff follow all. */
export const accountScope = ({ user }: Session): Filter[] =>
  isStaff(user) ? [] : [['clientAccountId', '==', user.clientAccountId]];
