import { AppError, type ErrorKind } from '@/lib/errors';

const REFUSALS = [400, 401, 403, 404, 410];
const FULL_DISK = /ENOSPC|no space left|enough space|out of space/i;

/** A refused link can be renewed by its caller. Any other answer is worth trying again later. */
export const downloadError = (status = 0): AppError =>
  new AppError(REFUSALS.includes(status) ? 'forbidden' : 'offline');

/** Neither system gives a full disk a code that reaches JavaScript, so it is told by its words. */
export function storageError(error: unknown, otherwise: ErrorKind): AppError {
  if (error instanceof AppError) return error;
  const shown = FULL_DISK.test(String(error))
    ? new AppError('unexpected', 'This phone is out of storage. Free some space and try again.')
    : new AppError(otherwise);
  shown.cause = error;
  return shown;
}

export const unreadableImage = (name: string): AppError =>
  new AppError('invalid', `${name} is not a picture that this phone can open. Try a JPEG or PNG.`);

export const unreadableDocument = (name: string, error: unknown): AppError =>
  FULL_DISK.test(String(error))
    ? storageError(error, 'unexpected')
    : new AppError(
        'invalid',
        `${name} could not be opened. If it is in a cloud drive, check your connection and choose it again.`
      );

export const denied = (permission: string, purpose: string): AppError =>
  new AppError('denied', `Vialine needs ${permission} to ${purpose}. Allow it in Settings.`);
