import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { useStoredLabSettings } from '@/hooks/laboratory/useLabSettings';
import { describeWeek } from '@/lib/laboratory/describe';

export function HoursLink() {
  const { row, loading, error } = useStoredLabSettings();
  const unset = !row && !loading && !error;
  const otherwise = unset ? 'Not set, so reports are promised at any hour' : 'When you are open';
  return (
    <ListRow
      icon="calendar-outline"
      tone={unset ? 'warning' : 'info'}
      title="Hours and promises"
      detail={row ? describeWeek(row) : otherwise}
      onPress={() => router.push('/admin/hours')}
    />
  );
}
