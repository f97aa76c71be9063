import { RoleTabs } from '@/components/shell/RoleTabs';

export default function ClientTabs() {
  return <RoleTabs tabs={[{ name: 'samples', label: 'Samples', icon: 'flask' }]} />;
}
