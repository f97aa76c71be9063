import { useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/lists/PagedList';
import { SearchField } from '@/components/lists/SearchField';
import { StatusChip } from '@/components/samples/StatusChip';
import { ListRow } from '@/components/ui/ListRow';
import { useThreadSamples } from '@/hooks/chat/useThreadSamples';
import type { SampleMention } from '@/lib/chat/message';
import { ageAndSex } from '@/lib/samples/patient';
import { dotted } from '@/lib/text';

const Hairline = () => <View className="border-t border-hairline" />;

export function SamplePicker({ onPick }: { onPick(sample: SampleMention): void }) {
  const [typed, setTyped] = useState('');
  const list = useThreadSamples(typed);
  return (
    <>
      <View className="px-4">
        <SearchField label="Name, code or mobile" value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        list={list}
        data={list.rows}
        ItemSeparatorComponent={Hairline}
        renderItem={({ item }) => (
          <ListRow
            title={item.patientName}
            detail={dotted(item.code, ageAndSex(item))}
            chip={<StatusChip sample={item} />}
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
