import type { Tone } from '@/lib/tone';

import type { IconName } from './Icon';

export const TONE_BOX: Record<Tone, string> = {
  neutral: 'border-neutral-edge bg-neutral-fill',
  info: 'border-info-edge bg-info-fill',
  good: 'border-good-edge bg-good-fill',
  warning: 'border-warning-edge bg-warning-fill',
  bad: 'border-bad-edge bg-bad-fill',
};

export const TONE_ICON: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  good: 'checkmark-circle',
  warning: 'alert-circle',
  bad: 'close-circle',
};
