import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useLiveCount, useLiveList, useLiveRow, useRankedList } from '@/hooks/useLive';
import { useFromNow } from '@/hooks/useNow';
import { passesAll } from '@/lib/live/query';
import type { View } from '@/lib/live/view';
import type { SampleFilter } from '@/lib/samples/filter';
import { earlierSamples, filtered, passesFilter, sampleSearch } from '@/lib/samples/find-views';
import type { Sample } from '@/lib/samples/sample';
import { similarHeading } from '@/lib/samples/search';
import { SAMPLE_VIEWS, sampleWithCode, type SampleViewName } from '@/lib/samples/views';
import { countOf } from '@/lib/text';
import { samplesOf } from '@/services/samples/store';

export const useSample = (id: string | null) => useLiveRow(samplesOf(useSession()), id);

function useSampleByCode(code: string) {
  const list = useLiveList(
    samplesOf(useSession()),
    useMemo(() => sampleWithCode(code), [code])
  );
  return { ...list, row: list.rows[0] ?? null };
}

/** A heading wherever the group changes. Plain matches need none at the top. */
function headingsFor(rows: Sample[], groupOf: (row: Sample) => string | null) {
  const groups = [null, ...rows.map(groupOf)];
  return Object.fromEntries(
    rows.flatMap(({ id }, at) =>
      groups[at + 1] === groups[at] ? [] : [[id, groups[at + 1] ?? 'Other matches']]
    )
  );
}

/**
 * A named list or, given a query, a search of the whole history. A filter narrows both.
 * `rank` splits the named list into views that show one after another.
 */
export function useSamples(
  name: SampleViewName,
  query = '',
  filter: SampleFilter = {},
  rank?: (view: View<Sample>) => View<Sample>[]
) {
  const store = samplesOf(useSession());
  const filterKey = JSON.stringify(filter);
  const search = useMemo(
    () => (query ? sampleSearch(query, JSON.parse(filterKey)) : null),
    [query, filterKey]
  );
  const named = useFromNow(now => {
    const view = filtered(SAMPLE_VIEWS[name](now), filter);
    return rank?.(view) ?? [view];
  });
  const list = useRankedList(store, search ?? named);

  // 12-345 comes before 123-45, however much older it is. Only another account can hide a tube.
  const coded = useSampleByCode(query).row;
  const exact = coded && passesFilter(coded, { client: filter.client }) ? coded : null;
  const rows = useMemo(
    () => (exact ? uniqBy([exact, ...list.rows], sample => sample.id) : list.rows),
    [exact, list.rows]
  );
  function groupOf(row: Sample) {
    if (row === exact) return passesFilter(row, filter) ? null : 'Outside these filters';
    return search?.at(-1)?.matches?.(row) ? similarHeading(row, query) : null;
  }
  return {
    ...list,
    rows,
    query,
    headings: search ? headingsFor(rows, groupOf) : undefined,
    offlineNote: search
      ? `The search covered only the ${countOf(store.rows.all().length, 'sample')} saved on this phone.`
      : undefined,
  };
}

/** Lists that have no sample in common, one after another, each under its heading. */
export function useSampleGroups(groups: readonly { view: SampleViewName; heading: string }[]) {
  const views = useFromNow((now): View<Sample>[] => groups.map(it => SAMPLE_VIEWS[it.view](now)));
  const list = useRankedList(samplesOf(useSession()), views);
  const groupOf = (row: Sample) =>
    groups[views.findIndex(view => passesAll(row, view.where))]?.heading ?? null;
  return { ...list, headings: groups.length > 1 ? headingsFor(list.rows, groupOf) : undefined };
}

export const useSampleCount = (name: SampleViewName, filter: SampleFilter = {}) =>
  useLiveCount(
    samplesOf(useSession()),
    useFromNow(now => filtered(SAMPLE_VIEWS[name](now), filter))
  );

export function useEarlierSamples(sample: Sample) {
  const client = useIsStaff() ? sample.clientAccountId : undefined;
  return useLiveList(
    samplesOf(useSession()),
    useMemo(() => earlierSamples(sample, { client }), [sample, client])
  );
}
