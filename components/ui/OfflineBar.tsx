import { useSession } from '@/contexts/AppContext';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { useSignal } from '@/hooks/useSignal';
import { formatAgo } from '@/lib/time';

import { WarningBar } from './WarningBar';

export function OfflineBar() {
  const offline = useOffline();
  const lastOnlineAt = useSignal(useSession().connection.lastOnlineAt);
  const now = useNow();
  if (!offline) return null;
  const age = lastOnlineAt === null ? null : `Last updated ${formatAgo(lastOnlineAt, now)}`;
  return <WarningBar icon="cloud-offline" title="Offline" detail={age} />;
}
