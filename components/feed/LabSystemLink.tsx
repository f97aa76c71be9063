import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { useSources } from '@/hooks/feed/useFeed';
import { dotted } from '@/lib/text';

export function LabSystemLink() {
  const { rows, complete } = useSources();
  const otherwise = complete ? 'Connect it, so that nobody retypes' : 'Its messages and questions';
  return (
    <ListRow
      icon="pulse-outline"
      title="Lab system"
      detail={dotted(...rows.map(it => it.name)) || otherwise}
      onPress={() => router.push('/staff/lab-system')}
    />
  );
}
