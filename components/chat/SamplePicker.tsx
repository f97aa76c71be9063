import { View } from 'react-native';

import { PagedList } from '@/components/lists/PagedList';
import { SearchBox } from '@/components/lists/SearchField';
import { SampleSummary } from '@/components/samples/SampleSummary';
import { SamplesSkeleton } from '@/components/samples/Skeletons';
import { useThreadSamples } from '@/hooks/chat/useThreadSamples';
import { useSearchText } from '@/hooks/useSearchText';
import type { SampleMention } from '@/lib/chat/message';

const Hairline = () => <View className="my-1.5 border-t border-hairline" />;

export function SamplePicker({ onPick }: { onPick(sample: SampleMention): void }) {
  const [query, search] = useSearchText();
  const list = useThreadSamples(query);
  return (
    <>
      <View className="px-4">
        <SearchBox label="Name, code or mobile" search={search} />
      </View>
      <PagedList
        list={list}
        data={list.rows}
        skeleton={<SamplesSkeleton />}
        ItemSeparatorComponent={Hairline}
        renderItem={({ item }) => (
          <SampleSummary
            sample={item}
            onPress={() => onPick({ sampleId: item.id, sampleCode: item.code })}
          />
        )}
        empty={{
          icon: 'flask-outline',
          title: 'No sample found',
          message: 'Only this account’s samples can be attached.',
        }}
      />
    </>
  );
}
