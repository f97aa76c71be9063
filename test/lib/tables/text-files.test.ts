import fc from 'fast-check';

import { atOnce } from '@/lib/slices';
import { openTable, readRecords, writeTable } from '@/lib/tables';

import { lines } from './files';

const LAYOUT = {
  name: { label: 'Name', required: true, headings: [/\bname\b/] },
  price: { label: 'Price', required: true, headings: [/\bprice\b/] },
  note: { label: 'Note', headings: [/\bnote\b/] },
};

const open = (bytes, options) => openTable(bytes, 'list.csv', LAYOUT, options);
const records = async (bytes, options) => atOnce(readRecords(await open(bytes, options), LAYOUT));
const read = async (bytes, options) =>
  (await records(bytes, options)).map(({ values, fault }) => fault ?? [values.name, values.price]);

describe('a text table as people save it', () => {
  const text = 'Name,Price\n"Glucose, Fasting",80\nβ-hCG,700\n';
  const utf16 = () => Buffer.from(`\uFEFF${text}`, 'utf16le');
  const semicolons = 'Name;Price\nGlucose, Fasting;80\nβ-hCG;700';

  it.each([
    ['a byte-order mark', lines(`\uFEFF${text}`)],
    ['UTF-16, little-endian', utf16()],
    ['UTF-16, big-endian', utf16().swap16()],
    ['mixed line ends', lines('Name,Price\r\n"Glucose, Fasting",80\nβ-hCG,700\r')],
    ['tabs', lines(semicolons.replaceAll(';', '\t'))],
    ['bars', lines(semicolons.replaceAll(';', '|'))],
    ['a separator hint', lines('sep=;', semicolons)],
    ['semicolons under an address', lines(...Array(12).fill('Lab, MG Road, Pune'), semicolons)],
    ['a title that uses a heading’s word', lines('Price list', '', text)],
    ['spaces around quotes', lines('Price , Name', '80, "Glucose, Fasting" ', '700, β-hCG')],
    ['invisible characters', lines(text.replace('80', '\u202A80\u200B\u00A0'))],
    ['headings on every page', lines(text.replace('β', 'Name,Price\nβ'))],
    ['a total', lines(text, 'Grand Total,780.00')],
    ['a named total', lines(text, 'TOTAL AMOUNT (Rs.),780')],
    ['a count', lines(text, 'Total no. of tests: 2')],
    ['a stray closing separator', lines(text.replace('80', '80,'))],
  ])('reads the same with %s', async (_, bytes) => {
    expect(await read(bytes)).toEqual([
      ['Glucose, Fasting', '80'],
      ['β-hCG', '700'],
    ]);
  });

  it('reads the same wherever the pieces that it is parsed in are cut', () => {
    const cell = fc
      .string({ unit: fc.constantFrom(...'a,"\n₹'), maxLength: 6 })
      .map(it => `x${it}x`);
    const lineEnd = fc.constantFrom('\n', '\r\n', '\r', '\r\r\n');
    return fc.assert(
      fc.asyncProperty(
        fc.array(cell, { minLength: 1 }),
        lineEnd,
        fc.nat(60),
        async (names, end, back) => {
          const rows = names.map(name => `1, "${name.replaceAll('"', '""')}"`);
          const file = ['Price,Name', ' '.repeat(4096 - 12 - back), ...rows].join(end);
          expect((await open(lines(file))).rows).toEqual(
            names.map((name, at) => ({ number: at + 3, cells: ['1', name] }))
          );
        }
      ),
      { numRuns: 100 }
    );
  });

  it('numbers rows as a spreadsheet does', async () => {
    const file = lines('Title', '', 'Name,Price', '"two', 'lines",1', ',', 'last,2');
    expect((await records(file)).map(({ row }) => row)).toEqual([4, 6]);
  });

  it('takes a failed formula for an empty cell', async () => {
    expect(await read(lines('Name,Price', '#N/A,1', 'Urea,#REF!'))).toEqual([
      ['', '1'],
      ['Urea', ''],
    ]);
  });

  it.each(['-do-', '""""', 'Same as above'])('reads %s as the cell straight above', async ditto => {
    expect(
      await read(lines('Name,Price', 'A,80', `B,${ditto}`, `C,${ditto}`, '', `D,${ditto}`))
    ).toEqual([['A', '80'], ['B', '80'], ['C', '80'], expect.stringMatching(/ditto/)]);
  });

  it('reports an amount that a comma has cut in a short row', async () => {
    const after = first => read(lines('Name,Price,Note', first, 'Ferritin,1,200'));
    expect((await after('Urea,120,Fasting'))[1]).toMatch(/cut an amount/);
    expect((await after('Urea,120,199'))[1]).toEqual(['Ferritin', '1']);
  });

  it('reports a cell that is far too long', async () => {
    expect(await read(lines('Name,Price', `${'x'.repeat(4001)},1`))).toEqual([
      expect.stringMatching(/^“x{59}…” is far too long/),
    ]);
  });

  it('keeps the first row of a file with no headings', async () => {
    const table = await open(lines('Urea,120', 'Uric acid,150'));
    expect(table).toMatchObject({ headings: ['Column 1', 'Column 2'], columns: {} });
    const corrected = atOnce(readRecords({ ...table, columns: { name: 0, price: 1 } }, LAYOUT));
    expect(corrected.map(({ values }) => values.name)).toEqual(['Urea', 'Uric acid']);
  });

  it('offers unknown headings for the user to choose from', async () => {
    const table = await open(lines('दर सूची', 'जाँच,दर', 'Urea,120'));
    expect(table.headings).toEqual(['जाँच', 'दर']);
    expect(() => atOnce(readRecords(table, LAYOUT))).toThrow(/which column is “Name”.*“जाँच”, “दर”/);
  });

  it('does not choose between two equal columns', async () => {
    await expect(read(lines('Name,Price 2025,Price 2026', 'Urea,1,2'))).rejects.toMatchObject({
      field: 'price',
    });
  });

  it.each([
    [['Name,Price', 'Urea,120', 'Ferritin,1,200']],
    [['Name,Price,Note', 'Urea,120,', 'Ferritin,1,200,']],
  ])('reports a row that an unquoted comma shifted: %j', async rows => {
    expect(await read(lines(...rows))).toEqual([
      ['Urea', '120'],
      expect.stringMatching(/more cells than/),
    ]);
  });
});

