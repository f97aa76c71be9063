import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/constants/colors';

/** For the few props that take a colour and no class, such as an icon's. */
export const useColors = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
