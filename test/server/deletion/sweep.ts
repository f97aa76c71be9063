import { getAuth } from 'firebase-admin/auth';

import { LOOPBACK, PROJECT_ID } from '@/dev/addresses';
import { tracesOf } from '@/dev/lab/deletion';
import { app, db } from '@/functions/core/firestore';
import { unique } from '@/lib/lists';
import { PORTS } from '@/test/support/lab';

const asText = data =>
  JSON.stringify(data, (_, value) =>
    value?.type === 'Buffer' ? Buffer.from(value.data).toString('latin1') : value
  );

/** Lists the whole database in one query. Asking each document for its children takes minutes. */
async function collectionsAtAnyDepth() {
  const root = `http://${LOOPBACK}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(`${root}/documents:runQuery`, {
    method: 'POST',
    // How the Admin SDK identifies itself to the emulator.
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({
      structuredQuery: {
        from: [{ allDescendants: true }],
        select: { fields: [{ fieldPath: '__name__' }] },
      },
    }),
  });
  return unique((await response.json()).flatMap(it => it.document?.name.split('/').at(-2) ?? []));
}

/** Every sign-in and every document as text, by path, also under a document that is gone. */
export async function everything() {
  const found = new Map();
  for (const collection of await collectionsAtAnyDepth()) {
    const { docs } = await db.collectionGroup(collection).get();
    for (const document of docs) found.set(document.ref.path, asText(document.data()));
  }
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
