import { router, useSegments, type Href } from 'expo-router';
import { useEffect, useState } from 'react';

import { usePorts, useSessionState } from '@/contexts/AppContext';

/** Opens a tapped notification's screen: at once, or after a cold start or its user's sign-in. */
export function useNotificationTaps() {
  const { tray } = usePorts();
  const userId = useSessionState().session?.user.id;
  const [folder]: string[] = useSegments();
  const atHome = folder !== undefined && folder !== 'home';
  const [tap, setTap] = useState<{ link: string; userId: string } | null>(null);

  useEffect(() => tray.onTap(setTap), [tray]);

  useEffect(() => {
    if (!tap || !userId || !atHome) return;
    setTap(null);
    if (tap.userId === userId) router.navigate(tap.link as Href);
  }, [tap, userId, atHome]);
}
