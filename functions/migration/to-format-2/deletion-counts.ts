import type { Pass } from '@/functions/migration/pass';

export const deletionCounts: Pass = {
  summary: 'Rename holdings to dataCounts',
  collection: 'deletionRequests',
  update: old => ('holdings' in old ? { dataCounts: old.holdings, holdings: undefined } : null),
};
