import { partition } from 'es-toolkit/array/partition';

import { Extents, type PageSpan, type Reach, type SavedExtent } from './extents';
import { passesAll } from './query';
import { RecentMap } from './recent-map';
import { SortedRows } from './sorted-rows';
import type { Row, View } from './view';

export type { Row, View };

/** How many rows can arrive above an open list's last row before the list lets go of it. */
const HEADROOM = 600;
/** Enough to outlast any page that was on its way when its row was removed. */
const REMOVALS_REMEMBERED = 500;

export interface SavedRows<T> {
  rows: T[];
  unchecked: string[];
  extents: SavedExtent[];
}

const countWithin = <T extends Row>(sorted: SortedRows<T>, reach?: Reach) =>
  reach?.complete ? sorted.rows.length : reach?.last ? sorted.countTo(reach.last) : 0;

/** The rows that the phone knows of, and how much of each view they cover. */
export class RowSet<T extends Row> {
  readonly extents = new Extents();
  private rows = new Map<string, T>();
  /** Rows from before a gap, which the server has not confirmed since. */
  private unchecked = new Set<string>();
  /** The bare fields of documents that fail their schema. */
  private unreadable = new Map<string, Row>();
  private removedAt = new RecentMap<number>(REMOVALS_REMEMBERED);
  private lists = new Set<SortedRows<T>>();
  /** Open searches that have kept only their matches, so that no other can share their pages. */
  private thinned = new Set<SortedRows<T>>();
  private pins = new Set<{ id: string }>();
  private sizeAfterTrim = 0;

  get = (id: string): T | undefined => this.rows.get(id);
  /** A row, unless it may have changed during a gap. */
  checked = (id: string): T | undefined => (this.unchecked.has(id) ? undefined : this.get(id));
  all = (): T[] => [...this.rows.values()];
  isBlank = (): boolean => this.rows.size === 0 && this.extents.isEmpty();
  isRemoved = (id: string): boolean => !this.get(id) && this.removedAt.get(id) !== undefined;
  isUnreadable = (id: string): boolean => this.unreadable.has(id);
  unreadableIn = ({ where }: View<T>): number =>
    [...this.unreadable.values()].filter(fields => passesAll(fields, where)).length;

  /** Keeps whichever copy is newer, and says whether that was this one. */
  put(row: T): boolean {
    const known = this.get(row.id)?.updatedAt ?? this.unreadable.get(row.id)?.updatedAt ?? -1;
    if (row.updatedAt < known || row.updatedAt <= (this.removedAt.get(row.id) ?? -1)) return false;
    const isNew = row.updatedAt !== this.get(row.id)?.updatedAt;
    if (isNew) this.replace(row.id, row);
    else this.unchecked.delete(row.id);
    return isNew;
  }

  /** Its old copy goes, since that could show a report that has been withdrawn. */
  putUnreadable(fields: Row) {
    if (fields.updatedAt < (this.get(fields.id)?.updatedAt ?? 0)) return;
    this.replace(fields.id, undefined);
    this.unreadable.set(fields.id, fields);
  }

  /** A row that changed after its removal has come back, and stays. */
  remove(id: string, removedAt: number): boolean {
    if ((this.get(id)?.updatedAt ?? 0) > removedAt) return false;
    if (Number.isFinite(removedAt)) this.removedAt.set(id, removedAt);
    this.replace(id, undefined);
    return true;
  }

  /** Records that the rows of a page have been put. */
  addPage(view: View<T>, page: PageSpan) {
    this.extents.extend(view, page);
    const extent = this.extents.get(view);
    if (extent) extent.depth = Math.max(extent.depth, this.select(view).length);
  }

  /** Keeps a view in order, and its rows in memory, until the returned function is called. */
  open(view: View<T>): () => void {
    const list = new SortedRows(view, this.all());
    this.lists.add(list);
    return () => {
      this.lists.delete(list);
      if (this.thinned.delete(list)) this.extents.forget(view);
      this.sizeAfterTrim = 0;
    };
  }

