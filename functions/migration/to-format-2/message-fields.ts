import { names } from '@/functions/core/records';
import { fileRef } from '@/functions/media/files';
import type { Pass, PassContext } from '@/functions/migration/pass';
import { attachmentName } from '@/lib/chat/attachment-name';

/** By the sender's name record, which outlives a deleted user's profile. */
const sideOf = async (senderId: string) =>
  (await names.doc(senderId).get()).get('team') === 'staff' ? 'support' : 'client';

async function attach(path: string, { alsoUpdate }: PassContext) {
  const file = await fileRef(path).get();
  if (file.get('state') !== 'ready') {
    return { attachmentPath: null, attachmentKind: null, removed: 'attachment' };
  }
  // The file would have been claimed when the message was filled in.
  alsoUpdate(file.ref, { expiresAt: null });
  const [size, mime] = [file.get('size'), file.get('mime')];
  return { attachment: { name: attachmentName('', mime), size, mime, thumbnail: null } };
}

/** In format 1 a sender could leave these fields to a trigger, which may never have run. */
export const messageFields: Pass = {
  summary: 'Fill in the fields that a sender left out',
  collection: 'messages',
  update: async (old, context) => ({
    // An unsent message has no side, so that it counts as nobody's unread.
    side: old.side ?? (old.removed === 'message' ? null : await sideOf(old.senderId)),
    removed: old.removed ?? null,
    updatedAt: old.updatedAt ?? old.sentAt,
    attachment: old.attachment ?? null,
    ...(old.attachmentPath && !old.attachment && (await attach(old.attachmentPath, context))),
  }),
};
