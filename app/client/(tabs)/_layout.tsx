import { RoleTabs, type Tab } from '@/components/shell/RoleTabs';

export default function ClientTabs() {
  const tabs: Tab[] = [
    { name: 'samples', label: 'Samples', icon: 'flask' },
    { name: 'tests', label: 'Tests', icon: 'search' },
    { name: 'chat', label: 'Chat', icon: 'chatbubbles' },
    { name: 'profile', label: 'Profile', icon: 'person' },
  ];
  return <RoleTabs tabs={tabs} />;
}
