import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { changeCall } from '@/functions/calls/records';
import { removeFrom } from '@/functions/chat/remove';
import { refreshThread } from '@/functions/chat/threads';
import { db, serverTime } from '@/functions/core/firestore';
import { names, users } from '@/functions/core/records';
import { freeThreadsOf } from '@/functions/core/threads';
import { allowanceRef } from '@/functions/media/allowance';
import { removeFile, sweepAbandonedFiles } from '@/functions/media/files';
import { findSignIn, removeSignIn } from '@/functions/people/sign-ins';
import { expire, OPEN_STATES } from '@/lib/calls/moves';
import { filesOf, messageSchema } from '@/lib/chat/message';
import type { DeletionStep } from '@/lib/deletion/deletion-request';
import { FORMER_USER, userRecordSchema, teamOf } from '@/lib/people/profile';
import { readStored } from '@/lib/stored';

import { personalDataOf, readAll } from './personal-data';

const AT_ONCE = 25;
const ROWS_IN_A_COMMIT = 400;

async function removeFiles(files: Query) {
  const { docs } = await files.limit(AT_ONCE).get();
  await Promise.all(docs.map(file => removeFile(file.get('path'))));
  return docs.length;
}

async function previewWasStale(thread: QueryDocumentSnapshot) {
  await refreshThread(thread.id);
  return (await thread.ref.get()).get('preview') !== thread.get('preview');
}

/** Each step removes a portion of what it finds and says how much, so 0 means that none is left. */
export const STEPS: Record<DeletionStep, (userId: string) => Promise<number>> = {
  async signIn(uid) {
    if (!(await findSignIn({ uid }))) return 0;
    await removeSignIn(uid);
    return 1;
  },

  // An open call's signalling holds network addresses, and goes when the call closes.
  async calls(userId) {
    const open = await readAll(
      personalDataOf(userId).calls.map(it => it.where('state', 'in', OPEN_STATES))
    );
    await Promise.all(open.map(({ id }) => changeCall(id, call => expire(call, Infinity))));
    return open.length;
  },

  async attachments(userId) {
    const stripped = await db.runTransaction(async tx => {
      const { docs } = await tx.get(personalDataOf(userId).attachments.limit(AT_ONCE));
      const messages = docs.map(it => readStored(messageSchema, it));
      for (const message of messages) removeFrom(tx, message, 'attachment');
      return messages;
    });
    await Promise.all(stripped.flatMap(filesOf).map(removeFile));
    for (const id of uniq(stripped.map(it => it.clientAccountId))) await refreshThread(id);
    return stripped.length;
  },

  // If the step above was cut short, a file's name may still be in a thread's summary. The
  // threads that the user was handling are freed here too.
  async previews(userId) {
    const stale: boolean[] = [];
    for (const threads of chunk((await personalDataOf(userId).threads.get()).docs, AT_ONCE)) {
      stale.push(...(await Promise.all(threads.map(previewWasStale))));
    }
    return stale.filter(Boolean).length + (await freeThreadsOf(userId));
  },

  files: userId => removeFiles(personalDataOf(userId).chatFiles),

  uploads: userId => removeFiles(personalDataOf(userId).unfinishedUploads),

  // A removal that was cut short leaves bytes that no longer say whose they were, so all such go.
  async leftovers() {
    const halfRemoved = db.collection('media').where('state', '==', 'removed').orderBy('expiresAt');
    const { size } = await halfRemoved.limit(1).get();
    if (size > 0) await sweepAbandonedFiles();
    return size;
  },

  async notifications(userId) {
    const { docs } = await personalDataOf(userId)
      .notifications.select()
      .limit(ROWS_IN_A_COMMIT)
      .get();
    if (docs.length > 0)
      await docs.reduce((batch, it) => batch.delete(it.ref), db.batch()).commit();
    return docs.length;
  },

  // An admin's own words for an earlier refusal may name the user.
  async refusals(userId) {
    const worded = (await personalDataOf(userId).requests.get()).docs.filter(it =>
      it.get('reason')
    );
    await Promise.all(worded.map(it => it.ref.update({ reason: null, updatedAt: serverTime() })));
    return worded.length;
  },

  // Last, so that a request that stopped part-way still shows whose it is.
  async profile(userId) {
    const record = await users.doc(userId).get();
    if (!record.exists) return 0;
    const team = teamOf(readStored(userRecordSchema, record));
    const former = { displayName: FORMER_USER, team, former: true, updatedAt: serverTime() };
    const batch = db.batch().delete(record.ref).delete(allowanceRef(userId));
    await batch.set(names.doc(userId), former).commit();
    return 1;
  },
};
