import { useEffect } from 'react';

import { useCurrentCall, useLine } from '@/hooks/calls/useLine';
import { useSignal } from '@/hooks/useSignal';
import { wasHungUp } from '@/lib/calls/view';

import { CallFailure } from './CallFailure';
import { Cover } from './Cover';
import { InCall } from './InCall';
import { IncomingCall } from './IncomingCall';

/** How long "Call ended" stays on screen. */
const LINGER = 1500;

/** Rings and shows a call on top of whichever screen is open. */
export function CallLayer() {
  const line = useLine();
  const incoming = useSignal(line.incoming);
  const call = useCurrentCall();
  const hungUp = call !== null && wasHungUp(call.ending);
  useEffect(() => {
    if (!hungUp) return;
    const timer = setTimeout(line.dismiss, LINGER);
    return () => clearTimeout(timer);
  }, [hungUp, line]);

  // A waiting call holds back for that moment, or a second tap on End would answer it.
  if (incoming && !hungUp) {
    return (
      <Cover onBack={() => line.decline(incoming)}>
        <IncomingCall call={incoming} />
      </Cover>
    );
  }
  if (call?.ending && !wasHungUp(call.ending)) {
    return (
      <Cover onBack={line.dismiss}>
        <CallFailure call={call} failure={call.ending} />
      </Cover>
    );
  }
  if (!call || call.minimised) return null;
  return (
    <Cover onBack={() => call.minimise(true)}>
      <InCall call={call} />
    </Cover>
  );
}
