import { View } from 'react-native';

import { RowsSkeleton } from '@/components/lists/GroupedList';
import { ErrorState } from '@/components/ui/States';
import { useMenu } from '@/hooks/menu/useMenu';

import { TestProgress } from './TestProgress';

/** Stands in for the menu until the phone has it. */
export function MenuLoading() {
  const { progress, error, retry } = useMenu();
  return (
    <View className="gap-3">
      {progress && (
        <TestProgress
          title="Saving the menu on this phone"
          note="After this, search works offline."
          {...progress}
        />
      )}
      {error ? <ErrorState error={error} onRetry={retry} /> : <RowsSkeleton icons />}
    </View>
  );
}
