import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { PALETTES, type Palette } from '@/constants/colors';

function subscribe(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

const palette = () => PALETTES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

/** For the few props that take a colour and no class, such as an icon's. */
export const useColors = (): Palette => useSyncExternalStore(subscribe, palette);
