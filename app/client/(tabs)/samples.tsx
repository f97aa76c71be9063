import { useState } from 'react';

import { SearchField } from '@/components/lists/SearchField';
import { Bell } from '@/components/notifications/Bell';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { SeveralReportsLink } from '@/components/reports/SeveralReportsLink';
import { describePeriod, PeriodButton } from '@/components/samples/PeriodButton';
import { noMatch, SampleList } from '@/components/samples/SampleList';
import { EMPTY_TABS, SampleTabs, type SampleTab } from '@/components/samples/SampleTabs';
import { ScanButton } from '@/components/samples/ScanButton';
import { ToDoSummary } from '@/components/samples/ToDoSummary';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { EmptyProps } from '@/components/ui/States';
import { useOwnAccount } from '@/hooks/people/usePeople';
import { useSamples } from '@/hooks/samples/useSamples';
import type { Period } from '@/lib/samples/views';

const noneInPeriod = (clear: () => void): EmptyProps => ({
  icon: 'calendar-outline',
  title: 'Nothing on these days',
  message: 'Choose other days with the calendar button.',
  children: <Button label="Show any date" variant="secondary" onPress={clear} />,
});

export default function Samples() {
  const [typed, setTyped] = useState('');
  const [tab, setTab] = useState<SampleTab>('all');
  const [period, setPeriod] = useState<Period | null>(null);
  const account = useOwnAccount();
  const list = useSamples(tab, typed, period);
  const { query } = list;

  // A search covers every tab and date, so choosing either ends it.
  const endingSearch =
    <T,>(choose: (value: T) => void) =>
    (value: T) => {
      setTyped('');
      choose(value);
    };

  return (
    <Screen
      tab
      fill
      title="Samples"
      subtitle={period && !query ? describePeriod(period) : account?.name}
      end={
        <>
          <PeriodButton value={query ? null : period} onChange={endingSearch(setPeriod)} />
          <Bell />
        </>
      }
      tools={
        <>
          <SearchField
            label="Patient name or sample code"
            value={typed}
            onChangeText={setTyped}
            end={<ScanButton onCode={setTyped} />}
          />
          <SampleTabs value={query ? 'all' : tab} onChange={endingSearch(setTab)} />
        </>
      }
    >
      <SampleList
        key={query ? 'search' : `${tab} ${period?.first} ${period?.last}`}
        list={list}
        undated={query !== ''}
        empty={
          query ? noMatch(query) : period ? noneInPeriod(() => setPeriod(null)) : EMPTY_TABS[tab]
        }
        header={
          query ? null : (
            <>
              <PermissionBanner />
              {tab === 'all' && !period && <ToDoSummary />}
              {tab === 'ready' && list.rows.length > 1 && <SeveralReportsLink />}
            </>
          )
        }
      />
    </Screen>
  );
}
