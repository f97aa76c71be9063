import { endOfDay } from 'date-fns/endOfDay';

import { passesAll, type Filter } from '@/lib/live/query';
import type { View } from '@/lib/live/view';

import { ANY_DAY, periodOf, type SampleFilter } from './filter';
import { referrerKey } from './referrers';
import { patientKeys, samePatient } from './same-patient';
import type { Sample } from './sample';
import { searchProbes } from './search';
import { newest } from './views';

/** A search is three lists, and each may read three pages unasked: 90 documents at most. */
const SEARCH_PAGE = 10;

function accountAndDays(filter: SampleFilter): Filter[] {
  const where: Filter[] = filter.client ? [['clientAccountId', '==', filter.client]] : [];
  const period = periodOf(filter);
  if (!period) return where;
  const end = endOfDay(period.last).getTime();
  return [...where, ['collectedAt', '>=', period.first], ['collectedAt', '<=', end]];
}

function conditions(filter: SampleFilter): Filter[] {
  const where = accountAndDays(filter);
  const { doctor, ward } = filter;
  if (!doctor && !ward) return where;
  return [...where, ['referrerKeys', 'array-contains', referrerKey(doctor, ward)]];
}

/** Only a view that is in order of collection has an index for a period. */
export function filtered(view: View<Sample>, filter: SampleFilter): View<Sample> {
  const isDated = view.orderBy[0]?.[0] === 'collectedAt';
  const narrowing = conditions(isDated ? filter : { ...filter, ...ANY_DAY });
  return { ...view, where: [...(view.where ?? []), ...narrowing] };
}

export const passesFilter = (sample: Partial<Sample>, filter: SampleFilter): boolean =>
  passesAll(sample, conditions(filter));

const withAnyKey = (keys: string[], where: Filter[]): View<Sample> => ({
  ...newest(...where, ['searchKeys', 'array-contains-any', keys]),
  empty: keys.length === 0,
  pageSize: SEARCH_PAGE,
});

/**
 * Whole matches, partial ones and similar spellings, with no sample in two of them. A query can
 * look in only one list of keys, so here the phone checks the doctor and the ward.
 */
export function sampleSearch(query: string, filter: SampleFilter = {}): View<Sample>[] {
  const { whole, part, similar } = searchProbes(query);
  const wanted = conditions(filter);
  return [whole, part, similar].map(({ keys, fits }, rank, probes) => ({
    ...withAnyKey(keys, accountAndDays(filter)),
    matches: sample =>
      passesAll(sample, wanted) &&
      fits(sample) &&
      !probes.slice(0, rank).some(better => better.fits(sample)),
  }));
}

/** The same patient's samples before this one. Staff, who see every account, name the client. */
export const earlierSamples = (sample: Sample, scope: SampleFilter = {}): View<Sample> => ({
  ...withAnyKey(patientKeys(sample), [
    ...accountAndDays(scope),
    ['collectedAt', '<', sample.collectedAt],
  ]),
  matches: other => other.collectedAt < sample.collectedAt && samePatient(sample, other) !== null,
});
