import fc from 'fast-check';

import { DEMO_MENU } from '@/dev/demo/menu';
import { createMenuSearch, createMenuSearchInSlices } from '@/lib/menu/search';
import { DEPARTMENTS } from '@/lib/menu/search/vocabulary';

import { searchOf } from './menu';

const search = createMenuSearch(DEMO_MENU);
const active = DEMO_MENU.filter(test => test.active);
const anyName = fc.constantFrom(...active.map(test => test.name));
const anyQuery = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.tuple(anyName, fc.nat(12), fc.nat(30)).map(([name, from, to]) => name.slice(from, to))
);

test.each(['code', 'name'])('every test is first for its own %s', key => {
  expect(active.filter(test => search(test[key].toLowerCase())[0]?.test !== test)).toEqual([]);
});

test('every name in the vocabulary finds a test that has the first name of its line', () => {
  const lines = DEPARTMENTS.join('').replaceAll('*', '').split('\n').filter(Boolean);
  const lost = lines.flatMap(line => {
    const [first, ...others] = line.split(/[|<]/);
    const searchOne = searchOf(first);
    return others.filter(other => searchOne(other).length === 0);
  });
  expect(lost).toEqual([]);
});

test('hits are distinct, and their marks are in order and inside the name', () => {
  fc.assert(
    fc.property(anyQuery, query => {
      const hits = search(query);
      expect(new Set(hits.map(hit => hit.test)).size).toBe(hits.length);
      for (const { test, nameRanges } of hits) {
        const edges = [0, ...nameRanges.flat(), test.name.length];
        expect(edges).toEqual([...edges].sort((a, b) => a - b));
      }
    })
  );
});

test('the order of the menu makes no difference', () => {
  const reversed = createMenuSearch([...DEMO_MENU].reverse());
  fc.assert(fc.property(anyQuery, query => void expect(reversed(query)).toEqual(search(query))));
});

describe('building in slices', () => {
  beforeEach(() => {
    let now = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => now++);
  });
  afterEach(() => jest.restoreAllMocks());

  test('pauses often and ends in the same search', async () => {
    const pause = jest.fn(async () => {});
    const sliced = await createMenuSearchInSlices(DEMO_MENU, { pause });
    expect(pause.mock.calls.length).toBeGreaterThan(30);
    expect(sliced('thyro')).toEqual(search('thyro'));
  });

  test('stops once aborted', async () => {
    const build = new AbortController();
    const pause = jest.fn(async () => build.abort());
    expect(await createMenuSearchInSlices(DEMO_MENU, { pause, signal: build.signal })).toBeNull();
    expect(pause).toHaveBeenCalledTimes(1);
  });
});

test('a lower limit gives the start of the same list', () => {
  fc.assert(
    fc.property(anyQuery, fc.integer({ min: 1, max: 20 }), (query, limit) => {
      expect(search(query, { limit })).toEqual(search(query, { limit: Infinity }).slice(0, limit));
    })
  );
});
