import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useRef } from 'react';

import { usePorts } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { toAppError, type AppError } from '@/lib/errors';

import { useShowError } from './useShowError';

/**
 * Work behind a button: it cannot run twice at once, and its failure shows until the next try. A
 * retry of the same input gets the same request id, so the server can tell that it has done the work.
 */
export function useAction<Input = void>(
  work: (input: Input, requestId: string) => Promise<unknown>,
  onError?: (error: AppError) => void
) {
  const { newId } = usePorts();
  const showError = useShowError();
  const { dismiss } = useFeedback();
  const running = useRef(false);
  const lastFailure = useRef<string | null>(null);
  const unanswered = useRef<{ input: Input; requestId: string } | null>(null);

  const { mutateAsync, isPending, variables } = useMutation({
    async mutationFn(input: Input) {
      // An input can be a whole manifest. Only a retry looks into it, and skips the parts it shares.
      if (!unanswered.current || !isEqual(unanswered.current.input, input))
        unanswered.current = { input, requestId: newId() };
      await work(input, unanswered.current.requestId);
      unanswered.current = null;
    },
  });

  function fail(thrown: unknown) {
    const error = toAppError(thrown);
    lastFailure.current = error.message;
    (onError ?? showError)(error);
  }

  async function run(input: Input) {
    if (running.current) return;
    running.current = true;
    if (lastFailure.current) dismiss(lastFailure.current);
    lastFailure.current = null;
    await mutateAsync(input).catch(fail);
    running.current = false;
  }

  return { run, fail, busy: isPending, input: variables };
}
