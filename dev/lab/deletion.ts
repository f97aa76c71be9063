import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit/array/chunk';

import { messageRef, refreshThread } from '@/functions/chat/threads';
import { db, toStored } from '@/functions/core/firestore';
import { allowanceRef } from '@/functions/media/allowance';
import { fileRef, newFile, sha256Of, writeBytes, type StoredFile } from '@/functions/media/files';
import { NO_FILE, type Message } from '@/lib/chat/message';
import { withKeys } from '@/lib/chat/search';
import { sideOf } from '@/lib/chat/sides';
import { MIME } from '@/lib/media/file-types';
import { mediaPath, type Purpose } from '@/lib/media/paths';
import type { Profile } from '@/lib/people/profile';

/** A word that only this user's file names have. Names hold it in capitals, and search keys do not. */
const wordOf = (userId: string) => `zz${sha256Of(Buffer.from(userId)).slice(0, 10)}`;

/** Everything of a user's that a deletion must leave no copy of, as text to search for. */
export const tracesOf = ({ id, displayName, email }: Profile) => ({
  displayName,
  email,
  pushToken: `push-token-${id}`,
  fileName: `file-name-${id} ${wordOf(id).toUpperCase()}`,
  fileSearchKey: wordOf(id),
  fileBytes: `file-bytes-${id}`,
});

export async function addFile(
  user: Profile,
  accountId: string,
  purpose: Purpose,
  fields: Partial<StoredFile> = {}
) {
  const bytes = Buffer.from(tracesOf(user).fileBytes);
  const path = mediaPath({ purpose, accountId, uploaderId: user.id, fileId: randomUUID() });
  const file = {
    ...newFile(path, { size: bytes.length, sha256: sha256Of(bytes), mime: MIME.pdf }),
    ...fields,
  };
  await Promise.all([fileRef(path).create(toStored(file)), writeBytes(file, bytes)]);
  return file;
}

async function attach(user: Profile, accountId: string, photo: boolean): Promise<Partial<Message>> {
  const store = () => addFile(user, accountId, 'chat', { state: 'ready', expiresAt: null });
  const { path, size, mime } = await store();
  const thumbnail = photo ? { path: (await store()).path, width: 4, height: 3 } : null;
  return {
    attachmentPath: path,
    attachmentKind: photo ? 'image' : 'document',
    attachment: { name: tracesOf(user).fileName, size, mime, thumbnail },
  };
}

const upTo = (count: number) => [...Array(count).keys()];

/** A user's past: the newest `files` of their messages carry documents and photos in turn. */
export async function addFootprint(
  user: Profile,
  clientAccountId: string,
  { messages = 3, files = 2, notifications = 3 } = {}
) {
  const now = Date.now();
  await db.doc(`users/${user.id}`).update({ pushToken: tracesOf(user).pushToken });
  await addFile(user, clientAccountId, 'chat', { state: 'uploading' });
  await allowanceRef(user.id).set({ day: 0, bytes: 1 });

  for (const ages of chunk(upTo(Math.max(messages, notifications)), 200)) {
    const batch = db.batch();
    const add = async (age: number) => {
      const [id, at] = [randomUUID(), now - age];
      const shared = { id, sampleId: null, sampleCode: 'LV-240183', readAt: at, updatedAt: at };
      if (age < notifications) {
        const news = { userId: user.id, sampleId: id, kind: 'received', title: 'Sample received' };
        batch.create(
          db.doc(`notifications/${id}`),
          toStored({ ...shared, ...news, createdAt: at })
        );
      }
      if (age >= messages) return;
      const message: Message = {
        ...shared,
        clientAccountId,
        senderId: user.id,
        side: sideOf(user),
        body: `Message ${age}`,
        ...NO_FILE,
        replyToId: null,
        seenUpTo: null,
        removed: null,
        sentAt: at,
        ...(age < files && (await attach(user, clientAccountId, age % 2 === 1))),
      };
      batch.create(messageRef(id), toStored(withKeys(message)));
    };
    await Promise.all(ages.map(add));
    await batch.commit();
  }
  await refreshThread(clientAccountId);
}
