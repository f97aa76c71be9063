import { AppError, toAppError } from '@/lib/errors';
import { unlessAborted } from '@/lib/promises';

const PATIENCE = 20_000;
const NO_ANSWER = 'The laboratory did not answer, so this may not have gone through. Try again.';

const wasUnanswered = (error: unknown) => toAppError(error).kind === 'offline';

/** For a request that someone is watching a button for. A stalled link would hold it for minutes. */
export async function ask<T>(request: Promise<T>): Promise<T> {
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), PATIENCE);
  try {
    return await unlessAborted(waiting.signal, request);
  } catch (error) {
    throw wasUnanswered(error) ? new AppError('offline', NO_ANSWER) : error;
  } finally {
    clearTimeout(timer);
  }
}

/** The same, with a second try, where work on the phone must follow the answer. */
export const askTwice = <T>(request: () => Promise<T>): Promise<T> =>
  ask(request().catch(error => (wasUnanswered(error) ? request() : Promise.reject(error))));
