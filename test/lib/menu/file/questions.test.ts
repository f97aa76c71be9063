import { mayImport, MENU_LAYOUT, menuQuestions, readMenuTable } from '@/lib/menu/file';
import { atOnce } from '@/lib/slices';
import { openTable } from '@/lib/tables';
import { lines } from '@/test/lib/tables/files';

const open = (rows, name = 'menu.csv') => openTable(lines(...rows), name, MENU_LAYOUT);
const asked = async (rows, name) =>
  atOnce(menuQuestions(await open(rows, name))).map(({ key }) => key);

describe('whose price it is', () => {
  it.each([
    'B2B RATE LIST',
    'Lab-to-lab tariff',
    'Rates for collection centres',
    ',Doctor’s rates',
  ])('is asked under the title %j', async title =>
    expect(await asked([title, 'Test,Rate', 'Urea,60'])).toEqual(['payer'])
  );

  it('is asked when only the file’s name tells', async () => {
    expect(await asked(['Test,Rate', 'Urea,60'], 'April_B2B.csv')).toEqual(['payer']);
  });

  it.each([
    ['B2B RATE LIST', 'Test,MRP'],
    ['B2B RATE LIST', 'Test,Patient rate'],
    ['Rate list from April', 'Test,Rate'],
    ['Sunrise Laboratory', 'Test,Rate'],
  ])('is not asked of %j over %j', async (title, headings) => {
    expect(await asked([title, headings, 'Urea,60'])).toEqual([]);
  });

  it('must be the patient’s for the import to go ahead', async () => {
    const questions = atOnce(menuQuestions(await open(['B2B RATE LIST', 'Test,Rate', 'Urea,60'])));
    const answers = [{}, { payer: 'client' }, { payer: 'patient' }];
    expect(answers.map(it => mayImport(questions, it))).toEqual([false, false, true]);
  });
});

describe('a turnaround with no unit', () => {
  const rows = ['Urea,60,24', 'Iron,90,4', 'Zinc,500,2 days'];

  it.each([
    ['hours', [24, 4, 48]],
    ['days', [576, 96, 48]],
    ['unknown', [null, null, 48]],
  ])('is asked about once, and read as %s', async (unit, hours) => {
    const table = await open(['Test,MRP,TAT', ...rows]);
    expect(atOnce(menuQuestions(table))).toMatchObject([{ key: 'unit' }]);
    expect(atOnce(readMenuTable(table, { unit })).tests.map(it => it.turnaroundHours)).toEqual(
      hours
    );
  });

  it('is not asked about when the heading has one', async () => {
    expect(await asked(['Test,MRP,TAT (hrs)', ...rows])).toEqual([]);
  });
});
