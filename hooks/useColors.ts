import { Appearance } from 'react-native';

import { PALETTES, type Palette } from '@/constants/colors';
import { createSignal } from '@/lib/signal';

import { useSignal } from './useSignal';

const systemPalette = () => PALETTES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

const palette = createSignal(systemPalette());
Appearance.addChangeListener(() => palette.set(systemPalette()));

/** For the few props that take a colour and no class, such as an icon's. */
export const useColors = (): Palette => useSignal(palette);
