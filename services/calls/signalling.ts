import { doc, setDoc } from 'firebase/firestore';
import pLimit from 'p-limit';

import { handshakeSchema, type Handshake } from '@/lib/schemas/call';
import { listen } from '@/services/live/listen';
import type { Session } from '@/services/session/session';

/** Each end of a call writes one document of its own, and follows the other's. */
export function openSignalling(session: Session, callId: string, outgoing: boolean) {
  const signalOf = (caller: boolean) =>
    doc(session.db, 'calls', callId, 'signals', caller ? 'offer' : 'answer');
  const oneAtATime = pLimit(1);

  return {
    /** Addresses are found in bursts, so a handshake that is still waiting gives way to a newer one. */
    send(handshake: Handshake) {
      oneAtATime.clearQueue();
      return oneAtATime(() => setDoc(signalOf(outgoing), handshake));
    },

    follow: (onHandshake: (handshake: Handshake) => void) =>
      listen(session, signalOf(!outgoing), signal => {
        const { data } = handshakeSchema.safeParse(signal.data());
        if (data) onHandshake(data);
      }),
  };
}