describe('garbled text', () => {
  const western = Buffer.from('Name,Price\nCoombs\x92 test,400\nUrea,120', 'latin1');

  it('is reported by row, with how to save the file', async () => {
    expect(await read(western)).toEqual([expect.stringMatching(/CSV UTF-8/), ['Urea', '120']]);
    expect((await open(western)).garbled).toBe(true);
  });

  it('reads whole once the user names the encoding', async () => {
    const options = { encoding: 'windows-1252' };
    expect((await read(western, options))[0]).toEqual(['Coombs’ test', '400']);
    expect((await open(western, options)).garbled).toBe(false);
  });

  it.each([
    'Coombsâ€™ test',
    'SjÃ¶gren',
    '5 Âµg',
    'à¤°à¤¾à¤®',
    '??? ?????',
    'Ur\0ea',
    '\x1b[1mUrea',
  ])('includes %j, which an earlier save spoiled', async name => {
    const file = lines('Name,Price', 'Urea,120', `${name},1`);
    expect((await read(file))[1]).toMatch(/garbled/);
  });

  it.each(['Sjögren', 'राम कुमार', 'JOÃO', 'Fasting?'])('does not include %j', async name => {
    expect(await read(lines('Name,Price', `${name},1`))).toEqual([[name, '1']]);
  });

  it('is ignored in a column that is not imported', async () => {
    expect(await read(lines('Name,Price,Keep at', 'Urea,1,4 \uFFFDC'))).toEqual([['Urea', '1']]);
  });
});

describe('refusals', () => {
  it.each([
    ['no bytes', new Uint8Array(), /is empty/],
    ['only separators', lines(' ', ',,'), /is empty/],
    ['only headings', lines('Name,Price'), /no rows/],
    ['a PDF', lines('%PDF-1.7', '1 0 obj'), /not a CSV/],
    ['a web page', lines('<html><table><tr><td>Name'), /not a CSV/],
    ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16), /not a CSV/],
    ['one endless row', lines('a,'.repeat(20_000)), /not a CSV/],
    ['an open quote', lines('Name,Price', 'Urea,1', '"Iron,2', 'Zinc,3'), /Row 3 has a quot/],
  ])('names the cause for %s', async (_, bytes, message) => {
    await expect(open(bytes)).rejects.toMatchObject({
      name: 'AppError',
      message: expect.stringMatching(message),
    });
  });

  it('answers any bytes with a table or a message for the user', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('', 'Name,Price\n', 'PK\x03\x04'),
        fc.uint8Array(),
        (start, rest) =>
          records(Buffer.concat([Buffer.from(start), rest])).then(
            found => expect(found.length).toBeGreaterThan(0),
            error => expect(error.name).toBe('AppError')
          )
      )
    ));
});

describe('a written table', () => {
  it.each(['=1+1', '+91', '-ve', '@SUM(A1)', '=A1\n+B1', "'=typed", '0042', '-do-', 'ditto'])(
    'keeps %j as text, and reads it back',
    async name => {
      const bytes = writeTable(LAYOUT, [{ name, price: '5', note: '' }]);
      expect(Buffer.from(bytes).toString()).toContain(`"'${name}"`);
      expect(await read(bytes)).toEqual([[name, '5']]);
    }
  );
});
