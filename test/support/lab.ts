import { retry } from 'es-toolkit/function/retry';
import { delay } from 'es-toolkit/promise/delay';

import { LOOPBACK, PROJECT_ID, TEST_PORT } from '@/dev/addresses';
import { seedPeople } from '@/dev/demo/people';
import { addTests } from '@/dev/lab/menu';
import { triggers } from '@/dev/lab/triggers';
import { db } from '@/functions/core/firestore';
import { writeStoredFormat } from '@/functions/core/format';
import { FORMAT } from '@/lib/format';
import { tombstoneId } from '@/lib/stored';
import { localPorts } from '@/scripts/support/emulator-env';

export const PORTS = localPorts(TEST_PORT);

/** Those whose documents phones follow singly, at paths that the next test can use again. */
const FOLLOWED = ['format', 'menu', 'settings', 'users', 'clientAccounts'];

/**
 * The emulator can keep the listener of a stream that closed just as it opened. The next write to
 * that document then fails, and drops that one listener, so writes are made until one succeeds.
 */
async function dropDeadListeners() {
  const refs = (await Promise.all(FOLLOWED.map(it => db.collection(it).listDocuments()))).flat();
  const touch = (batch, ref) => batch.set(ref, { touched: crypto.randomUUID() }, { merge: true });
  await retry(() => refs.reduce(touch, db.batch()).commit(), 100);
}

async function clear(port, what) {
  const url = `http://${LOOPBACK}:${port}/emulator/v1/projects/${PROJECT_ID}/${what}`;
  // Refused while a transaction that the last test left behind still holds a lock, and
  // lost if the emulator has just closed an idle connection.
  for (let tries = 0; tries < 10; tries++)
    if ((await fetch(url, { method: 'DELETE' }).catch(() => null))?.ok) return;
  throw new Error(`The emulator did not clear its ${what}.`);
}

const clearDocuments = () => clear(PORTS.firestore, 'databases/(default)/documents');

async function holdsAny(collections) {
  const found = await Promise.all(collections.map(it => db.collection(it).limit(1).get()));
  return found.some(it => !it.empty);
}

/** The emulator runs triggers in turn, so all are done once one more has left its mark. */
async function outwaitTriggers() {
  const quote = db.collection('quotes').doc();
  await quote.set({ clientAccountId: 'last' });
  await quote.delete();
  const mark = db.doc(`tombstones/${tombstoneId('quotes', quote.id, 'last')}`);
  for (let tries = 0; tries < 2000 && !(await mark.get()).exists; tries++) await delay(25);
}

/** A project as Firebase creates it. */
export async function clearProject() {
  const [triggered] = await Promise.all([
    triggers.on && holdsAny(['messages', 'quotes']),
    dropDeadListeners(),
  ]);
  await Promise.all([clearDocuments(), clear(PORTS.auth, 'accounts')]);
  // The last test's triggers, and those that clearing sets off, would write into the next lab.
  if (triggered) await outwaitTriggers().then(clearDocuments);
}

export const emptyLab = () => clearProject().then(() => writeStoredFormat(FORMAT));

/** Three accounts, their users, an agent, an admin and ten everyday tests; nothing else. */
export async function freshLab() {
  await emptyLab();
  const [people] = await Promise.all([seedPeople(), addTests()]);
  return people;
}
