import type { Transaction } from 'firebase-admin/firestore';

import { db, serverTime, toStored } from '@/functions/core/firestore';
import { users } from '@/functions/core/records';
import { AppError } from '@/lib/errors';
import { withLinksCorrected } from '@/lib/samples/edit-same-tube';
import { versionOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { LINKING_KINDS } from '@/lib/samples/sample-event';

import { codeRef, readSameTube, readSamples, sampleRef } from './records';
import { readRedraws } from './redraws';

// A transaction reads before it writes, so each of these reads and then gives its writes.
type Planner = (tx: Transaction, before: Sample, after: Sample) => Promise<() => void>;

const eventsOfKinds = async (tx: Transaction, sampleId: string, kinds: string[]) =>
  (await tx.get(sampleRef(sampleId).collection('events').where('kind', 'in', kinds))).docs;

/** A code under which a report went out is on paper somewhere, so it stays this sample's. */
const planRegistry: Planner = async (tx, before, after) => {
  const [old, wanted] = await tx.getAll(codeRef(before.code), codeRef(after.code));
  if (wanted?.exists && wanted.get('sampleId') !== after.id) {
    throw new AppError('conflict', `${after.code} belongs to another sample.`, 'code');
  }
  const reportsBefore = versionOf(before);
  return () => {
    if (!wanted?.exists) tx.create(codeRef(after.code), { sampleId: after.id, reportsBefore });
    if (reportsBefore === (old?.get('reportsBefore') ?? 0)) tx.delete(codeRef(before.code));
  };
};

/** The code is also on the sample that this one replaces, its redraws and those on its tube. */
const planLinkedSamples: Planner = async (tx, before, after) => {
  const { id, code } = after;
  const linked = [
    ...(await readSamples(tx, before.replaces ? [before.replaces.id] : [])).values(),
    ...(await readRedraws(tx, id)),
    ...(await readSameTube(tx, before)),
  ];
  const events = await Promise.all(linked.map(it => eventsOfKinds(tx, it.id, LINKING_KINDS)));
  const naming = events.flat().filter(it => it.get('note') === before.code);
  return () => {
    for (const other of linked) {
      tx.update(sampleRef(other.id), {
        ...toStored({ id: other.id, ...withLinksCorrected(other, before, after) }),
        updatedAt: serverTime(),
      });
    }
    for (const event of naming) tx.update(event.ref, { note: code });
  };
};

/** An account that the sample has left keeps the code that it knew. */
const planNotifications: Planner = async (tx, { id, clientAccountId }, { code }) => {
  const [notifications, members] = await Promise.all([
    tx.get(db.collection('notifications').where('sampleId', '==', id)),
    tx.get(users.where('clientAccountId', '==', clientAccountId)),
  ]);
  const theirs = notifications.docs.filter(it =>
    members.docs.some(user => user.id === it.get('userId'))
  );
  return () =>
    theirs.forEach(({ ref }) => tx.update(ref, { sampleCode: code, updatedAt: serverTime() }));
};

const planCollection: Planner = async (tx, { id }, { collectedAt }) => {
  const events = await eventsOfKinds(tx, id, ['register']);
  return () =>
    events.forEach(({ ref }) => tx.update(ref, toStored({ id: ref.id, at: collectedAt })));
};

/** Keeps every other record of a sample's code and collection time true when they are corrected. */
export const planCopies: Planner = async (tx, before, after) => {
  const planners = [
    ...(before.code === after.code ? [] : [planRegistry, planLinkedSamples, planNotifications]),
    ...(before.collectedAt === after.collectedAt ? [] : [planCollection]),
  ];
  const writes: (() => void)[] = [];
  for (const planner of planners) writes.push(await planner(tx, before, after));
  return () => writes.forEach(write => write());
};
