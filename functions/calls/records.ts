import type { Transaction } from 'firebase-admin/firestore';

import { db, serverTime, toStored, type Writer } from '@/functions/core/firestore';
import { existing } from '@/functions/core/records';
import { callSchema, callSummarySchema, type CallRecord } from '@/lib/calls/call';
import { isMissed } from '@/lib/calls/describe';
import { NO_FILE } from '@/lib/chat/message';

export const callRef = (id: string) => db.collection('calls').doc(id);

export const signalRef = (callId: string, name: 'offer' | 'answer') =>
  callRef(callId).collection('signals').doc(name);

function addToThread(writer: Writer, record: CallRecord) {
  const call = callSummarySchema.parse(record);
  const missed = isMissed(call);
  // A missed call is its caller's unread message. One that support took is support's reply.
  const takenBySupport = call.fromClient && !missed;
  writer.create(db.collection('messages').doc(), {
    ...NO_FILE,
    clientAccountId: record.clientAccountId,
    senderId: takenBySupport ? record.answeredBy : record.startedBy,
    side: call.fromClient && missed ? 'client' : 'support',
    call,
    body: null,
    sampleId: null,
    sampleCode: null,
    removed: null,
    sentAt: serverTime(),
    readAt: missed ? null : serverTime(),
    updatedAt: serverTime(),
  });
}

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
      if (call.outcome !== 'crossed') addToThread(tx, call);
      tx.delete(signalRef(id, 'offer'));
      tx.delete(signalRef(id, 'answer'));
    }
    return { call, changed: true };
  });
