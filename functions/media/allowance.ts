import type { Transaction } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import { AppError } from '@/lib/errors';
import { LAB_SETTINGS_PATH, labSettingsSchema } from '@/lib/laboratory/settings';
import { clockAt } from '@/lib/laboratory/time-zone';
import type { Profile } from '@/lib/people/profile';
import { isStaff } from '@/lib/roles';
import { formatBytes } from '@/lib/text';

const KB = 1024;
const MB = 1024 * KB;

/** Staff write to every client. */
const A_DAY = { client: 200 * MB, staff: 1000 * MB };
/** A file costs writes however small it is. */
const LEAST_CHARGE = 50 * KB;

export const allowanceRef = (userId: string) => db.collection('uploadAllowances').doc(userId);

/**
 * Takes a chat file out of what its sender may upload on this day of the laboratory's. Removing the
 * file gives nothing back, since its writes have been paid for.
 */
export async function spendAllowance(tx: Transaction, user: Profile, size: number) {
  const ref = allowanceRef(user.id);
  const [spent, settings] = await Promise.all([tx.get(ref), db.doc(LAB_SETTINGS_PATH).get()]);
  const { day } = clockAt(Date.now(), labSettingsSchema.parse(settings.data() ?? {}).timeZone);
  const bytes = (spent.get('day') === day ? spent.get('bytes') : 0) + Math.max(size, LEAST_CHARGE);
  const most = isStaff(user) ? A_DAY.staff : A_DAY.client;
  if (bytes > most) {
    throw new AppError(
      'too_large',
      `This would go over your ${formatBytes(most)} of files a day. Retry it tomorrow. You can still send messages.`
    );
  }
  tx.set(ref, { day, bytes });
}
