import type { Transaction } from 'firebase-admin/firestore';

import { db, serverTime, toStored } from '@/functions/core/firestore';
import { users } from '@/functions/core/records';
import { AppError } from '@/lib/errors';
import { versionOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import type { SampleEvent } from '@/lib/samples/sample-event';

import { codeRef, readSamples, sampleRef } from './records';

// A transaction reads before it writes, so each of these reads and then gives its writes.
type Planner = (tx: Transaction, before: Sample, after: Sample) => Promise<() => void>;

const eventsOfKind = async (tx: Transaction, sampleId: string, kind: SampleEvent['kind']) =>
  (await tx.get(sampleRef(sampleId).collection('events').where('kind', '==', kind))).docs;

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

const planLinks: Planner = async (tx, { replaces, replacedBy }, { id, code }) => {
  const rejected = replaces && (await readSamples(tx, [replaces.id])).get(replaces.id);
  const events = replaces ? await eventsOfKind(tx, replaces.id, 'replace') : [];
  return () => {
    const updatedAt = serverTime();
    if (replacedBy) tx.update(sampleRef(replacedBy.id), { replaces: { id, code }, updatedAt });
    if (!rejected) return;
    const naming = events.filter(event => event.get('note') === rejected.replacedBy?.code);
    const timeline = rejected.timeline.map(event =>
      naming.some(it => it.id === event.id) ? { ...event, note: code } : event
    );
    tx.update(sampleRef(rejected.id), {
      ...toStored({ id: rejected.id, timeline }),
      replacedBy: { id, code },
      updatedAt,
    });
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
  const events = await eventsOfKind(tx, id, 'register');
  return () =>
    events.forEach(({ ref }) => tx.update(ref, toStored({ id: ref.id, at: collectedAt })));
};

/** Keeps every other record of a sample's code and collection time true when they are corrected. */
export const planCopies: Planner = async (tx, before, after) => {
  const planners = [
    ...(before.code === after.code ? [] : [planRegistry, planLinks, planNotifications]),
    ...(before.collectedAt === after.collectedAt ? [] : [planCollection]),
  ];
  const writes: (() => void)[] = [];
  for (const planner of planners) writes.push(await planner(tx, before, after));
  return () => writes.forEach(write => write());
};
