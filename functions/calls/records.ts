import type { Transaction } from 'firebase-admin/firestore';

import { db, toStored } from '@/functions/core/firestore';
import { existing } from '@/functions/core/records';
import { callSchema, type CallRecord } from '@/lib/calls/call';

import { addToThread } from './thread-entry';

export const callRef = (id: string) => db.collection('calls').doc(id);

export const signalRef = (callId: string, name: 'offer' | 'answer') =>
  callRef(callId).collection('signals').doc(name);

/** An empty document for each user whose phone rang, so that no two of them write the same one. */
export const rungFor = (callId: string) => callRef(callId).collection('rung');

/** Changes a call. The commit that closes it also puts it in the thread and removes its signalling. */
export const changeCall = (
  id: string,
  change: (call: CallRecord, now: number, tx: Transaction) => CallRecord | Promise<CallRecord>
) =>
  db.runTransaction(async tx => {
    const before = existing(callSchema, await tx.get(callRef(id)));
    const call = await change(before, Date.now(), tx);
    if (call === before) return { call, changed: false };

    tx.set(callRef(id), toStored(call));
    if (call.outcome) {
      if (call.outcome !== 'crossed') await addToThread(tx, call);
      tx.delete(signalRef(id, 'offer'));
      tx.delete(signalRef(id, 'answer'));
    }
    return { call, changed: true };
  });
