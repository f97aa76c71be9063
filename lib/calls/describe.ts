import { dotted } from '@/lib/text';

import type { CallSummary, Outcome } from './call';

/** Those in which the two sides never got to speak. */
export const MISSED_OUTCOMES: Outcome[] = [
  'cancelled',
  'crossed',
  'unanswered',
  'declined',
  'unconnected',
];

export const isMissed = ({ outcome }: CallSummary) => MISSED_OUTCOMES.includes(outcome);

/**
 * How a later call that got through settles a missed one: it came back the other way, or the same
 * person tried again. Their colleague's call may be about something else.
 */
export function followUpOf(missed: CallSummary, later: CallSummary): CallSummary['followUp'] {
  if (later.fromClient !== missed.fromClient) return { userId: later.startedBy, calledBack: true };
  const triedAgain = later.startedBy === missed.startedBy;
  return triedAgain && later.answeredBy ? { userId: later.answeredBy, calledBack: false } : null;
}

/** "02:14", or "1:02:14" after an hour. */
export function formatTimer(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const rest = [Math.floor(seconds / 60), seconds].map(part => String(part % 60).padStart(2, '0'));
  return (hours ? [hours, ...rest] : rest).join(':');
}

/** A call in a few words. The side that placed it did not miss it. */
export function describeCall(call: CallSummary, outgoing = false): string {
  if (call.outcome === 'unconnected') return 'Call could not connect';
  if (isMissed(call)) return outgoing ? 'Call not answered' : 'Missed call';
  return dotted(
    call.outcome === 'dropped' ? 'Call dropped' : 'Call',
    formatTimer(call.durationSec)
  );
}
