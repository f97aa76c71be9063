import {
  comparePositions,
  passesAll,
  positionOf,
  type Filter,
  type Order,
  type Position,
} from './query';

export interface Row {
  id: string;
  updatedAt: number;
}

/** One list over a set of rows: a tab, a queue or a search. */
export interface View<T> {
  where?: Filter[];
  orderBy: Order[];
  /** For a search: decides on the phone in place of `where`, which then only narrows the fetch. */
  matches?(row: T): boolean;
  /** Ends an ascending list at this value of its first field. It can move without a new fetch. */
  upTo?: number;
  /** Known to have no rows, so the server is not asked. */
  empty?: boolean;
  pageSize?: number;
}

/** How far into a view the rows are known to have no holes. */
interface Extent {
  where?: Filter[];
  orderBy: Order[];
  last: Position | null;
  complete: boolean;
  search: boolean;
}

export interface SavedRows<T> {
  rows: T[];
  extents: Extent[];
}

const EXTENTS_SAVED = 20;

const viewKey = ({ where = [], orderBy }: Pick<Extent, 'where' | 'orderBy'>): string =>
  JSON.stringify([where, orderBy]);

/** Everything that decides whether a row is in a view, for counting it on the server. */
export const filtersOf = <T>({ where = [], orderBy: [first], upTo }: View<T>): Filter[] =>
  first && upTo !== undefined ? [...where, [first[0], '<=', upTo]] : where;

/** The rows that the phone knows of, and how much of each view they cover. */
export class RowSet<T extends Row> {
  private rows = new Map<string, T>();
  private extents = new Map<string, Extent>();

  get = (id: string): T | undefined => this.rows.get(id);
  all = (): T[] => [...this.rows.values()];
  isBlank = (): boolean => this.rows.size + this.extents.size === 0;
  extent = (view: View<T>): Extent | undefined => this.extents.get(viewKey(view));

  /** Keeps whichever copy is newer, and says whether that was this one. */
  put(row: T): boolean {
    const isNewer = row.updatedAt > (this.rows.get(row.id)?.updatedAt ?? -1);
    if (isNewer) this.rows.set(row.id, row);
    return isNewer;
  }

  /** A row that changed after its removal has come back, and stays. */
  remove(id: string, removedAt: number): boolean {
    return (this.rows.get(id)?.updatedAt ?? 0) <= removedAt && this.rows.delete(id);
  }

  addPage(view: View<T>, page: T[], complete: boolean) {
    const { where, orderBy, matches } = view;
    page.forEach(row => this.put(row));
    const lastRow = page[page.length - 1];
    const last = lastRow ? positionOf(lastRow, orderBy) : (this.extent(view)?.last ?? null);
    this.extents.delete(viewKey(view));
    this.extents.set(viewKey(view), { where, orderBy, last, complete, search: Boolean(matches) });
  }

  isComplete(view: View<T>): boolean {
    const extent = this.extent(view);
    return (
      Boolean(view.empty || extent?.complete) || Number(extent?.last?.[0]) > (view.upTo ?? Infinity)
    );
  }

  /** A view's rows in order: as far as its pages reach, or with `all`, every one that is known. */
  select(view: View<T>, all = false): T[] {
    const { orderBy, upTo, matches = row => passesAll(row, view.where) } = view;
    const extent = this.extent(view);
    const end = all || extent?.complete ? null : extent?.last;
    return this.all()
      .filter(matches)
      .map(row => ({ row, position: positionOf(row, orderBy) }))
      .filter(({ position }) => upTo === undefined || Number(position[0]) <= upTo)
      .filter(({ position }) => !end || comparePositions(position, end, orderBy) <= 0)
      .sort((a, b) => comparePositions(a.position, b.position, orderBy))
      .map(({ row }) => row);
  }

  /** The newest rows. A view that loses a row ends just before it, so that it has no hole. */
  save(keep: number): SavedRows<T> {
    const rows = this.all()
      .sort((a, b) => b.updatedAt - a.updatedAt)
      .slice(0, keep);
    const extents = [...this.extents.values()].filter(it => !it.search).slice(-EXTENTS_SAVED);
    if (rows.length === this.rows.size) return { rows, extents };
    const kept = new Set(rows);
    return {
      rows,
      extents: extents.flatMap(extent => {
        const listed = this.select(extent);
        const firstLost = listed.findIndex(row => !kept.has(row));
        if (firstLost < 0) return extent;
        const lastKept = listed[firstLost - 1];
        if (!lastKept) return [];
        return { ...extent, last: positionOf(lastKept, extent.orderBy), complete: false };
      }),
    };
  }

  load({ rows, extents }: SavedRows<T>) {
    this.rows = new Map(rows.map(row => [row.id, row]));
    this.extents = new Map(extents.map(extent => [viewKey(extent), extent]));
  }
}
