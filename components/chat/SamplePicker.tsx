import { GroupedList } from '@/components/lists/GroupedList';
import { SearchPane } from '@/components/people/SearchSheet';
import { SampleSummary } from '@/components/samples/SampleSummary';
import { SamplesSkeleton } from '@/components/samples/Skeletons';
import { useThreadSamples } from '@/hooks/chat/useThreadSamples';
import type { SampleMention } from '@/lib/chat/message';

interface Props {
  onPick(sample: SampleMention): void;
}

function Samples({ typed, onPick }: Props & { typed: string }) {
  return (
    <GroupedList
      list={useThreadSamples(typed)}
      skeleton={<SamplesSkeleton />}
      renderRow={sample => (
        <SampleSummary
          sample={sample}
          onPress={() => onPick({ sampleId: sample.id, sampleCode: sample.code })}
        />
      )}
      empty={{
        icon: 'flask-outline',
        title: 'No sample found',
        message: 'Only this account’s samples can be attached.',
      }}
    />
  );
}

export function SamplePicker({ onPick }: Props) {
  return (
    <SearchPane searchBy="Name, code or mobile">
      {typed => <Samples typed={typed} onPick={onPick} />}
    </SearchPane>
  );
}
