import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useSignal } from '@/hooks/useSignal';
import { stopwatch } from '@/lib/clock';
import { createScanLog } from '@/services/desk/scan-log';

/** A camera reports a label many times a second, so it counts again only after being out of view. */
const OUT_OF_VIEW = 3000;

export function useScanLog(onAnswers: Parameters<typeof createScanLog>[1]) {
  const session = useSession();
  const [log] = useState(() => createScanLog(session, onAnswers));
  const [lastSeen] = useState(() => new Map<string, number>());
  return {
    ...log,
    scans: useSignal(log.scans),
    addFromCamera(code: string) {
      if (stopwatch() - (lastSeen.get(code) ?? -Infinity) > OUT_OF_VIEW) log.add(code);
      lastSeen.set(code, stopwatch());
    },
  };
}
