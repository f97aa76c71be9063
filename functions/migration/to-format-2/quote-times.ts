import type { Pass } from '@/functions/migration/pass';

/** Format 1's rules let a quote be saved without `updatedAt`, and only that showed an edit. */
export const quoteTimes: Pass = {
  summary: 'Date each quote’s last change, and mark those that were revised',
  collection: 'quotes',
  update: ({ createdAt, updatedAt = createdAt, revisedAt }) => ({
    updatedAt,
    ...(revisedAt === undefined && !updatedAt.isEqual(createdAt) && { revisedAt: updatedAt }),
  }),
};
