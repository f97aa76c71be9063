import { useLabSettings } from '@/hooks/laboratory/useLabSettings';
import { useNow } from '@/hooks/useNow';
import type { Sample } from '@/lib/samples/sample';
import { MINUTE } from '@/lib/time';

/** Whether a critical result has waited so long that a notification is no longer enough. */
export function useMustRing({ criticalAt }: Sample): boolean {
  const { ringAfterMinutes } = useLabSettings();
  const now = useNow();
  return criticalAt !== null && now - criticalAt >= ringAfterMinutes * MINUTE;
}
