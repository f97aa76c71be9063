import { RoleTabs, type Tab } from '@/components/shell/RoleTabs';
import { useUnreadMessages } from '@/hooks/chat/useThreads';
import { useUnreadRefusals } from '@/hooks/deletion/useDeletionRequests';
import { useKeepRecentQuotes, useRefusedQuoteCount } from '@/hooks/quotes/useQuotes';
import { useSampleCount } from '@/hooks/samples/useSamples';

export default function ClientTabs() {
  useKeepRecentQuotes();
  const tabs: Tab[] = [
    { name: 'samples', label: 'Samples', icon: 'flask', unread: useSampleCount('critical') },
    { name: 'tests', label: 'Tests', icon: 'search' },
    { name: 'quotes', label: 'Quotes', icon: 'receipt', unread: useRefusedQuoteCount() },
    { name: 'chat', label: 'Chat', icon: 'chatbubbles', unread: useUnreadMessages() },
    { name: 'profile', label: 'Profile', icon: 'person', unread: useUnreadRefusals() },
  ];
  return <RoleTabs tabs={tabs} />;
}
