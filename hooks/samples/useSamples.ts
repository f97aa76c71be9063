import { uniq } from 'es-toolkit/array/uniq';
import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useDebounced } from '@/hooks/useDebounced';
import { useLiveCount, useLiveList, useLiveRow } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import {
  collectedIn,
  SAMPLE_VIEWS,
  sampleSearch,
  sampleWithCode,
  type Period,
  type SampleViewName,
} from '@/lib/samples/views';
import { samplesOf } from '@/services/samples/store';

export const useSample = (id: string | null) => useLiveRow(samplesOf(useSession()), id);

export function useSampleByCode(code: string) {
  const list = useLiveList(
    samplesOf(useSession()),
    useMemo(() => sampleWithCode(code), [code])
  );
  return { ...list, row: list.rows[0] ?? null };
}

/** A named list or, once something is typed, a search of the whole history. */
export function useSamples(name: SampleViewName, typed = '', period: Period | null = null) {
  const now = useNow();
  const settled = useDebounced(typed.trim());
  const query = typed.trim() && settled;
  const search = useMemo(() => (query ? sampleSearch(query) : null), [query]);
  const named = useMemo(
    () => (period ? collectedIn(SAMPLE_VIEWS[name](now), period) : SAMPLE_VIEWS[name](now)),
    [name, period, now]
  );
  const list = useLiveList(samplesOf(useSession()), search ?? named);
  // LV-12 comes before LV-123, however much older it is.
  const exact = useSampleByCode(query).row;
  const rows = useMemo(() => (exact ? uniq([exact, ...list.rows]) : list.rows), [exact, list.rows]);
  return { ...list, rows, query };
}

export const useSampleCount = (name: SampleViewName) =>
  useLiveCount(samplesOf(useSession()), SAMPLE_VIEWS[name](useNow()));
