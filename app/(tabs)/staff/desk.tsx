import { useState } from 'react';

import { BoxesToReceive } from '@/components/bookings/boxes/BoxesToReceive';
import { useChooseSeveral } from '@/components/desk/ChooseSeveral';
import { DeskRow } from '@/components/desk/DeskRow';
import { DeskTabs, EMPTY_QUEUES, type DeskTab } from '@/components/desk/DeskTabs';
import { DeskTools, QuickTools } from '@/components/desk/DeskTools';
import { couldBeClient, MatchingClients } from '@/components/desk/MatchingClients';
import { LabSystemNews, StuckCriticals } from '@/components/feed/AtTheDesk';
import { GroupedList } from '@/components/lists/GroupedList';
import { PinnedCriticals } from '@/components/samples/critical/CriticalBanner';
import { SampleChoices } from '@/components/samples/SampleChoices';
import { noMatch } from '@/components/samples/SampleList';
import { SampleSearch } from '@/components/samples/SampleSearch';
import { SamplesSkeleton } from '@/components/samples/Skeletons';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSampleCount, useSamples } from '@/hooks/samples/useSamples';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useSearchText } from '@/hooks/useSearchText';
import { cleanSampleCode } from '@/lib/codes';
import { formatCount } from '@/lib/money';
import { ANY_DAY, isFiltered, periodOf, type SampleFilter } from '@/lib/samples/filter';
import type { Sample } from '@/lib/samples/sample';
import { urgentFirst } from '@/lib/samples/views';

// These follow their own data. Made once, they are not drawn again at each change to the list.
const JOBS = (
  <>
    <LabSystemNews />
    <QuickTools />
    <BoxesToReceive most={2} />
  </>
);

export default function Desk() {
  const [query, search] = useSearchText();
  const [tab, setTab] = useState<DeskTab>('inLab');
  const [filter, setFilter] = useState<SampleFilter>({});
  const isQueue = tab !== 'justHandled';
  const searching = query !== '';
  // A queue is work to do, whenever it was collected.
  const undated = { ...filter, ...ANY_DAY };
  const narrowing = isQueue && !searching ? undated : filter;
  const view = !isQueue && isFiltered(filter) ? 'all' : tab;
  const list = useSamples(view, query, narrowing, isQueue ? urgentFirst : undefined);
  const { rows } = list;
  const several = useChooseSeveral();
  const receivedToday = useSampleCount('receivedToday');
  const empty = noMatch(query, narrowing, () => setFilter({})) ?? EMPTY_QUEUES[tab];

  function openTab(next: DeskTab) {
    search.set('');
    setTab(next);
  }

  const applyFilter = useLatestCallback((next: SampleFilter) => {
    setFilter(next);
    if (periodOf(next) && !periodOf(filter)) setTab('justHandled');
  });

  function showClient(client: string) {
    setFilter({ ...filter, client });
    openTab('justHandled');
  }

  function offerFor({ code }: Sample) {
    if (!query) return tab === 'requests' ? tab : isQueue ? 'step' : 'status';
    const isTheOne = code === cleanSampleCode(query) || (rows.length === 1 && list.complete);
    return isTheOne ? 'moves' : 'status';
  }

  const otherwise = {
    title: 'Sample desk',
    subtitle:
      receivedToday > 0 ? `${formatCount(receivedToday)} received today` : 'From tube to report',
    end: (
      <>
        {several.button}
        <DeskTools />
      </>
    ),
  };

  return (
    <Screen
      tab
      fill
      {...(several.active ? several.screen : otherwise)}
      tools={
        <>
          <SampleSearch search={search} filter={filter} onFilter={applyFilter} />
          <DeskTabs value={searching ? null : tab} filter={undated} onChange={openTab} />
          {periodOf(filter) && !periodOf(narrowing) && (
            <Text variant="caption" capped>
              A queue shows every day. Dates narrow All and searches.
            </Text>
          )}
        </>
      }
    >
      {several.active ? (
        <SampleChoices
          list={list}
          selection={several.selection}
          empty={empty}
          header={<PinnedCriticals />}
        />
      ) : (
        <GroupedList
          key={tab}
          list={list}
          empty={empty}
          skeleton={<SamplesSkeleton />}
          ListHeaderComponent={
            <>
              <PinnedCriticals />
              <StuckCriticals />
              {!filter.client && couldBeClient(query) && (
                <MatchingClients query={query} onPick={showClient} />
              )}
              {!query && JOBS}
            </>
          }
          renderRow={(sample, index) => (
            <DeskRow sample={sample} index={index} offers={offerFor(sample)} />
          )}
        />
      )}
    </Screen>
  );
}
