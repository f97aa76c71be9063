import { RoleTabs, type Tab } from '@/components/shell/RoleTabs';
import { useSession } from '@/contexts/AppContext';
import { useThreadCount } from '@/hooks/chat/useThreads';
import { useQueueBadge, useUnreadRefusals } from '@/hooks/deletion/useDeletionRequests';
import { useStuckCriticals } from '@/hooks/feed/useFeed';
import { useSampleCount } from '@/hooks/samples/useSamples';

export default function StaffTabs() {
  const isAdmin = useSession().user.role === 'admin';
  const criticals = useSampleCount('critical') + useStuckCriticals().rows.length;
  const tabs: Tab[] = [
    { name: 'inbox', label: 'Inbox', icon: 'file-tray-full', unread: useThreadCount('unread') },
    { name: 'desk', label: 'Desk', icon: 'barcode', unread: criticals },
    { name: 'accounts', label: 'Accounts', icon: 'business' },
    {
      name: 'admin',
      label: 'Admin',
      icon: 'shield-checkmark',
      hidden: !isAdmin,
      ...useQueueBadge(),
    },
    { name: 'profile', label: 'Profile', icon: 'person', unread: useUnreadRefusals() },
  ];
  return <RoleTabs tabs={tabs} />;
}
