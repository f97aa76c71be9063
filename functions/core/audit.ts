import type { AuditEntry } from '@/lib/people/audit-entry';

import { db, serverTime, type Writer } from './firestore';

/** Records an administrative act, in the same commit as the act itself. */
export function audit(writer: Writer, entry: Omit<AuditEntry, 'id' | 'updatedAt'>, id?: string) {
  const log = db.collection('auditLog');
  writer.set(id ? log.doc(id) : log.doc(), { ...entry, updatedAt: serverTime() });
}
