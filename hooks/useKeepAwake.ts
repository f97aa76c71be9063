import { useEffect } from 'react';

import { usePorts } from '@/contexts/AppContext';

/** Keeps the screen on during a long job, which a phone would suspend once it locked. */
export function useKeepAwake(working: boolean) {
  const { keepAwake } = usePorts();
  useEffect(() => (working ? keepAwake() : undefined), [working, keepAwake]);
}
