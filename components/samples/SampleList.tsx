import { useMemo, type ReactElement } from 'react';

import { CardRow } from '@/components/lists/GroupedList';
import { PagedList } from '@/components/lists/PagedList';
import { Button } from '@/components/ui/Button';
import type { EmptyProps } from '@/components/ui/States';
import type { LiveList } from '@/hooks/useLive';
import { withDayHeadings, type DayHeading } from '@/lib/day-groups';
import type { Expected } from '@/lib/samples/expected';
import { isFiltered, type SampleFilter } from '@/lib/samples/filter';
import type { Sample } from '@/lib/samples/sample';

import { SampleRow } from './SampleRow';
import { SamplesSkeleton } from './Skeletons';

/** A tube that is not a sample yet, with the inside of its row. */
export type ExpectedRow = Expected & { content: ReactElement };

type Item = Sample | ExpectedRow | DayHeading;

/** A day's heading is tall enough to hold a link, so it brings its own space above. */
const ABOVE_A_DAY = { marginBottom: -12 };

const isHeading = (item: Item) => 'day' in item;
const kindOf = (item: Item) =>
  isHeading(item) ? 'day' : 'content' in item ? 'expected' : 'sample';

const renderRow = (row: Sample | ExpectedRow, place: { first: boolean; last: boolean }) =>
  'content' in row ? (
    <CardRow {...place}>{row.content}</CardRow>
  ) : (
    <SampleRow sample={row} {...place} />
  );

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
  list: LiveList<Sample | ExpectedRow>;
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
        isHeading(item)
          ? (renderDay?.(item, index === 0) ?? null)
          : renderRow(item, { first: breaksBefore(index), last: breaksBefore(index + 1) })
      }
      isHeading={isHeading}
      getItemType={kindOf}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={dated && rows.length > 0 ? ABOVE_A_DAY : undefined}
    />
  );
}
