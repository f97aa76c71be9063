import type { Change } from '@/lib/samples/change';
import type { Sample } from '@/lib/samples/sample';

import type { Message } from './message';

/** When the laboratory last asked about a held sample: by holding it, or by asking again. */
export const askedAboutAt = ({ heldAt, askedAgainAt }: Sample): number =>
  Math.max(heldAt ?? 0, askedAgainAt ?? 0);

/** One that waited in an outbox while the hold began answers nothing, though it arrives later. */
export const answersHold = (message: Message, sample: Sample): boolean =>
  sample.status === 'on_hold' &&
  message.side === 'client' &&
  message.sampleId === sample.id &&
  message.clientAccountId === sample.clientAccountId &&
  Math.min(message.writtenAt ?? Infinity, message.sentAt) > askedAboutAt(sample);

/** Makes a hold agree with the messages about it: it is answered for as long as any answer stands. */
export function settleHold(sample: Sample, messages: Message[]): Change | null {
  const answer = messages.find(message => answersHold(message, sample));
  if (Boolean(answer) === sample.holdAnswered) return null;
  return answer
    ? { set: { holdAnswered: true }, event: { kind: 'answer_hold', actorId: answer.senderId } }
    : { set: { holdAnswered: false }, event: { kind: 'unsend_answer' } };
}
