import type { Pass } from '@/functions/migration/pass';

/** A query finds only the documents that have its field, so every sample gets these. */
export const hospitalDetails: Pass = {
  summary: 'Mark each sample as routine, with no hospital number or ward',
  collection: 'samples',
  update: ({ hospitalNumber = null, ward = null, urgent = false }) => ({
    hospitalNumber,
    ward,
    urgent,
  }),
};
