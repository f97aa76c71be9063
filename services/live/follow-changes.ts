import type { QueryDocumentSnapshot, QuerySnapshot } from 'firebase/firestore';

import type { Session } from '@/services/session/session';

import { buildQuery, type QuerySpec } from './build-query';
import { countOnServer } from './count-on-server';
import { listen } from './listen';

/** With more changes than this waiting, reading the open lists again costs less than they do. */
const WINDOW = 300;

/** A write can commit a moment after a later-stamped one, so the cursor trails a little. */
const OVERLAP = 2000;

/** Moving a query costs reads too, so one that holds only a few changes waits for a lull. */
const FEW = 3;
const LULL = 30_000;

const changedAt = (document?: QueryDocumentSnapshot): number =>
  document?.get('updatedAt')?.toMillis() ?? 0;

interface Changes extends Pick<QuerySpec, 'collection' | 'where'> {
  /** Reads every change, however many are waiting, so that there is never a gap. */
  readAll?: boolean;
}

interface Handlers {
  /** `gap`: there were more changes than these, so nothing known before can be trusted. */
  onChanges(documents: QueryDocumentSnapshot[], gap: boolean): void;
  /** The server has answered, and everything up to this time has been handed over. */
  onCursor(cursor: number): void;
}

/** Follows what changes after a cursor, or with none, from now on. Returns a function to stop. */
export function followChanges(
  session: Session,
  { collection, where = [], readAll }: Changes,
  firstCursor: number | null,
  { onChanges, onCursor }: Handlers
): () => void {
  const newestFirst: QuerySpec = { collection, where, orderBy: [['updatedAt', 'desc']] };
  const changedAfter = (time: number): QuerySpec => ({
    ...newestFirst,
    where: [...where, ['updatedAt', '>', time]],
  });
  const limit = readAll ? undefined : WINDOW;
  let stop = () => {};

  function follow(since: number) {
    let [cursor, newest] = [since, since];
    /** The time of each document that is in the query's result or ahead of the cursor. */
    let handed = new Map<string, number>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function take(snapshot: QuerySnapshot) {
      const documents = snapshot.docs.filter(it => !it.metadata.hasPendingWrites);
      const fresh = documents.filter(it => handed.get(it.id) !== changedAt(it));
      const windowStart = snapshot.size === limit ? changedAt(documents.at(-1)) : since;
      const gap = windowStart > newest;
      newest = Math.max(newest, changedAt(documents[0]));
      // A whole window behind the cursor would look like a gap at every start.
      cursor = Math.max(gap ? windowStart : cursor, newest - OVERLAP);
      handed = new Map([
        ...[...handed].filter(([, time]) => time > cursor && time <= windowStart),
        ...documents.map(it => [it.id, changedAt(it)] as const),
      ]);

      clearTimeout(timer);
      const wasReadAgain = fresh.length === 0;
      const wait = wasReadAgain || handed.size > FEW ? OVERLAP : LULL;
      timer = newest > since ? setTimeout(moveOn, wait) : undefined;
      if (fresh.length > 0) onChanges(fresh, gap);
      onCursor(cursor);
    }

    /**
     * A query's result is read again at each wake, so it is emptied once no late write can come.
     * Silence does not prove that, since the link may have stalled. The server's count does.
     */
    async function moveOn() {
      const started = timer;
      const onServer = session.connection.offline.get()
        ? null
        : await countOnServer(session.db, changedAfter(cursor)).catch(() => null);
      if (timer !== started) return;
      if (onServer === null) return void (timer = setTimeout(moveOn, LULL));
      const heard = [...handed.values()].filter(time => time > cursor).length;
      if (onServer !== heard) return follow(cursor);
      follow(newest);
      onCursor(newest);
    }

    stop();
    const changes = buildQuery(session.db, { ...changedAfter(since), limit });
    const stopListening = listen(session, changes, take);
    stop = () => {
      stopListening();
      clearTimeout(timer);
      timer = undefined;
    };
  }

  if (firstCursor === null) {
    stop = listen(session, buildQuery(session.db, { ...newestFirst, limit: 1 }), snapshot => {
      if (snapshot.metadata.hasPendingWrites) return;
      const latest = changedAt(snapshot.docs[0]);
      follow(latest);
      onCursor(latest);
    });
  } else {
    follow(firstCursor);
  }

  return () => stop();
}
