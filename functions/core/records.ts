import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { AppError } from '@/lib/errors';
import { readStored } from '@/lib/stored';

import { db } from './firestore';

export const users = db.collection('users');
export const names = db.collection('names');
export const accounts = db.collection('clientAccounts');

export function existing<T>(schema: z.ZodType<T>, record: DocumentSnapshot): T {
  if (!record.exists) throw new AppError('not_found');
  return readStored(schema, record);
}
