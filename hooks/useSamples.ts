import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import {
  collectedIn,
  SAMPLE_VIEWS,
  sampleSearch,
  sampleWithCode,
  type Period,
  type SampleViewName,
} from '@/lib/samples/views';
import { samplesOf } from '@/services/samples';

import { useDebounced } from './useDebounced';
import { useLiveCount, useLiveList, useLiveRow } from './useLive';
import { useNow } from './useNow';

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
  const view = useMemo(() => {
    if (query) return sampleSearch(query);
    return period ? collectedIn(SAMPLE_VIEWS[name](now), period) : SAMPLE_VIEWS[name](now);
  }, [name, query, period, now]);
  return { ...useLiveList(samplesOf(useSession()), view), query };
}

export const useSampleCount = (name: SampleViewName) =>
  useLiveCount(samplesOf(useSession()), SAMPLE_VIEWS[name](useNow()));
