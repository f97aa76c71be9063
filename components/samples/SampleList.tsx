import { useMemo, type ReactElement } from 'react';

import { PagedList } from '@/components/lists/PagedList';
import { Button } from '@/components/ui/Button';
import type { EmptyProps } from '@/components/ui/States';
import type { LiveList } from '@/hooks/useLive';
import { withDayHeadings, type DayHeading } from '@/lib/day-groups';
import { isFiltered, type SampleFilter } from '@/lib/samples/filter';
import type { Sample } from '@/lib/samples/sample';

import { SampleRow } from './SampleRow';
import { SamplesSkeleton } from './Skeletons';

type Item = Sample | DayHeading;

/** A day's heading is tall enough to hold a link, so it brings its own space above. */
const ABOVE_A_DAY = { marginBottom: -12 };

const isHeading = (item: Item) => 'day' in item;
const kindOf = (item: Item) => (isHeading(item) ? 'day' : 'sample');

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
  /** For a list in order of collection: what stands above each day's samples. */
  renderDay?(heading: DayHeading, first: boolean): ReactElement;
}

/** Samples as dense rows, in one card under each heading. */
export function SampleList({ list, empty, header, renderDay }: Props) {
  const { rows, complete, headings = {} } = list;
  const dated = renderDay !== undefined;
  const items = useMemo(
    () => (dated ? withDayHeadings(rows, sample => sample.collectedAt, complete) : rows),
    [rows, complete, dated]
  );
  const breaksBefore = (index: number) => {
    const [above, item] = [items[index - 1], items[index]];
    return !above || !item || isHeading(above) || isHeading(item) || item.id in headings;
  };
  return (
    <PagedList<Item>
      list={list}
      empty={empty}
      skeleton={<SamplesSkeleton />}
      data={items}
      renderItem={({ item, index }) =>
        isHeading(item) ? (
          (renderDay?.(item, index === 0) ?? null)
        ) : (
          <SampleRow sample={item} first={breaksBefore(index)} last={breaksBefore(index + 1)} />
        )
      }
      isHeading={isHeading}
      getItemType={kindOf}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={dated && rows.length > 0 ? ABOVE_A_DAY : undefined}
    />
  );
}
