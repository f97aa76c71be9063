import { randomUUID } from 'node:crypto';

import { newProfile } from '@/functions/core/people';
import { parseInput } from '@/lib/contract/define';
import { userFields } from '@/lib/contract/people';
import { AppError } from '@/lib/errors';

import { createUser } from './create-user';
import { users } from './records';
import { syncSignIn } from './sign-ins';

/** Run again with the same address, it mends that admin's sign-in and makes nothing new. */
export async function createFirstAdmin(email: string, displayName: string) {
  const fields = parseInput(userFields, { email, displayName, role: 'admin' });
  const admins = await users.where('role', '==', 'admin').get();
  const same = admins.docs.find(admin => admin.get('email') === fields.email);
  if (same) return syncSignIn(same.id);
  if (!admins.empty) {
    throw new AppError('conflict', 'This project has an admin, who can add others in the app.');
  }
  const id = randomUUID();
  await createUser(newProfile({ id, clientAccountId: null, ...fields }), id);
}
