import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Signal } from '@/lib/signal';

/** A bar for work that is taking a while. It alone is drawn again as the work goes on. */
export function WorkProgress({
  label,
  progress,
}: {
  label: string;
  progress: Signal<number | null>;
}) {
  const percent = useSyncExternalStore(progress.subscribe, () => {
    const fraction = progress.get();
    return fraction === null ? null : Math.floor(fraction * 100);
  });
  if (percent === null) return null;
  return (
    <View className="gap-1.5 pb-1">
      <View className="flex-row gap-3">
        <Text variant="caption" className="flex-1" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="caption">{percent}%</Text>
      </View>
      <ProgressBar label={label} fraction={percent / 100} />
    </View>
  );
}
