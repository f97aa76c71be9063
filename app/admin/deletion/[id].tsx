import { useLocalSearchParams } from 'expo-router';

import { RequestDetail } from '@/components/deletion/RequestDetail';
import { DetailSkeleton } from '@/components/lists/DetailSkeleton';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { useDeletionRequest } from '@/hooks/deletion/useDeletionRequests';

export default function DeletionRoute() {
  const state = useDeletionRequest(useLocalSearchParams<{ id: string }>().id);
  if (state.row) return <RequestDetail request={state.row} />;
  return (
    <Screen title="Deletion">
      <Missing
        state={state}
        skeleton={<DetailSkeleton />}
        icon="search-outline"
        title="Request not found"
        message="Look for it in the queue or its history."
      />
    </Screen>
  );
}
