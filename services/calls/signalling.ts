import { doc, setDoc } from 'firebase/firestore';
import pLimit from 'p-limit';

import { handshakeSchema, type Handshake } from '@/lib/calls/call';
import { listen } from '@/services/live/listen';
import { withFormat } from '@/services/session/format';
import type { Session } from '@/services/session/session';

/** Each end of a call writes one document of its own, and follows the other's. */
export function openSignalling(session: Session, callId: string, outgoing: boolean) {
  const signalOf = (caller: boolean) =>
    doc(session.db, 'calls', callId, 'signals', caller ? 'offer' : 'answer');
  const write = (handshake: Handshake) => setDoc(signalOf(outgoing), withFormat(handshake));

  return {
    write,

    /** The first handshake asks to join the call. Later ones are written only if it succeeds. */
    sender(sendFirst: (handshake: Handshake) => Promise<boolean>) {
      const oneAtATime = pLimit(1);
      let admitted: boolean | undefined;
      return (handshake: Handshake) => {
        // Addresses are found in bursts, so a handshake that still waits gives way to a newer one.
        oneAtATime.clearQueue();
        oneAtATime(async () => {
          // The rules refuse a write once the call is over, which its record is about to say.
          if (admitted) await write(handshake).catch(() => {});
          admitted ??= await sendFirst(handshake);
        });
      };
    },

    follow: (onHandshake: (handshake: Handshake) => void) =>
      listen(session, signalOf(!outgoing), signal => {
        const { data } = handshakeSchema.safeParse(signal.data());
        if (data) onHandshake(data);
      }),
  };
}
