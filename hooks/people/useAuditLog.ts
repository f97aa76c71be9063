import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveList } from '@/hooks/useLive';
import type { View } from '@/lib/live/row-set';
import type { AuditEntry } from '@/lib/people/audit-entry';
import { auditLogOf } from '@/services/people/audit-log';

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
