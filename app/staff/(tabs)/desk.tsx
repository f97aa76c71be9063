import { router } from 'expo-router';
import { useState } from 'react';

import { useChooseSeveral } from '@/components/desk/ChooseSeveral';
import { DeskCard } from '@/components/desk/DeskCard';
import { DeskHome } from '@/components/desk/DeskHome';
import { DeskTabs, EMPTY_QUEUES, type DeskTab } from '@/components/desk/DeskTabs';
import { MoveButtons, NextStep } from '@/components/desk/MoveButtons';
import { PagedList } from '@/components/lists/PagedList';
import { SampleChoices } from '@/components/samples/SampleChoices';
import { noMatch } from '@/components/samples/SampleList';
import { SampleSearch } from '@/components/samples/SampleSearch';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSampleCount, useSamples } from '@/hooks/samples/useSamples';
import { formatCount } from '@/lib/money';
import { ANY_DAY, isFiltered, periodOf, type SampleFilter } from '@/lib/samples/filter';

export default function Desk() {
  const [typed, setTyped] = useState('');
  const [tab, setTab] = useState<DeskTab>('justHandled');
  const [filter, setFilter] = useState<SampleFilter>({});
  // A queue is work to do, whenever it was collected.
  const undated = { ...filter, ...ANY_DAY };
  const finding = tab === 'justHandled' || typed.trim() !== '';
  const view = tab === 'justHandled' && isFiltered(filter) ? 'all' : tab;
  const list = useSamples(view, typed, finding ? filter : undated);
  const several = useChooseSeveral(list.rows);
  const receivedToday = useSampleCount('receivedToday');
  const empty =
    noMatch(list.query, finding ? filter : undated, () => setFilter({})) ?? EMPTY_QUEUES[tab];

  const openTab = (next: DeskTab) => {
    setTyped('');
    setTab(next);
  };

  const otherwise = {
    title: 'Sample desk',
    subtitle:
      receivedToday > 0 ? `${formatCount(receivedToday)} received today` : 'From tube to report',
    end: (
      <>
        {several.button}
        <IconButton
          icon="add"
          label="Register a sample"
          variant="filled"
          onPress={() => router.push('/staff/register')}
        />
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
          <SampleSearch typed={typed} onType={setTyped} filter={filter} onFilter={setFilter} />
          <DeskTabs value={finding ? 'justHandled' : tab} filter={undated} onChange={openTab} />
          {periodOf(filter) && (
            <Text variant="caption" capped>
              Dates narrow Find only. Queues show every day.
            </Text>
          )}
        </>
      }
    >
      {several.active ? (
        <SampleChoices list={list} selection={several.selection} empty={empty} />
      ) : !list.query && view === 'justHandled' ? (
        <DeskHome list={list} />
      ) : (
        <PagedList
          key={list.query ? 'search' : tab}
          list={list}
          data={list.rows}
          empty={empty}
          renderItem={({ item, index }) => (
            <DeskCard
              sample={item}
              index={index}
              moves={list.query || view === 'all' ? MoveButtons : NextStep}
            />
          )}
        />
      )}
    </Screen>
  );
}
