import { MENU_LAYOUT, readMenuFile, readMenuTable } from '@/lib/menu/file';
import { atOnce } from '@/lib/slices';
import { openTable } from '@/lib/tables';
import { lines, workbook } from '@/test/lib/tables/files';

const read = (...rows) => readMenuFile(lines(...rows), 'menu.csv');
const codes = ({ tests }) => tests.map(({ code }) => code);
const problemAt = (row, message) => ({ row, message: expect.stringMatching(message) });

describe('a laboratory’s own price list', () => {
  const rows = [
    ['Rate card, April'],
    [
      'S.No',
      'Dept Code',
      'Inv. Code',
      'Test Type',
      'Investigation',
      'B2B Rate',
      'M.R.P. (₹)',
      'Specimen',
      'Vial',
      'Run Days',
      'Reporting Time',
      'Patient Preparation',
    ],
    [
      '1',
      'B',
      '0071',
      'Routine',
      'Lipid   Profile',
      '300',
      'Rs. 750/-',
      'Serum',
      'Red',
      'Daily',
      'Same day',
      'Fast for 12 hours',
    ],
    ['', '', '', 'Flow cytometry'],
    [
      '2',
      'F',
      'cd4/8',
      'Special',
      'CD4 and CD8',
      '900',
      '2,100.00',
      'N/A',
      '-',
      '2 days',
      'Ask',
      '',
    ],
  ];

  it.each([
    ['TSV', async () => lines(...rows.map(row => row.join('\t')))],
    ['XLSX', () => workbook({ Rates: rows })],
  ])('is read from %s', async (format, bytes) => {
    expect(await readMenuFile(await bytes(), `rates.${format}`)).toStrictEqual({
      problems: [],
      rows: expect.any(Array),
      setAside: [],
      tests: [
        {
          code: '0071',
          name: 'Lipid Profile',
          aliases: [],
          sampleType: 'Serum',
          mrp: 750,
          turnaroundHours: 12,
          active: true,
          tube: 'Red',
          preparation: 'Fast for 12 hours',
        },
        {
          code: 'CD4/8',
          name: 'CD4 and CD8',
          aliases: [],
          sampleType: '',
          mrp: 2100,
          turnaroundHours: null,
          active: true,
        },
      ],
    });
  });

  it.each([
    'client_rate,mrp',
    'Price,MRP',
    'Net Price,Price',
    'Price (B2B),Price (B2C)',
    'Rate,Patient Rate',
    'Lab Rate,Patient Amount',
    'Centre Rate,Patient Cost',
    'Referral Rate,Test Cost',
    'CC Rate,Amount',
    'Doctor Price,Amount',
    'Rate,Cost to Patient',
    'Lab Rate,Lab MRP',
    'Old MRP,MRP',
    'GST Amount,Price with GST',
    'Price ($),Price (₹)',
    'MRP,Revised MRP',
    'Offer Price,Charges in Rs.',
  ])('takes the second of %s as the MRP', async prices => {
    expect((await read(`Test,${prices}`, 'Urea,60,120')).tests[0].mrp).toBe(120);
  });

  it.each(['Cost,Price', 'Zone Rate,Amount', 'Rate,Rs', 'Net,Urgent Charges', 'Net,MRP (USD)'])(
    'leaves %s to the admin',
    prices => expect(read(`Test,${prices}`, 'TSH,120,300')).rejects.toThrow(/which column is “MRP”/)
  );

  it.each([
    ['Price', 'B2B,MRP'],
    ['Rate', 'Lab,Patient'],
  ])('reads %s over %s as two headings, on every page', async (upper, lower) => {
    const headings = [`Test,${upper},,TAT`, `,${lower},`];
    expect(await read(...headings, 'Urea,60,120,1 day', ...headings, 'Iron,90,300,')).toMatchObject(
      {
        tests: [{ mrp: 120, turnaroundHours: 24 }, { mrp: 300 }],
        problems: [],
      }
    );
  });

  it('reads on into a second table whose columns agree', async () => {
    expect(
      await read('Test,Method,MRP', 'Urea,GLDH,120', 'PACKAGE,Includes,Price', 'Fever,CBC,900')
    ).toMatchObject({
      tests: [{ mrp: 120 }, { mrp: 900 }],
      problems: [],
    });
  });

  it.each(['Package,MRP,B2B', 'Test,Method,Net Rate', 'MRP,Test,B2B'])(
    'reports the rows of a second table headed %s',
    async headings => {
      expect(await read('Test,B2B,MRP', 'Urea,60,120', headings, 'Fever,900,400')).toMatchObject({
        tests: [{ mrp: 120 }],
        problems: [problemAt(4, /other headings, in row 3/)],
      });
    }
  );

  it('reports a smaller table above the one that it reads', async () => {
    const { problems } = await read('Test,MRP', 'Urea,120', 'Code,Package,MRP', 'F,Fever,900');
    expect(problems).toMatchObject([problemAt(2, /other headings, in row 1/)]);
  });

  it('does not take a row with no price for headings', async () => {
    expect(
      await read('Type,Test name,MRP', 'Test,Karyotype,Price on request', 'Test,Urea,120')
    ).toMatchObject({
      tests: [{ name: 'Urea' }],
      problems: [problemAt(2, /Karyotype/)],
    });
  });

  it('keeps tests whose names start like a total', async () => {
    expect(
      (await read('Test,MRP', 'Total Protein,1', 'Total T3,2', 'Total Count,3')).tests
    ).toHaveLength(3);
  });

  it('never guesses that a trade price is the MRP, but lets the admin say so', async () => {
    const table = await openTable(
      lines('Code,Test,Trade Price', 'U,Urea,60'),
      'menu.csv',
      MENU_LAYOUT
    );
    expect(() => atOnce(readMenuTable(table))).toThrow(/which column is “MRP”/);
    const { tests } = atOnce(readMenuTable({ ...table, columns: { ...table.columns, mrp: 2 } }));
    expect(tests[0].mrp).toBe(60);
  });

  it.each([
    ['TAT (Days)', '2-3', 72],
    ['turnaroundHours', '6', 6],
    ['TAT', '6', null],
  ])('takes the unit from the heading %j', async (heading, cell, hours) => {
    const { tests } = await read(`Test,MRP,${heading}`, `Urea,120,${cell}`);
    expect(tests[0].turnaroundHours).toBe(hours);
  });

  it('takes the tube as the sample type where there is no other', async () => {
    expect((await read('Test,MRP,Vial', 'ESR,90,Black')).tests[0].sampleType).toBe('Black');
  });

  it('splits aliases', async () => {
    const { tests } = await read('Test,MRP,Synonyms', 'Calcitriol,900,"1,25 D, active D; D3 | D3"');
    expect(tests[0].aliases).toEqual(['1,25 D', 'active D', 'D3']);
  });
});

