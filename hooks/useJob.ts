import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useRef, useState } from 'react';

import { useKeepAwake } from './useKeepAwake';

type Job<Progress> = (signal: AbortSignal, show: (progress: Progress) => void) => Promise<void>;

/**
 * Long work that the user can cancel, as starting more or leaving the screen also does. While it
 * shows its progress, the phone stays awake. Cancelled work does not fail.
 */
export function useJob<Progress>() {
  const running = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<Progress | null>(null);
  useKeepAwake(progress !== null);
  useEffect(() => () => running.current?.abort(), []);
  const cancel = () => running.current?.abort();

  async function run(job: Job<Progress>) {
    cancel();
    const own = (running.current = new AbortController());
    function show(next: Progress | null) {
      if (running.current === own) setProgress(last => (isEqual(last, next) ? last : next));
    }
    show(null);
    try {
      await job(own.signal, show);
    } catch (error) {
      if (!own.signal.aborted) throw error;
    } finally {
      show(null);
    }
  }

  return { run, cancel, progress };
}
