import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { db } from '@/functions/core/firestore';
import { AppError } from '@/lib/errors';
import { accountSchema } from '@/lib/schemas/account';
import { isLockedOut, profileSchema, type Profile } from '@/lib/schemas/profile';
import { readStored } from '@/lib/stored';

export const users = db.collection('users');
export const names = db.collection('names');
export const accounts = db.collection('clientAccounts');

export function existing<T>(schema: z.ZodType<T>, record: DocumentSnapshot): T {
  if (!record.exists) throw new AppError('not_found');
  return readStored(schema, record);
}

export const readUser = async (tx: Transaction, id: string) =>
  existing(profileSchema, await tx.get(users.doc(id)));

export const readAccount = async (tx: Transaction, id: string) =>
  existing(accountSchema, await tx.get(accounts.doc(id)));

/**
 * An admin loses access only at the hands of another, who is read again inside the transaction.
 * So one always remains: of two who act on each other at once, the second is refused.
 */
export async function keepAnAdmin(tx: Transaction, leaving: Profile, caller: Profile) {
  if (leaving.role !== 'admin') return;
  const staying = await readUser(tx, caller.id);
  if (staying.id === leaving.id || staying.role !== 'admin' || isLockedOut(staying)) {
    throw new AppError(
      'conflict',
      'The laboratory must keep an admin. Ask another admin to do this.'
    );
  }
}
