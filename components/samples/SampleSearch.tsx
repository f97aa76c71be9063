import { memo, useState } from 'react';
import { View } from 'react-native';

import { SearchBox } from '@/components/lists/SearchField';
import { IconButton } from '@/components/ui/IconButton';
import type { SearchText } from '@/hooks/useSearchText';
import { isFiltered, type SampleFilter } from '@/lib/samples/filter';

import { ActiveFilters } from './ActiveFilters';
import { FilterSheet } from './FilterSheet';
import { ScanButton } from './ScanButton';

interface Props {
  /** For staff, on a screen that is about one account: its id. */
  client?: string;
  search: SearchText;
  filter: SampleFilter;
  onFilter(filter: SampleFilter): void;
}

/** The search field and the filter button, over what is being filtered by. */
export const SampleSearch = memo(function SampleSearch({
  client,
  search,
  filter,
  onFilter,
}: Props) {
  const [filtering, setFiltering] = useState(false);
  const finish = (next: SampleFilter) => {
    setFiltering(false);
    onFilter(next);
  };
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchBox
            label="Name, code or mobile"
            search={search}
            end={<ScanButton onCode={search.set} />}
          />
        </View>
        <IconButton
          icon="options-outline"
          label="Filter samples"
          variant={isFiltered(filter) ? 'tile' : 'bare'}
          onPress={() => setFiltering(true)}
        />
      </View>
      <ActiveFilters filter={filter} onFilter={onFilter} />
      {filtering && <FilterSheet client={client} value={filter} onDone={finish} />}
    </>
  );
});
