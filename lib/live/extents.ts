import { z } from 'zod';

import {
  comparePositions,
  filterSchema,
  orderSchema,
  passesAll,
  positionOf,
  positionSchema,
  type Position,
} from './query';
import { isPastEnd, type Row, type View, type ViewQuery } from './view';

const EXTENTS_SAVED = 20;

export const savedExtentSchema = z.object({
  where: z.array(filterSchema).optional(),
  orderBy: z.array(orderSchema),
  last: positionSchema.nullable(),
  complete: z.boolean(),
});
export type SavedExtent = z.infer<typeof savedExtentSchema>;

/** A stretch from the start of a view: all of it, as far as `last`, or with neither, nothing. */
export type Reach = Pick<SavedExtent, 'last' | 'complete'>;

/** How far into a view the rows are known to be current and to have no holes. */
export interface Extent extends SavedExtent {
  search: boolean;
  /** How many rows it had when its last page came. */
  depth: number;
  /** After a gap: how far it reached before, and how many rows may be read to get there again. */
  recheck?: Reach & { rowsLeft: number };
}

/** Which stretch of a view a page covers. */
export interface PageSpan extends Reach {
  after: Position | null;
  size: number;
}

const keyOf = ({ where = [], orderBy }: ViewQuery) => JSON.stringify([where, orderBy]);

const covers = ({ last, complete, orderBy }: SavedExtent, position: Position) =>
  complete || (last !== null && comparePositions(position, last, orderBy) <= 0);

const reaches = (extent: SavedExtent, { last, complete }: Reach) =>
  complete ? extent.complete : last === null || covers(extent, last);

/** An extent that loses a row ends just before it, so that it has no hole. */
function without<E extends SavedExtent>(extent: E, lost: Row[], kept: Row[]): E[] {
  const { where, orderBy } = extent;
  const isBefore = (a: Position, b: Position) => comparePositions(a, b, orderBy) < 0;
  const positions = (rows: Row[]) =>
    rows.filter(row => passesAll(row, where)).map(row => positionOf(row, orderBy));

  const holes = positions(lost).filter(position => covers(extent, position));
  if (holes.length === 0) return [extent];
  const firstHole = holes.reduce((a, b) => (isBefore(a, b) ? a : b));
  const whole = positions(kept).filter(position => isBefore(position, firstHole));
  if (whole.length === 0) return [];
  return [{ ...extent, last: whole.reduce((a, b) => (isBefore(a, b) ? b : a)), complete: false }];
}

/** The extent of every view that has been read. */
export class Extents {
  private byView = new Map<string, Extent>();

  get = (view: ViewQuery): Extent | undefined => this.byView.get(keyOf(view));
  forget = (view: ViewQuery) => void this.byView.delete(keyOf(view));
  isEmpty = (): boolean => this.byView.size === 0;

  isComplete<T>(view: View<T>): boolean {
    const extent = this.get(view);
    return Boolean(view.empty || extent?.complete) || isPastEnd(view, extent?.last?.[0]);
  }

  isRechecking = <T>(view: View<T>): boolean =>
    Boolean(this.get(view)?.recheck) && !this.isComplete(view);

  extend<T>(view: View<T>, { after, size, last, complete }: PageSpan) {
    const extent = this.get(view) ?? this.blank(view);
    // The extent was cut while the page was on its way, so the two no longer meet.
    if (after && !covers(extent, after)) return;
    if (reaches(extent, { last, complete })) return;

    Object.assign(extent, { last: last ?? extent.last, complete, depth: extent.depth + size });
    const { recheck } = extent;
    if (recheck) recheck.rowsLeft -= size;
    if (recheck && (recheck.rowsLeft <= 0 || reaches(extent, recheck))) delete extent.recheck;
    // The most recently read go last, and are the ones that are saved.
    this.forget(view);
    this.byView.set(keyOf(view), extent);
  }

  /** Forgets every extent. These views are to be read again, each for at most so many rows. */
  restart<T>(open: { view: View<T>; rowsLeft: number }[]) {
    this.replace(
      open.map(({ view, rowsLeft }) => {
        const extent = this.get(view);
        const { last = null, complete = true } = extent?.recheck ?? extent ?? {};
        const recheck = { last, complete, rowsLeft: extent ? rowsLeft : 0 };
        return { ...this.blank(view), recheck };
      })
    );
  }

  cut(lost: Row[], kept: Row[]) {
    const all = [...this.byView.values()];
    this.replace(all.flatMap(extent => (extent.search ? extent : without(extent, lost, kept))));
  }

  /** Rows come without their search keys, so there is no telling which search a lost one was in. */
  forgetSearches(except: ViewQuery[]) {
    const spared = except.map(keyOf);
    this.replace([...this.byView.values()].filter(it => !it.search || spared.includes(keyOf(it))));
  }

  /** The extents that hold for a copy of the rows that has `kept` and lacks `lost`. */
  save(lost: Row[], kept: Row[]): SavedExtent[] {
    return [...this.byView.values()]
      .filter(({ search, last, complete }) => !search && (last || complete))
      .slice(-EXTENTS_SAVED)
      .map(({ where, orderBy, last, complete }) => ({ where, orderBy, last, complete }))
      .flatMap(extent => without(extent, lost, kept));
  }

  load(saved: SavedExtent[], depth: number) {
    this.replace(saved.map(extent => ({ ...extent, search: false, depth })));
  }

  private blank<T>({ where, orderBy, matches }: View<T>): Extent {
    return { where, orderBy, last: null, complete: false, search: Boolean(matches), depth: 0 };
  }

  private replace(extents: Extent[]) {
    this.byView = new Map(extents.map(extent => [keyOf(extent), extent]));
  }
}
