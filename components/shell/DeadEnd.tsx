import { ScrollView } from 'react-native';

import { EmptyState, type EmptyProps } from '@/components/ui/States';

/** A whole screen that says why there is nothing here, and holds the way out. */
export function DeadEnd(props: EmptyProps) {
  return (
    <ScrollView className="flex-1 bg-page" contentContainerClassName="grow justify-center py-6">
      <EmptyState {...props} />
    </ScrollView>
  );
}
