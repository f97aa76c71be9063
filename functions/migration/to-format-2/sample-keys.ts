import type { Pass } from '@/functions/migration/pass';
import { storedKeys, type Keyed } from '@/lib/samples/stored-keys';

export const sampleKeys: Pass = {
  summary: 'Let each sample be found by mobile, spelling, doctor and a near code',
  collection: 'samples',
  update: old => storedKeys(old as Keyed),
};
