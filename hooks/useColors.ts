import { Appearance, AppState } from 'react-native';

import { PALETTES, type Palette } from '@/constants/colors';
import { createSignal } from '@/lib/signal';

import { useSignal } from './useSignal';

const palette = createSignal<Palette>(PALETTES.light);

function followSystem() {
  const scheme = Appearance.getColorScheme();
  if (scheme === 'light' || scheme === 'dark') palette.set(PALETTES[scheme]);
}

// Text must change with the classes behind it, and NativeWind changes those only while on screen.
const followOnScreen = () => AppState.currentState === 'active' && followSystem();

followSystem();
Appearance.addChangeListener(followOnScreen);
AppState.addEventListener('change', followOnScreen);

/** For what takes a colour and no class, such as text and icons. */
export const useColors = (): Palette => useSignal(palette);
