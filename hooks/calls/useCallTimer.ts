import { useSyncExternalStore } from 'react';

import { formatTimer } from '@/lib/calls/describe';
import type { CallView } from '@/lib/calls/view';
import { stopwatch } from '@/lib/clock';

function subscribe(tick: () => void) {
  const timer = setInterval(tick, 250);
  return () => clearInterval(timer);
}

/** How long a call has lasted, as "02:14", or null before it has connected. */
export const useCallTimer = ({ connectedAt, endedAt }: CallView) =>
  useSyncExternalStore(subscribe, () => {
    if (connectedAt === null) return null;
    return formatTimer(Math.max(0, Math.floor(((endedAt ?? stopwatch()) - connectedAt) / 1000)));
  });
