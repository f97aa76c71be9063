import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, useCallback, type ReactElement, type ReactNode } from 'react';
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
  /** While it keeps its identity, a row is drawn again only when its own line changes. */
  renderTest(listing: Listing): ReactElement;
  /** What to do about a menu with no tests. */
  whenEmpty?: string;
  /** A way forward from a search with no match. */
  whenNoMatch?: ReactNode;
}

const startsCard = (line?: MenuLine) => !line || line.heading !== undefined;

interface RowProps extends Pick<Props, 'renderTest'> {
  line: MenuLine;
  atTop: boolean;
  last: boolean;
}

// Each search makes new lines, many of which say what the last ones did.
const MenuRow = memo(function MenuRow({ line, atTop, last, renderTest }: RowProps) {
  return (
    <>
      {line.heading ? (
        <Text variant="heading" role="heading" className={atTop ? 'mb-2' : 'mb-2 mt-4'}>
          {line.heading}
        </Text>
      ) : null}
      <CardRow first={startsCard(line)} last={last}>
        {renderTest(line)}
      </CardRow>
    </>
  );
}, isEqual);

export function MenuList({
  list,
  renderTest,
  whenEmpty = 'Tests appear here once the laboratory adds its menu.',
  whenNoMatch,
}: Props) {
  const { query, kind, lines } = list;
  const renderItem = useCallback(
    ({ item, index }: { item: MenuLine; index: number }) => (
      <MenuRow
        line={item}
        atTop={index === 0}
        last={startsCard(lines[index + 1])}
        renderTest={renderTest}
      />
    ),
    [lines, renderTest]
  );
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
      data={lines}
      ItemSeparatorComponent={null}
      renderItem={renderItem}
      ListEmptyComponent={
        list.waiting ? (
          <MenuLoading />
        ) : (
          <EmptyState {...empty}>{list.noMatch && waysForward}</EmptyState>
        )
      }
      ListFooterComponent={
        list.noMatch && lines.length > 0 ? (
          <View className="items-center gap-2 pt-4">{waysForward}</View>
        ) : null
      }
      onEndReached={list.showMore}
      onEndReachedThreshold={1}
    />
  );
}
