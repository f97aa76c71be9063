import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useSavedValue } from '@/hooks/useSavedValue';
import { useSnapshot } from '@/hooks/useSnapshot';
import type { MenuScope } from '@/lib/menu/menu';
import type { MenuSearch } from '@/lib/menu/search';
import { everydayTests, leavesRoom, usageSchema, usualTests, withUse } from '@/lib/menu/usage';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { openList } from '@/services/live/live-list';
import { samplesOf } from '@/services/samples/store';

/** Worked out once, from the list that Samples shows. So it costs at most that list's first page. */
function useUsualTests(wanted: boolean): string[] | null {
  const store = samplesOf(useSession());
  const [codes, setCodes] = useState<string[] | null>(null);
  useEffect(() => {
    if (codes || !wanted) return;
    const list = openList(store, SAMPLE_VIEWS.all());
    function look() {
      const { rows, loading } = list.get();
      if (rows.length > 0 || !loading) setCodes(usualTests(rows));
    }
    const stop = list.subscribe(look);
    look();
    return stop;
  }, [store, codes, wanted]);
  return codes;
}

/**
 * The tests that this user is likeliest to want, or null until that is known. They move on only with
 * the query or the screen: a row that shifted under the thumb would have a tap add the wrong test.
 */
export function useTestUsage(query: string, search: MenuSearch | null, scope: MenuScope) {
  const [latest, keep, loaded] = useSavedValue('test-usage', usageSchema, []);
  const usage = useSnapshot(latest, [loaded, useIsFocused(), query].join());
  // The admin's list is for keeping the menu, and not for choosing from it.
  const fillsUp = loaded && scope === 'active' && leavesRoom(usage);
  const usual = useUsualTests(fillsUp);
  const needsEveryday = fillsUp && usual !== null && leavesRoom(usage, usual);
  const everyday = useMemo(
    () => (needsEveryday && search ? everydayTests(search) : null),
    [needsEveryday, search]
  );
  const favourites = useMemo(() => {
    if (!loaded) return null;
    if (!fillsUp) return { usage };
    if (usual && !leavesRoom(usage, usual)) return { usage, usual };
    return usual && everyday && { usage, usual, everyday };
  }, [loaded, fillsUp, usage, usual, everyday]);
  return { favourites, noteUse: (code: string) => keep(withUse(latest, code)) };
}
