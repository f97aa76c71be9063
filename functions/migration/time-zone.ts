import { db } from '@/functions/core/firestore';
import { readStoredFormat } from '@/functions/core/format';
import { readLabSettings, writeLabSettings } from '@/functions/laboratory/settings';
import { AppError } from '@/lib/errors';
import { FORMAT } from '@/lib/format';
import { LAB_SETTINGS_PATH } from '@/lib/laboratory/settings';
import { isKnownZone } from '@/lib/laboratory/time-zone';

const EXAMPLE = '--time-zone Asia/Kolkata';

async function hasSamplesToMigrate() {
  const [{ format }, some] = await Promise.all([
    readStoredFormat(),
    db.collection('samples').limit(1).get(),
  ]);
  return format < FORMAT && !some.empty;
}

/** The migration gives each sample its day for good, so it never guesses whose clock decides that. */
export async function settleTimeZone(timeZone: string | undefined, dryRun: boolean) {
  if (timeZone !== undefined && !isKnownZone(timeZone)) {
    throw new AppError('invalid', `"${timeZone}" is not a time zone. Name one as in ${EXAMPLE}.`);
  }
  const settings = await readLabSettings(db);
  if ((await db.doc(LAB_SETTINGS_PATH).get()).exists) {
    if (!timeZone || timeZone === settings.timeZone) return;
    throw new AppError(
      'conflict',
      `The laboratory's time zone is already ${settings.timeZone}. Leave out --time-zone. ` +
        'An admin can change it afterwards, under Admin > Hours and promises.'
    );
  }
  if (!timeZone && (await hasSamplesToMigrate())) {
    throw new AppError(
      'invalid',
      `The laboratory's time zone decides each sample's day. Name it, as in ${EXAMPLE}.`
    );
  }
  if (!timeZone || dryRun) return;
  const batch = db.batch();
  writeLabSettings(batch, { ...settings, timeZone });
  await batch.commit();
}
