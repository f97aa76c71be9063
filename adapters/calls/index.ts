import { once } from 'es-toolkit/function/once';
import { AppState } from 'react-native';

import { RING_TIME } from '@/lib/calls/moves';
import type { Ring } from '@/ports/call-audio';

import { webRtcAudio } from './webrtc-audio';

// Both libraries start native code as they load, so neither is imported until a call needs it.

export const phoneCallAudio = () =>
  webRtcAudio(async () => (await import('./phone-platform')).phonePlatform);

const RING_SECONDS = RING_TIME / 1000;
/** A second off, a second on. The library does not repeat a pattern. */
const VIBRATION = Array<number>(RING_SECONDS).fill(1000);

function startTone() {
  const ringing = import('react-native-incall-manager').then(({ default: manager }) => {
    manager.startRingtone('_DEFAULT_', VIBRATION, 'default', RING_SECONDS);
    return manager;
  });
  return once(() => void ringing.then(manager => manager.stopRingtone()));
}

/**
 * Off screen the app's timers stop, and its listeners with them, so it could not hear that a colleague
 * has answered. Locking the phone or leaving the app therefore silences that call for good.
 */
export const ringPhone: Ring = () => {
  let stopTone: (() => void) | undefined;
  function follow() {
    if (AppState.currentState === 'background') stopTone?.();
    else stopTone ??= startTone();
  }
  const watching = AppState.addEventListener('change', follow);
  follow();
  return () => {
    watching.remove();
    stopTone?.();
  };
};
