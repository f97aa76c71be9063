import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveList, type LiveList } from '@/hooks/useLive';
import { useOffline } from '@/hooks/useOffline';
import type { Message } from '@/lib/chat/message';
import { keysFor, messagesMatching } from '@/lib/chat/search';
import { messagesAbout, NO_MESSAGES } from '@/lib/chat/stretches';
import type { Sample } from '@/lib/samples/sample';
import { countOf } from '@/lib/text';
import { rarestKey } from '@/services/chat/search';
import { messagesOf } from '@/services/chat/stores';

/** A search of a thread's whole history. The query must have a word in it. */
export function useMessageSearch(accountId: string, query: string): LiveList<Message> {
  const session = useSession();
  const store = messagesOf(session, accountId);
  const keys = keysFor(query);
  const weighs = !useOffline() && keys.length > 1;
  const rarest = useQuery({
    queryKey: ['rarest key', accountId, keys],
    queryFn: () => rarestKey(session, accountId, keys),
    enabled: weighs,
    retry: false,
    staleTime: Infinity,
  });
  // Every key finds the same messages, so without the counts any will do.
  const key = weighs && rarest.isPending ? undefined : (rarest.data ?? keys[0]);
  const list = useLiveList(
    store,
    useMemo(() => (key ? messagesMatching(query, key) : NO_MESSAGES), [query, key])
  );
  return {
    ...list,
    ...(!key && { loading: true, complete: false }),
    offlineNote: `The search covered only the ${countOf(store.rows.all().length, 'message')} saved on this phone.`,
  };
}

export const useMessagesAbout = ({ id, clientAccountId }: Sample) =>
  useLiveList(
    messagesOf(useSession(), clientAccountId),
    useMemo(() => messagesAbout(id), [id])
  );
