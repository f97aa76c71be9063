import fc from 'fast-check';

import { DEMO_MENU } from '@/dev/demo/menu';
import { browseLines, searchLines } from '@/lib/menu/lines';
import { sortAndGroup } from '@/lib/menu/menu';
import { createMenuSearch, sampleKind } from '@/lib/menu/search';
import { everydayTests, usualTests, withUse } from '@/lib/menu/usage';

const menuWith = (code = '', change = {}) =>
  new Map(DEMO_MENU.map(test => [test.code, test.code === code ? { ...test, ...change } : test]));
const shown = lines => lines.flatMap(line => [line.heading || [], line.test.code].flat());
const search = createMenuSearch(DEMO_MENU);

describe('with no query', () => {
  const { all, byKind } = sortAndGroup(menuWith('ESR', { active: false }), 'active');

  test('active tests are listed from A to Z, each under its kind of sample', () => {
    const names = all.map(test => test.name.toLowerCase());
    expect(names).toEqual([...names].sort());
    expect(shown(browseLines(all, { usage: [] }))).toEqual(all.map(test => test.code));
    expect(all.filter(test => !test.active)).toEqual([]);
    expect(byKind.get('Urine')).toEqual(all.filter(test => sampleKind(test) === 'Urine'));
  });

  test('recent and most used tests come first, unless they are inactive', () => {
    const uses = 'LFT LFT LFT RFT RFT NS1 CBC LIP TFT CBC ESR'.split(' ');
    const lines = browseLines(all, { usage: uses.reduce(withUse, []) });
    expect(shown(lines).slice(0, 8).join()).toBe(
      'Recent,CBC,TFT,LIP,Most used,LFT,RFT,Others, A to Z'
    );
  });

  test('a new user opens on what the account orders, and then on everyday tests', () => {
    const samples = ['NS1 CBC', 'NS1 ESR', 'NS1 CBC ESR', 'VITD'].map(it => ({
      testCodes: it.split(' '),
    }));
    const favourites = { usage: [], usual: usualTests(samples), everyday: everydayTests(search) };
    expect(shown(browseLines(all, favourites)).slice(0, 11).join()).toBe(
      'Often ordered,NS1,CBC,Everyday tests,GLU-F,A1C,LIP,LFT,RFT,TFT,Others, A to Z'
    );
  });

  test('whatever the shortlists hold, every test is listed once', () => {
    const codes = fc.array(fc.constantFrom('GONE', 'ESR', ...all.slice(0, 12).map(it => it.code)));
    const usage = codes.map(uses => uses.reduce(withUse, []));
    const listed = lines =>
      lines
        .map(line => line.id)
        .sort()
        .join();
    const everyTest = listed(browseLines(all, { usage: [] }));
    fc.assert(
      fc.property(fc.record({ usage, usual: codes, everyday: codes }), favourites => {
        expect(listed(browseLines(all, favourites))).toBe(everyTest);
      })
    );
  });
});

describe('with a query', () => {
  const find = (query, menu) => searchLines(search, query, { menu, scope: 'active' });

  test('a new price or a deactivation shows before the index is rebuilt', () => {
    expect(find('cbc', menuWith('CBC', { mrp: 1 })).lines[0].test.mrp).toBe(1);
    expect(shown(find('cbc', menuWith('CBC', { active: false })).lines)).not.toContain('CBC');
  });

  test('close tests are offered under a warning, and are not counted as hits', () => {
    const { count, lines } = find('vitamin b13', menuWith());
    expect(count).toBe(0);
    expect(lines[0].heading).toMatch(/^No exact match/);
    expect(lines[0].test.name).toMatch(/Vitamin/);
  });
});
