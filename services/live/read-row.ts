import type { Row } from '@/lib/live/view';

import { openRow } from './live-row';
import type { LiveStore } from './live-store';

/** One row, from the phone if it is there. Null if there is none, or it is out of reach. */
export async function readRow<T extends Row>(store: LiveStore<T>, id: string): Promise<T | null> {
  const reader = openRow(store, id);
  let close = () => {};
  await new Promise<void>(resolve => {
    const look = () => (reader.get().row || !reader.get().loading) && resolve();
    close = reader.subscribe(look);
    look();
  });
  close();
  return reader.get().row;
}
