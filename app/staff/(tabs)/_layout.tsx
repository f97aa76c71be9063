import { RoleTabs, type Tab } from '@/components/shell/RoleTabs';
import { useSession } from '@/contexts/AppContext';

export default function StaffTabs() {
  const isAdmin = useSession().user.role === 'admin';
  const tabs: Tab[] = [
    { name: 'desk', label: 'Desk', icon: 'barcode' },
    { name: 'admin', label: 'Admin', icon: 'shield-checkmark', hidden: !isAdmin },
  ];
  return <RoleTabs tabs={tabs} />;
}
