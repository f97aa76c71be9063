import { DEMO_MENU } from '@/dev/demo/menu';
import { shownCode } from '@/lib/menu/describe';
import { planMenuImport, readMenuFile, testsToWrite } from '@/lib/menu/file';
import { deriveCode } from '@/lib/menu/file/derived-code';
import { formerNamesAfter } from '@/lib/menu/lab-test';
import { atOnce } from '@/lib/slices';
import { lines } from '@/test/lib/tables/files';

const read = (...rows) => readMenuFile(lines(...rows), 'menu.csv');
const menuOf = async (...rows) => (await read(...rows)).tests;
const renamed = (test, name) => ({ ...test, name, ...formerNamesAfter(test, name) });

test('after a mistaken Deactivate, the full list offers to bring its tests back', async () => {
  const [urea, ...others] = await menuOf('Test,MRP', 'Urea,90', 'Iron,300', 'Zinc,900', 'Lead,800');
  const stored = [urea, ...others.map(test => ({ ...test, active: false }))];
  const file = await read('Test,MRP,Active', 'Urea,90,', 'Iron,300,', 'Zinc,950,', 'Lead,800,No');
  const plan = atOnce(planMenuImport(stored, file));
  expect(plan).toMatchObject({
    inactive: [{ name: 'Iron' }, { name: 'Zinc' }],
    unchanged: [{ name: 'Urea' }, { name: 'Lead' }],
  });
  const written = reactivate => testsToWrite(plan, { deactivateAbsent: false, reactivate });
  expect(written(false)).toMatchObject([{ name: 'Zinc', mrp: 950, active: false }]);
  expect(written(true)).toMatchObject([
    { name: 'Iron', active: true },
    { name: 'Zinc', mrp: 950, active: true },
  ]);
});

describe('the column of names', () => {
  it.each([
    ['Title,Parameter,MRP', '12 included', '40 included'],
    ['Package,Tests,MRP', '12', '40+'],
    ['Description,Investigations,MRP', 'Includes 12 tests', '40 Parameters'],
  ])('of %s is not the one that counts', async (headings, one, other) => {
    const menu = await menuOf(headings, `Basic Health,${one},900`, `Senior Care,${other},2500`);
    expect(menu.map(test => test.name)).toEqual(['Basic Health', 'Senior Care']);
  });

  it('is left to the admin if no other heading fits', () =>
    expect(read('Offer,Parameter,MRP', 'Basic Health,12 included,900')).rejects.toThrow(
      /which column is “Test name”/
    ));
});

describe('a stored code under another name', () => {
  const planOf = async (was, is) =>
    atOnce(
      planMenuImport(
        await menuOf('Code;Test;MRP', `T1;${was};100`),
        await read('Code;Test;MRP', `T1;${is};200`)
      )
    );

  it.each([
    ['Stool Routine', 'STOOL C/S'],
    ['Vitamin B12', 'Vitamin D'],
    ['Testosterone', 'Free Testosterone'],
    ['Dengue (IgG)', 'Dengue (IgM)'],
    ['Herpes Simplex Virus IgG', 'Herpes Simplex Virus IgM'],
    ['Calcium, Serum', 'Calcium, Urine'],
    ['HCV RNA Qualitative', 'HCV RNA Quantitative'],
    ['Selenium, Serum', 'Selenium, Blood'],
    ['Platelet Count', 'Platelet Antibodies'],
    ['CRP', 'CRP (High Sensitivity)'],
    ['HSV 2 IgM', 'HSV 1+2 IgM'],
    ['Rubella IgG', 'Rubeola IgG'],
  ])('is a clash between %j and %j', async (one, other) => {
    const clash = { changed: [], absent: [], problems: [{ row: 2 }] };
    expect(await planOf(one, other)).toMatchObject({
      ...clash,
      clashes: [{ stored: { name: one }, name: other }],
    });
    expect(await planOf(other, one)).toMatchObject({ ...clash, clashes: [{ name: one }] });
  });

  it.each([
    ['Stool Routine', 'STOOL R/E'],
    ['Complete Blood Count', 'CBC'],
    ['Platelet Distribution Width', 'PDW'],
    ['Ferritin', 'S. Ferritin (CLIA)'],
    ['Glucose, Fasting', 'Fasting blood sugar'],
    ['Aldostrone', 'Aldosterone'],
    ['Folic Acd', 'Folic Acid'],
  ])('is a new name between %j and %j', async (one, other) => {
    const change = { changed: [{ after: { mrp: 200 } }], problems: [] };
    expect(await planOf(one, other)).toMatchObject(change);
    expect(await planOf(other, one)).toMatchObject(change);
  });

  it('keeps the old details only if the admin says that it is the same test', async () => {
    const stored = await menuOf('Code,Test,MRP,TAT', 'T1,Stool Routine,100,4 h');
    const file = await read('Code,Test,MRP', 'T1,STOOL C/S,600');
    const after = choice => atOnce(planMenuImport(stored, file, choice)).changed[0].after;
    expect(after('rename')).toMatchObject({ name: 'STOOL C/S', turnaroundHours: 4 });
    expect(after('replace')).toStrictEqual(file.tests[0]);
  });
});

describe('a list with no codes that still has a typo', () => {
  const TYPO = 'Alkaline Phosphatse, Serum';
  const MENDED = 'Alkaline Phosphatase, Serum';

  it.each([
    ['mended', '', test => renamed(test, MENDED)],
    ['mended by 1.1.0', '', test => ({ ...test, name: MENDED })],
    ['mended, with a code of its own', 'B12', test => renamed(test, MENDED)],
    ['renamed twice', '', test => renamed(renamed(test, MENDED), 'Bone and liver enzyme')],
  ])('updates the price of a test that was %s, and keeps its name', async (_how, code, mend) => {
    const stored = (await menuOf('Code;Test;MRP', `${code};${TYPO};100`)).map(mend);
    const plan = atOnce(planMenuImport(stored, await read('Test;MRP', `${TYPO};150`)));
    expect(plan).toMatchObject({ added: [], absent: [], problems: [], notes: [{ row: 2 }] });
    expect(plan.changed[0].after).toStrictEqual({ ...stored[0], mrp: 150 });
  });

  it('does not give one test the prices of two rows', async () => {
    const stored = (await menuOf('Test;MRP', `${TYPO};100`)).map(test => renamed(test, MENDED));
    const plan = atOnce(
      planMenuImport(stored, await read('Test;MRP', `${TYPO};150`, `${MENDED};170`))
    );
    expect(plan).toMatchObject({ changed: [{ after: { mrp: 170 } }], problems: [{ row: 2 }] });
  });
});

describe('a code that was made from a name', () => {
  const made = name => ({ code: deriveCode(name), name });

  it.each([
    { code: 'URINE-ROUTIN-689C9', name: 'URINE ROUTINE EXAMINATION' },
    made('Vitamin B12'),
    made('रक्त समूह'),
    renamed(made('Sugar (F)'), 'Glucose, Fasting'),
    { ...made('Vitmin B12'), name: 'Vitamin B12' },
    { ...made('Alkalin Phosphatase, Serum'), name: 'Alkaline Phosphatase, Serum' },
  ])('is not shown: $code', test => expect(shownCode(test)).toBeNull());

  it('is told from the laboratory’s own', () => {
    const hidden = DEMO_MENU.filter(test => !shownCode(test));
    expect(hidden.filter(test => test.code !== deriveCode(test.name))).toEqual([]);
    expect(shownCode({ code: 'HIV-COMBO', name: 'HIV' })).toBe('HIV-COMBO');
  });
});
