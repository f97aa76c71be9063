import type { Transaction } from 'firebase-admin/firestore';

import { accounts, existing, users } from '@/functions/core/records';
import { AppError } from '@/lib/errors';
import { accountSchema } from '@/lib/people/account';
import { isLockedOut, userRecordSchema, type Profile } from '@/lib/people/profile';

export const readUser = async (tx: Transaction, id: string) =>
  existing(userRecordSchema, await tx.get(users.doc(id)));

export const readAccount = async (tx: Transaction, id: string) =>
  existing(accountSchema, await tx.get(accounts.doc(id)));

/**
 * An admin loses access only at the hands of another, who is read again inside the transaction.
 * So one always remains: of two who act on each other at once, the second is refused.
 */
export async function checkAnAdminRemains(tx: Transaction, leaving: Profile, caller: Profile) {
  if (leaving.role !== 'admin') return;
  const staying = await readUser(tx, caller.id);
  if (staying.id === leaving.id || staying.role !== 'admin' || isLockedOut(staying)) {
    throw new AppError(
      'conflict',
      'The laboratory must keep an admin. Ask another admin to do this.'
    );
  }
}
