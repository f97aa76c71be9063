import type { IconName } from '@/components/ui/Icon';
import type { Standing } from '@/lib/feed/describe';
import type { FeedMessage } from '@/lib/feed/message';
import type { Tone } from '@/lib/tone';

interface Look {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const STANDING_LOOK: Record<Standing, Look> = {
  live: { label: 'Live', tone: 'good', icon: 'pulse' },
  ready: { label: 'Ready', tone: 'info', icon: 'hourglass-outline' },
  trial: { label: 'Trial', tone: 'info', icon: 'eye' },
  silent: { label: 'Silent', tone: 'bad', icon: 'flash-off' },
  troubled: { label: 'Held up', tone: 'warning', icon: 'alert-circle' },
  no_key: { label: 'No key', tone: 'neutral', icon: 'key' },
  unknown: { label: 'Not known', tone: 'neutral', icon: 'help-circle' },
};

export const MESSAGE_LOOK: Record<FeedMessage['state'], Look> = {
  pending: { label: 'Working', tone: 'info', icon: 'sync' },
  waiting: { label: 'Waiting', tone: 'warning', icon: 'help-circle' },
  applied: { label: 'Applied', tone: 'good', icon: 'checkmark-circle' },
  repeat: { label: 'No change', tone: 'neutral', icon: 'repeat' },
  set_aside: { label: 'Set aside', tone: 'neutral', icon: 'archive' },
  tried: { label: 'Trial', tone: 'info', icon: 'eye' },
};
