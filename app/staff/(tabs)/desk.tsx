import { router } from 'expo-router';
import { useState } from 'react';

import { BoxTools } from '@/components/desk/BoxTools';
import { DeskCard, HandledRow } from '@/components/desk/DeskCard';
import { DeskTabs, EMPTY_QUEUES, type DeskTab } from '@/components/desk/DeskTabs';
import { ProblemButtons } from '@/components/desk/ProblemButtons';
import { PagedList } from '@/components/lists/PagedList';
import { SearchBar } from '@/components/lists/SearchBar';
import { SampleChoices } from '@/components/samples/SampleChoices';
import { noMatch } from '@/components/samples/SampleList';
import { ScanButton } from '@/components/samples/ScanButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSampleCount, useSamples } from '@/hooks/useSamples';
import { useSelection } from '@/hooks/useSelection';
import { formatCount } from '@/lib/money';
import { legalMoves } from '@/lib/samples/moves';
import type { Sample } from '@/lib/schemas/sample';

const withMoves = ({ item, index }: { item: Sample; index: number }) => (
  <DeskCard sample={item} index={index} />
);
const inBrief = ({ item }: { item: Sample }) => <HandledRow sample={item} />;

export default function Desk() {
  const [typed, setTyped] = useState('');
  const [tab, setTab] = useState<DeskTab>('justHandled');
  const [selecting, setSelecting] = useState(false);
  const list = useSamples(tab, typed);
  const selection = useSelection(list.rows, sample => legalMoves(sample.status).length > 0);
  const receivedToday = useSampleCount('receivedToday');
  const atHome = !list.query && tab === 'justHandled';
  const empty = list.query ? noMatch(list.query) : EMPTY_QUEUES[tab];

  const openTab = (chosen: DeskTab) => {
    setTyped('');
    setTab(chosen);
  };
  const toggleSelecting = () => {
    selection.clear();
    setSelecting(!selecting);
  };

  return (
    <Screen
      tab
      fill
      title="Sample desk"
      subtitle={
        selecting
          ? `${selection.chosen.length} chosen`
          : `${formatCount(receivedToday)} received today`
      }
      end={
        <>
          <IconButton
            icon={selecting ? 'close' : 'checkbox-outline'}
            label={selecting ? 'Stop choosing' : 'Choose several'}
            onPress={toggleSelecting}
          />
          <IconButton
            icon="add"
            label="Register a sample"
            variant="filled"
            onPress={() => router.push('/staff/register')}
          />
        </>
      }
      tools={
        <>
          <SearchBar
            label="Sample code or patient name"
            value={typed}
            onChangeText={setTyped}
            end={<ScanButton onCode={setTyped} />}
          />
          <DeskTabs value={list.query ? 'justHandled' : tab} onChange={openTab} />
        </>
      }
      footer={selecting && <ProblemButtons samples={selection.chosen} onMoved={toggleSelecting} />}
    >
      {selecting ? (
        <SampleChoices list={list} selection={selection} empty={empty} />
      ) : (
        <PagedList
          key={list.query ? 'search' : tab}
          list={list}
          data={list.rows}
          empty={empty}
          renderItem={atHome ? inBrief : withMoves}
          ListHeaderComponent={
            atHome ? (
              <>
                <BoxTools />
                <Text variant="heading" role="heading" className="mb-3 mt-4">
                  Just handled
                </Text>
              </>
            ) : null
          }
        />
      )}
    </Screen>
  );
}
