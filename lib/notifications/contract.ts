import { z } from 'zod';

import { action, CLIENTS, defineCalls } from '@/lib/contract';

export const notificationCalls = defineCalls('notifications', {
  markAllRead: action(CLIENTS, z.object({})).returns(),
});