describe('problems', () => {
  it('name the row, and leave the other rows alone', async () => {
    const file = await read(
      'Price list',
      'Code,Test,MRP,Active',
      'A,Albumin,-50,',
      'B,Bilirubin,,',
      '',
      'C,Calcium,call,',
      'D,,100,',
      'E,Estradiol,500,maybe',
      `F,${'x'.repeat(301)},100,`,
      '1.2E+11,Iron,100,',
      'NA,Sodium,150,no'
    );
    expect(file.tests).toMatchObject([{ code: 'NA', mrp: 150, active: false }]);
    expect(file.problems).toMatchObject([
      problemAt(3, /Albumin.*more than 0/),
      problemAt(4, /price is missing/),
      problemAt(6, /“call”/),
      problemAt(7, /name is missing/),
      problemAt(8, /Yes or No/),
      problemAt(9, /Test name is too long/),
      problemAt(10, /as Text/),
    ]);
  });

  it('withhold a code that has two prices', async () => {
    const file = await read('Code,Test,MRP', 'K,Potassium,200', 'U,Urea,120', 'k ,Potassium,250');
    expect(codes(file)).toEqual(['U']);
    expect(file.problems).toMatchObject([
      problemAt(2, /₹200 here and ₹250 in row 4/),
      problemAt(4, /₹250 here and ₹200 in row 2/),
    ]);
  });

  it('name a second sample type under one name', async () => {
    const file = await read(
      'Test,MRP,Sample',
      'Calcium,150,Serum',
      'Calcium,150,SERUM',
      'Calcium,150,Urine'
    );
    expect(file.problems).toMatchObject([problemAt(4, /Row 2 .* sample “Serum”/)]);
  });

  it('pass over a plain repeat, but not a second name', async () => {
    const file = await read('Code,Test,MRP', 'T,Free T3,300', 'T,FREE T3,300', 'T,Free T4,300');
    expect(file.tests).toMatchObject([{ name: 'Free T3' }]);
    expect(file.problems).toMatchObject([problemAt(4, /Row 2 already uses the code T/)]);
  });
});

describe('codes made from names', () => {
  const derive = async (...names) =>
    codes(await read('Test\tMRP', ...names.map(name => `${name}\t10`)));

  it('are the same in every version of the app', async () => {
    expect(await derive('Vitamin B12', 'Glucose, Post-Prandial')).toEqual([
      'VITAMIN-B12',
      'GLUCOSE-POST-USDSP',
    ]);
  });

  it('ignore order, letter case and spacing', async () => {
    const before = await derive('Iron (Serum)', 'Urea');
    expect(await derive('UREA', 'Zinc', 'iron( serum )')).toEqual([before[1], 'ZINC', before[0]]);
  });

  it('keep look-alikes apart', async () => {
    const names = [
      'CD4',
      'CD4+',
      'Cytomegalovirus antibody IgG',
      'Cytomegalovirus antibody IgM',
      'रक्त',
      'मूत्र',
    ];
    expect(new Set(await derive(...names)).size).toBe(names.length);
  });
});
