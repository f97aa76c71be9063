import { AppError } from '@/lib/errors';

const REFUSALS = [400, 401, 403, 404, 410];

/** A refused link can be renewed by its caller. Any other answer is worth trying again later. */
export const downloadError = (status: number): AppError =>
  new AppError(REFUSALS.includes(status) ? 'forbidden' : 'offline');
