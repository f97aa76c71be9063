import { retry } from 'es-toolkit/function/retry';

import { LOOPBACK, PROJECT_ID, TEST_PORT } from '@/dev/addresses';
import { seedPeople } from '@/dev/demo/people';
import { addTests } from '@/dev/lab/menu';
import { db } from '@/functions/core/firestore';
import { writeStoredFormat } from '@/functions/core/format';
import { FORMAT } from '@/lib/format';
import { localPorts } from '@/scripts/support/emulator-env';
import { keepIndexUsage } from '@/scripts/support/indexes';

import { connectTriggers, outwaitTriggers, triggers } from './triggers';

export const PORTS = localPorts(TEST_PORT);

/** A request is lost if the emulator has just closed an idle connection. */
const tell = (port, method, path) =>
  retry(async () => {
    const answer = await fetch(`http://${LOOPBACK}:${port}/${path}`, { method });
    if (!answer.ok) throw new Error(`The emulator refused ${path}: ${await answer.text()}`);
  }, 10);

/**
 * Deleting documents would not do: each query in the emulator walks all that it has ever held. A
 * reset also ends every listener and transaction, and forgets the triggers and the indexes used.
 */
async function resetFirestore() {
  await keepIndexUsage();
  await tell(PORTS.firestore, 'POST', 'reset');
  await connectTriggers();
}

async function holdsAny(collections) {
  const found = await Promise.all(collections.map(it => db.collection(it).limit(1).get()));
  return found.some(it => !it.empty);
}

/** A project as Firebase creates it. */
export async function clearProject() {
  const triggered = triggers.on && (await holdsAny(['messages', 'quotes']));
  await Promise.all([
    resetFirestore(),
    tell(PORTS.auth, 'DELETE', `emulator/v1/projects/${PROJECT_ID}/accounts`),
  ]);
  // The last test's triggers would write into the next lab.
  if (triggered) await outwaitTriggers().then(resetFirestore);
}

export const emptyLab = () => clearProject().then(() => writeStoredFormat(FORMAT));

/** Three accounts, their users, an agent, an admin and ten everyday tests; nothing else. */
export async function freshLab() {
  await emptyLab();
  const [people] = await Promise.all([seedPeople(), addTests()]);
  return people;
}
