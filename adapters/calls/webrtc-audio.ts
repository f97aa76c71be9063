import { denied } from '@/adapters/device/errors';
import type { IceServer } from '@/lib/calls/call';
import { AppError } from '@/lib/errors';
import type { CallAudio } from '@/ports/call-audio';

import { runPeer } from './peer';

/** What a phone and a browser each do in their own way during a call. */
export interface CallPlatform {
  openMicrophone(): Promise<MediaStream>;
  closeMicrophone(microphone: MediaStream): void;
  newPeer(iceServers: IceServer[]): RTCPeerConnection;
  /** Routes the device's sound to the earpiece, until the returned function is called. */
  takeOverSound(): () => void;
  setSpeaker(on: boolean): void;
  /** The tone that a caller hears while waiting. */
  setRingback(on: boolean): void;
}

/** A browser's name for a refused permission, and react-native-webrtc's. */
const REFUSALS = ['NotAllowedError', 'SecurityError'];

function explain({ name }: Error): never {
  throw REFUSALS.includes(name)
    ? denied('the microphone', 'make and take calls')
    : new AppError('unexpected', 'The microphone is not available. Another app may be using it.');
}

export function webRtcAudio(loadPlatform: () => Promise<CallPlatform>): CallAudio {
  let held: { platform: CallPlatform; microphone: MediaStream; giveBackSound(): void } | undefined;
  let closePeer: (() => void) | undefined;
  let stopped = false;

  return {
    async start() {
      const platform = await loadPlatform();
      const microphone = await platform.openMicrophone().catch(explain);
      if (stopped) return platform.closeMicrophone(microphone);
      held = { platform, microphone, giveBackSound: platform.takeOverSound() };
    },

    connect(link) {
      if (!held) return;
      const { platform, microphone } = held;
      const peer = platform.newPeer(link.iceServers);
      microphone.getTracks().forEach(track => peer.addTrack(track, microphone));
      closePeer = runPeer(peer, link);
      if (!link.outgoing) return;
      platform.setRingback(true);
      link.onReceive(() => platform.setRingback(false));
    },

    mute: on => held?.microphone.getTracks().forEach(track => (track.enabled = !on)),
    setSpeaker: on => held?.platform.setSpeaker(on),

    stop() {
      stopped = true;
      closePeer?.();
      held?.platform.closeMicrophone(held.microphone);
      held?.giveBackSound();
      held = closePeer = undefined;
    },
  };
}
