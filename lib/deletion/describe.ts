import { FORMER_USER } from '@/lib/people/profile';
import { countOf } from '@/lib/text';

import type { DeletionRequest, DeletionStep, DataCounts } from './deletion-request';

export const REQUESTED_VIA: Record<DeletionRequest['via'], string> = {
  app: 'Requested',
  phone: 'Requested by phone',
  email: 'Requested by email',
};

export const REFUSAL_REASONS = [
  'We could not confirm who asked',
  'The law requires us to keep this data for now',
  'It is needed for an open dispute',
];

export const STEP_LABELS: Record<DeletionStep, string> = {
  signIn: 'Removing the sign-in',
  calls: 'Ending open calls',
  attachments: 'Clearing attachments from chat',
  previews: 'Clearing file names from the Inbox',
  files: 'Removing files and thumbnails',
  uploads: 'Removing unfinished uploads',
  leftovers: 'Erasing half-removed files',
  notifications: 'Removing notifications',
  refusals: 'Clearing earlier requests',
  profile: 'Checking that nothing is left',
};

export interface DataLine {
  kind: 'profile' | 'files' | 'notifications' | 'samples' | 'messages' | 'quotes';
  title: string;
  detail: string;
}

const none = (kind: DataLine['kind'], title: string): DataLine => ({ kind, title, detail: 'None' });

export const removedData = ({ attachments, notifications }: DataCounts): DataLine[] => [
  { kind: 'profile', title: 'Profile and sign-in', detail: 'Name, email, password and settings' },
  attachments
    ? {
        kind: 'files',
        title: countOf(attachments, 'photo or document', 'photos and documents'),
        detail: 'Sent in chat, and any unfinished uploads',
      }
    : none('files', 'Photos and documents'),
  notifications
    ? {
        kind: 'notifications',
        title: countOf(notifications, 'notification'),
        detail: 'And the app’s copies on the phone',
      }
    : none('notifications', 'Notifications'),
];

export function retainedData({ samples, messages, quotes }: DataCounts): DataLine[] {
  const kept: DataLine[] = [
    {
      kind: 'samples',
      title: samples ? `${countOf(samples, 'sample')}, with reports` : 'Samples and reports',
      detail: 'The laboratory must retain them',
    },
    messages
      ? {
          kind: 'messages',
          title: `The text of ${countOf(messages, 'message')}`,
          detail: `For the record, from “${FORMER_USER}”`,
        }
      : none('messages', 'Messages'),
  ];
  if (samples === null) return kept;
  const detail = 'The account’s own, with no author’s name';
  return [
    ...kept,
    quotes ? { kind: 'quotes', title: countOf(quotes, 'quote'), detail } : none('quotes', 'Quotes'),
  ];
}
