import { webRtcAudio, type CallPlatform } from '@/adapters/calls/webrtc-audio';
import type { Ring } from '@/ports/call-audio';

/** A browser has one output, so the earpiece is the same one turned down. */
const EARPIECE_VOLUME = 0.35;

/** Beeps for one second in every three, until the returned function is called. */
function beep(frequency: number) {
  const context = new AudioContext();
  const quiet = new GainNode(context, { gain: 0.05 });
  quiet.connect(context.destination);
  const once = () => {
    const tone = new OscillatorNode(context, { frequency });
    tone.connect(quiet);
    tone.start();
    tone.stop(context.currentTime + 1);
  };
  const timer = setInterval(once, 3000);
  once();
  return () => {
    clearInterval(timer);
    context.close();
  };
}

function browserPlatform(): CallPlatform {
  const output = Object.assign(new Audio(), { autoplay: true });
  let stopRingback: (() => void) | undefined;

  function setSpeaker(on: boolean) {
    output.volume = on ? 1 : EARPIECE_VOLUME;
    output.dataset.route = on ? 'speaker' : 'earpiece';
  }

  function setRingback(on: boolean) {
    stopRingback?.();
    stopRingback = on ? beep(400) : undefined;
  }

  return {
    openMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true }),
    closeMicrophone: microphone => microphone.getTracks().forEach(track => track.stop()),
    newPeer(iceServers) {
      const peer = new RTCPeerConnection({ iceServers });
      peer.ontrack = ({ track }) => (output.srcObject = new MediaStream([track]));
      return peer;
    },
    takeOverSound() {
      setSpeaker(false);
      document.body.append(output);
      return () => {
        setRingback(false);
        output.remove();
      };
    },
    setSpeaker,
    setRingback,
  };
}

export const browserCallAudio = () => webRtcAudio(async () => browserPlatform());

export const ringBrowser: Ring = () => beep(660);
