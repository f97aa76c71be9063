import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { useNow } from '@/hooks/useNow';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { stageOf, urgencyOf, type Stage } from '@/lib/deletion/stage';
import type { Tone } from '@/lib/tone';

const STAGE_LOOK: Record<
  Stage | 'dueSoon' | 'overdue',
  { label: string; tone: Tone; icon: IconName }
> = {
  waiting: { label: 'Pending', tone: 'neutral', icon: 'time' },
  dueSoon: { label: 'Due soon', tone: 'warning', icon: 'alert-circle' },
  overdue: { label: 'Overdue', tone: 'bad', icon: 'alert-circle' },
  started: { label: 'Started', tone: 'info', icon: 'sync' },
  done: { label: 'Done', tone: 'good', icon: 'checkmark-circle' },
  refused: { label: 'Refused', tone: 'bad', icon: 'close-circle' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'arrow-undo' },
};

export const lookOf = (request: DeletionRequest, now: number) =>
  STAGE_LOOK[urgencyOf(request, now) ?? stageOf(request)];

export function RequestChip({ request }: { request: DeletionRequest }) {
  return <Chip {...lookOf(request, useNow())} />;
}
