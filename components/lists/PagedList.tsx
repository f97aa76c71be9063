import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Missing, type EmptyProps } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import type { LiveList } from '@/hooks/useLive';
import type { Row } from '@/lib/live/row-set';

interface Props<Item> extends FlashListProps<Item> {
  list: LiveList<Row>;
  empty: EmptyProps;
}

const Gap = () => <View className="h-3" />;

/** What every list of cards has in common. */
export const LIST_LOOK = {
  keyExtractor: (item: { id: string }) => item.id,
  contentContainerStyle: { padding: 16 },
  ItemSeparatorComponent: Gap,
  keyboardShouldPersistTaps: 'handled',
  // New rows show at the top, but never shift a list that the user has scrolled.
  maintainVisibleContentPosition: { autoscrollToTopThreshold: 24 },
} as const;

function More({ list }: { list: LiveList<Row> }) {
  if (list.complete || (list.rows.length === 0 && (list.loading || list.error))) return null;
  return (
    <View className="items-center pt-3">
      {list.error && (
        <Text variant="caption" className="text-center">
          {list.error.kind === 'offline'
            ? 'This is all that is saved on this phone.'
            : list.error.message}
        </Text>
      )}
      <Button
        variant="quiet"
        label={list.error ? 'Retry' : list.rows.length > 0 ? 'Show more' : 'Search further back'}
        busy={list.loading}
        onPress={list.error ? list.retry : list.loadMore}
      />
    </View>
  );
}

/** A live list in each of its states, with paging and pull to refresh. */
export function PagedList<Item extends { id: string }>({ list, empty, ...props }: Props<Item>) {
  const refresh = useAction(list.refresh);
  const scroller = useRef<FlashListRef<Item>>(null);
  useScrollToTop(scroller);
  return (
    <FlashList
      {...LIST_LOOK}
      ref={scroller}
      ListEmptyComponent={<Missing state={list} {...empty} />}
      ListFooterComponent={<More list={list} />}
      onEndReached={list.rows.length > 0 ? list.loadMore : null}
      onEndReachedThreshold={1}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      {...props}
    />
  );
}
