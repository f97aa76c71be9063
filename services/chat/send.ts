import { z } from 'zod';

import {
  filesOf,
  messageBodySchema,
  messageSchema,
  NO_FILE,
  type Message,
} from '@/lib/chat/message';
import { lastHeardAt, sideOf } from '@/lib/chat/sides';
import { serverNow } from '@/lib/clock';
import { parseInput } from '@/lib/contract';
import { downloadsOf } from '@/services/media/downloads';
import { newMediaPath } from '@/services/media/uploads';
import { outboxOf } from '@/services/outbox/outbox';
import { samplesOf } from '@/services/samples/store';
import type { Session } from '@/services/session/session';

import type { PreparedFile } from './attachments';
import { MESSAGES } from './deliver';
import { messagesOf } from './stores';

export const draftSchema = messageSchema
  .pick({ sampleId: true, sampleCode: true, replyToId: true })
  .extend({ text: z.string() });
export type Draft = z.infer<typeof draftSchema>;

export const messageOutbox = (session: Session) => outboxOf(session, MESSAGES);

function attachmentFields(file: PreparedFile | undefined, newPath: () => string) {
  if (!file) return NO_FILE;
  const { name, size, mime, thumbnail: small } = file;
  const thumbnail = small && { path: newPath(), width: small.width, height: small.height };
  return {
    attachmentPath: newPath(),
    attachmentKind: thumbnail ? 'image' : 'document',
    attachment: { name, size, mime, thumbnail },
  } as const;
}

/** When the other side's newest message on this phone was sent. */
export const heardUpTo = (session: Session, accountId: string) =>
  lastHeardAt(sideOf(session.user), messagesOf(session, accountId).rows.all());

/** Puts a message in the outbox. It needs no network, and resolves once the message is safe. */
export async function sendMessage(
  session: Session,
  clientAccountId: string,
  { text, sampleId = null, sampleCode = null, replyToId = null }: Partial<Draft>,
  file?: PreparedFile,
  seenUpTo = heardUpTo(session, clientAccountId)
): Promise<Message> {
  const { user, ports } = session;
  const sample = sampleId ? samplesOf(session).rows.get(sampleId) : null;
  const message: Message = {
    id: ports.newId(),
    clientAccountId,
    senderId: user.id,
    side: sideOf(user),
    body: parseInput(messageBodySchema, text),
    sampleId,
    // The code may have been corrected while the draft lay unsent.
    sampleCode: sample?.clientAccountId === clientAccountId ? sample.code : sampleCode,
    ...attachmentFields(file, () => newMediaPath(session, 'chat', clientAccountId)),
    replyToId,
    seenUpTo,
    removed: null,
    sentAt: serverNow(),
    readAt: null,
    updatedAt: 0,
  };

  const contents: Uint8Array[] = [];
  for (const path of filesOf(message)) {
    const source = path === message.attachmentPath ? file : file?.thumbnail;
    if (!source) continue;
    const bytes = await ports.device.files.read(source.uri);
    await downloadsOf(session).keep(path, bytes);
    contents.push(bytes);
  }
  await messageOutbox(session).add(message, contents);
  return message;
}
