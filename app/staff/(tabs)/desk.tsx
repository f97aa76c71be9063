import { router } from 'expo-router';
import { useState } from 'react';

import { useChooseSeveral } from '@/components/desk/ChooseSeveral';
import { DeskCard } from '@/components/desk/DeskCard';
import { DeskHome } from '@/components/desk/DeskHome';
import { DeskTabs, EMPTY_QUEUES, type DeskTab } from '@/components/desk/DeskTabs';
import { MoveButtons, NextStep } from '@/components/desk/MoveButtons';
import { PagedList } from '@/components/lists/PagedList';
import { SearchField } from '@/components/lists/SearchField';
import { SampleChoices } from '@/components/samples/SampleChoices';
import { noMatch } from '@/components/samples/SampleList';
import { ScanButton } from '@/components/samples/ScanButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useSampleCount, useSamples } from '@/hooks/samples/useSamples';
import { formatCount } from '@/lib/money';

export default function Desk() {
  const [typed, setTyped] = useState('');
  const [tab, setTab] = useState<DeskTab>('justHandled');
  const list = useSamples(tab, typed);
  const several = useChooseSeveral(list.rows);
  const receivedToday = useSampleCount('receivedToday');
  const empty = list.query ? noMatch(list.query) : EMPTY_QUEUES[tab];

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
          <SearchField
            label="Sample code or patient name"
            placeholder="Code or patient"
            value={typed}
            onChangeText={setTyped}
            end={<ScanButton onCode={setTyped} />}
          />
          <DeskTabs value={list.query ? 'justHandled' : tab} onChange={openTab} />
        </>
      }
    >
      {several.active ? (
        <SampleChoices list={list} selection={several.selection} empty={empty} />
      ) : !list.query && tab === 'justHandled' ? (
        <DeskHome list={list} />
      ) : (
        <PagedList
          key={list.query ? 'search' : tab}
          list={list}
          data={list.rows}
          empty={empty}
          renderItem={({ item, index }) => (
            <DeskCard sample={item} index={index} moves={list.query ? MoveButtons : NextStep} />
          )}
        />
      )}
    </Screen>
  );
}
