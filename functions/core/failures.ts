import { error as logError } from 'firebase-functions/logger';

import { AppError } from '@/lib/errors';

/** Anything thrown, as an error that may leave the server. What nobody expected is logged. */
export function toSafeError(error: unknown, ids: Record<string, unknown>): AppError {
  if (error instanceof AppError) return error;
  // A library's message can quote patient details, so only where it was thrown is logged.
  const { name, code, stack } = error as Error & { code?: unknown };
  const frames = stack?.split('\n').filter(line => /^\s+at /.test(line));
  logError('Unexpected failure', { ...ids, name, code, frames });
  return new AppError('unexpected');
}
