import { useCallback, useState } from 'react';

/** The rows ticked in a list. One that leaves the list, or stops qualifying, drops out. */
export function useSelection<T extends { id: string }>(rows: T[], qualifies: (row: T) => boolean) {
  const [ids, setIds] = useState<string[]>([]);
  const toggle = useCallback(
    (id: string) =>
      setIds(known => (known.includes(id) ? known.filter(it => it !== id) : [...known, id])),
    []
  );
  const chosen = rows.filter(row => ids.includes(row.id) && qualifies(row));
  if (chosen.length < ids.length) setIds(chosen.map(row => row.id));
  return {
    chosen,
    qualifies,
    toggle,
    clear: () => setIds([]),
  };
}
