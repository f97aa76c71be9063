import { comparePositions, passesAll, positionOf, type Position } from './query';
import { isPastEnd, type Row, type View } from './view';

/** The known rows of one view, in order. A change finds its place without a look at the rest. */
export class SortedRows<T extends Row> {
  readonly rows: T[];

  constructor(
    readonly view: View<T>,
    known: T[]
  ) {
    this.rows = known
      .filter(row => this.admits(row))
      .map(row => ({ row, position: this.positionOf(row) }))
      .sort((a, b) => comparePositions(a.position, b.position, view.orderBy))
      .map(({ row }) => row);
  }

  /** How many rows lie at or before a position. */
  countTo(position: Position): number {
    let [low, high] = [0, this.rows.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      const here = this.positionOf(this.rows[middle] as T);
      if (comparePositions(here, position, this.view.orderBy) <= 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  replace(before: T | undefined, after: T | undefined) {
    if (before && this.admits(before)) {
      const place = this.countTo(this.positionOf(before)) - 1;
      // A row that lacks an ordered field has no sure place.
      this.rows.splice(this.rows[place] === before ? place : this.rows.indexOf(before), 1);
    }
    if (after && this.admits(after)) {
      this.rows.splice(this.countTo(this.positionOf(after)), 0, after);
    }
  }

  private positionOf(row: T) {
    return positionOf(row, this.view.orderBy);
  }

  private admits(row: T) {
    const { matches, where, upTo } = this.view;
    if (!(matches ? matches(row) : passesAll(row, where))) return false;
    return upTo === undefined || !isPastEnd(this.view, this.positionOf(row)[0]);
  }
}
