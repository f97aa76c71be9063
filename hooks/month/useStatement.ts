import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useJob } from '@/hooks/useJob';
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
  const { run, cancel, progress } = useJob<Progress>();
  const [made, setMade] = useState<MadeStatement | null>(null);
  const [error, setError] = useState<AppError | null>(null);

  function reset() {
    setMade(null);
    setError(null);
  }

  const make = useAction(
    (request: StatementRequest) =>
      run(async (signal, onProgress) => {
        reset();
        onProgress(STARTING);
        const result = await makeStatement(session, request, { signal, onProgress });
        if (!signal.aborted) setMade(result);
      }),
    setError
  );
  return { make: make.run, cancel, reset, progress, made, error };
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
