import fc from 'fast-check';
import Papa from 'papaparse';

import { planMenuImport, readMenuFile, testsToWrite, writeMenuFile } from '@/lib/menu-file';
import { labTestSchema } from '@/lib/schemas/lab-test';

import { lines } from '../tables/files';

const labTest = (code, name, more) => ({
  code,
  name,
  aliases: [],
  sampleType: 'Serum',
  mrp: 100,
  turnaroundHours: 24,
  active: true,
  ...more,
});
const planOf = async (stored, ...rows) =>
  planMenuImport(stored, await readMenuFile(lines(...rows), 'menu.csv'));
const write = (stored, tests) => [
  ...new Map([...stored, ...tests].map(test => [test.code, test])).values(),
];

const awkwardText = fc
  .array(fc.constantFrom(...'aZ09 ,;|"\'=+-@/\n\tβरा'), { maxLength: 8 })
  .map(characters => `${characters.join('')}x`);
const menus = (code, name) =>
  fc.uniqueArray(
    fc
      .record({
        code,
        name,
        aliases: fc.uniqueArray(awkwardText, {
          maxLength: 3,
          selector: alias => alias.replace(/\s/g, ''),
        }),
        sampleType: fc.option(awkwardText, { nil: '' }),
        mrp: fc.integer({ min: 1, max: 99_999_999 }).map(paise => paise / 100),
        turnaroundHours: fc.option(fc.integer({ min: 1, max: 2000 })),
        active: fc.boolean(),
        tube: fc.option(awkwardText),
        preparation: fc.option(awkwardText),
      })
      .map(test => labTestSchema.parse(test)),
    { minLength: 1, selector: test => test.code }
  );

describe('the plan of an import', () => {
  it('sorts tests into new, changed, unchanged and absent', async () => {
    const stored = [
      labTest('U', 'Urea'),
      labTest('I', 'Iron'),
      labTest('Z', 'Zinc'),
      labTest('L', 'Lead', { active: false }),
      labTest('C', 'Copper', { active: false }),
    ];
    const plan = await planOf(
      stored,
      'Code,Test,MRP',
      'U,Urea,130',
      'I,Iron,100',
      'T,TSH,300',
      'C,Copper,100'
    );
    expect(plan).toMatchObject({
      added: [{ code: 'T' }],
      changed: [
        { before: { mrp: 100 }, after: { code: 'U', mrp: 130 }, fields: ['mrp'] },
        { after: { code: 'C', active: true }, fields: ['active'] },
      ],
      unchanged: [{ code: 'I' }],
      absent: [{ code: 'Z' }],
    });
    const switchedOff = deactivateAbsent =>
      testsToWrite(plan, { deactivateAbsent }).filter(({ active }) => !active);
    expect(switchedOff(false)).toEqual([]);
    expect(switchedOff(true)).toEqual([labTest('Z', 'Zinc', { active: false })]);
  });

  it('never wipes a stored value with an unknown one', async () => {
    const stored = labTest('U', 'Urea', { aliases: ['BUN'], tube: 'Red', preparation: 'Fast' });
    const plan = await planOf(
      [stored],
      'Code,Test,MRP,Sample,TAT,Aliases',
      'U,Urea,130,NA,on request,N/A'
    );
    expect(plan.changed[0].after).toStrictEqual({ ...stored, mrp: 130 });
  });

  it('does not call a test absent because its row has a problem', async () => {
    const stored = [labTest('U', 'Urea'), labTest('I', 'Iron')];
    const plan = await planOf(stored, 'Code,Test,MRP', 'U,Urea,call', ',Iron,');
    expect(plan).toEqual({ added: [], changed: [], unchanged: [], absent: [] });
  });

  it('matches a row without a code to the one stored test of that name', async () => {
    const stored = [labTest('B1', 'Urea'), labTest('B2', 'Iron'), labTest('B3', 'Iron')];
    const plan = await planOf(stored, 'Test,MRP', 'Urea,130', 'Iron,200');
    expect(plan).toMatchObject({
      changed: [{ after: { code: 'B1', mrp: 130 } }],
      added: [{ code: 'IRON' }],
    });
  });

  it('does not take a file’s own code for a stored name', async () => {
    const plan = await planOf([labTest('B1', 'PT')], 'Code,Test,MRP', 'PT,Pregnancy test,90');
    expect(plan).toMatchObject({ added: [{ code: 'PT' }], changed: [] });
  });

  it('ends in the same menu when cut off and run again, and then changes nothing', () => {
    const overlapping = menus(fc.constantFrom(...'ABCDEF'), fc.constantFrom(...'ABCD'));
    fc.assert(
      fc.property(
        overlapping,
        overlapping,
        fc.nat(8),
        fc.boolean(),
        (stored, tests, cut, deactivateAbsent) => {
          const writes = menu =>
            testsToWrite(planMenuImport(menu, { tests, problems: [] }), { deactivateAbsent });
          const whole = write(stored, writes(stored));
          const partial = write(stored, writes(stored).slice(0, cut));
          expect(write(partial, writes(partial))).toEqual(whole);
          expect(writes(whole)).toEqual([]);
        }
      )
    );
  });
});

describe('an exported menu', () => {
  it('imports back unchanged and holds no formula', () =>
    fc.assert(
      fc.asyncProperty(menus(awkwardText, awkwardText), async menu => {
        const bytes = writeMenuFile(menu);
        const cells = Papa.parse(Buffer.from(bytes).toString(), { delimiter: ',' }).data.flat();
        expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);

        const file = await readMenuFile(bytes, 'menu.csv');
        expect(file.problems).toEqual([]);
        // In both directions, so that a value lost on the way cannot pass as unknown.
        expect(planMenuImport(menu, file).unchanged).toEqual(menu);
        expect(planMenuImport(file.tests, { tests: menu, problems: [] }).changed).toEqual([]);
      })
    ));
});
