import type { Transaction } from 'firebase-admin/firestore';

import { db, leaveTombstone, serverTime } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import { AppError } from '@/lib/errors';
import type { sampleCalls } from '@/lib/samples/contract';
import { leftBehind, newsOfLeaving } from '@/lib/samples/moved-sample';
import type { Sample } from '@/lib/samples/sample';
import { timelineEventSchema } from '@/lib/samples/sample-event';
import { transferSample } from '@/lib/samples/transfer';
import { readKnown } from '@/lib/stored';

import { bookings } from './booked';
import { changeSample } from './change-samples';
import { readTube } from './edit';
import { readMovedSample, writeMovedSample } from './moved-samples';
import { notify, readUsers } from './notify';
import { readAccounts } from './order';
import { readSameTube, sampleRef } from './records';
import { planLinks } from './replacement-links';

/** Reads all that a move touches. Gives the sample's change, and the writes that go with it. */
async function planTransfer(tx: Transaction, sample: Sample, clientAccountId: string, now: number) {
  const from = sample.clientAccountId;
  const ofSample = (collection: string) =>
    tx.get(db.collection(collection).where('sampleId', '==', sample.id));
  const [events, reports, notifications, users, kept] = await Promise.all([
    tx.get(sampleRef(sample.id).collection('events')),
    ofSample('reports'),
    ofSample('notifications'),
    readUsers(tx, [from]),
    readMovedSample(tx, sample.id, clientAccountId),
  ]);
  const { links, writeLinks } = await planLinks(tx, sample, kept);
  const record = readKnown(timelineEventSchema, events.docs);
  const change = transferSample(sample, record, { clientAccountId, kept, ...links });

  function leave() {
    leaveTombstone(tx, sampleRef(sample.id), from);
    if (sample.bookingId && sample.boxId) {
      tx.update(bookings.doc(sample.bookingId), { boxId: null, updatedAt: serverTime() });
    }
    for (const event of events.docs.filter(it => !it.get('formerAccountId'))) {
      tx.update(event.ref, { formerAccountId: from });
    }
    for (const { ref } of notifications.docs.filter(it =>
      users.some(user => user.id === it.get('userId'))
    )) {
      tx.delete(ref);
      leaveTombstone(tx, ref, from);
    }
    const moved = leftBehind(sample, now);
    writeMovedSample(tx, moved);
    notify(
      tx,
      { sample, event: change.event, news: newsOfLeaving(moved, sample.criticals) },
      users
    );
  }

  function arrive() {
    if (kept) writeMovedSample(tx, { ...kept, movedAt: null, recall: null });
    for (const report of reports.docs) {
      const isLatest = sample.parts.some(part => part.plainPath === report.get('plainPath'));
      tx.update(report.ref, { clientAccountId: isLatest ? clientAccountId : null });
    }
  }

  return {
    change,
    write() {
      leave();
      arrive();
      writeLinks();
    },
  };
}

export const transfer: Work<typeof sampleCalls.transfer> = async (input, actor) => {
  const { requestId, sampleId, clientAccountId } = input;
  const checkAccount = await readAccounts([clientAccountId], actor);
  checkAccount(clientAccountId);

  // One tube is one patient's, so its samples move together or not at all.
  const alongside = (await readTube(sampleId, actor)).map(it => it.id);
  let plans = new Map<string, Awaited<ReturnType<typeof planTransfer>>>();

  async function planTube(tx: Transaction, sample: Sample, now: number) {
    const planned: typeof plans = new Map();
    for (const it of [sample, ...(await readSameTube(tx, sample))]) {
      if (!alongside.includes(it.id)) throw new AppError('conflict');
      if (it.clientAccountId === clientAccountId) continue;
      planned.set(it.id, await planTransfer(tx, it, clientAccountId, now));
    }
    return planned;
  }

  await changeSample(sampleId, {
    requestId,
    actor,
    alongside,
    async decide(sample, now, tx) {
      if (sample.id === sampleId) {
        // A refusal must not leave the others with an earlier try's plans.
        plans.clear();
        plans = await planTube(tx, sample, now);
      }
      return plans.get(sample.id)?.change ?? null;
    },
    alsoWrite(_tx, before, _after, event) {
      if (event.kind === 'transfer') plans.get(before.id)?.write();
    },
  });
};
