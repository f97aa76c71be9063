import { FORMER_USER } from '@/lib/people/profile';
import { countOf } from '@/lib/text';

import type { DeletionRequest, DeletionStep, DataCounts } from './deletion-request';

export const REQUESTED_VIA: Record<DeletionRequest['via'], string> = {
  app: 'Requested',
  phone: 'Requested by phone',
  email: 'Requested by email',
};

export const OWN_REQUEST = 'This is your own request, so another admin must decide it.';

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
  kind:
    | 'profile'
    | 'files'
    | 'notifications'
    | 'samples'
    | 'reports'
    | 'messages'
    | 'quotes'
    | 'bookings';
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
        detail: 'Sent in chat. Unfinished uploads go too.',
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

const LABORATORY_RECORDS: DataLine = {
  kind: 'samples',
  title: 'Samples and reports',
  detail: 'The laboratory must retain them',
};

function accountRecords(samples: number, reports: number | null): DataLine[] {
  if (samples === 0) return [none('samples', 'Samples and reports')];
  return [
    {
      kind: 'samples',
      title: countOf(samples, 'sample'),
      detail: 'The whole account’s, which the laboratory must retain',
    },
    reports === 0
      ? none('reports', 'Reports')
      : {
          kind: 'reports',
          title: reports === null ? 'Any reports' : countOf(reports, 'report PDF'),
          detail: 'Every part and version that those samples have had',
        },
  ];
}

export function retainedData(counts: DataCounts): DataLine[] {
  const { samples, reports, messages, quotes, bookings } = counts;
  const chat: DataLine = messages
    ? {
        kind: 'messages',
        title: countOf(messages, 'chat entry', 'chat entries'),
        detail: `Messages and calls, from “${FORMER_USER}” and without their files`,
      }
    : none('messages', 'Messages');
  if (samples === null) return [LABORATORY_RECORDS, chat];
  const detail = 'Made under this sign-in, and left to the account';
  return [
    ...accountRecords(samples, reports),
    chat,
    quotes ? { kind: 'quotes', title: countOf(quotes, 'quote'), detail } : none('quotes', 'Quotes'),
    ...(bookings
      ? [{ kind: 'bookings' as const, title: countOf(bookings, 'booking'), detail }]
      : []),
  ];
}
