import { useMemo } from 'react';

import { useMenu, useMenuSearch } from '@/hooks/menu/useMenu';
import { useSetAsideRows } from '@/hooks/tables/useSetAsideRows';
import { type Progress, type Span, useWork } from '@/hooks/tables/useWork';
import {
  createMenuLookup,
  MANIFEST_LAYOUT,
  readManifest,
  type ManifestAnswers,
  type ManifestContext,
  type ManifestField,
} from '@/lib/desk/manifest';
import type { Table } from '@/lib/tables';

/** A table read against the live menu. While it is `busy`, it does not yet follow the answers. */
export function useManifestReading(
  table: Table<ManifestField>,
  context: Omit<ManifestContext, 'menu'> | undefined,
  answers: ManifestAnswers,
  progress: Progress,
  span?: Span
) {
  const search = useMenuSearch();
  const { menu: tests } = useMenu();
  const lookup = useWork(
    useMemo(() => search && (() => createMenuLookup([...tests.values()], search)), [tests, search])
  );
  const menu = lookup.result;
  const reading = useWork(
    useMemo(
      () => menu && context && (() => readManifest(table, { ...context, menu }, answers)),
      [table, context, menu, answers]
    ),
    progress,
    span
  );
  const setAside = useSetAsideRows(table, MANIFEST_LAYOUT);
  return {
    // Without the rows that are left out, a preview would claim too much.
    manifest: setAside.result && reading.result,
    setAside: setAside.result ?? [],
    busy: [lookup, reading, setAside].some(work => work.busy),
  };
}
