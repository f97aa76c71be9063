import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import { backoff } from '@/lib/backoff';
import { isRefusal } from '@/services/session/format';
import type { Session } from '@/services/session/session';
import { standingOf } from '@/services/session/standing';

type SnapshotOf<Target> = Target extends DocumentReference ? DocumentSnapshot : QuerySnapshot;

/** The phone's own writes and deletions raise snapshots too, even on a dead link. */
const bringsServerChange = (snapshot: DocumentSnapshot | QuerySnapshot) =>
  !snapshot.metadata.hasPendingWrites &&
  ('docChanges' in snapshot
    ? snapshot.docChanges().some(change => change.type !== 'removed')
    : snapshot.exists());

/**
 * Follows a document or query until the returned function is called, resubscribing after errors.
 * Only what the server has confirmed is passed on, so an empty cache never empties a screen.
 */
export function listen<Target extends DocumentReference | Query>(
  session: Session,
  target: Target,
  onData: (snapshot: SnapshotOf<Target>) => void
): () => void {
  const { connection } = session;
  const self = {};
  let failures = 0;
  let cancel: () => void;

  function subscribe() {
    let snapshots = 0;
    connection.awaitingServer(self);
    cancel = onSnapshot(
      target as Query,
      { includeMetadataChanges: true },
      snapshot => {
        snapshots++;
        if (snapshot.metadata.fromCache) return connection.awaitingServer(self);
        failures = 0;
        // A first snapshot can be a copy of what another listener has.
        if (snapshots > 1 && bringsServerChange(snapshot)) connection.heardFromServer(self);
        else connection.forget(self);
        onData(snapshot as SnapshotOf<Target>);
      },
      error => {
        // A lock-out must end the session, and not pass for a weak network.
        if (isRefusal(error))
          standingOf(session)
            .recheck()
            .catch(() => {});
        connection.awaitingServer(self);
        const retry = setTimeout(subscribe, backoff(++failures));
        cancel = () => clearTimeout(retry);
      }
    );
  }

  subscribe();
  return () => {
    cancel();
    connection.forget(self);
  };
}
