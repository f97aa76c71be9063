import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/components/lists/GroupedList';
import { List } from '@/components/lists/List';
import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyProps } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { MenuListState } from '@/hooks/menu/useMenuList';
import { useAnnounce } from '@/hooks/useAnnounce';
import type { Listing, MenuLine } from '@/lib/menu/lines';

import { MenuLoading } from './MenuLoading';

interface Props {
  list: MenuListState;
  renderTest(listing: Listing): ReactElement;
  /** What to do about a menu with no tests. */
  whenEmpty?: string;
  /** A way forward from a search with no match. */
  whenNoMatch?: ReactNode;
}

const startsCard = (line?: MenuLine) => !line || line.heading !== undefined;

export function MenuList({
  list,
  renderTest,
  whenEmpty = 'Tests appear here once the laboratory adds its menu.',
  whenNoMatch,
}: Props) {
  const { query, kind } = list;
  useAnnounce(list.summary ?? '');

  const empty: EmptyProps = query
    ? { icon: 'search-outline', title: 'No test found', message: 'Try another name or its code.' }
    : { icon: 'list-outline', title: 'No tests yet', message: whenEmpty };
  const waysForward = (
    <>
      {kind && (
        <Button
          label="Search all samples"
          icon="search"
          variant="secondary"
          onPress={() => list.setKind(undefined)}
        />
      )}
      {whenNoMatch}
    </>
  );

  return (
    <List
      subject={`${kind} ${query}`}
      data={list.lines}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => (
        <>
          {item.heading ? (
            <Text variant="heading" role="heading" className={index > 0 ? 'mb-2 mt-4' : 'mb-2'}>
              {item.heading}
            </Text>
          ) : null}
          <CardRow first={startsCard(item)} last={startsCard(list.lines[index + 1])}>
            {renderTest(item)}
          </CardRow>
        </>
      )}
      ListEmptyComponent={
        list.waiting ? (
          <MenuLoading />
        ) : (
          <EmptyState {...empty}>{list.noMatch && waysForward}</EmptyState>
        )
      }
      ListFooterComponent={
        list.noMatch && list.lines.length > 0 ? (
          <View className="items-center gap-2 pt-4">{waysForward}</View>
        ) : null
      }
      onEndReached={list.showMore}
      onEndReachedThreshold={1}
    />
  );
}
