import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit/array/chunk';
import sharp from 'sharp';

import { messageRef, refreshThread } from '@/functions/chat/threads';
import { db, toStored } from '@/functions/core/firestore';
import { claimFile, storeFile } from '@/functions/media/files';
import { lookUpCodes } from '@/functions/samples/records';
import { filesOf, NO_FILE, NO_SAMPLE, type Message } from '@/lib/chat/message';
import { withKeys } from '@/lib/chat/search';
import { sideOf } from '@/lib/chat/sides';
import { checkFile, isImage, MIME } from '@/lib/media/file-types';
import type { User } from '@/lib/people/profile';
import { MINUTE } from '@/lib/time';
import { THUMBNAIL } from '@/services/chat/attachments';

export interface Said {
  from: User;
  text?: string;
  sampleCode?: string;
  file?: { name: string; bytes: Uint8Array };
  /** The place in the conversation of the message that it quotes. */
  replyTo?: number;
  minutesAgo?: number;
  unread?: boolean;
}

/** What a phone's image library does, on Node. */
export const shrunk = (image: Uint8Array, to: { longEdge: number; quality: number }) =>
  sharp(image)
    .resize(to.longEdge, to.longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: to.quality * 100 })
    .toBuffer({ resolveWithObject: true });

async function storeThumbnail(senderId: string, photo: Uint8Array) {
  const { data, info } = await shrunk(photo, THUMBNAIL);
  const path = await storeFile('chat', senderId, data, MIME.jpg);
  return { path, width: info.width, height: info.height };
}

async function attach({ from, file }: Said) {
  if (!file) return NO_FILE;
  const { name, bytes } = file;
  const mime = checkFile('chat', bytes);
  const thumbnail = isImage(mime) ? await storeThumbnail(from.id, bytes) : null;
  return {
    attachmentPath: await storeFile('chat', from.id, bytes, mime),
    attachmentKind: thumbnail ? 'image' : 'document',
    attachment: { name, size: bytes.length, mime, thumbnail },
  } as const;
}

export const mentionOf = async (sampleCode: string) => ({
  sampleId: (await lookUpCodes(db, [sampleCode])).get(sampleCode) ?? null,
  sampleCode,
});

async function messageOf(clientAccountId: string, said: Said, latestAt: number): Promise<Message> {
  const { from, text, sampleCode, minutesAgo = 1, unread } = said;
  const sentAt = latestAt - minutesAgo * MINUTE;
  return {
    id: randomUUID(),
    clientAccountId,
    senderId: from.id,
    side: sideOf(from),
    body: text ?? null,
    ...(sampleCode ? await mentionOf(sampleCode) : NO_SAMPLE),
    ...(await attach(said)),
    replyToId: null,
    seenUpTo: null,
    removed: null,
    sentAt,
    readAt: unread ? null : sentAt + MINUTE,
    updatedAt: sentAt,
  };
}

/** Writes a past conversation, oldest first. Add it before a phone signs in, as with samples. */
export async function addMessages(accountId: string, conversation: Said[]): Promise<Message[]> {
  const start = Date.now() - conversation.length;
  const written = await Promise.all(
    conversation.map((said, index) => messageOf(accountId, said, start + index))
  );
  const messages = written.map((message, index) => ({
    ...message,
    replyToId: written[conversation[index]?.replyTo ?? -1]?.id ?? null,
  }));
  for (const group of chunk(messages, 500)) {
    const batch = db.batch();
    for (const message of group) {
      batch.create(messageRef(message.id), toStored(withKeys(message)));
      for (const path of filesOf(message)) claimFile(batch, path, accountId);
    }
    await batch.commit();
  }
  await refreshThread(accountId);
  return messages;
}