  /** Keeps a row in memory and in the mirror, until the returned function is called. */
  pin(id: string): () => void {
    const pin = { id };
    this.pins.add(pin);
    return () => void this.pins.delete(pin);
  }

  /**
   * Changes were missed, so any row may be stale. Open lists go on showing theirs while they are
   * read again: as far as they reached with `keepPlaces`, and otherwise for one page.
   */
  markGap(keepPlaces: boolean) {
    const rowsLeft = (view: View<T>) => (keepPlaces ? this.select(view).length + HEADROOM : 0);
    this.extents.restart(this.openViews().map(view => ({ view, rowsLeft: rowsLeft(view) })));
    this.unchecked = new Set(this.rows.keys());
    this.unreadable.clear();
    this.removedAt.clear();
  }

  /** A view's rows in order: as far as its pages reach, or with `all`, every one that is known. */
  select(view: View<T>, all = false): T[] {
    const sorted = [...this.lists].find(it => it.view === view) ?? new SortedRows(view, this.all());
    const extent = this.extents.get(view);
    const end = all || !extent ? Infinity : countWithin(sorted, extent.recheck ?? extent);
    const rows = sorted.rows.slice(0, end);
    if (this.unchecked.size === 0) return rows;
    // An unchecked row that the new pages have passed over is no longer there.
    const passed = all || extent?.recheck ? countWithin(sorted, extent) : Infinity;
    return rows.filter((row, index) => index >= passed || !this.unchecked.has(row.id));
  }

  /** Lets go of stale rows, and of all but the newest `keep`, unless they are open or pinned. */
  trim(keep: number) {
    const hasGrown = this.rows.size > Math.max(keep, this.sizeAfterTrim) + keep / 4;
    if (!hasGrown && this.unchecked.size === 0) return;
    if (this.openViews().some(this.extents.isRechecking)) return;

    const current = this.all().filter(row => this.checked(row.id));
    const listed = this.openViews().flatMap(({ where, orderBy, matches }) => {
      const sorted = new SortedRows({ where, orderBy, matches }, current);
      const extent = this.extents.get(sorted.view);
      const most = (extent?.depth ?? 0) + HEADROOM;
      return sorted.rows.slice(0, Math.min(most, countWithin(sorted, extent)));
    });
    const { kept, lost, holes } = this.choose(current, keep, listed);
    this.extents.cut(holes, kept);
    if (holes.length > 0) {
      this.extents.forgetSearches(this.openViews());
      this.thinned = new Set([...this.lists].filter(list => list.view.matches));
    }
    lost.forEach(row => this.replace(row.id, undefined));
    this.sizeAfterTrim = this.rows.size;
  }

  /** The newest and the pinned rows, and the extents that hold for those alone. */
  save(keep: number): SavedRows<T> {
    const { kept, holes } = this.choose(this.all(), keep);
    return {
      rows: kept,
      unchecked: kept.map(row => row.id).filter(id => this.unchecked.has(id)),
      // Such a view is fetched again at the next start, perhaps by a version that can read it.
      extents: this.extents.save(holes, kept).filter(extent => this.unreadableIn(extent) === 0),
    };
  }

  load({ rows, unchecked, extents }: SavedRows<T>) {
    rows.forEach(row => this.put(row));
    this.unchecked = new Set(unchecked);
    this.extents.load(extents, rows.length);
  }

  private openViews = () => [...this.lists].map(list => list.view);

  private choose(candidates: T[], keep: number, also: T[] = []) {
    const newest = [...candidates].sort((a, b) => b.updatedAt - a.updatedAt).slice(0, keep);
    const ids = new Set([...newest, ...also, ...this.pins].map(({ id }) => id));
    const [kept, lost] = partition(this.all(), row => ids.has(row.id));
    return { kept, lost, holes: lost.filter(row => this.checked(row.id)) };
  }

  private replace(id: string, row: T | undefined) {
    const before = this.get(id);
    this.lists.forEach(list => list.replace(before, row));
    this.unchecked.delete(id);
    this.unreadable.delete(id);
    // Rows then stay close to the order of their changes, which makes finding the newest cheap.
    this.rows.delete(id);
    if (row) this.rows.set(id, row);
  }
}
