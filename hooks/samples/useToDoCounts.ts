import { useOpenRecalls } from './useMovedSamples';
import { useSampleCount } from './useSamples';

/** How many samples each of a client's to-do lists holds. */
export function useToDoCounts() {
  const movedAway = useOpenRecalls().rows.length;
  return {
    needsYou: movedAway + useSampleCount('resend') + useSampleCount('openProblems'),
    late: useSampleCount('notArrived') + useSampleCount('overdue'),
    toSend: useSampleCount('toSend'),
  };
}
