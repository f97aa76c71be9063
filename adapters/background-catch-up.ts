import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { SessionKeeper } from '@/services/session/keeper';

import { feedPush } from './feed-push';

const TASK = 'vialine-catch-up';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Lets the system wake the app now and then to announce what happened while it was away. */
export function catchUpInBackground(keeper: Pick<SessionKeeper, 'restored' | 'state'>) {
  defineTask(TASK, async () => {
    try {
      await keeper.restored;
      const { session } = keeper.state.get();
      if (session) await feedPush(session).catchUp();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  // A phone that forbids background work still hears everything once the app is opened.
  registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch(() => {});
}
