import { mapValues } from 'es-toolkit/object/mapValues';
import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';

import { PASSWORD } from '@/dev/logins';
import { app, db } from '@/functions/core/firestore';

import { readFrozen } from './frozen';
import { clearProject } from './lab';
import { documentsAtAnyDepth } from './sweep';
import { withoutTriggers } from './triggers';

/** A value of Firestore's REST API as plain JSON, in which times and bytes are marked. */
function freeze(value) {
  const [[type, content]] = Object.entries(value);
  if (type === 'mapValue') return mapValues(content.fields ?? {}, freeze);
  if (type === 'arrayValue') return (content.values ?? []).map(freeze);
  if (type === 'timestampValue') return { $time: content };
  if (type === 'bytesValue') return { $bytes: content };
  return type === 'integerValue' ? Number(content) : content;
}

function thaw(value) {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(thaw);
  if ('$bytes' in value) return Buffer.from(value.$bytes, 'base64');
  if (!('$time' in value)) return mapValues(value, thaw);
  const [whole, fraction = ''] = value.$time.slice(0, -1).split('.');
  return new Timestamp(Date.parse(`${whole}Z`) / 1000, Number(fraction.padEnd(9, '0')));
}

/** Every document by its path and every sign-in by its id, as a fixture holds them. */
export async function dumpLab() {
  const documents = (await documentsAtAnyDepth()).map(({ name, fields }) => [
    name.split('/documents/')[1],
    freeze({ mapValue: { fields } }),
  ]);
  const signIns = (await getAuth(app).listUsers()).users.map(
    ({ uid, email, disabled, customClaims }) => [uid, { email, disabled, claims: customClaims }]
  );
  return { documents: Object.fromEntries(documents), signIns: Object.fromEntries(signIns) };
}

/** Writes a fixture's documents over whatever is at their paths. */
export async function restoreDocuments(documents) {
  const batch = db.batch();
  for (const [path, fields] of Object.entries(documents)) batch.set(db.doc(path), thaw(fields));
  await batch.commit();
}

/**
 * Replaces all that the emulators hold with a laboratory as that format's release left it, not yet
 * migrated. `people` is what `freshLab` gave then, and `samples` has each story's sample id.
 */
export async function frozenLab(format) {
  const frozen = readFrozen(format, 'server');
  await clearProject();
  await withoutTriggers(() => restoreDocuments(frozen.documents));
  for (const [uid, { claims, ...signIn }] of Object.entries(frozen.signIns)) {
    await getAuth(app).createUser({ uid, password: PASSWORD, ...signIn });
    await getAuth(app).setCustomUserClaims(uid, claims);
  }
  return frozen;
}
