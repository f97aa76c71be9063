import type { ListItem } from './new-above';

/** FlashList draws about this many rows at most, so further ones cost nothing. */
const SCREENFUL = 15;

/**
 * The next list on the way from `shown` to `rows`, with at most `budget` rows to draw afresh in its
 * first screenful. Until their turn, new rows are left out and changed ones stay as they were. It is
 * `rows` itself once nothing is held back.
 */
export function stepTowards<Item extends ListItem>(
  shown: readonly Item[],
  rows: readonly Item[],
  budget: number
): readonly Item[] {
  const drawn = new Map(shown.slice(0, SCREENFUL).map(row => [row.id, row]));
  const step: Item[] = [];
  let left = budget;
  for (const row of rows) {
    if (step.length === SCREENFUL) break;
    const before = drawn.get(row.id);
    const isDrawn = before && before.updatedAt === row.updatedAt;
    if (isDrawn || left-- > 0) step.push(row);
    else if (before) step.push(before);
  }
  return left < 0 ? step : rows;
}
