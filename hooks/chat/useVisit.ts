import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/contexts/AppContext';
import { threadsInView } from '@/services/chat/feed';

/** Since when the user has been looking at this thread, or null while it is out of sight. */
export function useVisit(accountId: string): number | null {
  const session = useSession();
  const [since, setSince] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      const thread = { accountId };
      const show = (visible: boolean) => {
        if (visible) threadsInView(session).add(thread);
        else threadsInView(session).delete(thread);
        setSince(visible ? Date.now() : null);
      };
      show(AppState.currentState === 'active');
      const watch = AppState.addEventListener('change', state => show(state === 'active'));
      return () => {
        watch.remove();
        show(false);
      };
    }, [session, accountId])
  );
  return since;
}
