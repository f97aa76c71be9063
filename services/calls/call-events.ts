import { delay } from 'es-toolkit/promise/delay';
import { z } from 'zod';

import { backoff } from '@/lib/backoff';
import { ringerCalls, voiceCalls } from '@/lib/calls/contract';
import type { CallEvent } from '@/lib/calls/moves';
import { toAppError } from '@/lib/errors';
import type { Session } from '@/services/session/session';

const TRIES = 6;
const JOINED_CALL = 'cache/joined-call';

/** Repeats a request through a short drop, for as long as it is wanted. */
export async function withRetries<T>(request: () => Promise<T>, wanted: () => boolean): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await request();
    } catch (error) {
      if (!toAppError(error).retryable || tries === TRIES) throw error;
      await delay(backoff(tries));
      if (!wanted()) throw error;
    }
  }
}

/** It never fails: a call that the server hears nothing of expires. */
const tell = (session: Session, request: () => Promise<void>) =>
  withRetries(request, () => !session.ended).catch(() => {});

export const sendCallEvent = (session: Session, callId: string, event: CallEvent) =>
  tell(session, () => session.call(voiceCalls.sendEvent, { callId, event }));

export const ringOut = (session: Session, callId: string) =>
  tell(session, () => session.call(ringerCalls.ringOut, { callId }));

/** Notes which call this phone is on, in case the app is killed during it. */
export function saveJoinedCall(session: Session, callId: string | null) {
  if (!session.ended) session.mirror.write(JOINED_CALL, callId).catch(() => {});
}

/** Ends the call that the app was killed in, so that its user can be rung again at once. */
export async function endInterruptedCall(session: Session) {
  const callId = await session.mirror.read(JOINED_CALL, z.string()).catch(() => null);
  if (!callId) return;
  saveJoinedCall(session, null);
  await sendCallEvent(session, callId, 'lost');
}
