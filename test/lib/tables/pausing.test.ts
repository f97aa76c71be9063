import { MANIFEST_LAYOUT, readManifest } from '@/lib/desk/manifest';
import { MENU_LAYOUT, planMenuImport, readMenuTable } from '@/lib/menu/file';
import { atOnce, inSlices } from '@/lib/slices';
import { openTable } from '@/lib/tables';
import { CONTEXT, stopTheClock } from '@/test/lib/desk/manifest/reading';

import { lines, workbook } from './files';

stopTheClock();

const ROWS = 300;
const rowsOf = (headings, row) => [headings, ...Array.from({ length: ROWS }, (_, n) => row(n))];
const PRICES = rowsOf(['Test name', 'MRP'], n => [`Allergen ${n}, specific IgE`, 100 + n]);
const csv = rows => lines(...rows.map(cells => cells.join('\t')));

/** Pauses wherever the work lets it, and keeps the progress shown at each pause. */
function everyPause(onPause = () => {}) {
  const shown = [];
  return { shown, sliceMs: 0, onProgress: it => shown.push(it), pause: async () => onPause(shown) };
}

function expectSteadyProgress({ shown }) {
  expect(shown.length).toBeGreaterThan(ROWS);
  expect(shown).toEqual([...shown].sort((a, b) => a - b));
  expect(shown[0]).toBeLessThan(0.2);
  expect(shown.at(-1)).toBeGreaterThan(0.75);
  expect(shown.at(-1)).toBeLessThanOrEqual(1);
}

describe.each([
  ['a text file', async () => csv(PRICES)],
  ['a workbook', () => workbook({ PRICES })],
])('%s', (_, bytes) => {
  it('is opened in steps, with its progress', async () => {
    const slices = everyPause();
    expect((await openTable(await bytes(), 'list', MENU_LAYOUT, slices)).rows).toHaveLength(ROWS);
    expectSteadyProgress(slices);
  });

  it('is read no further once it is cancelled', async () => {
    const stop = new AbortController();
    const slices = {
      ...everyPause(shown => shown.length === 3 && stop.abort()),
      signal: stop.signal,
    };
    await expect(openTable(await bytes(), 'list', MENU_LAYOUT, slices)).rejects.toThrow(/stopped/);
    expect(slices.shown).toHaveLength(3);
  });
});

test('a price list is checked and planned in steps', async () => {
  const [reading, planning] = [everyPause(), everyPause()];
  const table = await openTable(csv(PRICES), 'list', MENU_LAYOUT);
  const file = await inSlices(readMenuTable(table), reading);
  expect((await inSlices(planMenuImport([], file), planning)).added).toHaveLength(ROWS);
  [reading, planning].forEach(expectSteadyProgress);
});

test('two readings of a manifest that take turns do not disturb each other', async () => {
  const rows = rowsOf(['Barcode', 'Patient', 'Age', 'Tests'], n => [
    `LV-${n}`,
    'Mira Rao',
    '22 M',
    'CBC, ESR',
  ]);
  const table = await openTable(csv(rows), 'box', MANIFEST_LAYOUT);
  const answers = ['male', 'months'].map(it => ({ choices: { 'ages that end in M': it } }));
  const slices = answers.map(() => everyPause());
  const read = await Promise.all(
    answers.map((it, at) => inSlices(readManifest(table, CONTEXT, it), slices[at]))
  );
  expect(read).toEqual(answers.map(it => atOnce(readManifest(table, CONTEXT, it))));
  expect(read[0].samples).toHaveLength(ROWS);
  expect(read[0].samples).not.toEqual(read[1].samples);
  slices.forEach(expectSteadyProgress);
});
