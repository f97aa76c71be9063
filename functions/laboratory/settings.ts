import { audit } from '@/functions/core/audit';
import { db, readPaths, serverTime, type Reader, type Writer } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { AppError } from '@/lib/errors';
import type { laboratoryCalls } from '@/lib/laboratory/contract';
import { describeSettingChanges } from '@/lib/laboratory/describe';
import { LAB_SETTINGS_PATH, labSettingsSchema, type LabSettings } from '@/lib/laboratory/settings';

export async function readLabSettings(reader: Reader): Promise<LabSettings> {
  const [stored] = await readPaths(reader, [LAB_SETTINGS_PATH]);
  return labSettingsSchema.parse(stored?.data() ?? {});
}

export const writeLabSettings = (writer: Writer, settings: LabSettings) =>
  writer.set(db.doc(LAB_SETTINGS_PATH), { ...settings, updatedAt: serverTime() });

/** No sample is touched, so the promises already made stay. */
export const saveSettings: Handler<typeof laboratoryCalls.saveSettings> = (
  { settings, seen },
  caller
) =>
  db.runTransaction(async tx => {
    const stored = await readLabSettings(tx);
    const changes = describeSettingChanges(stored, settings).join('; ');
    // A retry finds its work done.
    if (!changes) return;
    const missed = describeSettingChanges(seen, stored).join('; ');
    if (missed) throw new AppError('conflict', `Someone has just changed these (${missed}).`);
    writeLabSettings(tx, settings);
    const summary = `Changed the laboratory’s settings. ${changes}`;
    audit(tx, { actorId: caller.id, subject: 'laboratory', targetId: null, summary });
  });
