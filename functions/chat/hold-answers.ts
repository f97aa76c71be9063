import { randomUUID } from 'node:crypto';

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { db } from '@/functions/core/firestore';
import { defineOperations } from '@/functions/core/operation';
import { changeSamples } from '@/functions/samples/change-samples';
import { askedAboutAt, settleHold } from '@/lib/chat/hold-answer';
import { messageSchema, type Message } from '@/lib/chat/message';
import { action, defineCalls } from '@/lib/contract';
import type { Sample } from '@/lib/samples/sample';
import { readKnown, readStored } from '@/lib/stored';

const messagesSinceAsked = (sample: Sample) =>
  db
    .collection('messages')
    .where('clientAccountId', '==', sample.clientAccountId)
    .where('sampleId', '==', sample.id)
    .where('sentAt', '>', new Date(askedAboutAt(sample)))
    .orderBy('sentAt', 'desc');

/** No app asks for this. It follows from a message, and goes by the messages as they are now. */
const { settleHolds } = defineOperations(
  defineCalls('chat', { settleHolds: action('chat', z.array(z.string())).returns() }),
  {
    async settleHolds(sampleIds, actor) {
      await changeSamples(sampleIds, {
        actor,
        requestId: randomUUID(),
        async decide(sample, _now, tx) {
          if (sample.status !== 'on_hold') return null;
          const { docs } = await tx.get(messagesSinceAsked(sample));
          return settleHold(sample, readKnown(messageSchema, docs));
        },
      });
    },
  }
);

const settleAsSender = ({ senderId, clientAccountId }: Message, sampleIds: string[]) =>
  settleHolds.run({ id: senderId, rights: ['chat'], accounts: [clientAccountId] }, sampleIds);

/** Marks the hold that a new message answers, if any. Safe to repeat. */
export async function noteHoldAnswer(record: DocumentSnapshot) {
  const sampleId: string | null = record.get('sampleId');
  if (!sampleId || record.get('side') !== 'client') return;
  await settleAsSender(readStored(messageSchema, record), [sampleId]);
}

/** An unsent message no longer names its sample, so each answered hold of the account is checked. */
export async function takeBackHoldAnswer(unsent: Message) {
  const { docs } = await db
    .collection('samples')
    .where('clientAccountId', '==', unsent.clientAccountId)
    .where('holdAnswered', '==', true)
    .select()
    .get();
  const sampleIds = docs.map(({ id }) => id);
  await settleAsSender(unsent, sampleIds);
}
