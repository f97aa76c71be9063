import type { Pass } from '@/functions/migration/pass';

/** Format 1's rules let a quote be saved without `updatedAt`. */
export const quoteTimes: Pass = {
  summary: 'Date the quotes that have no time of last change',
  collection: 'quotes',
  update: ({ createdAt, updatedAt = createdAt }) => ({ updatedAt }),
};
