import { onDocumentCreated } from 'firebase-functions/firestore';

import { serve } from '@/functions/core/serve';
import { region } from '@/functions/core/settings';
import { chatCalls } from '@/lib/chat/contract';

import { markRead } from './mark-read';
import { processNewMessage } from './new-message';
import { unsend } from './remove';

export const chat = serve(chatCalls, { markRead, unsend });

export const messageSent = onDocumentCreated(
  { document: 'messages/{id}', region, retry: true },
  ({ data }) => data && processNewMessage(data)
);
