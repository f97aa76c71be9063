import type { QueryDocumentSnapshot, QuerySnapshot } from 'firebase/firestore';

import type { Session } from '@/services/session/session';

import { buildQuery, type QuerySpec } from './build-query';
import { listen } from './listen';

/** With more changes than this waiting, starting afresh costs less than reading them all. */
const WINDOW = 300;

/** A write can commit a moment after a later-stamped one, so the cursor trails a little. */
const OVERLAP = 2000;

const changedAt = (document?: QueryDocumentSnapshot): number =>
  document?.get('updatedAt')?.toMillis() ?? 0;

const confirmed = (snapshot: QuerySnapshot) =>
  snapshot.docs.filter(it => !it.metadata.hasPendingWrites);

interface Handlers {
  /** `gap`: there were more changes than these, so nothing known before can be trusted. */
  onChanges(documents: QueryDocumentSnapshot[], gap: boolean): void;
  /** Everything up to this time has been handed over. */
  onCursor(cursor: number): void;
}

/** Follows what changes after a cursor, or with none, from now on. Returns a function to stop. */
export function followChanges(
  session: Session,
  { collection, where = [] }: Pick<QuerySpec, 'collection' | 'where'>,
  cursor: number | null,
  { onChanges, onCursor }: Handlers
): () => void {
  const newestFirst: QuerySpec = { collection, where, orderBy: [['updatedAt', 'desc']] };

  let stop: () => void;

  function follow(since: number) {
    let newest = since;
    let handed = new Map<string, number>();
    const changes = buildQuery(session.db, {
      ...newestFirst,
      where: [...where, ['updatedAt', '>', since]],
      limit: WINDOW,
    });
    stop = listen(session, changes, snapshot => {
      const documents = confirmed(snapshot);
      const fresh = documents.filter(it => handed.get(it.id) !== changedAt(it));
      if (fresh.length === 0) return;
      handed = new Map(documents.map(it => [it.id, changedAt(it)]));
      const oldest = changedAt(documents[documents.length - 1]);
      const full = snapshot.size === WINDOW;
      onChanges(fresh, full && oldest > newest);

      newest = Math.max(newest, changedAt(documents[0]));
      // A whole window behind the cursor would look like a gap at every start.
      onCursor(Math.max(full ? oldest : since, newest - OVERLAP));
    });
  }

  if (cursor === null) {
    stop = listen(session, buildQuery(session.db, { ...newestFirst, limit: 1 }), snapshot => {
      if (snapshot.metadata.hasPendingWrites) return;
      const latest = changedAt(snapshot.docs[0]);
      stop();
      follow(latest);
      onCursor(latest);
    });
  } else {
    follow(cursor);
  }

  return () => stop();
}
