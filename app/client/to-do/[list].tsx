import { useLocalSearchParams } from 'expo-router';

import { SeveralReportsLink } from '@/components/reports/SeveralReportsLink';
import { Recalls } from '@/components/samples/Recalls';
import { SampleList } from '@/components/samples/SampleList';
import { TO_DO_LISTS, TO_DO_NAMES } from '@/components/samples/to-do-lists';
import { Screen } from '@/components/ui/Screen';
import { useSampleGroups } from '@/hooks/samples/useSamples';
import { useToDoCounts } from '@/hooks/samples/useToDoCounts';
import { countOf } from '@/lib/text';

export default function ToDo() {
  const params = useLocalSearchParams();
  const name = TO_DO_NAMES.find(known => known === params.list) ?? 'needsYou';
  const { title, clear, groups } = TO_DO_LISTS[name];
  const list = useSampleGroups(groups);
  const count = useToDoCounts()[name];
  return (
    <Screen fill title={title} subtitle={count > 0 ? countOf(count, 'sample') : null}>
      <SampleList
        list={list}
        header={
          <>
            {name === 'needsYou' && <Recalls />}
            {name === 'toSend' && list.rows.length > 1 && <SeveralReportsLink list="toSend" />}
          </>
        }
        empty={{
          icon: 'checkmark-done-outline',
          message: clear,
          // The recall of a sample that was moved away counts, but is no row of the list.
          ...(count > 0 ? { title: 'Nothing else' } : { title: 'All clear', tone: 'good' }),
        }}
      />
    </Screen>
  );
}
