import { useCallback, useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveList } from '@/hooks/useLive';
import { useSignal } from '@/hooks/useSignal';
import type { Message } from '@/lib/chat/message';
import { lastHeardAt, sideOf, unreadBy } from '@/lib/chat/sides';
import { transcript } from '@/lib/chat/transcript';
import { HISTORY } from '@/lib/chat/views';
import { passesAll } from '@/lib/live/query';
import { receiptsOf } from '@/services/chat/receipts';
import { messageOutbox } from '@/services/chat/send';
import { messagesOf } from '@/services/chat/stores';

import { usePlace } from './usePlace';
import { useVisit } from './useVisit';

/** A thread as its screen shows it. */
export function useTranscript(accountId: string) {
  const session = useSession();
  const side = sideOf(session.user);
  const latest = useLiveList(messagesOf(session, accountId), HISTORY);
  const seen = useSignal(receiptsOf(session));
  const isUnseen = useCallback(
    (message: Message) => passesAll(message, unreadBy(side)) && !seen.has(message.id),
    [side, seen]
  );
  const { visit, looking } = useVisit(accountId, lastHeardAt(side, latest.rows));
  const shown = usePlace(accountId, latest, visit, isUnseen);

  const outbox = useSignal(messageOutbox(session));
  const queued = useMemo(
    () => outbox.filter(item => item.payload.clientAccountId === accountId),
    [outbox, accountId]
  );
  // Sending brings the user back from the past.
  const writtenId = queued.filter(item => !item.failure).at(-1)?.payload.id;
  const [lastWrittenId, setLastWrittenId] = useState(writtenId);
  if (writtenId && writtenId !== lastWrittenId) {
    setLastWrittenId(writtenId);
    if (shown.later) shown.toLatest();
  }

  const { rows, earlier, later, place } = shown;
  const { complete } = earlier;
  const reachesEnd = later === null;
  const firstUnreadId = place.divider?.id ?? null;
  const lines = useMemo(
    () => transcript({ stored: rows, queued: reachesEnd ? queued : [], complete, firstUnreadId }),
    [rows, reachesEnd, queued, complete, firstUnreadId]
  );
  return { ...shown, lines, latest, looking, isUnseen };
}

export type Transcript = ReturnType<typeof useTranscript>;
