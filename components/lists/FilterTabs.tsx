import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import type { Option } from '@/components/ui/Segmented';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { formatCount } from '@/lib/money';

interface Props<Value> {
  options: (Option<Value> & { count?: number })[];
  value: Value | null;
  onChange(value: Value): void;
}

/** Enough to show that there is a further tab. */
const PEEK = 32;

function Tabs<Value>({ options, value, onChange }: Props<Value>) {
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosen = useRef<View>(null);
  const view = useRef({ left: 0, width: 0, dragged: false });

  // Counts and further tabs come later, and can push the chosen one out of sight.
  function showChosen() {
    const { left, width, dragged } = view.current;
    if (dragged || width === 0 || !row.current) return;
    chosen.current?.measureLayout(row.current, (start, _top, length) => {
      const x = Math.min(Math.max(left, start + length + PEEK - width), start - PEEK);
      scroller.current?.scrollTo({ x: Math.max(0, x), animated: false });
    });
  }

  useEffect(() => {
    view.current.dragged = false;
    showChosen();
  }, [value]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
      onScroll={event => (view.current.left = event.nativeEvent.contentOffset.x)}
      scrollEventThrottle={16}
      onScrollBeginDrag={() => (view.current.dragged = true)}
      onContentSizeChange={showChosen}
      onLayout={event => {
        view.current.width = event.nativeEvent.layout.width;
        showChosen();
      }}
    >
      <View ref={row} collapsable={false} className="flex-row gap-1.5 px-4">
        {options.map(option => (
          <View key={option.label} ref={option.value === value ? chosen : null} collapsable={false}>
            <Pill
              role="tab"
              label={option.count ? `${option.label} ${formatCount(option.count)}` : option.label}
              chosen={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const SameTabs = memo(Tabs, isEqual) as typeof Tabs;

/** They are drawn again only when a label, a count or the choice changes. */
export function FilterTabs<Value>(props: Props<Value>) {
  return <SameTabs {...props} onChange={useLatestCallback(props.onChange)} />;
}
