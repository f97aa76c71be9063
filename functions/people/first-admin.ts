import { randomUUID } from 'node:crypto';

import { audit } from '@/functions/core/audit';
import { db } from '@/functions/core/firestore';
import { readStoredFormat, writeStoredFormat } from '@/functions/core/format';
import { users } from '@/functions/core/records';
import { parseInput } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import { FORMAT, formatGap } from '@/lib/format';
import { userFields } from '@/lib/people/contract';
import type { Profile } from '@/lib/people/profile';

import { checkEmailFree, createUser } from './create-user';
import { readUser } from './records';
import { findSignIn, syncSignIn } from './sign-ins';
import { newProfile, writeProfile } from './write';

const hasSignedIn = async (uid: string) =>
  Boolean((await findSignIn({ uid }))?.metadata.lastRefreshTime);

async function correct(id: string, fields: Pick<Profile, 'email' | 'displayName'>) {
  await db.runTransaction(async tx => {
    await checkEmailFree(tx, fields.email);
    writeProfile(tx, { ...(await readUser(tx, id)), ...fields });
    const summary = 'Corrected the first admin’s email';
    audit(tx, { actorId: id, subject: 'user', targetId: id, summary });
  });
  await syncSignIn(id);
}

/** A project with no users has stored nothing, so it starts at this release's format. */
async function ensureFormat() {
  if ((await users.limit(1).get()).empty) await writeStoredFormat(FORMAT);
  const gap = formatGap(await readStoredFormat());
  if (gap === 'restoring') throw new AppError('conflict', 'Finish the restore first.');
  if (gap) {
    throw new AppError(
      'conflict',
      'This project is at another format. See docs/reference/upgrading.md.'
    );
  }
}

/**
 * Run again with the same address, it mends that admin's sign-in. With another, it corrects the
 * address of an only admin who has never signed in.
 */
export async function createFirstAdmin(email: string, displayName: string) {
  const fields = parseInput(userFields, { email, displayName, role: 'admin' });
  await ensureFormat();
  const admins = await users.where('role', '==', 'admin').get();
  const same = admins.docs.find(admin => admin.get('email') === fields.email);
  if (same) return syncSignIn(same.id);
  const [first, second] = admins.docs;
  if (first) {
    if (!second && !(await hasSignedIn(first.id))) return correct(first.id, fields);
    throw new AppError('conflict', 'This project has an admin, who can add others in the app.');
  }
  const id = randomUUID();
  await createUser(newProfile({ id, clientAccountId: null, ...fields }), id);
}
