import InCallManager from 'react-native-incall-manager';
import * as native from 'react-native-webrtc';

import { stayAwakeAfterCall } from '@/adapters/keep-awake';

import { askForHeadsets, keepCallGoing } from './android';
import type { CallPlatform } from './webrtc-audio';

// react-native-webrtc follows the web's API under types of its own, hence the casts.
export const phonePlatform: CallPlatform = {
  async openMicrophone() {
    const microphone = await native.mediaDevices.getUserMedia({ audio: true });
    await askForHeadsets();
    return microphone as unknown as MediaStream;
  },
  // Stopping a track only silences it here.
  closeMicrophone: microphone => (microphone as unknown as native.MediaStream).release(),
  newPeer: iceServers =>
    new native.RTCPeerConnection({ iceServers }) as unknown as RTCPeerConnection,

  takeOverSound() {
    // An audio call starts on the earpiece, and turns the screen off at the ear.
    InCallManager.start({ media: 'audio' });
    const letGo = keepCallGoing();
    return () => {
      InCallManager.stop();
      letGo();
      stayAwakeAfterCall();
    };
  },

  setSpeaker(on) {
    // @ts-expect-error The types lack the documented null: the earpiece, or a headset if one is in.
    InCallManager.setForceSpeakerphoneOn(on || null);
    // iOS would go on blanking the screen under a passing hand.
    if (on) InCallManager.stopProximitySensor();
    else InCallManager.startProximitySensor();
  },

  setRingback: on => (on ? InCallManager.startRingback('_DTMF_') : InCallManager.stopRingback()),
};
