import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/lists/PagedList';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import type { EmptyProps } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { LiveList } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { withDayHeadings, type DayHeading } from '@/lib/day-groups';
import { isFiltered, type SampleFilter } from '@/lib/samples/filter';
import type { Sample } from '@/lib/samples/sample';
import { formatDay } from '@/lib/time';

import { SampleCard } from './SampleCard';

type Item = Sample | DayHeading;

function Heading({ day, count }: DayHeading) {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="heading" role="heading">
        {formatDay(day, useNow())}
      </Text>
      {count !== null && <Chip label={String(count)} tone="info" />}
    </View>
  );
}

const isHeading = (item: Item) => 'day' in item;
const kindOf = (item: Item) => (isHeading(item) ? 'day' : 'sample');
const renderItem = ({ item }: { item: Item }) =>
  isHeading(item) ? <Heading {...item} /> : <SampleCard sample={item} />;

/** What a list says when a search or a filter has left it empty, or null if neither is on. */
export function noMatch(
  query: string,
  filter: SampleFilter,
  clearFilter: () => void
): EmptyProps | null {
  const title = 'No sample found';
  if (isFiltered(filter)) {
    return {
      icon: 'options-outline',
      title,
      message: query
        ? `Nothing matches “${query}” with these filters.`
        : 'Nothing in this list fits these filters.',
      children: <Button label="Clear filters" variant="secondary" onPress={clearFilter} />,
    };
  }
  const message = `Nothing matches “${query}”. Try one word of the name, or the last digits of the code or mobile.`;
  return query ? { icon: 'search-outline', title, message } : null;
}

interface Props {
  list: LiveList<Sample>;
  empty: EmptyProps;
  header?: ReactElement | null;
  /** For a list that is not in order of collection. */
  undated?: boolean;
}

export function SampleList({ list, empty, header, undated }: Props) {
  const { rows, complete } = list;
  const items = useMemo(
    () => (undated ? rows : withDayHeadings(rows, sample => sample.collectedAt, complete)),
    [rows, complete, undated]
  );
  return (
    <PagedList
      list={list}
      empty={empty}
      data={items}
      renderItem={renderItem}
      isHeading={isHeading}
      getItemType={kindOf}
      ListHeaderComponent={header}
    />
  );
}
