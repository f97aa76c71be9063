import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { MENU_LAYOUT, planMenuImport, readMenuTable } from '@/lib/menu/file';
import { atOnce } from '@/lib/slices';
import { openTable, setAsideRows, unreadColumns } from '@/lib/tables';

import { struck, withHiddenRows, workbook } from './files';

const List = [
  ['Test name', 'MRP', 'Old price', 'Spare'],
  ['Urea', 120, struck(100)],
  ['Ferritin', 600],
  [struck('Widal'), struck(200)],
  ['Lipase', struck(500)],
];
const open = bytes => openTable(bytes, 'list.xlsx', MENU_LAYOUT);
const namesIn = table => atOnce(readMenuTable(table)).tests.map(test => test.name);

function rewritten(bytes, path, from, to) {
  const parts = unzipSync(bytes);
  return zipSync({ ...parts, [path]: strToU8(strFromU8(parts[path]).replace(from, to)) });
}

test('hidden and struck-out rows are left out and listed, until they are put back', async () => {
  const table = await open(withHiddenRows(await workbook({ List }), 3));
  expect(namesIn(table)).toEqual(['Urea']);
  expect(atOnce(setAsideRows(table, MENU_LAYOUT))).toMatchObject([
    { row: 3, why: 'Hidden or filtered out' },
    { row: 4, why: 'Struck out' },
    { row: 5, why: 'Struck out in “500”' },
  ]);
  expect(unreadColumns(table, MENU_LAYOUT)).toEqual([2]);

  const fuller = { ...table, putBack: new Set([3, 5]) };
  expect(namesIn(fuller)).toEqual(['Urea', 'Ferritin', 'Lipase']);
  expect(
    atOnce(planMenuImport(atOnce(readMenuTable(fuller)).tests, atOnce(readMenuTable(table)))).absent
  ).toEqual([]);
});

test.each([
  ['<strike/>', ['Urea']],
  ['<strike val="0"/>', ['Urea', 'Ferritin']],
])('with %s on part of a cell, the tests are %j', async (mark, names) => {
  const runs = `<r><t>Ferr</t></r><r><rPr>${mark}</rPr><t>itin</t></r>`;
  const bytes = rewritten(
    await workbook({ List }),
    'xl/sharedStrings.xml',
    /<t[^>]*>Ferritin<\/t>/,
    runs
  );
  expect(namesIn(await open(bytes))).toEqual(names);
});

test('a hidden sheet is not the first choice, and its marks stay its own', async () => {
  const bytes = await workbook({ Old: List, New: [List[0], ['A', 1], ['B', 2], ['C', 3]] });
  const table = await open(rewritten(bytes, 'xl/workbook.xml', 'name="Old"', '$& state="hidden"'));
  expect(namesIn(table)).toEqual(['A', 'B', 'C']);
  expect(table.unreadSheets).toEqual(['Old']);
});
