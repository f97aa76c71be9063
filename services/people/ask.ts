import { AppError, toAppError } from '@/lib/errors';
import { withinTime } from '@/lib/promises';

const PATIENCE = 20_000;
const NO_ANSWER = 'The laboratory did not answer, so this may not have gone through. Try again.';

const wasUnanswered = (error: unknown) => toAppError(error).kind === 'offline';

/** For a request that someone is watching a button for. */
export const ask = <T>(request: Promise<T>): Promise<T> =>
  withinTime(PATIENCE, request).catch(error => {
    throw wasUnanswered(error) ? new AppError('offline', NO_ANSWER) : error;
  });

/** The same, with a second try, where work on the phone must follow the answer. */
export const askTwice = <T>(request: () => Promise<T>): Promise<T> =>
  ask(request().catch(error => (wasUnanswered(error) ? request() : Promise.reject(error))));
