import { unzipSync, zipSync } from 'fflate';

import { MENU_LAYOUT } from '@/lib/menu/file';
import { openTable } from '@/lib/tables';

import { FIRST_SHEET, HEADINGS, lines, small, valueAt, withRows, workbook } from './files';

const open = bytes => openTable(bytes, 'list', MENU_LAYOUT);

describe('a text file', () => {
  const rows = count => lines(`Name,Price\n${'Urea,120\n'.repeat(count)}`);

  it('is read at exactly the limit', async () => {
    expect((await open(rows(20_000))).rows).toHaveLength(20_000);
  });

  it.each([
    [
      'more lines than a sheet has',
      lines(`Name,Price${'\n'.repeat(1_100_000)}Urea,1`),
      /not a CSV/,
    ],
    ['nothing but quotes', lines('Name,Price', '"'.repeat(9_000_001)), /Row 2 has a quot/],
    ['one row too many', rows(20_001), /more than 20,000 rows/],
    ['far too many rows', rows(500_000), /more than 20,000 rows/],
    ['one byte too many', new Uint8Array(10 * 1024 * 1024 + 1), /larger than 10 MB/],
  ])('is refused with %s', async (_, bytes, message) => {
    await expect(open(bytes)).rejects.toMatchObject({
      name: 'AppError',
      message: expect.stringMatching(message),
    });
  });
});

describe('a workbook', () => {
  it('is read whole when large', async () => {
    const numbers = Array.from({ length: 19_999 }, (_, index) => index + 3);
    const table = await open(await withRows(numbers.map(row => valueAt('B', row)).join('')));
    expect(table.rows.map(({ cells }) => Number(cells[1]))).toEqual([120, ...numbers]);
  });
});

describe('a workbook is refused', () => {
  it.each([
    [4, valueAt('Z', 50_000), /far outside/],
    [401, '', /more than 400 sheets/],
  ])('when %d sheets are too much together', async (count, rows, message) => {
    const sheet = unzipSync(await withRows(rows))[FIRST_SHEET];
    const parts = unzipSync(await workbook({ A: [HEADINGS, ['Urea']], B: [], C: [], D: [] }));
    for (let copy = 1; copy <= count; copy++) parts[`xl/worksheets/sheet${copy}.xml`] = sheet;
    await expect(open(zipSync(parts, { level: 0 }))).rejects.toThrow(message);
  });

  it('when it is bloated with formats', async () => {
    const parts = {
      ...unzipSync(await small()),
      'xl/styles.xml': new Uint8Array(10 * 2 ** 20 + 1),
    };
    await expect(open(zipSync(parts, { level: 1 }))).rejects.toThrow(/too many cell formats/);
  });

  it('when its cells repeat one long text too often', async () => {
    const Prices = Array(1500).fill(['x'.repeat(30_000)]);
    await expect(open(await workbook({ Prices }))).rejects.toThrow(/more than 40 MB/);
  });

  it('when it unpacks too far, even if it states a small size', async () => {
    const bytes = Buffer.from(
      zipSync({ [FIRST_SHEET]: new Uint8Array(41 * 2 ** 20) }, { level: 1 })
    );
    await expect(open(bytes)).rejects.toThrow(/more than 40 MB/);
    bytes.writeUInt32LE(100, 22);
    bytes.writeUInt32LE(100, bytes.lastIndexOf('PK\x01\x02') + 24);
    await expect(open(bytes)).rejects.toThrow(/more than 40 MB/);
  });

  it('with too many rows', async () => {
    const rows = Array.from({ length: 21_000 }, (_, index) => valueAt('A', index + 3));
    await expect(open(await withRows(rows.join('')))).rejects.toThrow(/20,000 rows/);
  });
});
