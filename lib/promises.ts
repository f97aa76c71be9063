import { AppError } from './errors';

/** Does the work at the first call and shares its result. After a failure, the next call retries. */
export function onceUnlessFailed<T>(work: () => Promise<T>): () => Promise<T> {
  let result: Promise<T> | undefined;
  return () =>
    (result ??= work().catch(error => {
      result = undefined;
      throw error;
    }));
}

/** Stops waiting as soon as the signal fires, for work that may never end. */
export const unlessAborted = <T>(signal: AbortSignal, work: Promise<T>): Promise<T> =>
  new Promise((resolve, reject) => {
    const giveUp = () => reject(new AppError('offline'));
    if (signal.aborted) giveUp();
    signal.addEventListener('abort', giveUp);
    work.then(resolve, reject).finally(() => signal.removeEventListener('abort', giveUp));
  });

/** Stops waiting after so many milliseconds. A stalled link would hold a request for minutes. */
export const withinTime = <T>(patience: number, work: Promise<T>): Promise<T> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('offline')), patience);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
