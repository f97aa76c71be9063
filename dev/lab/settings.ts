import { db } from '@/functions/core/firestore';
import { writeLabSettings } from '@/functions/laboratory/settings';
import { DEFAULT_LAB_SETTINGS, type LabSettings } from '@/lib/laboratory/settings';

export async function setLabSettings(settings: Partial<LabSettings>) {
  const batch = db.batch();
  writeLabSettings(batch, { ...DEFAULT_LAB_SETTINGS, ...settings });
  await batch.commit();
}
