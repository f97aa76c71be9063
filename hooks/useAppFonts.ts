import Ionicons from '@expo/vector-icons/Ionicons';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { once } from 'es-toolkit/function/once';
import { loadAsync } from 'expo-font';

import { FONTS } from '@/constants/fonts';
import { createSignal } from '@/lib/signal';

import { useSignal } from './useSignal';

/** The app calls this first of all, so that the fonts load while the router starts. */
export const loadAppFonts = once(() => {
  const ready = createSignal(false);
  const finish = () => ready.set(true);
  loadAsync({
    [FONTS.body]: PlusJakartaSans_500Medium,
    [FONTS.strong]: PlusJakartaSans_700Bold,
    [FONTS.heavy]: PlusJakartaSans_800ExtraBold,
    ...Ionicons.font,
  }).then(finish, finish);
  return ready;
});

/** True once text can be drawn: in the bundled fonts or, if they failed, in the system's. */
export const useAppFonts = (): boolean => useSignal(loadAppFonts());
