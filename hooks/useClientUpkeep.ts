import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { menuOf } from '@/services/menu/sync';
import { handoverOutbox } from '@/services/report-handover';
import { dropStaleReports } from '@/services/reports';

/** Late enough not to slow Samples, and soon enough that the menu is there when the network goes. */
const MENU_DELAY = 15_000;

/** A client's background work, which must not wait for its screen to be opened. */
export function useClientUpkeep() {
  const session = useSession();
  useEffect(() => {
    if (session.user.role !== 'client') return;
    // The copies that the last run shared could be of a report that has been recalled since.
    session.ports.device.files.clearTemporary().catch(() => {});
    handoverOutbox(session);
    const stopDropping = dropStaleReports(session);
    const menuTimer = setTimeout(() => menuOf(session), MENU_DELAY);
    return () => {
      stopDropping();
      clearTimeout(menuTimer);
    };
  }, [session]);
}
