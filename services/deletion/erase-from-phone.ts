import { uniq } from 'es-toolkit/array/uniq';

import type { Ports } from '@/services/session/ports';
import { wasDeleted } from '@/services/session/standing';
import { parseKey } from '@/services/storage/layout';

/** Whoever is signed in, and the users whose unsent items are waiting for them. */
export const usersOnPhone = async ({ storage }: Ports): Promise<string[]> =>
  uniq((await storage.getAllKeys()).flatMap(key => parseKey(key).userId ?? []));

/** Needs no sign-in, since a deleted user has none. Resolves to whether they were deleted. */
export async function eraseIfDeleted({ firebase, storage, device }: Ports, userId: string) {
  if (!(await wasDeleted(firebase.db, userId))) return false;
  await device.files.remove(userId);
  // Last, because its entries are how an erasure that was cut short is found again.
  const keys = (await storage.getAllKeys()).filter(key => parseKey(key).userId === userId);
  if (keys.length > 0) await storage.multiRemove(keys);
  return true;
}
