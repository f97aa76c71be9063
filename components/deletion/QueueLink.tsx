import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { useDeletionQueue, usePendingDeletions } from '@/hooks/deletion/useDeletionRequests';
import { useNow } from '@/hooks/useNow';
import { DAYS_TO_PROCESS, timeLeft } from '@/lib/deletion/stage';

export function QueueLink() {
  const [soonest] = useDeletionQueue('pending').rows;
  const pending = usePendingDeletions();
  const now = useNow();
  return (
    <ListRow
      icon="trash-outline"
      tone={soonest ? 'warning' : 'info'}
      title="Deletion requests"
      detail={
        soonest
          ? `${pending} pending · Next: ${timeLeft(soonest, now)}`
          : `Each is due within ${DAYS_TO_PROCESS} days`
      }
      onPress={() => router.push('/admin/deletions')}
    />
  );
}
