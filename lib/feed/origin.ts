import { SLOWEST_BYTES_A_MS, type ITEM_KINDS } from './protocol';

/** For the request's way to the function, and for shares that keep times to two seconds. */
const LEEWAY = 5000;

/**
 * An item's age as a time on the server's clock. The request's journey makes every item look newer
 * than it is. That is safe for a correction but not for a PDF, which is put as early as it can have been.
 */
export function originOf(
  { kind, ageMs }: { kind: (typeof ITEM_KINDS)[number]; ageMs?: number | undefined },
  request: { at: number; bytes: number }
): number | null {
  if (ageMs === undefined) return null;
  const journey = kind === 'message' ? 0 : LEEWAY + Math.ceil(request.bytes / SLOWEST_BYTES_A_MS);
  return Math.max(0, request.at - ageMs - journey);
}
