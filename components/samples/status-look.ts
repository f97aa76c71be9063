import type { IconName } from '@/components/ui/Icon';
import { isCancelled, isVoided } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';
import type { Status } from '@/lib/samples/sample-event';
import { labelOf } from '@/lib/samples/words/standing';
import type { Tone } from '@/lib/tone';

export const STATUS_LOOK: Record<Status, { tone: Tone; icon: IconName }> = {
  collected: { tone: 'neutral', icon: 'water' },
  received: { tone: 'info', icon: 'flask' },
  report_ready: { tone: 'good', icon: 'checkmark-circle' },
  on_hold: { tone: 'warning', icon: 'pause-circle' },
  rejected: { tone: 'bad', icon: 'close-circle' },
};

const WITHDRAWN = { tone: 'bad', icon: 'arrow-undo-circle' } as const;
const ANSWERED = { tone: 'info', icon: 'chatbubble' } as const;
const CANCELLED = { tone: 'neutral', icon: 'ban' } as const;

export function lookOf(sample: Sample) {
  const withdrawn =
    isVoided(sample) || (sample.status === 'report_ready' && sample.awaitsCorrection);
  const look = isCancelled(sample) ? CANCELLED : withdrawn ? WITHDRAWN : STATUS_LOOK[sample.status];
  return { label: labelOf(sample), ...(sample.holdAnswered ? ANSWERED : look) };
}
