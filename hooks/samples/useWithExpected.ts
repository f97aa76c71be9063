import { useMemo } from 'react';

import { listWithExpected, searchWithExpected, type Expected } from '@/lib/samples/expected';
import type { Sample } from '@/lib/samples/sample';

import type { useSamples } from './useSamples';

/** A list or a search of samples, with the tubes that are yet to be samples in their places. */
export function useWithExpected<E extends Expected>(
  list: ReturnType<typeof useSamples>,
  expected: E[],
  loading: boolean
) {
  const { rows: samples, query } = list;
  const atEnd = list.complete || list.error !== null;
  const merged = useMemo((): { rows: (Sample | E)[]; headings?: Record<string, string> } => {
    if (expected.length === 0) return { rows: samples };
    const listed = new Set(samples.map(sample => sample.id));
    const waiting = expected.filter(({ id }) => !listed.has(id));
    return query
      ? searchWithExpected(samples, waiting, query)
      : { rows: listWithExpected(samples, waiting, atEnd) };
  }, [samples, expected, query, atEnd]);
  return {
    ...list,
    rows: merged.rows,
    headings: list.headings && { ...list.headings, ...merged.headings },
    // A list is not known to be empty until both have answered.
    loading: list.loading || (loading && merged.rows.length === 0),
  };
}
