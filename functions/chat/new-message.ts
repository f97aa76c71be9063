import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

import { db, serverTime } from '@/functions/core/firestore';
import { users } from '@/functions/core/records';
import { claimFile, fileRef } from '@/functions/media/files';
import { attachmentName } from '@/lib/chat/attachment-name';
import { filesOf, messageSchema, type Attachment } from '@/lib/chat/message';
import { sideOf } from '@/lib/chat/sides';
import { readStored } from '@/lib/stored';

import { refreshThread } from './threads';

const lacksFields = (message: DocumentSnapshot) =>
  ['side', 'removed', 'updatedAt'].some(field => message.get(field) === undefined) ||
  (message.get('attachmentPath') !== null && !message.get('attachment'));

function describe(file: DocumentSnapshot): Attachment {
  const mime = file.get('mime');
  return { name: attachmentName('', mime), size: file.get('size'), mime, thumbnail: null };
}

/** Claims a message's files and fills in what its sender left out. */
const complete = (ref: DocumentReference) =>
  db.runTransaction(async tx => {
    // Read again, since it may have been unsent already.
    const record = await tx.get(ref);
    if (!record.exists) return;
    const message = readStored(messageSchema, record);
    const files = await Promise.all(filesOf(message).map(path => tx.get(fileRef(path))));
    const ready = files.filter(file => file.get('state') === 'ready');
    if (lacksFields(record)) {
      const sender = await tx.get(users.doc(message.senderId));
      tx.update(ref, {
        side: message.side ?? sideOf({ role: sender.get('role') }),
        attachment: message.attachment ?? ready.map(describe)[0] ?? null,
        removed: message.removed,
        updatedAt: serverTime(),
      });
    }
    for (const file of ready) claimFile(tx, file.get('path'), message.clientAccountId);
  });

/** The server's part in every new message. Safe to repeat. */
export async function processNewMessage(message: DocumentSnapshot) {
  const incomplete = lacksFields(message);
  if (incomplete || message.get('attachmentPath')) await complete(message.ref);
  await refreshThread(message.get('clientAccountId'), incomplete ? undefined : message.createTime);
}
