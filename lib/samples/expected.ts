import { sortBy } from 'es-toolkit/array/sortBy';

import type { DayHeading } from '@/lib/day-groups';
import { comparePositions, positionOf } from '@/lib/live/query';
import type { Row } from '@/lib/live/view';
import { formatCount } from '@/lib/money';
import { countOf } from '@/lib/text';

import { days, isFiltered, type SampleFilter } from './filter';
import { passesFilter } from './find-views';
import { referrerKey } from './referrers';
import type { Sample } from './sample';
import { searchProbes, similarHeading } from './search';
import type { Keyed } from './stored-keys';
import { newest } from './views';

/** A tube that is listed among the samples before it is one, under the id that its sample will have. */
export type Expected = Row & Keyed & { collectedAt: number };

export function filterExpected<E extends Expected>(rows: E[], filter: SampleFilter): E[] {
  if (!isFiltered(filter)) return rows;
  return rows.filter(({ collectedAt, referringDoctor, ward }) => {
    const key = referrerKey(filter.doctor && referringDoctor, filter.ward && ward);
    return passesFilter({ collectedAt, referrerKeys: key ? [key] : [] }, filter);
  });
}

/** In the samples' own order. Those that belong on a page yet to be read wait for it. */
export function listWithExpected<E extends Expected>(
  samples: Sample[],
  expected: E[],
  atEnd: boolean
) {
  const { orderBy } = newest();
  const compare = (a: Row, b: Row) =>
    comparePositions(positionOf(a, orderBy), positionOf(b, orderBy), orderBy);
  const last = atEnd ? undefined : samples.at(-1);
  return [...samples, ...expected.filter(row => !last || compare(row, last) < 0)].sort(compare);
}

/** For a day that is listed only in part. `samples` is the server's count, or null without a network. */
export function countWholeDay(
  { day, count }: DayHeading,
  samples: number | null,
  expected: Expected[]
): string {
  const total = samples === null ? 0 : samples + filterExpected(expected, days(day)).length;
  return total > count ? countOf(total, 'sample') : `${formatCount(count)}+ samples`;
}

const SIMILAR = 2;

/** A search's samples, and among them the expected tubes that fit it as well as they do. */
export function searchWithExpected<E extends Expected>(
  samples: Sample[],
  expected: E[],
  query: string
) {
  const { whole, part, similar } = searchProbes(query);
  const rankOf = (row: Expected) => [whole, part, similar].findIndex(probe => probe.fits(row));
  const ranked = (...ranks: number[]) => expected.filter(row => ranks.includes(rankOf(row)));
  const alike = ranked(SIMILAR);
  // These follow the similar samples, and need a heading only where there are none.
  const first = samples.some(row => rankOf(row) === SIMILAR) ? undefined : alike[0];
  return {
    rows: sortBy<Sample | E>([...ranked(0, 1), ...samples, ...alike], [rankOf]),
    headings: first && { [first.id]: similarHeading(first, query) },
  };
}
