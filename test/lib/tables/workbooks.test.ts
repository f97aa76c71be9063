import { unzipSync, zipSync } from 'fflate';

import { MENU_LAYOUT } from '@/lib/menu/file';
import { listProblems, openTable } from '@/lib/tables';

import { FIRST_SHEET, lines, withSheetXml, workbook } from './files';

// A phone has no Worker.
jest.mock('worker_threads', () => ({}));

const HEADINGS = ['Test name', 'MRP'];
const open = (bytes, name = 'list.xlsx', options) => openTable(bytes, name, MENU_LAYOUT, options);
const small = () => workbook({ Prices: [HEADINGS, ['Urea', 120]] });
const valueAt = (column, row) => `<row r="${row}"><c r="${column}${row}"><v>${row}</v></c></row>`;
const withRows = async rows =>
  withSheetXml(await small(), xml => xml.replace('</sheetData>', `${rows}$&`));

describe('a workbook', () => {
  it('keeps its own row numbers, whatever the file is called', async () => {
    const bytes = await workbook({
      Prices: [[null], ['Rates'], HEADINGS, [null], [' Urea ', 120]],
    });
    expect((await open(bytes, 'list.csv')).rows).toEqual([{ number: 5, cells: ['Urea', '120'] }]);
  });

  it.each([
    [1.1 * 3, '3.3'],
    [919876543210, '919876543210'],
    ['0042', '0042'],
    [{ value: 42, format: '00000' }, '00042'],
    [{ value: 42, format: '#,##0.00' }, '42'],
    [false, 'false'],
    [{ value: new Date('2026-03-04T09:10Z'), format: 'dd/mm/yyyy hh:mm' }, '2026-03-04 09:10'],
    [{ value: new Date('2026-03-04T00:00Z'), format: 'mm/dd/yyyy' }, '2026-03-04'],
    [{ value: 0.75, format: 'hh:mm' }, '18:00'],
    [{ value: 9876543210, format: 'dd/mm/yyyy' }, '########'],
  ])('reads the cell %j as %j', async (cell, text) => {
    const table = await open(await workbook({ Prices: [HEADINGS, ['Urea', cell]] }));
    expect(table.rows[0].cells[1]).toBe(text);
  });

  it('reads the first sheet with the table, names the others, and lets one be chosen', async () => {
    const bytes = await workbook({
      Cover: [['Our laboratory']],
      Routine: [HEADINGS, ['Urea', 120]],
      Hormones: [HEADINGS, ['TSH', 300]],
    });
    const table = await open(bytes);
    expect(table).toMatchObject({ sheet: 'Routine', sheets: ['Cover', 'Routine', 'Hormones'] });
    expect(listProblems(table, [])).toEqual([
      { row: null, message: expect.stringContaining('“Hormones”') },
    ]);
    const chosen = await open(bytes, 'list.xlsx', { sheet: 'Hormones' });
    expect(chosen.rows[0].cells).toEqual(['TSH', '300']);
  });

  it('is read when its formats run to the foot of the sheet', async () => {
    const formatted = '<row r="1048575" ht="9"/><row r="1048576"><c r="XFD1048576" s="0"/></row>';
    expect((await open(await withRows(formatted))).rows).toHaveLength(1);
  });

  it('is read whole when large', async () => {
    const numbers = Array.from({ length: 19_999 }, (_, index) => index + 3);
    const table = await open(await withRows(numbers.map(row => valueAt('B', row)).join('')));
    expect(table.rows.map(({ cells }) => Number(cells[1]))).toEqual([120, ...numbers]);
  });
});

describe('a workbook is refused', () => {
  const compound = Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1);

  it('in the old format or with a password', async () => {
    await expect(open(compound, 'list.xls')).rejects.toThrow(/old Office file/);
    await expect(open(compound, 'LIST.XLSX')).rejects.toThrow(/needs a password/);
  });

  it('when it is another kind of archive', async () => {
    await expect(open(zipSync({ 'content.xml': lines('<a/>') }))).rejects.toThrow(/not a CSV/);
  });

  it.each([
    [3, valueAt('Z', 50_000), /far outside/],
    [400, '', /more than 400 sheets/],
  ])('when %d further sheets are too much together', async (count, rows, message) => {
    const parts = unzipSync(await withRows(rows));
    for (let copy = 0; copy < count; copy++)
      parts[`xl/worksheets/copy${copy}.xml`] = parts[FIRST_SHEET];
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

  it('when it is cut short', async () => {
    await expect(open((await small()).slice(0, -300))).rejects.toThrow(/damaged or incomplete/);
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

  it.each([
    ['a value in the far corner', valueAt('XFD', 1_048_576), /far outside/],
    ['a row past any sheet’s end', '<row r="999999999"/>', /damaged/],
    [
      'too many rows',
      Array.from({ length: 21_000 }, (_, index) => valueAt('A', index + 3)).join(''),
      /20,000 rows/,
    ],
  ])('with %s', async (_, rows, message) => {
    await expect(open(await withRows(rows))).rejects.toThrow(message);
  });
});
