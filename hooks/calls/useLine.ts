import { useSession } from '@/contexts/AppContext';
import { useSignal } from '@/hooks/useSignal';
import type { CallView } from '@/lib/calls/view';
import { createSignal } from '@/lib/signal';
import { lineOf } from '@/services/calls/line';

const NO_VIEW = createSignal(null);

export const useLine = () => lineOf(useSession());

/** The call that this phone is on or has just left: its controls, with its present state. */
export function useCurrentCall() {
  const call = useSignal(useLine().current);
  const view = useSignal<CallView | null>(call?.view ?? NO_VIEW);
  return call && view && { ...call, ...view };
}

export type CurrentCall = NonNullable<ReturnType<typeof useCurrentCall>>;
