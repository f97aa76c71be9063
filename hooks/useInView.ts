import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePorts } from '@/contexts/AppContext';

/** Whether the user can see this screen: it is the one in front, and the app is on screen. */
export function useInView(): boolean {
  const { network } = usePorts();
  const [onScreen, setOnScreen] = useState(true);
  useEffect(() => network.watchScreen(setOnScreen), [network]);
  return useIsFocused() && onScreen;
}
