import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { BoxRow } from '@/components/bookings/boxes/BoxRow';
import { FilterTabs } from '@/components/lists/FilterTabs';
import { GroupedList } from '@/components/lists/GroupedList';
import { Screen } from '@/components/ui/Screen';
import { useBoxes } from '@/hooks/bookings/boxes/useBoxes';

const TABS = [
  {
    view: 'all',
    label: 'All',
    title: 'No boxes yet',
    message: 'A box shows here once it is handed over, or its manifest is added.',
  },
  {
    view: 'toReceive',
    label: 'On their way',
    title: 'No box is on its way',
    message: 'Earlier boxes are under All.',
  },
  {
    view: 'short',
    label: 'Missing tubes',
    icon: 'checkmark-done-outline',
    tone: 'good',
    title: 'No tube is missing',
    message: 'A box shows here when it is closed without one of its tubes.',
  },
] as const;

export default function Boxes() {
  const { show } = useLocalSearchParams<{ show?: string }>();
  const [tab, setTab] = useState(TABS.find(it => it.view === show) ?? TABS[0]);
  return (
    <Screen
      fill
      title="Boxes"
      tools={
        <FilterTabs
          options={TABS.map(value => ({ value, label: value.label }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      <GroupedList
        list={useBoxes(tab.view)}
        empty={{ icon: 'cube-outline', ...tab }}
        renderRow={box => <BoxRow box={box} />}
      />
    </Screen>
  );
}
