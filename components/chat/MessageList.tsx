import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { View, type LayoutChangeEvent, type NativeScrollEvent } from 'react-native';

import { DRAW_DISTANCE } from '@/components/lists/List';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useSightings } from '@/hooks/chat/useSightings';
import type { Transcript } from '@/hooks/chat/useTranscript';
import type { Line } from '@/lib/chat/transcript';

import { MessageRow } from './MessageRow';

const IN_THE_PAST = { startRenderingFromBottom: true };
const AT_THE_END = { ...IN_THE_PAST, autoscrollToBottomThreshold: 0.2 };

const idOf = (line: Line) => line.message.id;
const kindOf = ({ message }: Line) => (message.call ? 'call' : (message.attachmentKind ?? 'text'));
const isAway = ({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y >
  layoutMeasurement.height * (1 + AT_THE_END.autoscrollToBottomThreshold);

/** Its height never changes, so that the last page arrives without a jump. */
function More({ label, list }: { label: string; list: Transcript['earlier'] }) {
  const { complete, error, loading, retry, loadMore } = list;
  return (
    <View className="min-h-12 items-center">
      {!complete && (
        <Button
          variant="quiet"
          label={error ? `${label} did not load. Retry` : label}
          busy={loading}
          onPress={error ? retry : loadMore}
        />
      )}
    </View>
  );
}

interface Props extends Transcript {
  onMenu(messageId: string): void;
}

export function MessageList(props: Props) {
  const { lines, earlier, later, latest, place, looking, isUnseen, toLatest, onMenu } = props;
  const list = useRef<FlashListRef<Line>>(null);
  const [away, setAway] = useState(false);
  const [start] = useState(() => lines.findIndex(line => idOf(line) === place.startId));
  const { frame, watch } = useSightings(looking && lines.some(line => isUnseen(line.message)));
  const toEnd = () => list.current?.scrollToEnd({ animated: false });

  // Sending brings the thread to its end, wherever the user was.
  const last = lines.at(-1);
  const pendingId = last?.delivery === 'pending' ? idOf(last) : null;
  const [pendingAtFirst] = useState(pendingId);
  useEffect(() => {
    if (pendingId && pendingId !== pendingAtFirst) toEnd();
  }, [pendingId, pendingAtFirst]);

  // When the keyboard takes its share of the screen, the newest message stays in view.
  const height = useRef(0);
  function holdEnd({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0 && layout.height < height.current && !away && !later) toEnd();
    height.current = layout.height;
  }

  const soughtId = place.chosenBy === 'user' ? place.startId : null;
  const renderItem = useCallback(
    ({ item }: { item: Line }) => (
      <MessageRow
        {...item}
        sought={idOf(item) === soughtId}
        watch={isUnseen(item.message) ? watch : null}
        onMenu={onMenu}
      />
    ),
    [soughtId, isUnseen, watch, onMenu]
  );

  return (
    <View ref={frame} collapsable={false} className="flex-1" onLayout={holdEnd}>
      <FlashList
        ref={list}
        testID="messages"
        tabIndex={0}
        data={lines}
        keyExtractor={idOf}
        drawDistance={DRAW_DISTANCE}
        getItemType={kindOf}
        renderItem={renderItem}
        initialScrollIndex={start < 0 ? undefined : start}
        maintainVisibleContentPosition={later ? IN_THE_PAST : AT_THE_END}
        ListHeaderComponent={<More label="Earlier messages" list={earlier} />}
        ListFooterComponent={
          later ? <More label="Later messages" list={later} /> : <View className="h-3" />
        }
        onStartReached={earlier.loadMore}
        onStartReachedThreshold={0.5}
        onEndReached={later?.loadMore}
        onScroll={event => setAway(isAway(event.nativeEvent))}
        keyboardShouldPersistTaps="handled"
      />
      {(away || later) && (
        <View className="absolute bottom-3 right-4">
          <IconButton
            icon="arrow-down"
            label="Jump to latest"
            unread={latest.rows.filter(isUnseen).length}
            onPress={later ? toLatest : toEnd}
          />
        </View>
      )}
    </View>
  );
}
