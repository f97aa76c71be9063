import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { View, type LayoutChangeEvent, type NativeScrollEvent } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Transcript } from '@/hooks/chat/useTranscript';
import type { Line } from '@/lib/chat/transcript';

import { MessageRow } from './MessageRow';

const FROM_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
/** A message counts as seen once it is whole on screen, or fills a fifth of it. */
const SEEN = { viewAreaCoveragePercentThreshold: 20, minimumViewTime: 250 };

const idOf = (line: Line) => line.message.id;
const kindOf = ({ message }: Line) => (message.call ? 'call' : (message.attachmentKind ?? 'text'));
const isAway = ({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y >
  layoutMeasurement.height * (1 + FROM_THE_END.autoscrollToBottomThreshold);

/** Its height never changes, so that the last page arrives without a jump. */
function Earlier({ history }: Pick<Transcript, 'history'>) {
  const { complete, error, loading, retry, loadMore } = history;
  return (
    <View className="min-h-12 items-center">
      {!complete && (
        <Button
          variant="quiet"
          label={error ? 'Earlier messages did not load. Retry' : 'Earlier messages'}
          busy={loading}
          onPress={error ? retry : loadMore}
        />
      )}
    </View>
  );
}

const Foot = () => <View className="h-3" />;

interface Props extends Transcript {
  onMenu(messageId: string): void;
}

export function MessageList({ lines, history, startId, unseen, onVisible, onMenu }: Props) {
  const list = useRef<FlashListRef<Line>>(null);
  const [away, setAway] = useState(false);
  const [start] = useState(() => lines.findIndex(line => idOf(line) === startId));
  const toLatest = () => list.current?.scrollToEnd({ animated: false });

  // Sending brings the thread to its end, wherever the user was.
  const last = lines.at(-1);
  const justWritten = last?.delivery === 'pending' ? idOf(last) : null;
  useEffect(() => {
    if (justWritten) toLatest();
  }, [justWritten]);

  // When the keyboard takes its share of the screen, the newest message stays in view.
  const height = useRef(0);
  function holdEnd({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0 && layout.height < height.current && !away) toLatest();
    height.current = layout.height;
  }

  const renderItem = useCallback(
    ({ item }: { item: Line }) => <MessageRow {...item} onMenu={onMenu} />,
    [onMenu]
  );

  return (
    <View className="flex-1" onLayout={holdEnd}>
      <FlashList
        ref={list}
        testID="messages"
        tabIndex={0}
        data={lines}
        keyExtractor={idOf}
        getItemType={kindOf}
        renderItem={renderItem}
        initialScrollIndex={start < 0 ? undefined : start}
        maintainVisibleContentPosition={FROM_THE_END}
        ListHeaderComponent={<Earlier history={history} />}
        ListFooterComponent={Foot}
        onStartReached={history.loadMore}
        onStartReachedThreshold={0.5}
        viewabilityConfig={SEEN}
        onViewableItemsChanged={({ viewableItems }) =>
          onVisible(viewableItems.map(({ key }) => key))
        }
        onScroll={event => setAway(isAway(event.nativeEvent))}
        keyboardShouldPersistTaps="handled"
      />
      {away && (
        <View className="absolute bottom-3 right-4">
          <IconButton icon="arrow-down" label="Jump to latest" unread={unseen} onPress={toLatest} />
        </View>
      )}
    </View>
  );
}
