import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { useMenu } from '@/hooks/menu/useMenu';
import { useActiveLetterhead } from '@/hooks/reports/useLetterhead';
import { useNow } from '@/hooks/useNow';
import { countOf } from '@/lib/text';
import { formatDate } from '@/lib/time';

export function MenuLink() {
  const { size } = useMenu().menu;
  return (
    <ListRow
      icon="list-outline"
      title="Test menu"
      detail={size > 0 ? countOf(size, 'test') : 'Tests, prices and imports'}
      onPress={() => router.push('/admin/menu')}
    />
  );
}

export function LetterheadLink() {
  const { data } = useActiveLetterhead();
  const now = useNow();
  return (
    <ListRow
      icon="document-text-outline"
      title="Letterhead"
      detail={data ? `In use since ${formatDate(data.activeFrom, now)}` : 'Stamped on each report'}
      onPress={() => router.push('/admin/letterhead')}
    />
  );
}
