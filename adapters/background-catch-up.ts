import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { SessionManager } from '@/services/app/session-manager';

import { firestorePush } from './firestore-push';

const TASK = 'vialine-catch-up';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Lets the system wake the app now and then to announce what happened while it was away. */
export function catchUpInBackground(sessions: Pick<SessionManager, 'restored' | 'state'>) {
  defineTask(TASK, async () => {
    try {
      await sessions.restored;
      const { session } = sessions.state.get();
      if (session) await firestorePush(session).catchUp();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  // A phone that forbids background work still hears everything once the app is opened.
  registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch(() => {});
}
