import { useMemo, useState } from 'react';

import { useSearchText } from '@/hooks/useSearchText';
import { UPDATING_PRICES } from '@/lib/menu/describe';
import { browseLines, searchLines } from '@/lib/menu/lines';
import { sortAndGroup, type MenuScope } from '@/lib/menu/menu';
import { SAMPLE_KINDS, type SampleKind } from '@/lib/menu/search';
import { formatCount } from '@/lib/money';
import { countOf, dotted } from '@/lib/text';

import { useMenu, useMenuSearch } from './useMenu';
import { useTestUsage } from './useTestUsage';

const AT_A_TIME = 50;

/** A list of the menu, narrowed by what is typed and by kind of sample. */
export function useMenuList(scope: MenuScope = 'active') {
  const { menu, loading, updating } = useMenu();
  const search = useMenuSearch(scope);
  const [kind, setKind] = useState<SampleKind>();
  // A slow phone shows each letter first, and then its results. Not `useDeferredValue`: FlashList
  // crashes if a render with new rows is interrupted.
  const [query, searchText] = useSearchText(0);
  const [extended, setExtended] = useState({ query, limit: AT_A_TIME });
  const limit = extended.query === query ? extended.limit : AT_A_TIME;
  const { favourites, noteUse } = useTestUsage(query, search, scope);
  const [restarts, setRestarts] = useState(0);

  const { all, byKind } = useMemo(() => sortAndGroup(menu, scope), [menu, scope]);
  const browsed = useMemo(() => {
    const tests = kind ? (byKind.get(kind) ?? []) : all;
    return favourites && { count: tests.length, lines: browseLines(tests, favourites, limit) };
  }, [all, byKind, kind, favourites, limit]);
  const found = useMemo(
    () => (query && search ? searchLines(search, query, { menu, scope, kind, limit }) : null),
    [search, query, menu, scope, kind, limit]
  );

  const shown = query ? found : browsed;
  const orMore = found?.count === limit ? '+' : '';
  const share = shown && (query || kind) ? `${formatCount(shown.count)}${orMore} of ` : '';
  const notice = updating && UPDATING_PRICES;
  return {
    searchText,
    query,
    kind,
    setKind,
    kinds: SAMPLE_KINDS.filter(it => byKind.has(it) || it === kind),
    lines: shown?.lines ?? [],
    /** The menu or its index is on its way. */
    waiting: loading || !shown,
    noMatch: found?.count === 0,
    notice,
    summary: loading ? null : dotted(notice, share + countOf(all.length, 'test')),
    noteUse,
    /** Readies the search for the next test, once one has been added. */
    restart() {
      if (!searchText.text.get()) return;
      searchText.set('');
      setRestarts(restarts + 1);
    },
    /** How often that has happened. Each time, other rows come under the finger. */
    restarts,
    showMore() {
      if (shown && shown.count >= limit) setExtended({ query, limit: limit + AT_A_TIME });
    },
  };
}

export type MenuListState = ReturnType<typeof useMenuList>;
