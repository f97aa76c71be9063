import { keyIdOf, revokeKey } from '@/functions/feed/keys';
import { keys, sources } from '@/functions/feed/records';

import { lastActs } from './record';
import type { Run } from './run';

/** A key that was revoked or replaced is revoked. No record holds the one that replaced it. */
export async function reapplyKeys({ record, actor, step, leave }: Run) {
  for (const { id, keyId } of lastActs(record.acts, 'key')) {
    const [source, key] = await Promise.all([sources.doc(id).get(), keys.doc(id).get()]);
    if (keyIdOf(key.get('hash')) === keyId) continue;
    const name = source.get('name') ?? `${id}, which must first be added again`;
    if (keyId)
      leave(`Make a new key for the lab system ${name}. Its present one is newer than the backup.`);
    if (key.exists)
      await step(`Revoke the old key of ${name}`, () => revokeKey({ sourceId: id }, actor));
  }
}
