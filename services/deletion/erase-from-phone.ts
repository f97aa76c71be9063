import { doc, getDocFromServer } from 'firebase/firestore';

import type { Ports } from '@/services/session/ports';
import { createMirror } from '@/services/storage/mirror';

/** The users whose unsent items are waiting for them on this phone. */
export const usersWithUnsent = async ({ storage }: Ports): Promise<string[]> =>
  (await storage.getAllKeys()).flatMap(key => /([^/]+)\/unsent\//.exec(key)?.[1] ?? []);

/** Needs no sign-in, since a deleted user has none. Resolves to whether they were deleted. */
export async function eraseIfDeleted({ firebase, storage, device }: Ports, userId: string) {
  if (!(await getDocFromServer(doc(firebase.db, 'formerUsers', userId))).exists()) return false;
  await device.files.remove(userId);
  // Last, because its entries are how an erasure that was cut short is found again.
  await createMirror(storage, userId).wipe({ keepUnsent: false });
  return true;
}
