import { getAuth } from 'firebase-admin/auth';

import { LOOPBACK, PROJECT_ID } from '@/dev/addresses';
import { tracesOf } from '@/dev/lab/deletion';
import { app } from '@/functions/core/firestore';
import { PORTS } from '@/test/support/lab';

const asText = fields =>
  JSON.stringify(fields).replace(/(?<="bytesValue":")[^"]*/g, base64 =>
    JSON.stringify(Buffer.from(base64, 'base64').toString('latin1')).slice(1, -1)
  );

/** Lists the whole database in one query. Asking each document for its children takes minutes. */
export async function documentsAtAnyDepth() {
  const root = `http://${LOOPBACK}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(`${root}/documents:runQuery`, {
    method: 'POST',
    // How the Admin SDK identifies itself to the emulator.
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json()).flatMap(it => it.document ?? []);
}

/** Every sign-in and every document as text, by path, also under a document that is gone. */
export async function everything() {
  const found = new Map();
  for (const { name, fields = {} } of await documentsAtAnyDepth()) {
    found.set(name.split('/documents/')[1], asText(fields));
  }
  for (const user of (await getAuth(app).listUsers()).users) {
    const { email, disabled, customClaims, passwordHash } = user;
    found.set(`auth/${user.uid}`, asText({ email, disabled, customClaims, passwordHash }));
  }
  return found;
}

/** Which kinds of a user's personal data turn up anywhere. */
export function tracesIn(swept, user) {
  const text = [...swept].join();
  return Object.entries(tracesOf(user)).flatMap(([kind, trace]) =>
    text.includes(trace) ? kind : []
  );
}
