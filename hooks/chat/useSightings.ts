import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { useSession } from '@/contexts/AppContext';
import { isInSight, type Band } from '@/lib/chat/in-sight';
import type { Message } from '@/lib/chat/message';
import { receiptsOf } from '@/services/chat/receipts';

/** A message counts as seen once it is in sight at two glances in a row. A jump past it is not. */
const BETWEEN_GLANCES = 150;

type Frame = RefObject<View | null>;

/** Follows a row until the returned function is called. */
export type WatchRow = (message: Message, frame: Frame) => () => void;

const measure = ({ current }: Frame) =>
  new Promise<Band>(resolve => {
    if (current) current.measureInWindow((_x, top, _width, height) => resolve({ top, height }));
    else resolve({ top: 0, height: 0 });
  });

/**
 * While `looking`, marks as read each watched row that shows within `frame`. The rows are measured
 * on the screen, since FlashList's own account of them goes stale when it shifts its content.
 */
export function useSightings(looking: boolean) {
  const receipts = receiptsOf(useSession());
  const frame = useRef<View>(null);
  const [rows] = useState(() => new Map<Frame, Message>());

  useEffect(() => {
    if (!looking) return;
    let before: Message[] = [];
    let stopped = false;
    async function glance() {
      const view = await measure(frame);
      const found = await Promise.all(
        [...rows].map(async ([row, message]) =>
          isInSight(await measure(row), view) ? message : []
        )
      );
      if (stopped) return;
      const seen = found.flat().filter(message => before.includes(message));
      if (seen.length > 0) receipts.add(seen);
      before = found.flat();
      timer = setTimeout(glance, BETWEEN_GLANCES);
    }
    let timer = setTimeout(glance, BETWEEN_GLANCES);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [looking, rows, receipts]);

  const watch: WatchRow = useCallback(
    (message, row) => {
      rows.set(row, message);
      return () => void rows.delete(row);
    },
    [rows]
  );
  return { frame, watch };
}
