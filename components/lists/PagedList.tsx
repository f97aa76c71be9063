import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState, Missing, type EmptyProps } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import type { LiveList } from '@/hooks/useLive';
import type { Row } from '@/lib/live/row-set';

import { List, type ListProps } from './List';

interface Props<Item> extends ListProps<Item> {
  list: LiveList<Row>;
  empty: EmptyProps;
  /** What shows while the first rows load, in their shape. */
  skeleton?: ReactElement;
}

const NONE_SO_FAR: EmptyProps = {
  icon: 'search-outline',
  title: 'None so far',
  message: 'The search has not reached the end. Type more, or search further.',
};

function More({ list }: { list: LiveList<Row> }) {
  if (list.complete || (list.rows.length === 0 && (list.loading || list.error))) return null;
  return (
    <View className="items-center pt-3">
      {list.error && (
        <Text variant="caption" className="text-center">
          {list.error.kind === 'offline'
            ? (list.offlineNote ?? 'This is all that is saved on this phone.')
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

/** An empty list says that there is nothing only when it has been read to its end. */
function NoRows({ list, empty, skeleton }: Pick<Props<Row>, 'list' | 'empty' | 'skeleton'>) {
  if (list.error?.kind === 'offline' && list.offlineNote) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="Not on this phone"
        message={list.offlineNote}
      >
        <Button label="Retry" icon="refresh" variant="secondary" onPress={list.retry} />
      </EmptyState>
    );
  }
  return <Missing state={list} skeleton={skeleton} {...(list.complete ? empty : NONE_SO_FAR)} />;
}

function withHeadings<Item extends { id: string }>(
  renderItem: Props<Item>['renderItem'],
  headings: Record<string, string>
): Props<Item>['renderItem'] {
  return function renderWithHeading(row) {
    const heading = headings[row.item.id];
    return (
      <>
        {heading ? (
          <Text
            variant="heading"
            role="heading"
            className={row.index > 0 ? 'mb-2.5 mt-4' : 'mb-2.5'}
          >
            {heading}
          </Text>
        ) : null}
        {renderItem?.(row)}
      </>
    );
  };
}

/** A live list in each of its states, with paging and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  list,
  empty,
  skeleton,
  ...props
}: Props<Item>) {
  const refresh = useAction(list.refresh);
  return (
    <List
      countsNew
      subject={list.subject}
      ListEmptyComponent={<NoRows list={list} empty={empty} skeleton={skeleton} />}
      ListFooterComponent={<More list={list} />}
      onEndReached={list.rows.length > 0 ? list.loadMore : null}
      onEndReachedThreshold={1}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      {...props}
      renderItem={list.headings ? withHeadings(props.renderItem, list.headings) : props.renderItem}
    />
  );
}
