import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';

export const notificationCalls = defineCalls('notifications', {
  markAllRead: action('readNotifications', z.object({})).returns(),
});
