import type { IconName } from '@/components/ui/Icon';
import { reportOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { STATUS_LABELS, type Status } from '@/lib/samples/sample-event';
import type { Tone } from '@/lib/tone';

export const STATUS_LOOK: Record<Status, { tone: Tone; icon: IconName }> = {
  collected: { tone: 'neutral', icon: 'water' },
  received: { tone: 'info', icon: 'flask' },
  report_ready: { tone: 'good', icon: 'checkmark-circle' },
  on_hold: { tone: 'warning', icon: 'pause-circle' },
  rejected: { tone: 'bad', icon: 'close-circle' },
};

const WITHDRAWN = { label: 'Withdrawn', tone: 'bad', icon: 'arrow-undo-circle' } as const;

/** A withdrawal leaves the status as it is, but the sample must not look ready. */
export const lookOf = (sample: Sample) =>
  reportOf(sample)?.withdrawnReason
    ? WITHDRAWN
    : { label: STATUS_LABELS[sample.status], ...STATUS_LOOK[sample.status] };
