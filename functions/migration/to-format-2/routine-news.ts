import type { Pass } from '@/functions/migration/pass';
import { routineOf } from '@/lib/notifications/notification';

export const routineNews: Pass = {
  summary: 'Mark which notifications are routine',
  collection: 'notifications',
  update: ({ eventKind }) => ({ routine: routineOf(eventKind) }),
};
