import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Room for a long word at the usual text size. */
const LEAST_WIDTH = 160;

interface Props {
  aside: ReactNode;
  leastWidth?: number;
  children: ReactNode;
}

/** Words with a price or a chip at their right. It drops below where it would squeeze them. */
export function WithAside({ aside, leastWidth = LEAST_WIDTH, children }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {/* With `shrink`, Yoga would ignore the basis and never wrap. */}
      <View className="max-w-full grow" style={{ flexBasis: leastWidth * fontScale }}>
        {children}
      </View>
      {aside}
    </View>
  );
}
