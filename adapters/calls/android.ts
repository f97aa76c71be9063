import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { PALETTES } from '@/constants/colors';

const ANDROID_12 = 31;

/** A Bluetooth headset needs "Nearby devices". After a refusal, the call uses the earpiece. */
export async function askForHeadsets() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return;
  await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT').catch(() => {});
}

const runService = (task: () => Promise<void>) =>
  BackgroundService.start(task, {
    taskName: 'call',
    taskTitle: 'Call in progress',
    taskDesc: 'Tap to return to the call.',
    taskIcon: { type: 'drawable', name: 'notification_icon' },
    color: PALETTES.light.action,
    foregroundServiceType: ['microphone'],
  });

/**
 * Behind another app or the lock screen, Android mutes the microphone and stops the app's timers,
 * unless a foreground service runs. One does until the returned function is called.
 */
export function keepCallGoing(): () => void {
  if (Platform.OS !== 'android') return () => {};
  let end: () => void;
  // The service stops when its task ends. Stopping it directly before it has begun crashes the app.
  const ended = new Promise<void>(resolve => (end = resolve));

  // So does starting it while the app is off screen.
  function startOnScreen() {
    if (AppState.currentState !== 'active') return;
    waiting.remove();
    // Without the service, the call still works on screen.
    runService(() => ended).catch(() => {});
  }
  const waiting = AppState.addEventListener('change', startOnScreen);
  startOnScreen();

  return () => {
    waiting.remove();
    end();
  };
}
