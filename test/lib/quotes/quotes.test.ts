import fc from 'fast-check';

import { passesAll } from '@/lib/live/query';
import { collectionPlan } from '@/lib/quotes/collection';
import { changesSince, MOST_ITEMS, repriced, toggled, toItem } from '@/lib/quotes/items';
import { quoteFileName, quotePage } from '@/lib/quotes/page';
import { quoteKeys, quotesMatching } from '@/lib/quotes/search';
import { withUnsent } from '@/lib/quotes/unsent';

const labTest = (code, name, fields) => ({
  code,
  name,
  mrp: 500,
  sampleType: 'Serum',
  turnaroundHours: 6,
  active: true,
  ...fields,
});
const LIPID = labTest('LIP', 'Lipid Profile', { tube: 'Red top', preparation: 'Fast overnight.' });
const ZINC = labTest('ZN', 'Zinc', { sampleType: 'SERUM', tube: 'Blue top', turnaroundHours: 48 });
const URINE = labTest('UR/1', 'Urine Culture', { sampleType: 'Urine', preparation: 'Midstream.' });
const ITEMS = [LIPID, ZINC, URINE].map(toItem);
const menuOf = (...tests) => new Map(tests.map(test => [test.code, test]));
const MENU = menuOf(LIPID, ZINC, URINE);

test('no order of taps puts a test in a quote twice', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...MENU.values())), taps => {
      const zinc = taps.reduce(toggled, []).filter(item => item.testCode === 'ZN');
      expect(zinc).toHaveLength(taps.filter(test => test === ZINC).length % 2);
    })
  );
});

test('a full quote refuses one more test, and still lets one go', () => {
  const tests = Array.from({ length: MOST_ITEMS }, (_, index) => labTest(`T${index}`, 'Test'));
  expect(() => toggled(tests.map(toItem), ZINC)).toThrow('at most 200 tests');
  expect(toggled(tests.map(toItem), tests[0])).toHaveLength(MOST_ITEMS - 1);
});

test("a duplicate takes today's prices, and says what changed", () => {
  const today = menuOf({ ...LIPID, active: false }, { ...ZINC, name: 'Zinc, Serum', mrp: 920.5 });
  expect(repriced(ITEMS, today).map(item => item.mrp)).toEqual([500, 920.5, 500]);
  expect(changesSince(ITEMS, MENU)).toEqual([]);
  expect(changesSince(ITEMS, today)).toEqual([
    'Lipid Profile is no longer offered',
    'Zinc is now called Zinc, Serum',
    'Zinc, Serum: ₹500 → ₹920.50',
  ]);
});

test('tests are grouped by sample type and tube, and the slowest says when all are ready', () => {
  const tests = [LIPID, URINE, ZINC, labTest('UREA', 'Urea', { tube: 'Red top' })];
  expect(collectionPlan(tests.map(toItem), menuOf(...tests))).toEqual({
    samples: [
      {
        sampleType: 'Serum',
        tube: 'Red top',
        tests: 'Lipid Profile · Urea',
        preparations: ['Lipid Profile: Fast overnight.'],
      },
      { sampleType: 'Serum', tube: 'Blue top', tests: 'Zinc', preparations: [] },
      { sampleType: 'Urine', tests: 'Urine Culture', preparations: ['Midstream.'] },
    ],
    ready: 'All results are expected within 2 days of the samples reaching the laboratory.',
  });
});

test('nothing is promised for a test whose sample or turnaround is unknown', () => {
  const { samples, ready } = collectionPlan(ITEMS, menuOf(LIPID, URINE));
  expect(samples[1]).toMatchObject({ sampleType: 'Ask the laboratory', tests: 'Zinc' });
  expect(ready).toMatch(/^Ask the laboratory about Zinc\. The other results .* within 6 h /);
  expect(collectionPlan(ITEMS, menuOf()).ready).toMatch(/^Ask the laboratory when/);
});

test.each([
  ...['mi', 'souza MIRA', 'dsouza', 'सुनी', 'lipid pro', 'ur/1', ''].map(query => [query, true]),
  ...['mirza', 'lipid zinc'].map(query => [query, false]),
])('the server and the phone agree on a search for %j', (query, found) => {
  const quote = { recipientName: "Mira सुनीता D'Souza", items: ITEMS };
  const { where, matches = () => true } = quotesMatching(query);
  expect(passesAll({ searchKeys: quoteKeys(quote) }, where)).toBe(found);
  expect(matches(quote)).toBe(found);
});

test('unsent changes show over the stored quotes, refused ones first', () => {
  const [a, b, c, d] = ['a', 'b', 'c', 'd'].map((id, createdAt) => ({ id, createdAt }));
  const change = (action, quote, failure = null) => ({ payload: { action, quote }, failure });
  const edited = { ...a, discountPct: 12 };
  const outbox = [change('save', d), change('delete', c), change('save', edited, 'Too much')];
  expect(withUnsent([c, b, a], outbox)).toEqual([
    { ...edited, unsent: outbox[2] },
    { ...d, unsent: outbox[0] },
    b,
  ]);
});

test('the page keeps text as text, and works its figures out from the items', () => {
  const markup = '<b>A & B</b>';
  const odd = labTest(markup, markup, { sampleType: markup, tube: markup, preparation: markup });
  const quote = {
    recipientName: markup,
    items: [toItem(odd)],
    discountPct: 10,
    total: 1,
    createdAt: new Date(2027, 0, 8).getTime(),
  };
  const page = quotePage(quote, { lab: { name: 'Lab' }, accountName: markup, menu: menuOf(odd) });
  expect(page).not.toContain('<b>A');
  expect(page).toContain('₹450.00');
  expect(quoteFileName(quote)).toBe('Quote b A B b 2027-01-08.pdf');
});
