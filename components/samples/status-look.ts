import type { IconName } from '@/components/ui/Icon';
import type { Status } from '@/lib/schemas/sample-event';
import type { Tone } from '@/lib/tone';

export const STATUS_LOOK: Record<Status, { tone: Tone; icon: IconName }> = {
  collected: { tone: 'neutral', icon: 'water' },
  received: { tone: 'info', icon: 'flask' },
  report_ready: { tone: 'good', icon: 'checkmark-circle' },
  on_hold: { tone: 'warning', icon: 'pause-circle' },
  rejected: { tone: 'bad', icon: 'close-circle' },
};
