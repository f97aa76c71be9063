import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';

/** Room for a field's error. */
const UNDER_FIELD = 32;

/** A sheet's body. When the keyboard shortens it, the field being typed in stays in view. */
export function SheetScroll({ children }: { children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrolled = useRef(0);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // Android's scroll view does this by itself.
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = top + height + UNDER_FIELD - layout.height;
        if (y > scrolled.current) scroll.current?.scrollTo({ y, animated: false });
      }
    );
  }

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => (scrolled.current = event.nativeEvent.contentOffset.y)}
      onLayout={revealField}
    >
      <View ref={content} className="gap-3 px-4 pb-4 pt-2">
        {children}
      </View>
    </ScrollView>
  );
}
