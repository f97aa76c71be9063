import { filterAsync } from 'es-toolkit/array/filterAsync';

import { db } from '@/functions/core/firestore';
import { threads } from '@/functions/core/threads';
import { MINUTE } from '@/lib/time';

import { databaseOf, deploy, faultFor, onGoogle, type Check } from './check';
import { deleteFunctions, deployedFunctions, EXPECTED, namesOf } from './deployed';

/** Far longer than a trigger takes, even from cold. */
const PATIENCE = 5 * MINUTE;

interface Created {
  createTime: string;
}

const makeAgain = (id: string, triggers: { name: string }[]) => [
  deleteFunctions(id, triggers),
  deploy(id, triggers.map(it => `functions:${it.name}`).join()),
];

/** A trigger belongs to one database. It never fires for a later one of the same name, yet looks well. */
export const checkTriggers = onGoogle(async (id, google) => {
  const database = await google.get<Created>(databaseOf(id));
  const triggers = (await deployedFunctions(id, google)).filter(it => it.isTrigger);
  const dead = await filterAsync(triggers, async ({ eventTrigger }) => {
    const trigger =
      eventTrigger?.trigger && (await google.find<Created>(`eventarc/v1/${eventTrigger.trigger}`));
    return !trigger || Date.parse(trigger.createTime) < Date.parse(database.createTime);
  });
  return faultFor(dead, () => ({
    wrong: `Without a trigger, or with one from before the database was restored: ${namesOf(dead)}.`,
    mend: makeAgain(id, dead),
  }));
});

/** Whatever stops the trigger, it shows as a message that its thread has not counted. */
export const checkDelivery: Check = async ({ id }) => {
  const due = db.collection('messages').where('sentAt', '<', new Date(Date.now() - PATIENCE));
  const [message] = (await due.orderBy('sentAt', 'desc').limit(1).get()).docs;
  if (!message) return [];
  const thread = await threads.doc(message.get('clientAccountId')).get();
  if (thread.get('countedAt') >= message.get('sentAt')) return [];
  return [
    {
      wrong: `The message of ${message.get('sentAt').toDate().toISOString()} never reached the Inbox, so triggers are not running.`,
      mend: [
        ...makeAgain(
          id,
          EXPECTED.filter(it => it.isTrigger)
        ),
        'Then open the chat of each account that may have written since, from its page.',
      ],
    },
  ];
};
