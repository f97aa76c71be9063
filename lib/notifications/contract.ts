import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';

const instant = z.number().min(0).max(Date.UTC(9999, 0));

export const notificationCalls = defineCalls('notifications', {
  /** With `receipts`, only the receipts of that period. */
  markAllRead: action(
    'readNotifications',
    z.object({ receipts: z.object({ from: instant, before: instant }).optional() })
  ).returns(),
});
