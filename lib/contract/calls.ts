import { z } from 'zod';

import { REPORTS } from '@/lib/calls/moves';
import type { Handshake, IceServer } from '@/lib/schemas/call';
import { id } from '@/lib/schemas/fields';

import { action, defineCalls, EVERYONE } from './define';

/** What an end needs to connect. The caller's offer comes along, which saves a round trip. */
export interface Admission {
  iceServers: IceServer[];
  offer: Handshake | null;
}

export const voiceCalls = defineCalls('calls', {
  place: action(EVERYONE, z.object({ callId: id, clientAccountId: id })).returns<Admission>(),

  /** Succeeds for the first to ask, and for nobody after. */
  accept: action(EVERYONE, z.object({ callId: id })).returns<Admission>(),

  /** Safe to repeat. */
  report: action(EVERYONE, z.object({ callId: id, event: z.enum(REPORTS) })).returns(),
});
