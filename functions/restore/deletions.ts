import { union } from 'es-toolkit/array/union';

import { db } from '@/functions/core/firestore';
import { users } from '@/functions/core/records';
import { personalDataOf } from '@/functions/deletion/personal-data';
import { clearData, finishDeletion, markDeleted } from '@/functions/deletion/process';
import { auditDeletion } from '@/functions/deletion/requests';

import { lastActs } from './record';
import type { Run } from './run';

/** Also finishes a deletion that the backup caught part-way. */
export async function reapplyDeletions({ record, actor, step }: Run) {
  const begun = (await users.where('lockedBy', '==', 'deletion').get()).docs.map(it => it.id);
  const deleted = lastActs(record.acts, 'deletion').map(it => it.id);

  for (const id of union(deleted, begun)) {
    const [profile, former, pending] = await Promise.all([
      users.doc(id).get(),
      db.collection('formerUsers').doc(id).get(),
      personalDataOf(id).requests.where('status', '==', 'pending').get(),
    ]);
    if (former.exists && !profile.exists && pending.empty) continue;

    await step(`Delete the user ${id}`, async () => {
      if (!former.exists) {
        await db.runTransaction(async tx => {
          markDeleted(tx, id, { hasProfile: profile.exists });
          auditDeletion(tx, actor, id, 'Repeated a deletion after a restore');
        });
      }
      for await (const _portion of clearData(id));
      for (const request of pending.docs) await finishDeletion(request.id, actor);
    });
  }
}
