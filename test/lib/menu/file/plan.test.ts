import fc from 'fast-check';
import Papa from 'papaparse';

import { planMenuImport, readMenuFile, testsToWrite, writeMenuFile } from '@/lib/menu/file';
import { differences } from '@/lib/menu/file/merge';
import { labTestSchema } from '@/lib/menu/lab-test';
import { atOnce } from '@/lib/slices';
import { lines } from '@/test/lib/tables/files';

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
  atOnce(planMenuImport(stored, await readMenuFile(lines(...rows), 'menu.csv')));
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
      'Code,Test,MRP,Active',
      'U,Urea,130,',
      'I,Iron,100,',
      'T,TSH,300,',
      'C,Copper,100,Yes'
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

  it.each(['Nil', 'None', 'TBD', '0', 'Not available'])('takes %j for no value', async cell => {
    const stored = labTest('U', 'Urea', { aliases: ['BUN'], tube: 'Red' });
    const plan = await planOf(
      [stored],
      'Test,MRP,Sample,Tube,Aliases',
      `Urea,100,${cell},${cell},${cell}`
    );
    expect(plan.unchanged).toEqual([stored]);
  });

  it.each(['Vial', 'Sample container'])('keeps a stored sample type beside a %s', async tube => {
    const stored = [labTest('U', 'Urea'), labTest('I', 'Iron', { sampleType: 'Red', tube: 'Red' })];
    const plan = await planOf(
      stored,
      `Test,MRP,${tube}`,
      'Urea,100,Gold',
      'Iron,100,Gold',
      'ESR,90,Black'
    );
    expect(testsToWrite(plan, { deactivateAbsent: false })).toMatchObject([
      { name: 'ESR', sampleType: 'Black' },
      { name: 'Urea', sampleType: 'Serum', tube: 'Gold' },
      { name: 'Iron', sampleType: 'Gold' },
    ]);
  });

  it('leaves a withdrawn test withdrawn, and adds a short name to its aliases', async () => {
    const stored = labTest('U', 'Urea', { aliases: ['BUN'], active: false });
    const after = async heading =>
      (await planOf([stored], `Test,MRP,${heading}`, 'Urea,100,UR')).changed[0].after;
    expect(await after('Short name')).toEqual({ ...stored, aliases: ['BUN', 'UR'] });
    expect(await after('Aliases')).toEqual({ ...stored, aliases: ['UR'] });
  });

  it.each(['101,TSH,150', '101,Urine routine,150', ',PT,150'])(
    'reports %s, whose code another test has',
    async row => {
      const stored = [
        labTest('101', 'Urine culture', { sampleType: 'Urine', aliases: ['urine c/s'] }),
        labTest('PT', 'Pregnancy Test'),
      ];
      expect(await planOf(stored, 'Code,Test,MRP', row)).toMatchObject({
        added: [],
        changed: [],
        problems: [{ row: 2, message: expect.stringContaining('The menu uses the code') }],
      });
    }
  );

  it('renames a test to an alias, and finds a name that is another test’s code', async () => {
    const stored = [
      labTest('R', 'Renal Function Tests', { aliases: ['KFT'] }),
      labTest('PT', 'Pregnancy Test'),
      labTest('C1', 'PT'),
    ];
    expect(await planOf(stored, 'Code,Test,MRP', 'R,KFT,100', ',PT,150')).toMatchObject({
      changed: [
        { after: { name: 'KFT', sampleType: 'Serum' } },
        { after: { code: 'C1', mrp: 150 } },
      ],
      problems: [],
    });
  });

  it('moves a test from a code made from its name to the laboratory’s own', async () => {
    const stored = [
      labTest('LIPID-PROFILE', 'Lipid Profile', { aliases: ['Fats'] }),
      labTest('CALCIUM', 'Calcium'),
    ];
    const plan = await planOf(
      stored,
      'Code,Test,MRP,Sample',
      'L1,Lipid Profile,800,',
      'U7,Calcium,90,Urine'
    );
    const menu = write(stored, testsToWrite(plan, { deactivateAbsent: false }));
    expect(menu).toMatchObject([
      { code: 'LIPID-PROFILE', active: false },
      { code: 'CALCIUM', active: true },
      { code: 'L1', mrp: 800, aliases: ['Fats'], active: true },
      { code: 'U7', turnaroundHours: null },
    ]);
    const uncodedAgain = await planOf(menu, 'Test,MRP', 'Lipid Profile,900');
    expect(uncodedAgain.changed).toMatchObject([{ after: { code: 'L1' } }]);
  });

  it('does not call a test absent because its row has a problem', async () => {
    const stored = [labTest('U', 'Urea'), labTest('I', 'Iron')];
    const plan = await planOf(stored, 'Code,Test,MRP', 'U,Urea,call', ',Iron,');
    expect(plan).toMatchObject({ added: [], changed: [], unchanged: [], absent: [] });
  });

  it('matches a row without a code to the one stored test of that name', async () => {
    const stored = [labTest('B1', 'Urea'), labTest('B2', 'Iron'), labTest('B3', 'Iron')];
    const plan = await planOf(stored, 'Test,MRP', 'Urea,130', 'Iron,200');
    expect(plan).toMatchObject({
      changed: [{ after: { code: 'B1', mrp: 130 } }],
      added: [],
      absent: [],
      problems: [{ row: 3, message: expect.stringContaining('several tests of this name') }],
    });
  });

  it('does not take a file’s own code for a stored name', async () => {
    const plan = await planOf([labTest('B1', 'PT')], 'Code,Test,MRP', 'PT,Pregnancy test,90');
    expect(plan).toMatchObject({ added: [{ code: 'PT' }], changed: [] });
  });

  it('ends in the same menu when cut off and run again, and then changes nothing', () => {
    const overlapping = menus(fc.constantFrom(...'ABCDEF'), fc.constantFrom(...'ABCD'));
    return fc.assert(
      fc.asyncProperty(
        overlapping,
        overlapping,
        fc.nat(8),
        fc.boolean(),
        fc.subarray([...'ABCDEF']),
        async (stored, tests, cut, deactivateAbsent, uncoded) => {
          const listed = tests.map(it => (uncoded.includes(it.code) ? { ...it, code: '' } : it));
          const file = await readMenuFile(writeMenuFile(listed), 'menu.csv');
          const writes = menu =>
            testsToWrite(atOnce(planMenuImport(menu, file)), { deactivateAbsent });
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
        expect(atOnce(planMenuImport(menu, file)).unchanged).toEqual(menu);
        // A plan would pass a value lost on the way as unknown.
        expect(menu.flatMap((test, at) => differences(test, file.tests[at]))).toEqual([]);
      })
    ));
});
