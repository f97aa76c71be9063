import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useInView } from '@/hooks/useInView';
import { previewOf } from '@/lib/chat/preview';
import type { Thread } from '@/lib/chat/thread';
import type { Profile } from '@/lib/people/profile';
import {
  handleThread,
  handThreadOn,
  markDone,
  markUnread,
  receivedMessages,
  receivedUpTo,
  reopenThread,
} from '@/services/chat/inbox';
import { receiptsOf } from '@/services/chat/receipts';
import { messagesOf } from '@/services/chat/stores';

/** Marking a thread as needing no answer. It covers only messages that the agent has been shown. */
export function useDone({ id, unread, lastAt }: Thread) {
  const session = useSession();
  const { toast, confirm } = useFeedback();
  const [openedUpTo] = useState(lastAt);
  const { updated } = messagesOf(session, id);
  const upTo = useSyncExternalStore(updated.subscribe, () => receivedUpTo(session, id));

  /** One that came while the agent was scrolled away counts as read if a colleague saw it. */
  async function hasSeenArrivals() {
    const seen = receiptsOf(session).get();
    const missed = receivedMessages(session, id)
      .filter(it => it.side === 'client' && it.sentAt >= openedUpTo + 1 && it.sentAt <= upTo)
      .filter(it => !seen.has(it.id));
    if (missed.length === 0) return true;
    const message = missed.map(it => `“${it.body ?? previewOf(it)}”`).join('\n\n');
    return confirm({ title: 'Does this need no answer either?', message, verb: 'Mark done' });
  }

  return {
    upTo,
    allRead: unread.support.count === 0 && upTo >= lastAt,
    mark: useAction(async () => {
      if (!(await hasSeenArrivals())) return;
      if (!(await markDone(session, id, upTo)).stillWaiting) return;
      toast({ tone: 'warning', title: 'Still waiting', body: 'The client has written again.' });
    }),
    undo: useAction(() => reopenThread(session, id)),
  };
}

/** Opening a thread takes its unread mark off. One that is put on during the visit stays. */
export function useClearUnreadMark({ id, markedUnread }: Thread) {
  const session = useSession();
  const inView = useInView();
  const wasInView = useRef(false);
  useEffect(() => {
    // If this fails, the mark is still there to see.
    if (inView && !wasInView.current && markedUnread)
      markUnread(session, id, false).catch(() => {});
    wasInView.current = inView;
  }, [session, id, inView, markedUnread]);
}

export function useThreadActions(accountId: string, onDone: () => void, leave: () => void) {
  const session = useSession();
  return {
    handOn: useAction(({ id }: Pick<Profile, 'id'>) =>
      handThreadOn(session, accountId, id).then(onDone)
    ),
    release: useAction(() => handleThread(session, accountId, 'release').then(onDone)),
    markUnread: useAction(() => markUnread(session, accountId, true).then(leave).then(onDone)),
  };
}
