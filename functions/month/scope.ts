import { uniq } from 'es-toolkit/array/uniq';

import { actorOf, reaches } from '@/functions/core/actor';
import type { Caller } from '@/functions/core/caller';
import { db, readPaths } from '@/functions/core/firestore';
import { AppError } from '@/lib/errors';

/** A client may ask only about its own account. */
export function checkScope(caller: Caller, clientAccountId: string | null) {
  if (!reaches(actorOf(caller), clientAccountId)) throw new AppError('forbidden');
}

/** Gives the name in each of these documents, if it still exists. */
export async function readNames(paths: string[]) {
  const found = await readPaths(db, uniq(paths));
  return new Map<string, string | undefined>(found.map(it => [it.ref.path, it.get('name')]));
}

export const accountPath = (id: string) => `clientAccounts/${id}`;
