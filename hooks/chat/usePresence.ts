import { useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLine } from '@/hooks/calls/useLine';
import { useName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import { staffOnCall } from '@/lib/calls/moves';
import { describePresence, presenceOn } from '@/lib/chat/handler';
import type { Thread } from '@/lib/chat/thread';

/** Whoever of the staff is on a call with this account, or is ringing it. */
export function useStaffOnCall(accountId: string): string | null {
  const { open } = useLine();
  const now = useNow();
  return useSyncExternalStore(open.subscribe, () => staffOnCall(open.get(), accountId, now));
}

/** Who of the staff is on a thread, with the words for it: "Anita Desai is replying". */
export function usePresence(thread: Thread) {
  const presence = presenceOn(thread, useStaffOnCall(thread.id), useNow());
  const isOwn = useSession().user.id === presence?.userId;
  const name = useName(presence && !isOwn ? presence.userId : null);
  if (!presence) return null;
  return { ...presence, isOwn, words: describePresence(presence.doing, isOwn ? null : name) };
}
