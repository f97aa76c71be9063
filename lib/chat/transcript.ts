import { isSameDay } from 'date-fns/isSameDay';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Message } from './message';

export type Delivery = 'pending' | 'failed' | 'sent' | 'read';

/** A message with all that its row shows around it. */
export interface Line {
  message: Message;
  delivery: Delivery;
  failure: string | null;
  startsDay: boolean;
  startsUnread: boolean;
  /** The first of several in a row from one sender. */
  startsRun: boolean;
  /** The client's newest message about its sample. */
  lastAboutSample: boolean;
}

interface Parts {
  /** Newest first. */
  stored: Message[];
  queued: { payload: Message; failure: string | null }[];
  /** Whether `stored` reaches back to the thread's first message. */
  complete: boolean;
  firstUnreadId: string | null;
}

/** A thread from oldest to newest, with what is still in the outbox at its end. */
export function transcript({ stored, queued, complete, firstUnreadId }: Parts): Line[] {
  const storedIds = new Set(stored.map(message => message.id));
  // A message whose answer was lost is in both places for a while.
  const waiting = queued.filter(item => !storedIds.has(item.payload.id));
  const all = [...stored.map(payload => ({ payload, failure: null })).reverse(), ...waiting];
  const aboutSamples = stored.filter(message => message.side === 'client' && message.sampleId);
  const lastAboutSamples = new Set(uniqBy(aboutSamples, message => message.sampleId));

  return all.map(({ payload: message, failure }, index) => {
    const before = all[index - 1]?.payload;
    // The oldest row gets no heading that the next page might take away: the list would jump.
    const startsDay = before ? !isSameDay(before.sentAt, message.sentAt) : complete;
    const startsUnread = message.id === firstUnreadId;
    const newSender = before !== undefined && before.senderId !== message.senderId;
    const arrived = message.readAt === null ? 'sent' : 'read';
    const onItsWay = failure === null ? 'pending' : 'failed';
    return {
      message,
      delivery: storedIds.has(message.id) ? arrived : onItsWay,
      failure,
      startsDay,
      startsUnread,
      startsRun: startsDay || startsUnread || newSender || before?.call !== undefined,
      lastAboutSample: lastAboutSamples.has(message),
    };
  });
}

export const isQueued = ({ delivery }: Line) => delivery === 'pending' || delivery === 'failed';
