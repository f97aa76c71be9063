import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveList, useLiveRow } from '@/hooks/useLive';
import type { View } from '@/lib/live/row-set';
import type { AuditEntry } from '@/lib/people/audit-entry';
import { isSystemId, ROLE_LABELS, roleAt } from '@/lib/people/profile';
import { auditLogOf } from '@/services/people/audit-log';
import { namesOf } from '@/services/people/names';

import { useAccount, useName } from './usePeople';

export function useAuditLog(subject: AuditEntry['subject'] | null) {
  const view = useMemo(
    (): View<AuditEntry> => ({
      where: subject ? [['subject', '==', subject]] : [],
      orderBy: [['updatedAt', 'desc']],
    }),
    [subject]
  );
  return useLiveList(auditLogOf(useSession()), view);
}

/** Someone under today's name, with the role that they had then. Null while it loads. */
function usePerson(id: string | null, at: number) {
  const { row } = useLiveRow(namesOf(useSession()), id);
  const name = useName(id);
  if (!id || !name) return null;
  const role = row && roleAt(row, at);
  const hasPage = row !== null && !row.former && !isSystemId(id);
  return { id, name, role: role && ROLE_LABELS[role], hasPage };
}

/** Who acted, and the account or the other user that they acted on. */
export function useAuditParties({ actorId, subject, targetId, updatedAt }: AuditEntry) {
  const onUser = (subject === 'user' || subject === 'deletion') && targetId !== actorId;
  return {
    actor: usePerson(actorId, updatedAt),
    user: usePerson(onUser ? targetId : null, updatedAt),
    account: useAccount(subject === 'account' ? targetId : null).row,
  };
}
