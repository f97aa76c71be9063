import { serverTimestamp } from 'firebase/firestore';

import { db } from '@/functions/core/firestore';
import { messageSchema } from '@/lib/chat/message';
import { messageKeys } from '@/lib/chat/search';
import { threadSchema } from '@/lib/chat/thread';
import { HISTORY } from '@/lib/chat/views';
import { isStaff } from '@/lib/roles';
import { readStored } from '@/lib/stored';
import { prepareFile } from '@/services/chat/attachments';
import { messageOutbox, sendMessage } from '@/services/chat/send';
import { messagesOf } from '@/services/chat/stores';
import { openList } from '@/services/live/live-list';
import { withFormat } from '@/services/session/format';

import { until } from './app';

/** A message as its sender writes it, without the outbox. */
export const plainMessage = (sender, fields) => ({
  clientAccountId: sender.clientAccountId,
  senderId: sender.id,
  body: null,
  attachmentPath: null,
  attachmentKind: null,
  sampleId: null,
  sampleCode: null,
  replyToId: null,
  seenUpTo: null,
  searchKeys: messageKeys({ ...fields }),
  writtenAt: new Date(),
  sentAt: serverTimestamp(),
  readAt: null,
  side: isStaff(sender) ? 'support' : 'client',
  attachment: null,
  removed: null,
  updatedAt: serverTimestamp(),
  ...withFormat({}),
  ...fields,
});

/** A file as the document picker hands it over, checked and ready to send. */
export async function picked({ session, handset }, name, bytes, mime = 'application/octet-stream') {
  const uri = await handset.device.files.write(`temporary/${crypto.randomUUID()}`, bytes);
  return prepareFile(session, { uri, name, mime, size: bytes.length });
}

export const drained = ({ session }) => until(messageOutbox(session), items => items.length === 0);

/** Sends a message, and waits until the server has it. */
export async function say(app, accountId, text, file) {
  const message = await sendMessage(app.session, accountId, { text }, file);
  await drained(app);
  return message;
}

export const history = ({ session }, accountId) =>
  openList(messagesOf(session, accountId), HISTORY);

export async function storedMessages(accountId) {
  const thread = db.collection('messages').where('clientAccountId', '==', accountId);
  return (await thread.orderBy('sentAt', 'desc').get()).docs
    .map(it => readStored(messageSchema, it))
    .reverse();
}

export const storedTexts = async accountId => (await storedMessages(accountId)).map(it => it.body);

export const storedThread = async accountId =>
  readStored(threadSchema, await db.doc(`threads/${accountId}`).get());
