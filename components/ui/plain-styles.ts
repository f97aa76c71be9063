// NativeWind wraps each View, Text and Pressable in a component that resolves its classes at every
// draw. The parts that a list repeats do without it: their files start with `@jsxImportSource react`
// and use these styles. In such a file, `className` does nothing on React Native's own components.

import { memoize } from 'es-toolkit/function/memoize';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Palette } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

/** A hook for styles that are made once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Palette) => Styles
) {
  const stylesFor = memoize((colors: Palette) => StyleSheet.create(make(colors)));
  return function useStyles() {
    return stylesFor(useColors());
  };
}

const { dimmed } = StyleSheet.create({ dimmed: { opacity: 0.6 } });

/** A Pressable's style, which does what the class `active:opacity-60` does. */
export const dimsWhenPressed =
  (style?: StyleProp<ViewStyle>) =>
  ({ pressed }: { pressed: boolean }) => [style, pressed && dimmed];
