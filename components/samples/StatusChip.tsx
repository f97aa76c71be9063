import { Chip } from '@/components/ui/Chip';
import type { Sample } from '@/lib/samples/sample';

import { lookOf } from './status-look';

/** Keyed, so that in a recycled row it does not ease from another sample's colour. */
export function StatusChip({ sample }: { sample: Sample }) {
  return <Chip key={sample.id} {...lookOf(sample)} />;
}
