import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useRef, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { AppError } from '@/lib/errors';
import type { NamedFile } from '@/ports/device';
import {
  makeStatement,
  type MadeStatement,
  type Progress,
  type StatementRequest,
} from '@/services/month/statement';

const STARTING: Progress = { words: 'Finding the samples', fraction: 0 };

/** Makes one statement at a time. Leaving cancels it. */
export function useStatement() {
  const session = useSession();
  const [progress, setProgress] = useState(STARTING);
  const [made, setMade] = useState<MadeStatement | null>(null);
  const [error, setError] = useState<AppError | null>(null);
  const job = useRef<AbortController | null>(null);
  const cancel = () => job.current?.abort();
  useEffect(() => () => job.current?.abort(), []);

  function reset() {
    setMade(null);
    setError(null);
    setProgress(STARTING);
  }

  const { run, busy } = useAction(
    async (request: StatementRequest) => {
      const { signal } = (job.current = new AbortController());
      reset();
      const onProgress = (next: Progress) =>
        setProgress(last => (isEqual(last, next) ? last : next));
      const result = await makeStatement(session, request, { signal, onProgress });
      if (!signal.aborted) setMade(result);
    },
    failure => job.current?.signal.aborted || setError(failure)
  );
  useKeepAwake(busy);
  return { make: run, cancel, reset, progress: busy ? progress : null, made, error };
}

export function useHandOut(files: NamedFile[]) {
  const { sharing } = useSession().ports.device;
  const { toast } = useFeedback();
  return useAction(async (way: 'share' | 'save') => {
    if (way === 'share') return sharing.share(files);
    const place = await sharing.save(files);
    if (place) toast({ title: `Saved to ${place}`, body: files.map(it => it.name).join('\n') });
  });
}
