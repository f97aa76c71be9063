import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import { useCallback, useState } from 'react';

import type { Row } from '@/lib/live/view';
import type { LiveStore } from '@/services/live/live-store';

import { useLiveRows } from './useLive';

/** The rows that are ticked, each as it is now. They stay ticked whichever list is on screen. */
export function useSelection<T extends Row>(store: LiveStore<T>, qualifies: (row: T) => boolean) {
  const [{ ids, lapsed }, setTicks] = useState({ ids: [] as string[], lapsed: 0 });
  const change = useCallback(
    (next: (ids: string[]) => string[]) => setTicks(ticks => ({ ids: next(ticks.ids), lapsed: 0 })),
    []
  );
  const states = useLiveRows(store, ids);
  const stays = states.map(({ row, loading }) => (row ? qualifies(row) : loading));
  const kept = ids.filter((_, index) => stays[index]);
  if (kept.length < ids.length) setTicks({ ids: kept, lapsed: lapsed + ids.length - kept.length });

  return {
    chosen: states.flatMap(({ row }) => (row && qualifies(row) ? [row] : [])),
    /** How many have lost their tick since the user's last change, because they no longer qualify. */
    lapsed,
    qualifies,
    toggle: useCallback((id: string) => change(known => xor(known, [id])), [change]),
    /** Adds those of these rows that qualify. */
    add(rows: T[]) {
      const more = rows.filter(qualifies).map(row => row.id);
      change(known => union(known, more));
    },
    clear: () => change(() => []),
  };
}

export type Selection<T extends Row> = ReturnType<typeof useSelection<T>>;
