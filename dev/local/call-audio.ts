import { delay } from 'es-toolkit/promise/delay';

import { denied } from '@/adapters/device/errors';
import type { CallAudio } from '@/ports/call-audio';

const STEP = 20;
const IDLE = { microphone: 'off', route: 'none' };

/** A call with no sound: timers take it through the states, and `device` shows what a phone would do. */
export function timerCallAudio({ allowed = true } = {}): CallAudio & { device: typeof IDLE } {
  const device = { ...IDLE };
  let stopped = false;
  const started = () => device.microphone !== 'off';

  return {
    device,

    async start() {
      await delay(STEP);
      if (!allowed) throw denied('the microphone', 'make and take calls');
      if (!stopped) Object.assign(device, { microphone: 'on', route: 'earpiece' });
    },

    connect(link) {
      if (!started()) return;
      const mine = { sdp: crypto.randomUUID(), candidates: ['here'] };
      if (link.outgoing) link.send(mine);
      link.onReceive(async ({ candidates }) => {
        if (!link.outgoing) link.send(mine);
        await delay(STEP);
        if (!stopped && candidates.length > 0) link.onSound(true);
      });
    },

    mute(on) {
      if (started()) device.microphone = on ? 'muted' : 'on';
    },

    setSpeaker(on) {
      if (started()) device.route = on ? 'speaker' : 'earpiece';
    },

    stop() {
      stopped = true;
      Object.assign(device, IDLE);
    },
  };
}
