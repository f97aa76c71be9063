import type { AppError } from '@/lib/errors';

import type { Outcome } from './call';

export type Phase = 'connecting' | 'ringing' | 'active' | 'reconnecting' | 'ended';

/** A call as the phone that is on it sees it. */
export interface CallView {
  clientAccountId: string;
  /** The person at the other end, once there is one. */
  peerId: string | null;
  phase: Phase;
  /** Why it ended: in one of a call's own ways, or with an error before it began. */
  ending: Outcome | AppError | null;
  /** Who got the call, if this phone accepted it too late. */
  takenBy: string | null;
  /** When sound first got through and when the call ended, by this phone's clock. */
  connectedAt: number | null;
  endedAt: number | null;
  muted: boolean;
  speaker: boolean;
  /** Whether it has made way for the rest of the app. */
  minimised: boolean;
}

export const PHASE_LABELS: Record<Phase, string> = {
  connecting: 'Connecting',
  ringing: 'Ringing',
  active: 'Connected',
  reconnecting: 'Reconnecting',
  ended: 'Call ended',
};

export const firstView = (clientAccountId: string, peerId: string | null): CallView => ({
  clientAccountId,
  peerId,
  phase: 'connecting',
  ending: null,
  takenBy: null,
  connectedAt: null,
  endedAt: null,
  muted: false,
  speaker: false,
  minimised: false,
});

/** Whether someone chose to end it, which needs no explanation. */
export const wasHungUp = (
  ending: CallView['ending']
): ending is 'completed' | 'cancelled' | 'crossed' =>
  ending === 'completed' || ending === 'cancelled' || ending === 'crossed';
