import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { usePorts } from '@/contexts/AppContext';
import { toAppError, type AppError } from '@/lib/errors';

import { useShowError } from './useShowError';

/**
 * Work behind a button: it cannot run twice at once, and its failure is shown. A retry of the same
 * input gets the same request id, so the server can tell that it has already done the work.
 */
export function useAction<Input = void>(
  work: (input: Input, requestId: string) => Promise<unknown>,
  onError?: (error: AppError) => void
) {
  const { newId } = usePorts();
  const showError = useShowError();
  const running = useRef(false);
  const unanswered = useRef<{ input: string; requestId: string } | null>(null);

  const { mutateAsync, isPending, variables } = useMutation({
    async mutationFn(input: Input) {
      const asked = JSON.stringify([input]);
      if (unanswered.current?.input !== asked)
        unanswered.current = { input: asked, requestId: newId() };
      await work(input, unanswered.current.requestId);
      unanswered.current = null;
    },
  });

  async function run(input: Input) {
    if (running.current) return;
    running.current = true;
    await mutateAsync(input).catch(error => void (onError ?? showError)(toAppError(error)));
    running.current = false;
  }

  return { run, busy: isPending, input: variables };
}
