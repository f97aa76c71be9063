import type { FlashListRef } from '@shopify/flash-list';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { newAbove, type ListItem } from '@/lib/lists/new-above';

/** A list that is scrolled no further than this is at its top. */
const NEAR_TOP = 24;

export interface Contents<Item> {
  data: readonly Item[];
  /** What is listed, such as a tab or a search. Another subject starts at the top, with no news. */
  subject?: unknown;
  /** Says which items are headings, and so are not counted as new rows. */
  isHeading?(item: Item): boolean;
}

/** Decides where a list stands when its rows change, and counts the new ones out of sight. */
export function createListPlace<Item extends ListItem>(onCount: (count: number) => void) {
  let list: FlashListRef<Item> | undefined;
  let shown: Contents<Item> = { data: [] };
  let unseen = new Set<string>();
  let scrolled = 0;

  function setUnseen(items: Item[]) {
    unseen = new Set(items.map(item => item.id));
    onCount(unseen.size);
  }

  // FlashList's offset grows with the header, as when a banner arrives, though nothing has scrolled.
  // Scroll events alone would not do, since it drops those that its own corrections cause.
  const isAtTop = () => !list || Math.min(scrolled, list.getAbsoluteLastScrollOffset()) <= NEAR_TOP;

  function toTop() {
    scrolled = 0;
    setUnseen([]);
    // Just after rows arrive, FlashList ignores a plain scroll and would draw nothing at the top.
    list?.scrollToIndex({ index: 0, viewOffset: -list.getFirstItemOffset(), animated: false });
  }

  return {
    isAtTop,
    toTop,

    /** A frozen list gives up its ref, and gets it back only after `update` has needed it. */
    attach(handle: FlashListRef<Item> | null) {
      list = handle ?? list;
    },

    /** Must run before FlashList lays the new rows out. */
    update(next: Contents<Item>) {
      const last = shown;
      shown = next;
      const sameSubject = next.subject === last.subject;
      if (sameSubject && next.data === last.data) return;
      if (!list || last.data.length === 0 || next.data.length === 0) return setUnseen([]);

      const atTop = isAtTop();
      if (!sameSubject && !atTop) return toTop();
      const place = list.getFirstVisibleIndex();
      const news = atTop ? null : newAbove({ before: last.data, after: next.data, place, unseen });
      // FlashList scrolls after the first row in view, which hides new rows at the top, and follows
      // a row that has moved. This stops it for one layout.
      if (!news || news.firstInViewMoved) list.prepareForLayoutAnimationRender();
      setUnseen(news?.rows.filter(item => !next.isHeading?.(item)) ?? []);
    },

    /** A row that has come into view is no longer new. */
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      scrolled = nativeEvent.contentOffset.y;
      if (!list || unseen.size === 0) return;
      const above = shown.data.slice(0, Math.max(0, list.getFirstVisibleIndex()));
      setUnseen(above.filter(item => unseen.has(item.id)));
    },
  };
}
