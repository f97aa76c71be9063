import { parseJson } from '@/lib/json';
import { userRecordSchema, type Profile } from '@/lib/people/profile';
import type { KeyValueStore } from '@/ports/storage';

import { fromRows, PROFILE_KEY, toRows } from './layout';

/** The profile of whoever is signed in on this phone. */
export const savedProfile = (storage: KeyValueStore) => ({
  async read() {
    const rows = new Map(await storage.multiGet([PROFILE_KEY]));
    return parseJson(userRecordSchema, fromRows(PROFILE_KEY, rows));
  },
  // On a full phone this fails, and the only cost is a sign-in after the next restart.
  write: (profile: Profile) =>
    storage.multiSet(toRows(PROFILE_KEY, JSON.stringify(profile))).catch(() => {}),
  remove: () => storage.multiRemove([PROFILE_KEY]),
});
