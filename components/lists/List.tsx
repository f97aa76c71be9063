import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { ListItem } from '@/lib/lists/new-above';

import { FrozenWhenHidden } from './FrozenWhenHidden';
import { createListPlace, type Contents } from './list-place';
import { NewRowsPill } from './NewRowsPill';
import { useRowsInSteps } from './useRowsInSteps';

export interface ListProps<Item>
  extends Omit<FlashListProps<Item>, 'data' | 'onScroll'>, Contents<Item> {
  /** Offers "3 new" when rows arrive above the view. */
  countsNew?: boolean;
}

/** What FlashList uses on a phone. In a browser it would draw twice as far ahead. */
export const DRAW_DISTANCE = 250;

const PADDED = { padding: 16 };
const STILL_FILLING = { onEndReached: null, ListFooterComponent: null };
const idOf = (item: ListItem) => item.id;
const Gap = () => <View className="h-3" />;

/** An earlier sibling's effect runs before FlashList's own, where a parent's would run after. */
function BeforeLayout({ run }: { run(): void }) {
  useLayoutEffect(run);
  return null;
}

/** Every list that reads from the top. There it shows new rows; further down it keeps its place. */
export function List<Item extends ListItem>(props: ListProps<Item>) {
  const { data: all, subject, isHeading, countsNew, renderItem, ...rest } = props;
  const [newCount, setNewCount] = useState(0);
  const [place] = useState(() => createListPlace<Item>(setNewCount));
  const { attach, update, onScroll, isAtTop, toTop } = place;
  const data = useRowsInSteps(all, subject, isAtTop);
  // While rows are held back, the others are told the places that they will have.
  const renderInPlace = useCallback(
    (row: ListRenderItemInfo<Item>) => {
      const isThisRow = (item?: Item) => item?.id === row.item.id;
      const index = isThisRow(all[row.index]) ? row.index : all.findIndex(isThisRow);
      return renderItem?.({ ...row, index }) ?? null;
    },
    [all, renderItem]
  );
  useScrollToTop(useRef({ scrollToTop: toTop }));
  return (
    <>
      <FrozenWhenHidden>
        <BeforeLayout run={() => update({ data, subject, isHeading })} />
        <FlashList
          ref={attach}
          data={data}
          renderItem={renderInPlace}
          keyExtractor={idOf}
          contentContainerStyle={PADDED}
          ItemSeparatorComponent={Gap}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll}
          drawDistance={DRAW_DISTANCE}
          {...rest}
          {...(data !== all && STILL_FILLING)}
        />
      </FrozenWhenHidden>
      {countsNew && <NewRowsPill count={newCount} onPress={toTop} />}
    </>
  );
}
