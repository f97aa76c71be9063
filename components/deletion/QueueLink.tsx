import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { useDeletionQueue, usePendingDeletions } from '@/hooks/deletion/useDeletionRequests';
import { useNow } from '@/hooks/useNow';
import { DAYS_TO_PROCESS, timeLeft, urgencyOf } from '@/lib/deletion/stage';

import { RequestChip } from './RequestChip';

export function QueueLink() {
  const [soonest] = useDeletionQueue('pending').rows;
  const pending = usePendingDeletions();
  const now = useNow();
  return (
    <ListRow
      icon="trash-outline"
      title="Deletion requests"
      detail={
        soonest
          ? `${pending} pending · Next: ${timeLeft(soonest, now)}`
          : `Each is due within ${DAYS_TO_PROCESS} days`
      }
      chip={soonest && urgencyOf(soonest, now) && <RequestChip request={soonest} />}
      onPress={() => router.push('/admin/deletions')}
    />
  );
}
