import { useEffect, type ReactNode } from 'react';

import { Overlay } from '@/components/modals/Overlay';
import { DeepBackground } from '@/components/ui/DeepBackground';
import { useCurrentCall, useLine } from '@/hooks/calls/useLine';
import { useSignal } from '@/hooks/useSignal';
import { wasHungUp } from '@/lib/calls/view';

import { CallFailure } from './CallFailure';
import { CallTaken } from './CallTaken';
import { InCall } from './InCall';

/** How long "Call ended" stays on screen. */
const LINGER = 1500;

function Cover({ onBack, children }: { onBack(): void; children: ReactNode }) {
  return (
    <Overlay topmost label="Call" onClose={onBack}>
      <DeepBackground>{children}</DeepBackground>
    </Overlay>
  );
}

/** Rings and shows a call over whatever is open, and leaves that as it was. */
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
  // Android can take the screens away and leave the app running, as when it is swiped from Recents.
  useEffect(() => () => line.current.get()?.hangUp(), [line]);

  // A waiting call holds back for that moment, or a second tap on End would answer it.
  if (incoming && !hungUp) {
    return (
      <Cover onBack={() => line.decline(incoming)}>
        <InCall call={incoming} />
      </Cover>
    );
  }
  if (call?.ending && !wasHungUp(call.ending)) {
    return (
      <Cover onBack={line.dismiss}>
        {call.takenBy ? (
          <CallTaken call={call} takenBy={call.takenBy} />
        ) : (
          <CallFailure call={call} failure={call.ending} />
        )}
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
