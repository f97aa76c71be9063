import { View } from 'react-native';

import { RowsSkeleton } from './GroupedList';

/** A screen that opens with a headline, while it is on its way. */
export function DetailSkeleton() {
  return (
    <View className="gap-3">
      <View className="h-32 rounded-2xl bg-well" />
      <RowsSkeleton rows={4} />
    </View>
  );
}
