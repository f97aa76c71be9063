import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** The price sits at the right, and drops below where it would squeeze the name. */
export function WithPrice({ price, children }: { price: string; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <View className="shrink grow basis-40 gap-0.5">{children}</View>
      <Text variant="heading">{price}</Text>
    </View>
  );
}
