import Ionicons from '@expo/vector-icons/Ionicons';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useFonts } from 'expo-font';

import { FONTS } from '@/constants/fonts';

/** True once text can be drawn: in the bundled fonts or, if they failed, in the system's. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.body]: PlusJakartaSans_500Medium,
    [FONTS.strong]: PlusJakartaSans_700Bold,
    [FONTS.heavy]: PlusJakartaSans_800ExtraBold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
