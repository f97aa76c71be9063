import { onDocumentCreated } from 'firebase-functions/firestore';

import { serve } from '@/functions/core/serve';
import { region } from '@/functions/core/settings';
import { chatCalls } from '@/lib/contract/chat';

import { markRead } from './mark-read';
import { unsend } from './remove';
import { takeIn } from './take-in';

export const chat = serve(chatCalls, { markRead, unsend });

export const messageSent = onDocumentCreated(
  { document: 'messages/{id}', region, retry: true },
  ({ data }) => data && takeIn(data)
);
