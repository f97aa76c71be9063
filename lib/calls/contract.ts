import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id } from '@/lib/fields';

import { handshakeSchema, type Handshake, type IceServer } from './call';
import { CALL_EVENTS } from './moves';

/** What an end needs to make its offer or its answer. */
export interface CallSetup {
  iceServers: IceServer[];
  offer: Handshake | null;
}

export const voiceCalls = defineCalls('calls', {
  place: action('call', z.object({ callId: id, clientAccountId: id })).returns<CallSetup>(),

  /** Says that this user's phone is ringing. */
  ring: action('call', z.object({ callId: id })).returns<CallSetup>(),

  /** The first phone to ask gets the offer with the caller's addresses. Safe for it to repeat. */
  accept: action(
    'call',
    z.object({ callId: id, answer: handshakeSchema })
  ).returns<Handshake | null>(),

  /** Safe to repeat. */
  sendEvent: action('call', z.object({ callId: id, event: z.enum(CALL_EVENTS) })).returns(),
});

export const ringerCalls = defineCalls('ringer', {
  /** Rings the other side, and returns when the ringing is over. Safe to repeat. */
  ringOut: action('call', z.object({ callId: id })).returns(),
});
