import { strFromU8, unzipSync, Zip, ZipPassThrough, zipSync } from 'fflate';

import { MENU_LAYOUT } from '@/lib/menu/file';
import { listProblems, openTable } from '@/lib/tables';

import { HEADINGS, lines, small, valueAt, withRows, withSheetXml, workbook } from './files';

const open = (bytes, name = 'list.xlsx', options) => openTable(bytes, name, MENU_LAYOUT, options);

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
    [{ value: 450, format: '[Red]"Rs. "#,##0' }, '450'],
    [{ value: 450, format: 'Rs 0' }, '450'],
    [{ value: 3, format: '0 "days"' }, '3'],
    [false, 'false'],
    ['A & <B> 😀', 'A & <B> 😀'],
    [{ value: 46095, format: 'yyyymmdd' }, '2026-03-14'],
    [{ value: 46095, format: '[$-4009]d\\ mmmm\\ yyyy;@' }, '2026-03-14'],
    [{ value: new Date('2026-03-04T09:10Z'), format: 'dd/mm/yyyy hh:mm' }, '2026-03-04 09:10'],
    [{ value: new Date('2026-03-04T00:00Z'), format: 'mm/dd/yyyy' }, '2026-03-04'],
    [{ value: 0.75, format: 'hh:mm' }, '18:00'],
    [{ value: 9876543210, format: 'dd/mm/yyyy' }, '########'],
  ])('reads the cell %j as %j', async (cell, text) => {
    const table = await open(await workbook({ Prices: [HEADINGS, ['Urea', cell]] }));
    expect(table.rows[0].cells[1]).toBe(text);
  });

  it.each([
    ['<c t="inlineStr"><is><r><t>Ur</t></r><r><t>ea</t></r><rPh><t>x</t></rPh></is></c>', 'Urea'],
    ['<x:c r="A3" t="str"><x:f>B1</x:f><x:v>a_x000A_b</x:v></x:c>', 'a\nb'],
    ['<c t="inlineStr"><is><t><![CDATA[a<b]]></t></is></c>', 'a<b'],
    ['<c t="d"><v>2026-03-14T09:30:00</v></c>', '2026-03-14 09:30'],
  ])('reads %s, as other programs write it', async (cell, text) => {
    const table = await open(await withRows(`<row>${cell}</row>`));
    expect(table.rows[1]).toEqual({ number: 3, cells: [text] });
  });

  it.each(['42.0', '4.2E1'])('pads a code that is stored as %s', async stored => {
    const bytes = await workbook({ Prices: [HEADINGS, ['Urea', { value: 42, format: '00000' }]] });
    const table = await open(withSheetXml(bytes, xml => xml.replace('>42<', `>${stored}<`)));
    expect(table.rows[0].cells[1]).toBe('00042');
  });

  it('is read when a piece ends inside an attribute that holds a ">"', async () => {
    const rule = `<cfRule text="a > ${'b'.repeat(9000)}"/>`;
    const bytes = withSheetXml(await small(), xml => xml.replace('</sheetData>', `$&${rule}`));
    expect((await open(bytes)).rows).toHaveLength(1);
  });

  it('counts days from 1904 where it says so', async () => {
    const Prices = [HEADINGS, ['Urea', { value: 44633, format: 'd/m/yy' }]];
    const parts = unzipSync(await workbook({ Prices }));
    const book = strFromU8(parts['xl/workbook.xml']).replace(/<workbookPr[^>]*>/, '');
    parts['xl/workbook.xml'] = lines(book.replace('<sheets>', '<workbookPr date1904="1"/>$&'));
    expect((await open(zipSync(parts))).rows[0].cells[1]).toBe('2026-03-14');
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

  it('rather than read as a workbook that is embedded in it', async () => {
    const inner = unzipSync(await workbook({ Old: [HEADINGS, ['Zinc', 900]] }));
    const parts = { ...unzipSync(await small()), 'xl/embeddings/old.xlsx': zipSync(inner) };
    const chunks = [];
    const streamed = new Zip((_, chunk) => chunks.push(chunk));
    for (const [name, bytes] of Object.entries(parts)) {
      const file = new ZipPassThrough(name);
      streamed.add(file);
      file.push(bytes, true);
    }
    streamed.end();
    await expect(open(new Uint8Array(Buffer.concat(chunks)))).rejects.toThrow(/damaged/);
  });

  it('when a price has changed since it was saved', async () => {
    const parts = unzipSync(await workbook({ Prices: [HEADINGS, ['Urea', 120]] }));
    const bytes = zipSync(parts, { level: 0 });
    expect((await open(bytes)).rows[0].cells).toEqual(['Urea', '120']);
    bytes[strFromU8(bytes, true).indexOf('>120<') + 1] ^= 8;
    await expect(open(bytes)).rejects.toThrow(/damaged/);
  });

  it('when it is cut short', async () => {
    await expect(open((await small()).slice(0, -300))).rejects.toThrow(/damaged or incomplete/);
  });

  it.each([
    ['a value in the far corner', valueAt('XFD', 1_048_576), /far outside/],
    ['rows out of order', valueAt('A', 9) + valueAt('A', 8), /damaged/],
    ['a text that it does not hold', '<row><c t="s"><v>99</v></c></row>', /damaged/],
    ['a row past any sheet’s end', '<row r="999999999"/>', /damaged/],
  ])('with %s', async (_, rows, message) => {
    await expect(open(await withRows(rows))).rejects.toThrow(message);
  });
});
