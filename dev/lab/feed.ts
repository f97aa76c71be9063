import { randomUUID } from 'node:crypto';

import { LOOPBACK, portsFrom, PROJECT_ID, REGION } from '@/dev/addresses';
import { issueKey } from '@/functions/feed/keys';
import { FEED_ACTOR } from '@/functions/feed/records';
import { saveSource } from '@/functions/feed/sources';
import { sourceSettingsSchema, type SourceSettings } from '@/lib/feed/source';

/** A live source with a key, and the address of the emulated feed. */
export async function addSource(
  fields: Partial<SourceSettings> = {},
  admin: { id: string } = FEED_ACTOR
) {
  const sourceId = randomUUID();
  const usual = { name: 'Main laboratory', trial: false, takesTraining: false };
  await saveSource(
    { sourceId, settings: sourceSettingsSchema.parse({ ...usual, ...fields }) },
    admin
  );
  const { key } = await issueKey({ sourceId }, admin);
  const host = process.env.FIRESTORE_EMULATOR_HOST?.split(':')[0] ?? LOOPBACK;
  const port = portsFrom(Number(process.env.VIALINE_PORT)).functions;
  return { id: sourceId, key, url: `http://${host}:${port}/${PROJECT_ID}/${REGION}/feed` };
}
