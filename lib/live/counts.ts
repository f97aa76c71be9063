import { z } from 'zod';

import { filterSchema, orderSchema, passesAll } from './query';
import { RecentMap } from './recent-map';
import { filtersOf, type Row } from './view';

const COUNTS_KEPT = 20;

export const savedCountSchema = z.object({
  view: z.object({
    where: z.array(filterSchema).optional(),
    orderBy: z.array(orderSchema),
    upTo: z.number().optional(),
  }),
  value: z.number(),
});
export type SavedCount = z.infer<typeof savedCountSchema>;
export type CountedView = SavedCount['view'];

/** A row on one side of a change: null if there was none, and undefined if that is not known. */
type Side = Row | null | undefined;

/** A view whose end moves with the time is still the same count. */
const keyOf = ({ where = [], orderBy, upTo }: CountedView) =>
  JSON.stringify([where, upTo === undefined ? null : orderBy[0]]);

function countAmong(rows: Row[], view: CountedView) {
  const filters = filtersOf(view);
  return rows.filter(row => passesAll(row, filters)).length;
}

/** The counts that the server last gave, and whether each still holds. */
export class Counts {
  private counts = new RecentMap<SavedCount & { holds: boolean }>(COUNTS_KEPT);
  private changesSeen = 0;

  has = (view: CountedView): boolean => this.counts.get(keyOf(view)) !== undefined;

  holds(view: CountedView): boolean {
    const count = this.counts.get(keyOf(view));
    return count !== undefined && count.holds && count.view.upTo === view.upTo;
  }

  /** The server's last figure, corrected by the known rows that the view's end has passed since. */
  best(view: CountedView, known: () => Row[]): number {
    const count = this.counts.get(keyOf(view));
    if (count && count.view.upTo === view.upTo) return count.value;
    const notOnPhone = count ? Math.max(0, count.value - countAmong(known(), count.view)) : 0;
    return notOnPhone + countAmong(known(), view);
  }

  /** Call this before asking the server, and the returned function with its answer. */
  begin(view: CountedView): (value: number) => void {
    const { changesSeen } = this;
    // There is no telling whether the server counted before or after a change that came meanwhile.
    return value =>
      this.counts.set(keyOf(view), { view, value, holds: changesSeen === this.changesSeen });
  }

  noteChange(before: Side, after: Side) {
    this.changesSeen++;
    for (const count of this.counts.values().filter(it => it.holds)) {
      const isIn = (row: Row | null) => row !== null && passesAll(row, filtersOf(count.view));
      count.holds = before !== undefined && after !== undefined && isIn(before) === isIn(after);
    }
  }

  /** Anything may have changed. */
  expire = () => this.noteChange(undefined, undefined);

  save = (): SavedCount[] => this.counts.values().map(({ view, value }) => ({ view, value }));

  load(saved: SavedCount[]) {
    saved.forEach(count => this.counts.set(keyOf(count.view), { ...count, holds: false }));
  }
}
