import type { Transaction } from 'firebase-admin/firestore';

import { db, leaveTombstone } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import type { sampleCalls } from '@/lib/samples/contract';
import { leftBehind, newsOfLeaving } from '@/lib/samples/moved-sample';
import type { Sample } from '@/lib/samples/sample';
import { timelineEventSchema } from '@/lib/samples/sample-event';
import { transferSample } from '@/lib/samples/transfer';
import { readKnown } from '@/lib/stored';

import { changeSample } from './change-samples';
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

  function moveTo(accountId: string, id: string) {
    let plan: Awaited<ReturnType<typeof planTransfer>>;
    return changeSample(id, {
      requestId,
      actor,
      async decide(sample, now, tx) {
        if (sample.clientAccountId === accountId) return null;
        plan = await planTransfer(tx, sample, accountId, now);
        return plan.change;
      },
      alsoWrite(_tx, _before, _after, event) {
        if (event.kind === 'transfer') plan.write();
      },
    });
  }

  const { sample } = await moveTo(clientAccountId, sampleId);
  // One tube is one patient's, so its other samples go wherever this one is now.
  for (const { id } of await readSameTube(db, sample)) await moveTo(sample.clientAccountId, id);
};
