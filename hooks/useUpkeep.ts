import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { menuOf } from '@/services/menu/sync';
import { handoverOutbox } from '@/services/report-handover';
import { dropStaleReports } from '@/services/reports';

/** Late enough not to slow Samples, and soon enough that the menu is there when the network goes. */
const MENU_DELAY = 15_000;

/** Background work that must not wait for its screen to be opened. Staff need only the clearing. */
export function useUpkeep() {
  const session = useSession();
  useEffect(() => {
    // The last run's copies could be of a file that has been recalled or unsent since.
    session.ports.device.files.clearTemporary().catch(() => {});
    if (session.user.role !== 'client') return;
    handoverOutbox(session);
    const stopDropping = dropStaleReports(session);
    const menuTimer = setTimeout(() => menuOf(session), MENU_DELAY);
    return () => {
      stopDropping();
      clearTimeout(menuTimer);
    };
  }, [session]);
}
