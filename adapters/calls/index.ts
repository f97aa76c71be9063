import { RING_TIME } from '@/lib/calls/moves';
import type { Ring } from '@/ports/call-audio';

import { webRtcAudio } from './webrtc-audio';

// Both libraries start native code as they load, so neither is imported until a call needs it.

export const phoneCallAudio = () =>
  webRtcAudio(async () => (await import('./phone-platform')).phonePlatform);

const RING_SECONDS = RING_TIME / 1000;
/** A second off, a second on. The library does not repeat a pattern. */
const VIBRATION = Array<number>(RING_SECONDS).fill(1000);

export const ringPhone: Ring = () => {
  const ringing = import('react-native-incall-manager').then(({ default: manager }) => {
    manager.startRingtone('_DEFAULT_', VIBRATION, 'default', RING_SECONDS);
    return manager;
  });
  return () => void ringing.then(manager => manager.stopRingtone());
};
