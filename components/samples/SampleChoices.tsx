import { PagedList } from '@/components/lists/PagedList';
import type { EmptyProps } from '@/components/ui/States';
import type { LiveList } from '@/hooks/useLive';
import type { useSelection } from '@/hooks/useSelection';
import type { Sample } from '@/lib/schemas/sample';

import { SampleChoice } from './SampleCard';

interface Props {
  list: LiveList<Sample>;
  selection: ReturnType<typeof useSelection<Sample>>;
  empty: EmptyProps;
}

export function SampleChoices({ list, selection, empty }: Props) {
  const { chosen, qualifies, toggle } = selection;
  return (
    <PagedList
      list={list}
      empty={empty}
      data={list.rows}
      renderItem={({ item }) => (
        <SampleChoice
          sample={item}
          chosen={chosen.includes(item)}
          disabled={!qualifies(item)}
          onToggle={toggle}
        />
      )}
    />
  );
}
