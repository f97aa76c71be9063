import { dotted } from '@/lib/text';

import type { CallSummary } from './call';

/** Whether the two sides never got to speak. */
export const isMissed = ({ outcome }: CallSummary) =>
  outcome !== 'completed' && outcome !== 'dropped';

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
