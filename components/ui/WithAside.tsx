import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Room for a long word at the usual text size. */
const LEAST_WIDTH = 160;

/** Words with a price or a chip at their right. It drops below where it would squeeze them. */
export function WithAside({ aside, children }: { aside: ReactNode; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {/* With `shrink`, Yoga would ignore the basis and never wrap. */}
      <View className="max-w-full grow" style={{ flexBasis: LEAST_WIDTH * fontScale }}>
        {children}
      </View>
      {aside}
    </View>
  );
}
