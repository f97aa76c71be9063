import { getAuth } from 'firebase-admin/auth';

import { tracesOf } from '@/dev/lab/deletion';
import { app, db } from '@/functions/core/firestore';
import { inGroupsOf } from '@/lib/lists';

const asText = data =>
  JSON.stringify(data, (_, value) =>
    value?.type === 'Buffer' ? Buffer.from(value.data).toString('latin1') : value
  );

/** Every sign-in and every document as text, by path. Collections are found by listing, at any depth. */
export async function everything() {
  const found = new Map();
  async function sweep(parent) {
    for (const collection of await parent.listCollections()) {
      for (const document of (await collection.get()).docs)
        found.set(document.ref.path, asText(document.data()));
      // This lists documents that are gone too, if anything still lies under them.
      for (const group of inGroupsOf(50, await collection.listDocuments()))
        await Promise.all(group.map(sweep));
    }
  }
  await sweep(db);
  for (const user of (await getAuth(app).listUsers()).users) {
    const { email, disabled, customClaims, passwordHash } = user;
    found.set(`auth/${user.uid}`, asText({ email, disabled, customClaims, passwordHash }));
  }
  return found;
}

/** Which kinds of a user's personal data turn up anywhere. */
export const tracesIn = (swept, user) =>
  Object.entries(tracesOf(user))
    .filter(([, trace]) => [...swept].some(entry => entry.join().includes(trace)))
    .map(([kind]) => kind);
