import {
  describePeriod,
  isFiltered,
  periodPresets,
  sampleFilterSchema,
} from '@/lib/samples/filter';
import { passesFilter } from '@/lib/samples/find-views';
import { storedKeys } from '@/lib/samples/stored-keys';
import { MORNING, newSample } from '@/test/support/sample';

const sample = newSample({ referringDoctor: 'Dr. S. Bhat', ward: 'Ward 4-B' });

test.each([
  [{}, true],
  [{ doctor: 'dr s bhat' }, true],
  [{ doctor: 'BHAT S', ward: '4b', client: 'a1', from: '2027-01-08' }, true],
  [{ doctor: 'Dr R. Bhat' }, false],
  [{ doctor: '4b' }, false],
  [{ doctor: '-' }, false],
  [{ doctor: 'dr s bhat', ward: 'ICU' }, false],
  [{ client: 'a2' }, false],
  [{ from: '2027-01-01', to: '2027-01-07' }, false],
])('the filter %j passes the sample: %s', (filter, passes) => {
  expect(passesFilter({ ...sample, ...storedKeys(sample) }, filter)).toBe(passes);
});

test('presets cross the new year, and are described by name', () => {
  const presets = periodPresets(MORNING);
  expect(presets.map(it => `${describePeriod(it, MORNING)} ${it.from} ${it.to}`)).toEqual([
    'Today 2027-01-08 2027-01-08',
    'Yesterday 2027-01-07 2027-01-07',
    'Last 7 days 2027-01-02 2027-01-08',
    'This month 2027-01-01 2027-01-31',
    'Last month 2026-12-01 2026-12-31',
  ]);
});

test('a filter comes back from route params, without what is not one', () => {
  const filter = { doctor: 'Dr Bhat', from: '2027-01-02', to: '2027-01-08' };
  expect(sampleFilterSchema.parse({ ...filter, list: 'ready' })).toEqual(filter);
  expect(isFiltered(sampleFilterSchema.parse({ from: 'soon', ward: ['a', 'b'] }))).toBe(false);
});
