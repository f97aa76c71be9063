import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/lists/PagedList';
import { Chip } from '@/components/ui/Chip';
import type { EmptyProps } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { LiveList } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { withDayHeadings, type DayHeading } from '@/lib/day-groups';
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

export const noMatch = (query: string): EmptyProps => ({
  icon: 'search-outline',
  title: 'No sample found',
  message: `Nothing matches “${query}”. Try a word of the name, or the last digits of the code.`,
});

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
