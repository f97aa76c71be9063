import type { SampleViewName } from '@/lib/samples/views';

interface ToDoList {
  title: string;
  /** What it says when it is empty. */
  clear: string;
  /** Most pressing first. No sample is in two of them, so their counts add up. */
  groups: { view: SampleViewName; heading: string }[];
}

export const TO_DO_LISTS = {
  needsYou: {
    title: 'Needs you',
    clear: 'Recalls, holds and rejections show here until they are dealt with.',
    groups: [
      { view: 'resend', heading: 'Recalled reports' },
      { view: 'unanswered', heading: 'Waiting for your answer' },
      { view: 'rejected', heading: 'To draw again' },
    ],
  },
  late: {
    title: 'Running late',
    clear: 'No test is overdue, and no sample has been on its way for over a day.',
    groups: [
      { view: 'notArrived', heading: 'Not arrived after a day' },
      { view: 'overdue', heading: 'Overdue at the laboratory' },
    ],
  },
  toSend: {
    title: 'Ready to send',
    clear: 'Reports come here as soon as they are ready.',
    groups: [{ view: 'toSend', heading: 'Ready to send' }],
  },
} satisfies Record<string, ToDoList>;

export const TO_DO_NAMES = Object.keys(TO_DO_LISTS) as (keyof typeof TO_DO_LISTS)[];
