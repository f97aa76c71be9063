import { router } from 'expo-router';
import { createContext } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useDraft } from '@/hooks/chat/useDraft';

/** Whether the thread on screen is a disabled account's. */
export const IsClosed = createContext(false);

/** In place of the composer, while the account is disabled. */
export function ClosedThread({ accountId }: { accountId: string }) {
  const draftKept = useDraft(accountId).text.trim() ? ' Your draft is kept.' : '';
  return (
    <ListRow
      icon="ban"
      tone="bad"
      title="This account is disabled"
      detail={`No message or call can reach it until it is enabled.${draftKept}`}
      onPress={() => router.push(`/staff/account/${accountId}`)}
    />
  );
}
