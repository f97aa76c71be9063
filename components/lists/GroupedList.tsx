import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Bone } from '@/components/ui/States';
import type { LiveList } from '@/hooks/useLive';
import type { Row } from '@/lib/live/row-set';

import { CardRow } from './CardRow';
import { PagedList } from './PagedList';

export { CardRow };

/** A list's props for showing its rows as one card, or as a card for each group that starts. */
export const grouped = <Item,>(
  data: Item[],
  renderRow: (item: Item, index: number) => ReactNode,
  startsGroup?: (item: Item) => boolean
) => ({
  data,
  ItemSeparatorComponent: null,
  renderItem({ item, index }: { item: Item; index: number }) {
    const next = data[index + 1];
    return (
      <CardRow
        first={index === 0 || Boolean(startsGroup?.(item))}
        last={next === undefined || Boolean(startsGroup?.(next))}
      >
        {renderRow(item, index)}
      </CardRow>
    );
  },
});

/** A card of rows that are on their way. `bare` leaves out the card, inside a sheet or a card. */
export function RowsSkeleton({ rows = 6, icons = false, bare = false }) {
  const Frame = bare ? View : Card;
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Frame className="gap-6">
        {Array.from({ length: rows }, (_, row) => (
          <View key={row} className="flex-row items-center gap-3">
            {icons && <View className="h-11 w-11 rounded-xl bg-well" />}
            <View className="flex-1 gap-2">
              <Bone className={row % 2 ? 'h-4 w-1/2' : 'h-4 w-2/3'} />
              <Bone className="h-3 w-1/3" />
            </View>
          </View>
        ))}
      </Frame>
    </View>
  );
}

interface Props<Item extends Row> extends Omit<
  ComponentProps<typeof PagedList<Item>>,
  'data' | 'renderItem'
> {
  list: LiveList<Item>;
  renderRow(item: Item, index: number): ReactNode;
}

/** A live list of short rows, which would waste the screen as a card each. */
export function GroupedList<Item extends Row>({ renderRow, ...props }: Props<Item>) {
  const { rows, headings = {} } = props.list;
  return (
    <PagedList
      skeleton={<RowsSkeleton />}
      {...props}
      {...grouped(rows, renderRow, ({ id }) => id in headings)}
    />
  );
}
