import fc from 'fast-check';

import { printedTime } from '@/lib/html';
import { dueFrom } from '@/lib/laboratory/due-time';
import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { passesAll } from '@/lib/live/query';
import { describeTiming } from '@/lib/menu/describe';
import { readMenuFile } from '@/lib/menu/file';
import { labTestSchema } from '@/lib/menu/lab-test';
import { collectionPlan, describeReady } from '@/lib/quotes/collection';
import { EMPTY_DRAFT, stillInProgress } from '@/lib/quotes/draft';
import { changesSince, MOST_ITEMS, repriced, toggled, toItem } from '@/lib/quotes/items';
import { quoteFileName, quotePage } from '@/lib/quotes/page';
import { quoteKeys, quotesMatching } from '@/lib/quotes/search';
import { withUnsent } from '@/lib/quotes/unsent';
import { lines } from '@/test/lib/tables/files';

const labTest = (code, name, fields) =>
  labTestSchema.parse({
    code,
    name,
    aliases: [],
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

// A Saturday afternoon.
const OUTLOOK = { now: new Date(2027, 0, 9, 15, 20).getTime(), settings: DEFAULT_LAB_SETTINGS };
const NOVEMBER = {
  recipientName: 'Mira Rao',
  items: ITEMS,
  discountPct: 0,
  createdAt: new Date(2026, 10, 12).getTime(),
  revisedAt: null,
};
const pageOf = (quote, menu = MENU, accountName = 'Lakeview') =>
  quotePage(quote, { lab: { name: 'Lab' }, accountName, menu, ...OUTLOOK });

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

test('tests are grouped by sample type and tube', () => {
  const tests = [LIPID, URINE, ZINC, labTest('UREA', 'Urea', { tube: 'Red top' })];
  expect(collectionPlan(tests.map(toItem), menuOf(...tests))).toMatchObject([
    {
      sampleType: 'Serum',
      tube: 'Red top',
      cap: 'Red',
      tests: 'Lipid Profile · Urea',
      preparations: ['Lipid Profile: Fast overnight.'],
    },
    { sampleType: 'Serum', tube: 'Blue top', tests: 'Zinc', preparations: [] },
    { sampleType: 'Urine', cap: null, tests: 'Urine Culture', preparations: ['Midstream.'] },
  ]);
});

describe('when results would be ready', () => {
  const ready = menu => describeReady(ITEMS, menu, { ...OUTLOOK, write: printedTime });
  const FOUR_PM = new Date(2027, 0, 9, 16).getTime();
  const dueOf = test => printedTime(dueFrom(test, FOUR_PM, DEFAULT_LAB_SETTINGS).dueAt);

  test('is when the slowest test would be due, and says what that supposes', () => {
    expect(ready(MENU)).toBe(
      `Results are expected by ${dueOf(ZINC)}, if the laboratory has the sample by 9 Jan 2027, 4:00 pm.`
    );
  });

  test('is not promised before the hours are known', () => {
    const outlook = { ...OUTLOOK, settings: undefined, write: printedTime };
    expect(describeReady(ITEMS, MENU, outlook)).toMatch(/^Ask the laboratory when/);
  });

  test('is not promised for a test whose sample or turnaround is unknown', () => {
    const unknown = { sampleType: 'Ask the laboratory', tests: 'Zinc' };
    expect(collectionPlan(ITEMS, menuOf(LIPID, URINE))[1]).toMatchObject(unknown);
    for (const zinc of [[], [{ ...ZINC, turnaroundHours: null }]]) {
      expect(ready(menuOf(LIPID, URINE, ...zinc))).toContain(
        `Ask the laboratory about Zinc. The other results are expected by ${dueOf(LIPID)},`
      );
    }
    expect(ready(menuOf())).toMatch(/^Ask the laboratory when/);
  });
});

test('a quote whose last test is removed leaves nothing for the next', () => {
  const draft = { recipientName: 'Mira Rao', discountPct: '15', items: ITEMS };
  expect(stillInProgress(draft)).toBe(draft);
  expect(stillInProgress({ ...draft, items: [] })).toEqual(EMPTY_DRAFT);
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
  const page = pageOf(quote, menuOf(odd), markup);
  expect(page).not.toContain('<b>A');
  expect(page).toContain('₹450.00');
  expect(quoteFileName(quote)).toBe('Quote b A B b 2027-01-08.pdf');
});

test('the page does not offer a test that has been retired, or have it collected', () => {
  const page = pageOf(NOVEMBER, menuOf(LIPID, { ...ZINC, active: false }, URINE));
  expect(page).toContain('The laboratory no longer offers Zinc. The total still includes it.');
  expect(page.match(/No longer offered/g)).toHaveLength(1);
  expect(page.split('What to collect')[1]).not.toContain('Zinc');
  expect(pageOf(NOVEMBER)).not.toMatch(/longer/);
});

test('a November quote that was edited in January is marked as revised, in a file of its own', () => {
  const revised = { ...NOVEMBER, revisedAt: OUTLOOK.now };
  expect(pageOf(revised)).toMatch(/Revised quote.*9 Jan 2027, 3:20 pm.*First quoted.*12 November/s);
  expect(pageOf(NOVEMBER)).not.toContain('Revised');
  expect([NOVEMBER, revised].map(quoteFileName)).toEqual([
    'Quote Mira Rao 2026-11-12.pdf',
    'Quote Mira Rao revised 2027-01-09 15-20-00.pdf',
  ]);
});

test('an imported test prints its run days and its whole instructions, and no made-up code', async () => {
  const specimen =
    '10 ml random Urine. Collect in an acid-washed container and avoid fish for 3 days';
  const { tests } = await readMenuFile(
    lines(
      'Test name,MRP,Specimen type,Test schedule,TAT',
      `Zinc (Urine),2000,${specimen},Tue / Thu 2 pm,Same Day 6 hrs`
    ),
    'list.csv'
  );
  const page = pageOf({ ...NOVEMBER, items: tests.map(toItem) }, menuOf(...tests));
  expect(describeTiming(tests[0])).toMatch(/Tue.*Thu/);
  for (const words of [describeTiming(tests[0]), specimen]) expect(page).toContain(words);
  // The day is the reader's own, and the machine may be in any zone.
  expect(page).toMatch(/expected by (Tue 12|Wed 13) Jan 2027.*the sample by (Mon 11|Tue 12) Jan/);
  expect(page).not.toContain(tests[0].code);
});
