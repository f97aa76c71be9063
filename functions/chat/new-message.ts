import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import { claimFile, fileRef } from '@/functions/media/files';
import { filesOf, messageSchema } from '@/lib/chat/message';
import { readStored } from '@/lib/stored';

import { noteHoldAnswer } from './hold-answers';
import { refreshThread } from './threads';

const claimFilesOf = (ref: DocumentReference) =>
  db.runTransaction(async tx => {
    // Read again, since it may have been unsent already.
    const record = await tx.get(ref);
    if (!record.exists) return;
    const message = readStored(messageSchema, record);
    const files = await Promise.all(filesOf(message).map(path => tx.get(fileRef(path))));
    const ready = files.filter(file => file.get('state') === 'ready');
    for (const file of ready) claimFile(tx, file.get('path'), message.clientAccountId);
  });

/** The server's part in every new message. Safe to repeat. */
export async function processNewMessage(message: DocumentSnapshot) {
  if (message.get('attachmentPath')) await claimFilesOf(message.ref);
  await refreshThread(message.get('clientAccountId'), message.createTime);
  await noteHoldAnswer(message);
}
