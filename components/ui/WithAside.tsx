/** @jsxImportSource react */
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Room for a long word at the usual text size, and for a chip beside it at a width of 320. */
const LEAST_WIDTH = 140;

const styles = StyleSheet.create({
  both: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  // With `flexShrink`, Yoga would ignore the basis and never wrap.
  words: { maxWidth: '100%', flexGrow: 1 },
});

interface Props {
  aside: ReactNode;
  leastWidth?: number;
  children: ReactNode;
}

/** Words with a price or a chip at their right. It drops below where it would squeeze them. */
export function WithAside({ aside, leastWidth = LEAST_WIDTH, children }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.both}>
      <View style={[styles.words, { flexBasis: leastWidth * fontScale }]}>{children}</View>
      {aside}
    </View>
  );
}
