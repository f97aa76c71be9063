import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { catchUpInBackground } from '@/adapters/background-catch-up';
import { createPhoneTray } from '@/adapters/phone-tray';
import { createSignal } from '@/lib/signal';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('@/adapters/firestore-push', () => ({ firestorePush: session => session.push }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 7, HIGH: 6, LOW: 4 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test('Android\'s "denied" before any question still leads to asking, once', async () => {
  const refusal = { status: 'denied', granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValue(refusal);
  Notifications.requestPermissionsAsync.mockResolvedValue(refusal);
  const tray = createPhoneTray();
  expect([await tray.permission(), await tray.permission()]).toEqual(['denied', 'denied']);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a notice rings once, updates quietly, and its tap is heard after a cold start', async () => {
  const tray = createPhoneTray();
  for (const title of ['Sample received', '2 samples received']) {
    await tray.show({ id: 'n1', title, body: 'LV-1', link: '/sample/s1' }, 'u1');
  }
  await tray.show({ id: 'n2', title: 'Critical result', link: '/', critical: true }, 'u1');
  const requests = Notifications.scheduleNotificationAsync.mock.calls.flat();
  expect(requests).toMatchObject([
    { identifier: 'n1', content: { sound: true }, trigger: { channelId: 'news' } },
    { identifier: 'n1', content: { sound: false }, trigger: { channelId: 'counts' } },
    { identifier: 'n2', content: { sound: true }, trigger: { channelId: 'critical' } },
  ]);

  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: requests[0] },
  });
  createPhoneTray().onTap(onTap);
  expect(onTap.mock.calls).toEqual([[{ link: '/sample/s1', userId: 'u1' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('the background task catches up for whoever is signed in', async () => {
  const catchUp = jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error('offline'));
  const state = createSignal({ session: null });
  catchUpInBackground({ restored: Promise.resolve(), state });
  const [name, wake] = defineTask.mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });

  const signedOut = await wake();
  state.set({ session: { push: { catchUp } } });
  const { Success, Failed } = BackgroundTaskResult;
  expect([signedOut, await wake(), await wake()]).toEqual([Success, Success, Failed]);
  expect(catchUp).toHaveBeenCalledTimes(2);
});
