import { z } from 'zod';

import { RowSet, type Row, type SavedRows } from '@/lib/live/row-set';
import { createEmitter } from '@/lib/signal';
import { readKnown } from '@/lib/stored';
import type { Session } from '@/services/session/session';

import { followChanges } from './follow-changes';
import type { Source } from './types';

/** A save rewrites every row, so a larger mirror gathers changes for longer. */
const saveDelay = (rowCount: number) => 200 + Math.min(5000, rowCount * 8);
const LINGER = 60_000;

interface Cursors {
  changes: number | null;
  removals: number | null;
}

/**
 * Keeps a source's rows current while anything holds it: shows the mirror, follows what changed
 * since the mirror's cursor, and writes back. Lists and single rows fetch into it what it lacks.
 */
export class LiveStore<T extends Row> {
  readonly rows = new RowSet<T>();
  /** Fires whenever what a reader would see may differ. */
  readonly updated = createEmitter();
  /** Fires for each live change, with the copy that the phone had, if any. */
  readonly changed = createEmitter<[before: T | undefined, after: T | undefined]>();
  /** Whether the mirror has been read. */
  opened = false;
  /** Rises when the rows are thrown away, so that a fetch begun before that is ignored. */
  generation = 0;

  private cursors: Cursors = { changes: null, removals: null };
  /** A change came that this version cannot read. The cursor stays, for a later one to read it. */
  private outdated = false;
  private holders = 0;
  private listeners: (() => void)[] = [];
  private saveTimer?: ReturnType<typeof setTimeout>;
  private lingerTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly session: Session,
    readonly source: Source<T>
  ) {
    session.mirror
      .read(
        `cache/${source.name}`,
        z.object({
          rows: z.array(source.schema),
          extents: z.custom<SavedRows<T>['extents']>(Array.isArray),
          cursors: z.custom<Cursors>().optional(),
        })
      )
      // A damaged cache is only a slower start.
      .catch(() => null)
      .then(saved => {
        if (saved) this.rows.load(saved);
        this.cursors = saved?.cursors ?? this.cursors;
        this.opened = true;
        this.follow();
        this.updated.emit();
      });
  }

  /** Keeps the store live until the returned function is called, and a little longer. */
  hold(): () => void {
    this.holders++;
    clearTimeout(this.lingerTimer);
    this.follow();
    return () => {
      if (--this.holders > 0 || this.session.ended) return;
      this.lingerTimer = setTimeout(() => this.unfollow(), LINGER);
    };
  }

  /** Tells readers about new rows, and saves them soon. */
  commit() {
    this.updated.emit();
    if (this.session.ended) return;
    this.saveTimer ??= setTimeout(() => {
      this.saveTimer = undefined;
      // Rows with no cursor could never be brought up to date.
      if (this.cursors.changes === null) return;
      const saved = { ...this.rows.save(this.source.keep), cursors: this.cursors };
      this.session.mirror.write(`cache/${this.source.name}`, saved).catch(() => {});
    }, saveDelay(this.rows.all().length));
  }

  stop() {
    this.unfollow();
    clearTimeout(this.saveTimer);
    clearTimeout(this.lingerTimer);
  }

  private unfollow() {
    this.listeners.splice(0).forEach(stop => stop());
  }

  private advance = (which: keyof Cursors) => (cursor: number) => {
    // What was fetched before the first cursor may have changed in between, unheard.
    if (this.cursors[which] === null && !this.rows.isBlank()) this.startAfresh();
    if (!this.outdated) this.cursors[which] = cursor;
    this.commit();
  };

  private startAfresh() {
    this.generation++;
    this.rows.load({ rows: [], extents: [] });
  }

  private follow() {
    const { session, source, rows, cursors } = this;
    if (!this.opened || this.holders === 0 || this.listeners.length > 0 || session.ended) return;

    const inScope = { collection: source.collection, where: source.scope };
    this.listeners.push(
      followChanges(session, inScope, cursors.changes, {
        onCursor: this.advance('changes'),
        onChanges: (documents, gap) => {
          if (gap) this.startAfresh();
          for (const document of documents) {
            const before = rows.get(document.id);
            const [row] = readKnown(source.schema, [document]);
            this.outdated ||= !row;
            // The old copy of such a row could show a report that has been withdrawn.
            if (row ? rows.put(row) : rows.remove(document.id, Infinity))
              this.changed.emit(before, row);
          }
          this.commit();
        },
      })
    );

    const { clientAccountId } = session.user;
    if (!source.tombstones || !clientAccountId) return;
    const where: Source<T>['scope'] = [
      ['clientAccountId', '==', clientAccountId],
      ['collection', '==', source.collection],
    ];
    this.listeners.push(
      followChanges(session, { collection: 'tombstones', where }, cursors.removals, {
        onCursor: this.advance('removals'),
        onChanges: (tombstones, gap) => {
          if (gap) this.startAfresh();
          for (const tombstone of tombstones) {
            rows.remove(tombstone.get('rowId'), tombstone.get('updatedAt').toMillis());
          }
          this.changed.emit(undefined, undefined);
          this.commit();
        },
      })
    );
  }
}

export const liveStore = <T extends Row>(session: Session, source: Source<T>): LiveStore<T> =>
  session.own(`store/${source.name}`, () => new LiveStore(session, source));
