import { doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import type { InputOf } from '@/lib/contract';
import type { Filter } from '@/lib/live/query';
import { peopleCalls } from '@/lib/people/contract';
import { userRecordSchema } from '@/lib/people/profile';
import { readStored } from '@/lib/stored';
import { buildQuery } from '@/services/live/build-query';
import type { Session } from '@/services/session/session';
import { emailPasswordLink } from '@/services/session/sign-in';

// Other people's profiles are never mirrored, so that a deleted user's email stays on no phone.

export async function fetchUser({ db }: Session, id: string) {
  const record = await getDocFromServer(doc(db, 'users', id));
  return record.exists() ? readStored(userRecordSchema, record) : null;
}

export async function fetchUsers({ db }: Session, filter: Filter) {
  const { docs } = await getDocsFromServer(
    buildQuery(db, { collection: 'users', where: [filter] })
  );
  return docs
    .map(it => readStored(userRecordSchema, it))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}

export const issueUser = ({ call }: Session, user: InputOf<typeof peopleCalls.issueUser>) =>
  call(peopleCalls.issueUser, user);

export const editUser = ({ call }: Session, edits: InputOf<typeof peopleCalls.editUser>) =>
  call(peopleCalls.editUser, edits);

export const setUserDisabled = ({ call }: Session, userId: string, disabled: boolean) =>
  call(peopleCalls.setUserDisabled, { userId, disabled });

/** Resolves to the address that the link went to. */
export async function sendPasswordEmail({ call, ports }: Session, userId: string) {
  const { email } = await call(peopleCalls.preparePasswordEmail, { userId });
  await emailPasswordLink(ports.firebase, email);
  return email;
}
