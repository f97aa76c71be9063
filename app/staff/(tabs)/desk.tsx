import { router } from 'expo-router';
import { useState } from 'react';

import { DeskCard } from '@/components/desk/DeskCard';
import { DeskHome } from '@/components/desk/DeskHome';
import { DeskTabs, EMPTY_QUEUES, type DeskTab } from '@/components/desk/DeskTabs';
import { MoveButtons, NextStep } from '@/components/desk/MoveButtons';
import { ProblemButtons } from '@/components/desk/ProblemButtons';
import { PagedList } from '@/components/lists/PagedList';
import { SearchField } from '@/components/lists/SearchField';
import { SampleChoices } from '@/components/samples/SampleChoices';
import { noMatch } from '@/components/samples/SampleList';
import { ScanButton } from '@/components/samples/ScanButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useSampleCount, useSamples } from '@/hooks/samples/useSamples';
import { useOffline } from '@/hooks/useOffline';
import { useSelection } from '@/hooks/useSelection';
import { formatCount } from '@/lib/money';
import { legalMoves } from '@/lib/samples/moves';

export default function Desk() {
  const [typed, setTyped] = useState('');
  const [tab, setTab] = useState<DeskTab>('justHandled');
  const [selecting, setSelecting] = useState(false);
  const list = useSamples(tab, typed);
  const selection = useSelection(list.rows, sample => legalMoves(sample.status).length > 0);
  const { chosen } = selection;
  const receivedToday = useSampleCount('receivedToday');
  const offline = useOffline();
  const empty = list.query ? noMatch(list.query) : EMPTY_QUEUES[tab];

  const openTab = (next: DeskTab) => {
    setTyped('');
    setTab(next);
  };
  const toggleSelecting = () => {
    selection.clear();
    setSelecting(!selecting);
  };

  const whileChoosing = {
    title: 'Hold or reject',
    subtitle: chosen.length > 0 ? `${chosen.length} chosen` : 'Choose the samples',
    end: <IconButton icon="close" label="Stop choosing" onPress={toggleSelecting} />,
    footer: <ProblemButtons samples={chosen} onMoved={toggleSelecting} />,
  };
  const otherwise = {
    title: 'Sample desk',
    subtitle:
      receivedToday > 0 ? `${formatCount(receivedToday)} received today` : 'From tube to report',
    end: (
      <>
        <IconButton
          icon="checkbox-outline"
          label="Choose several"
          disabled={offline || !list.rows.some(selection.qualifies)}
          onPress={toggleSelecting}
        />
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
      {...(selecting ? whileChoosing : otherwise)}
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
      {selecting ? (
        <SampleChoices list={list} selection={selection} empty={empty} />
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
