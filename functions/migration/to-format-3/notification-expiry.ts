import { Timestamp } from 'firebase-admin/firestore';

import type { Pass } from '@/functions/migration/pass';
import { expiryOf } from '@/lib/notifications/expiry';

export const notificationExpiry: Pass = {
  summary: 'Give each notification its expiry',
  collection: 'notifications',
  update: ({ createdAt, expiresAt }) => ({
    expiresAt: expiresAt ?? Timestamp.fromDate(expiryOf(createdAt.toMillis())),
  }),
};
