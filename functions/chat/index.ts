import { onDocumentCreated } from 'firebase-functions/firestore';

import { serve } from '@/functions/core/serve';
import { region } from '@/functions/core/settings';
import { chatCalls, inboxCalls } from '@/lib/chat/contract';

import { handle, handOn, markDone, markUnread, reopen } from './inbox';
import { markRead } from './mark-read';
import { processNewMessage } from './new-message';
import { unsend } from './remove';
import { deleteReply, saveReply } from './saved-replies';

export const chat = serve(
  { ...chatCalls, ...inboxCalls },
  { markRead, unsend, handle, handOn, markDone, reopen, markUnread, saveReply, deleteReply }
);

export const messageSent = onDocumentCreated(
  { document: 'messages/{id}', region, retry: true },
  ({ data }) => data && processNewMessage(data)
);
