/** @jsxImportSource react */
import Ionicons from '@expo/vector-icons/Ionicons';
import { memoize } from 'es-toolkit/function/memoize';
import { isLoaded } from 'expo-font';
import { memo } from 'react';
import { Text } from 'react-native';

import type { ColorRole } from '@/constants/colors';

import { useInks } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

const fontFamily = Ionicons.getFontFamily();
const fontOf = memoize((fontSize: number) => ({ fontFamily, fontSize }));

/** The app loads the font before its first screen. Should that fail, icons are left out. */
let loaded = false;
const hasFont = () => (loaded ||= isLoaded(fontFamily));

/**
 * Always decoration: the words or label beside it carry the meaning. It is one Text, where the
 * library's own icon is four components.
 */
export const Icon = memo(function Icon({ name, size = 20, color = 'action' }: Props) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[useInks()[color], fontOf(size)]}
    >
      {hasFont() && String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
