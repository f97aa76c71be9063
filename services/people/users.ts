import { doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import type { Filter } from '@/lib/query';
import { profileSchema } from '@/lib/schemas/profile';
import { readStored } from '@/lib/stored';
import { buildQuery } from '@/services/live/build-query';
import type { Session } from '@/services/session/session';

// Other people's profiles are never mirrored, so that a deleted user's email stays on no phone.

export async function fetchUser({ db }: Session, id: string) {
  const record = await getDocFromServer(doc(db, 'users', id));
  return record.exists() ? readStored(profileSchema, record) : null;
}

export async function fetchUsers({ db }: Session, filter: Filter) {
  const { docs } = await getDocsFromServer(
    buildQuery(db, { collection: 'users', where: [filter] })
  );
  return docs
    .map(it => readStored(profileSchema, it))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}
