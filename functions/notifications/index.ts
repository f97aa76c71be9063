import { serve } from '@/functions/core/serve';
import { notificationCalls } from '@/lib/notifications/contract';

import { markAllRead } from './mark-all-read';

export const notifications = serve(notificationCalls, { markAllRead });
