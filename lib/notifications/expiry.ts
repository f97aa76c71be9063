import { DAY } from '@/lib/time';

import { dayAround } from './views';

export const DAYS_KEPT = 90;

/** When the first day that phones still list and count began. */
export const keptSince = (now: number): number => dayAround(now - (DAYS_KEPT - 1) * DAY).from;

/**
 * Firestore deletes a notification some time after this, and tells no phone. By then every phone has
 * stopped showing it, whatever its time zone, so none shows what the server no longer counts.
 */
export const expiryOf = (createdAt: number): Date => new Date(createdAt + (DAYS_KEPT + 2) * DAY);
