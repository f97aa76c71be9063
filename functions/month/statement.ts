import { Timestamp } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { readLabSettings } from '@/functions/laboratory/settings';
import { AppError } from '@/lib/errors';
import type { monthCalls } from '@/lib/month/contract';
import { labClock, statedSchema, statementSample } from '@/lib/month/statement';
import { readStored } from '@/lib/stored';
import { MINUTE } from '@/lib/time';

import { accountPath, checkScope, readNames } from './scope';

const SAMPLES_PER_PAGE = 300;
/** Firestore can read an hour into the past. */
const LONGEST = 55 * MINUTE;

/** Every page is read at the first one's moment, so that a correction meanwhile doubles or drops no row. */
export const statement: Handler<typeof monthCalls.statement> = async (input, caller) => {
  const { clientAccountId, from, to, after } = input;
  checkScope(caller, clientAccountId);
  if (after && Math.abs(Date.now() - after.asOf) > LONGEST) {
    throw new AppError('invalid', 'This took too long. Try again, or choose fewer days.');
  }
  const samples = db.collection('samples');
  const period = (
    clientAccountId ? samples.where('clientAccountId', '==', clientAccountId) : samples
  )
    .where('collectedOn', '>=', from)
    .where('collectedOn', '<=', to)
    .orderBy('collectedOn')
    .orderBy('code');
  const page = period.select(...Object.keys(statedSchema.shape)).limit(SAMPLES_PER_PAGE);

  const [{ timeZone }, counted] = await Promise.all([
    readLabSettings(db),
    after || period.count().get(),
  ]);
  const isFirst = 'readTime' in counted;
  const asOf = isFirst ? counted.readTime.toMillis() : counted.asOf;
  const { docs } = await db.runTransaction(
    tx => tx.get(after ? page.startAfter(after.collectedOn, after.code) : page),
    { readOnly: true, readTime: Timestamp.fromMillis(asOf) }
  );
  const found = docs.map(it => readStored(statedSchema, it));
  const names = await readNames(
    clientAccountId ? [] : found.map(it => accountPath(it.clientAccountId))
  );
  const last = found[SAMPLES_PER_PAGE - 1];
  return {
    samples: found.map(it =>
      statementSample(it, names.get(accountPath(it.clientAccountId)) ?? null, timeZone)
    ),
    next: last ? { asOf, collectedOn: last.collectedOn, code: last.code } : null,
    start: isFirst
      ? { size: counted.data().count, madeAt: labClock(asOf, timeZone), timeZone }
      : null,
  };
};
