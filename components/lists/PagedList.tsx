import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Missing, type EmptyProps } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import type { LiveList } from '@/hooks/useLive';
import type { Row } from '@/lib/live/row-set';

import { List, type ListProps } from './List';

interface Props<Item> extends ListProps<Item> {
  list: LiveList<Row>;
  empty: EmptyProps;
}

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
  return (
    <List
      countsNew
      subject={list.subject}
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
