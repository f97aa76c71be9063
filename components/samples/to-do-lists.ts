import type { IconName } from '@/components/ui/Icon';
import type { SampleViewName } from '@/lib/samples/views';
import type { Tone } from '@/lib/tone';

/** The lists that ask a client to act, most pressing first. */
export const TO_DO_LISTS = {
  resend: {
    title: 'Recalled reports',
    short: 'recalled',
    tone: 'warning',
    icon: 'refresh-circle',
  },
  onHold: { title: 'On hold', short: 'on hold', tone: 'warning', icon: 'pause-circle' },
  rejected: {
    title: 'Rejected, not dealt with',
    short: 'rejected',
    tone: 'bad',
    icon: 'close-circle',
  },
  overdue: { title: 'Overdue', short: 'overdue', tone: 'warning', icon: 'time' },
  notArrived: {
    title: 'Not arrived after a day',
    short: 'not arrived',
    tone: 'neutral',
    icon: 'help-circle',
  },
  toSend: {
    title: 'Ready to send',
    short: 'to send',
    tone: 'info',
    icon: 'paper-plane',
  },
} satisfies Partial<
  Record<SampleViewName, { title: string; short: string; tone: Tone; icon: IconName }>
>;

export type ToDoName = keyof typeof TO_DO_LISTS;
export const TO_DO_NAMES = Object.keys(TO_DO_LISTS) as ToDoName[];
