import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import { backoff } from '@/lib/backoff';
import type { Session } from '@/services/session/session';

type SnapshotOf<Target> = Target extends DocumentReference ? DocumentSnapshot : QuerySnapshot;

/**
 * Follows a document or query until the returned function is called, resubscribing after errors.
 * Only what the server has confirmed is passed on, so an empty cache never empties a screen.
 */
export function listen<Target extends DocumentReference | Query>(
  { connection }: Session,
  target: Target,
  onData: (snapshot: SnapshotOf<Target>) => void
): () => void {
  const self = {};
  let failures = 0;
  let cancel: () => void;

  function subscribe() {
    connection.awaitingServer(self);
    cancel = onSnapshot(
      target as Query,
      { includeMetadataChanges: true },
      snapshot => {
        if (snapshot.metadata.fromCache) return connection.awaitingServer(self);
        failures = 0;
        connection.heardFromServer(self);
        onData(snapshot as SnapshotOf<Target>);
      },
      () => {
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
