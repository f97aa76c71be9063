import { useEffect, useState } from 'react';

import { createSignal } from '@/lib/signal';
import { inSlices, nextTurn, type Work } from '@/lib/slices';

/** How far some work has come, or null while none is taking long. Only its bar draws it. */
export const useProgress = () => useState(() => createSignal<number | null>(null))[0];

export type Progress = ReturnType<typeof useProgress>;

/** The part of a bar that one step of the work fills. */
export type Span = [from: number, to: number];

const HAND_OVER_MS = 250;

/** Runs a step, and shows its progress until it ends. */
export async function whileShowing<Result>(
  progress: Progress | undefined,
  [from, to]: Span,
  step: (onProgress: (fraction: number) => void) => Promise<Result>
): Promise<Result> {
  let shown: number | undefined;
  let ended = false;
  try {
    return await step(fraction => ended || progress?.set((shown = from + (to - from) * fraction)));
  } finally {
    ended = true;
    // The next step has a moment to take the bar over, so that it does not blink between them.
    if (shown !== undefined)
      setTimeout(() => progress?.get() === shown && progress?.set(null), HAND_OVER_MS);
  }
}

/**
 * `useMemo` for work that would freeze the screen. It runs in slices whenever `start` changes, and
 * stops if the screen closes. While it is `busy`, the result is still that of the run before.
 */
export function useWork<Result>(
  start: (() => Work<Result>) | null | undefined,
  progress?: Progress,
  [from, to]: Span = [0, 1]
) {
  const [done, setDone] = useState<{ start: unknown; result?: Result; error?: unknown }>();

  useEffect(() => {
    if (!start) return setDone(undefined);
    const stop = new AbortController();
    const { signal } = stop;
    whileShowing(progress, [from, to], async onProgress => {
      // Drawing the screen has just taken a task of its own.
      await nextTurn();
      return inSlices(start(), { signal, onProgress });
    }).then(
      result => signal.aborted || setDone({ start, result }),
      error => signal.aborted || setDone({ start, error })
    );
    return () => stop.abort();
  }, [start, progress, from, to]);

  if (done?.error) throw done.error;
  return {
    result: start ? done?.result : undefined,
    busy: Boolean(start) && done?.start !== start,
  };
}
