import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';

import { db, toStored } from '@/functions/core/firestore';
import type { Pass, PassContext } from '@/functions/migration/pass';
import { movedSampleRef } from '@/functions/samples/moved-samples';
import { codeRef } from '@/functions/samples/records';
import { accountView } from '@/lib/samples/account-view';
import { leftBehind } from '@/lib/samples/moved-sample';
import { sampleSchema, type Sample } from '@/lib/samples/sample';
import type { TimelineEvent } from '@/lib/samples/sample-event';
import { readStored } from '@/lib/stored';

import { readHistory } from './former-accounts';
import { handoversIn, withNewKind } from './old-events';

async function wasMoved(sample: DocumentReference, { transferred, timeline = [] }: DocumentData) {
  const recentKinds = timeline.map((event: DocumentData) => event.kind);
  if (transferred || recentKinds.includes('transfer')) return true;
  // A timeline that still starts at the beginning has lost no move.
  if (recentKinds.includes('register')) return false;
  return !(await sample.collection('events').where('kind', '==', 'transfer').limit(1).get()).empty;
}

/** The sample that this one replaced. Registering a replacement left one request's event on both. */
async function findReplaced(accountId: string, code: string, registration?: TimelineEvent) {
  if (!registration) return null;
  const { docs } = await db
    .collection('samples')
    .where('clientAccountId', '==', accountId)
    .where('resolved', '==', true)
    .where('replacedBy', '==', null)
    .get();
  const isTwin = (event: DocumentData) => event.id === registration.id && event.note === code;
  const found = docs.find(rejected => rejected.get('timeline')?.some(isTwin));
  return found ? { id: found.id, code: found.get('code') } : null;
}

/** The sample as a former account had it. A move in format 1 wiped these, but not their events. */
async function asItWasIn(accountId: string, sample: Sample, events: TimelineEvent[]) {
  const last = (kind: string) =>
    events.filter(it => it.formerAccountId === accountId && it.kind === kind).at(-1);
  const code = last('replace')?.note;
  const replacementId = code && (await codeRef(code).get()).get('sampleId');
  const handovers = handoversIn(events, sample.patientMobile, accountId);
  return {
    ...sample,
    clientAccountId: accountId,
    parts: sample.parts.map(part => ({ ...part, handovers })),
    resolved: Boolean(code || last('resolve')),
    replacedBy: code && replacementId ? { id: replacementId, code } : null,
    replaces: await findReplaced(accountId, sample.code, last('register')),
  };
}

async function separateAccounts(sample: Sample, { ref, alsoUpdate, alsoSet }: PassContext) {
  const { events, lostAt } = await readHistory(ref, sample.clientAccountId);
  for (const { id, formerAccountId } of events) {
    if (formerAccountId) alsoUpdate(ref.collection('events').doc(id), { formerAccountId });
  }
  for (const [accountId, at] of lostAt) {
    const moved = leftBehind(await asItWasIn(accountId, sample, events), at);
    alsoSet(movedSampleRef(ref.id, accountId), toStored(moved));
  }
  for (const report of (await db.collection('reports').where('sampleId', '==', ref.id).get())
    .docs) {
    const isLatest = sample.parts.some(part => part.version === report.get('version'));
    if (!isLatest) alsoUpdate(report.ref, { clientAccountId: null });
  }
  const own = events.filter(event => !event.formerAccountId);
  return {
    ...accountView(sample, events.map(withNewKind), sample.clientAccountId),
    resolved: own.some(event => ['resolve', 'replace'].includes(event.kind)),
  };
}

/** Format 1 let a sample's new account read its first account's notes, and told the first nothing. */
export const movedSamples: Pass = {
  summary: "Give each of a moved sample's accounts only its own part of the record",
  collection: 'samples',
  async update(old, context) {
    const { id } = context.ref;
    if (!(await wasMoved(context.ref, old))) return { transferred: false };
    const sample = readStored(sampleSchema, { id, data: () => old });
    return toStored({ id, transferred: true, ...(await separateAccounts(sample, context)) });
  },
};
