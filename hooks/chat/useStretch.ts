import { useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveList, type LiveList } from '@/hooks/useLive';
import type { Message } from '@/lib/chat/message';
import { messagesAround, NO_MESSAGES } from '@/lib/chat/stretches';
import { messagesOf } from '@/services/chat/stores';

interface Stretch {
  /** Newest first. */
  rows: Message[];
  earlier: LiveList<Message>;
  /** Null once the stretch reaches the thread's end. */
  later: LiveList<Message> | null;
  /** Its first pages are on their way. */
  opening: boolean;
}

/** The part of a thread that is on show: its latest messages, or those around an earlier moment. */
export function useStretch(
  accountId: string,
  latest: LiveList<Message>,
  around: number | null
): Stretch {
  const store = messagesOf(useSession(), accountId);
  const views = useMemo(() => (around === null ? null : messagesAround(around)), [around]);
  const earlier = useLiveList(store, views?.earlier ?? NO_MESSAGES);
  const later = useLiveList(store, views?.later ?? NO_MESSAGES);
  const rows = useMemo(
    () => [...later.rows].reverse().concat(earlier.rows),
    [later.rows, earlier.rows]
  );
  const [opened, setOpened] = useState<typeof views>(null);
  if (views && views !== opened && !earlier.loading && !later.loading) setOpened(views);

  if (!views) return { rows: latest.rows, earlier: latest, later: null, opening: false };
  return { rows, earlier, later: later.complete ? null : later, opening: views !== opened };
}
