import { auditEntrySchema } from '@/lib/people/audit-entry';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

export const auditLogOf = (session: Session) =>
  liveStore(session, {
    name: 'audit-log',
    collection: 'auditLog',
    scope: [],
    schema: auditEntrySchema,
    keep: 100,
  });
