import { useLocalSearchParams } from 'expo-router';

import { SeveralReportsLink } from '@/components/reports/SeveralReportsLink';
import { SampleList } from '@/components/samples/SampleList';
import { TO_DO_LISTS, TO_DO_NAMES } from '@/components/samples/to-do-lists';
import { Screen } from '@/components/ui/Screen';
import { useSampleCount, useSamples } from '@/hooks/samples/useSamples';
import { countOf } from '@/lib/text';

export default function ToDo() {
  const params = useLocalSearchParams();
  const name = TO_DO_NAMES.find(known => known === params.list) ?? 'onHold';
  const list = useSamples(name);
  const count = useSampleCount(name);
  return (
    <Screen
      fill
      title={TO_DO_LISTS[name].title}
      subtitle={count > 0 ? countOf(count, 'sample') : null}
    >
      <SampleList
        undated
        list={list}
        header={
          name === 'toSend' && list.rows.length > 1 ? <SeveralReportsLink list="toSend" /> : null
        }
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'good',
          title: 'All clear',
          message: 'Nothing here needs you any more.',
        }}
      />
    </Screen>
  );
}
