import { AppError } from '@/lib/errors';

export const tooComplex = () =>
  new AppError(
    'too_large',
    'This PDF is too large once unpacked, or too complex to draw. Save it again at a lower quality.'
  );

export const damaged = (cause?: unknown) =>
  Object.assign(
    new AppError('invalid', 'This PDF is damaged or incomplete. Save or download it again.'),
    { cause }
  );

/** Turns what a PDF library throws on a broken file into a refusal that can be shown. */
export function refuse(error: unknown): never {
  throw error instanceof AppError ? error : damaged(error);
}
