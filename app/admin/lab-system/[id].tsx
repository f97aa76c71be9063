import { useLocalSearchParams } from 'expo-router';

import { SourceSettings } from '@/components/feed/setup/SourceSettings';
import { Screen } from '@/components/ui/Screen';
import { Missing, Skeleton } from '@/components/ui/States';
import { useSource } from '@/hooks/feed/useFeed';

export default function LabSystemSettings() {
  const source = useSource(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title="Settings" subtitle={source.row?.name}>
      {source.row ? (
        <SourceSettings source={source.row} />
      ) : (
        <Missing
          state={source}
          skeleton={<Skeleton cards={2} lines={4} />}
          icon="pulse-outline"
          title="No such system"
          message="Go back, and choose one under Lab system."
        />
      )}
    </Screen>
  );
}
