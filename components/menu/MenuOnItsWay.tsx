import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ErrorState, Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/menu/useMenu';
import { formatCount } from '@/lib/money';
import { countOf } from '@/lib/text';

/** Stands in for the menu until the phone has it. */
export function MenuOnItsWay() {
  const { progress, error, retry } = useMenu();
  return (
    <View className="gap-3">
      {progress && (
        <Card title="Saving the menu on this phone">
          <ProgressBar label="Menu saved" fraction={progress.done / progress.total} />
          <Text variant="caption">
            {formatCount(progress.done)} of {countOf(progress.total, 'test')}. After this, search
            works offline too.
          </Text>
        </Card>
      )}
      {error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton cards={6} lines={1} />}
    </View>
  );
}
