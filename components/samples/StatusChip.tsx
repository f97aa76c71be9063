import { Chip } from '@/components/ui/Chip';
import { STATUS_LABELS, type Status } from '@/lib/schemas/sample-event';

import { STATUS_LOOK } from './status-look';

export function StatusChip({ status }: { status: Status }) {
  return <Chip label={STATUS_LABELS[status]} {...STATUS_LOOK[status]} />;
}
