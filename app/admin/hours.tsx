import { useMemo } from 'react';

import { HoursScreen } from '@/components/laboratory/HoursScreen';
import { useMenu } from '@/hooks/menu/useMenu';

export default function Hours() {
  const { menu } = useMenu();
  const scheduled = useMemo(() => [...menu.values()].filter(it => it.active && it.runDays), [menu]);
  return <HoursScreen scheduled={scheduled} />;
}
