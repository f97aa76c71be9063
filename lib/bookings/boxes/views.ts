import type { Booking } from '@/lib/bookings/booking';
import type { View } from '@/lib/live/view';

import { MOST_IN_A_BOX, type Box } from './box';

const oldest = (...states: Box['state'][]): View<Box> => ({
  where: [['state', 'in', states]],
  orderBy: [['handedOverAt', 'asc']],
});

export const BOX_VIEWS = {
  all: { orderBy: [['handedOverAt', 'desc']] },
  toReceive: oldest('on_its_way', 'open'),
  short: oldest('short'),
  /** Those in which a tube is still awaited. */
  unsettled: oldest('on_its_way', 'open', 'short'),
} satisfies Record<string, View<Box>>;

/** One more than a full box, so that a single page shows that nothing follows. */
const byLabel = <T>(where: View<T>['where']): View<T> => ({
  where,
  orderBy: [['code', 'asc']],
  pageSize: MOST_IN_A_BOX + 1,
});

/** A box's bookings, or its samples. */
export const inBox = <T>(boxId: string) => byLabel<T>([['boxId', '==', boxId]]);

export const EXPECTED_BOOKINGS = byLabel<Booking>([['state', '==', 'booked']]);
