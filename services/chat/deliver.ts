import { doc, getDocFromServer, serverTimestamp } from 'firebase/firestore';

import { filesOf, messageSchema, type Message } from '@/lib/chat/message';
import { withKeys } from '@/lib/chat/search';
import { serverNow } from '@/lib/clock';
import { AppError, toAppError } from '@/lib/errors';
import { MIME } from '@/lib/media/file-types';
import { isStaff } from '@/lib/roles';
import { downloadsOf } from '@/services/media/downloads';
import type { Attempt, OutboxKind } from '@/services/outbox/outbox';
import { tryOnce } from '@/services/outbox/try-once';
import { isRefusal, withFormat } from '@/services/session/format';
import { mediaOf, type Session } from '@/services/session/session';

import { unsendMessage } from './messages';
import { messagesOf } from './stores';

async function upload(session: Session, message: Message, attempt: Attempt) {
  const { readFile, signal, onProgress } = attempt;
  for (const [index, path] of filesOf(message).entries()) {
    const main = path === message.attachmentPath && message.attachment;
    const [mime, options] = main ? [main.mime, { signal, onProgress }] : [MIME.jpg, { signal }];
    await mediaOf(session).put(path, await readFile(index), mime, options);
  }
}

function create(session: Session, { id, ...fields }: Message) {
  const stamped = {
    ...withKeys(fields),
    writtenAt: new Date(fields.sentAt),
    sentAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  };
  return tryOnce(session, tx => tx.set(doc(session.db, 'messages', id), withFormat(stamped)));
}

/** Holds the message's place at the thread's end until the listener brings the server's copy. */
function showAsSent(session: Session, message: Message) {
  const store = messagesOf(session, message.clientAccountId);
  const sentAt = store.rows.all().reduce((at, row) => Math.max(at, row.sentAt + 1), serverNow());
  store.rows.put({ ...message, sentAt, updatedAt: 0 });
  store.commit();
}

/** The rules refuse a second create as they do a bad one, and a read of what is not there. */
const isStored = ({ db }: Session, id: string) =>
  getDocFromServer(doc(db, 'messages', id)).then(
    record => record.exists(),
    error => (isRefusal(error) ? false : Promise.reject(error))
  );

/** Rules give no reason, and the usual words for a refusal would blame the sender's own account. */
async function explainFailure({ db, user }: Session, message: Message, error: unknown) {
  if (!isStaff(user) || !isRefusal(error)) return error;
  const account = await getDocFromServer(doc(db, 'clientAccounts', message.clientAccountId));
  return account.get('active') === false
    ? new AppError('conflict', 'The client’s account was disabled. Retry once it is enabled.')
    : error;
}

export const MESSAGES: OutboxKind<Message> = {
  name: 'messages',
  schema: messageSchema,
  whenLost: { one: 'message', many: 'messages', advice: 'Check the chat and write again.' },
  laneOf: message => message.clientAccountId,

  async send(session, message, attempt) {
    try {
      await upload(session, message, attempt);
      if (attempt.signal.aborted) throw new AppError('offline');
      await create(session, message);
      showAsSent(session, message);
    } catch (error) {
      if (toAppError(error).retryable) throw error;
      if (await isStored(session, message.id)) return;
      // A restore can take away the message that this one quotes.
      if (isRefusal(error) && message.replyToId && !(await isStored(session, message.replyToId))) {
        return MESSAGES.send(session, { ...message, replyToId: null }, attempt);
      }
      throw await explainFailure(session, message, error);
    }
  },

  async takeBack(session, message) {
    const paths = filesOf(message);
    await Promise.all(paths.map(downloadsOf(session).drop));
    await unsendMessage(session, message.id);
    await Promise.all(paths.map(path => mediaOf(session).remove(path)));
  },
};
