import { Chip } from '@/components/ui/Chip';
import type { Sample } from '@/lib/samples/sample';

import { lookOf } from './status-look';

export function StatusChip({ sample }: { sample: Sample }) {
  return <Chip about={sample.id} {...lookOf(sample)} />;
}
