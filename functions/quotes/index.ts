import { onDocumentDeleted } from 'firebase-functions/firestore';

import { region } from '@/functions/core/settings';

import { announceDeletion } from './announce-deletion';

export const quoteDeleted = onDocumentDeleted(
  { document: 'quotes/{id}', region, retry: true },
  ({ data }) => data && announceDeletion(data.id, data.get('clientAccountId'))
);
