import { db, serverTime, type Writer } from '@/functions/core/firestore';
import { callSummarySchema, type CallRecord, type CallSummary } from '@/lib/calls/call';
import { followUpOf, isMissed, MISSED_OUTCOMES } from '@/lib/calls/describe';
import { NO_FILE } from '@/lib/chat/message';

const messages = db.collection('messages');

/** Notes on the account's missed calls who has now spoken to their callers. */
async function followUpMissedCalls(writer: Writer, clientAccountId: string, call: CallSummary) {
  const { docs } = await messages
    .where('clientAccountId', '==', clientAccountId)
    .where('call.outcome', 'in', MISSED_OUTCOMES)
    .where('call.followUp', '==', null)
    .get();
  for (const missed of docs) {
    const followUp = followUpOf(missed.get('call'), call);
    // With no side, it is no longer unread or waiting.
    const settled = { 'call.followUp': followUp, side: null, updatedAt: serverTime() };
    if (followUp) writer.update(missed.ref, settled);
  }
}

/** Puts a call that is over in its account's thread. */
export async function addToThread(writer: Writer, record: CallRecord) {
  const call = callSummarySchema.parse(record);
  const missed = isMissed(call);
  if (!missed) await followUpMissedCalls(writer, record.clientAccountId, call);
  // A missed call is its caller's unread message. One in which the two sides spoke is support's.
  const takenBySupport = call.fromClient && !missed;
  writer.create(messages.doc(), {
    ...NO_FILE,
    clientAccountId: record.clientAccountId,
    senderId: takenBySupport ? record.answeredBy : record.startedBy,
    side: call.fromClient && missed ? 'client' : 'support',
    call,
    body: null,
    sampleId: null,
    sampleCode: null,
    removed: null,
    // Nobody knows what was said, so a call answers no written question.
    seenUpTo: 0,
    sentAt: serverTime(),
    readAt: missed ? null : serverTime(),
    updatedAt: serverTime(),
  });
}
