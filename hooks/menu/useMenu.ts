import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useOffline } from '@/hooks/useOffline';
import { useSignal } from '@/hooks/useSignal';
import { useSnapshot } from '@/hooks/useSnapshot';
import { AppError } from '@/lib/errors';
import type { Menu, MenuScope } from '@/lib/menu/menu';
import { searchIndexOf } from '@/services/menu/search-index';
import { menuOf } from '@/services/menu/sync';

const NO_TESTS: Menu = new Map();

/** The whole menu, live. It is empty while `loading`, and only then can there be an `error`. */
export function useMenu() {
  const sync = menuOf(useSession());
  const { opened, menu: latest, current, progress, error } = useSignal(sync);
  // A screen out of sight sorts and indexes nothing, so it never slows the one in front.
  const menu = useSnapshot(latest, useIsFocused() && latest);
  const offline = useOffline();
  const failure = opened && offline ? new AppError('offline') : error;
  return {
    menu: menu ?? NO_TESTS,
    loading: !menu,
    error: menu ? null : failure,
    current: current && !offline,
    /** Online, with prices that may be about to change. Offline, the last ones have to serve. */
    updating: menu !== null && !current && !offline,
    progress,
    retry: sync.retry,
  };
}

/** The menu's search, or null until it is first built. */
export function useMenuSearch(scope: MenuScope = 'active') {
  const index = searchIndexOf(useSession(), scope);
  const { menu, loading } = useMenu();
  useEffect(() => {
    if (!loading) index.cover(menu);
  }, [index, menu, loading]);
  return useSignal(index);
}
