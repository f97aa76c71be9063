import { router } from 'expo-router';
import { useState } from 'react';

import { RequestRow } from '@/components/deletion/RequestRow';
import { FilterTabs } from '@/components/lists/FilterTabs';
import { GroupedList } from '@/components/lists/GroupedList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { EmptyProps } from '@/components/ui/States';
import {
  useDeletionQueue,
  usePendingDeletions,
  type Queue,
} from '@/hooks/deletion/useDeletionRequests';
import { useOffline } from '@/hooks/useOffline';

const EMPTY: Record<Queue, EmptyProps> = {
  pending: {
    icon: 'checkmark-done-outline',
    tone: 'good',
    title: 'No pending requests',
    message: 'Requests made in the app appear here. Record any that come by phone or email.',
  },
  history: {
    icon: 'time-outline',
    title: 'No history yet',
    message: 'Finished, refused and withdrawn requests are kept here.',
  },
};

export default function Deletions() {
  const [queue, setQueue] = useState<Queue>('pending');
  const list = useDeletionQueue(queue);
  return (
    <Screen
      fill
      title="Deletion requests"
      subtitle={queue === 'pending' ? 'Soonest due first' : 'Newest first'}
      tools={
        <FilterTabs<Queue>
          options={[
            { value: 'pending', label: 'Pending', count: usePendingDeletions() },
            { value: 'history', label: 'History' },
          ]}
          value={queue}
          onChange={setQueue}
        />
      }
      footer={
        <Button
          label="Record a request"
          icon="add"
          variant="secondary"
          disabled={useOffline()}
          onPress={() => router.push('/admin/record-deletion')}
        />
      }
    >
      <GroupedList
        key={queue}
        list={list}
        renderRow={request => <RequestRow request={request} />}
        empty={EMPTY[queue]}
      />
    </Screen>
  );
}
