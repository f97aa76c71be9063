import { delay } from 'es-toolkit/promise/delay';

import { LOOPBACK, PROJECT_ID, TEST_PORT } from '@/dev/addresses';
import { db } from '@/functions/core/firestore';
import { tombstoneId } from '@/lib/stored';
import { emulatedFunctions } from '@/scripts/support/emulated-functions';
import { localPorts } from '@/scripts/support/emulator-env';

const ports = localPorts(TEST_PORT);

export const triggers = { on: true };

/**
 * Tells the Firestore emulator of each trigger, as the Firebase CLI does when it starts. The CLI's
 * own way to pause triggers and bring them back restarts every function.
 */
export async function connectTriggers(on = triggers.on) {
  triggers.on = on;
  for (const { id, eventTrigger } of await emulatedFunctions(ports)) {
    if (!eventTrigger) continue;
    const { eventType, eventFilters, eventFilterPathPatterns } = eventTrigger;
    const value = on ? eventFilterPathPatterns.document : 'nowhere/{id}';
    const body = { eventType, ...eventFilters, document: { value, matchType: 'PATH_PATTERN' } };
    const answer = await fetch(
      `http://${LOOPBACK}:${ports.firestore}/emulator/v1/projects/${PROJECT_ID}/eventarcTrigger?eventarcTriggerId=${id}-0`,
      { method: 'POST', body: JSON.stringify(body) }
    );
    if (!answer.ok) throw new Error(`The emulator refused ${id}: ${await answer.text()}`);
  }
}

/** For old messages, each of which would otherwise be taken in as new. */
export async function withoutTriggers<T>(seed: () => Promise<T>) {
  await connectTriggers(false);
  return seed().finally(() => connectTriggers(true));
}

/** The emulator runs triggers in turn, so all are done once one more has left its mark. */
export async function outwaitTriggers() {
  const quote = db.collection('quotes').doc();
  await quote.set({ clientAccountId: 'last' });
  await quote.delete();
  const mark = db.doc(`tombstones/${tombstoneId('quotes', quote.id, 'last')}`);
  for (let tries = 0; tries < 2000 && !(await mark.get()).exists; tries++) await delay(25);
}
