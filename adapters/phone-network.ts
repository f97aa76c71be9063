import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '@/ports/network';

/** A shorter absence, such as a trip to the share sheet, leaves connections alive. */
const LONG_ABSENCE = 30_000;

// By default NetInfo probes a third party's address. The app's own listeners already tell it more.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phoneNetwork: Network = {
  watch: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),

  watchScreen(listener) {
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', now => listener(now !== 'background'));
    return () => subscription.remove();
  },

  onWake(listener) {
    let leftAt = AppState.currentState === 'background' ? 0 : null;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') leftAt = Date.now();
      if (state !== 'active') return;
      // Only the wall clock runs while the phone sleeps, and it may have been set back meanwhile.
      if (leftAt !== null && Math.abs(Date.now() - leftAt) > LONG_ABSENCE) listener();
      leftAt = null;
    });
    return () => subscription.remove();
  },
};
