import { Counts } from '@/lib/live/counts';
import { RowSet } from '@/lib/live/row-set';
import type { Row } from '@/lib/live/view';
import { createEmitter } from '@/lib/signal';
import { fieldsOf, type StoredDocument } from '@/lib/stored';
import type { Session } from '@/services/session/session';

import { followChanges } from './follow-changes';
import { savedStore, type SavedStore } from './saved-store';
import type { Source } from './types';

const SAVE_DELAY = 300;
const LINGER = 60_000;
/** Besides those that are open or pinned. */
const ROWS_IN_MEMORY = 600;
/** Reading more documents than this, and drawing them too, is too much for one turn. */
const FEW_DOCUMENTS = 5;

type Cursors = SavedStore<Row>['cursors'];

const isBrandNew = (row: Row) => 'createdAt' in row && row.createdAt === row.updatedAt;

/**
 * Keeps a source's rows current while anything holds it: shows the mirror, follows what changed
 * since the mirror's cursor, and writes back. Lists, rows and counts fetch into it what it lacks.
 */
export class LiveStore<T extends Row> {
  readonly rows = new RowSet<T>();
  readonly counts = new Counts();
  /** Fires whenever what a reader would see may differ. */
  readonly updated = createEmitter();
  /** Whether the mirror has been read. */
  opened = false;
  /** Whether the server has answered since the store began to follow it. */
  caughtUp = false;
  /** Rises with each gap, so that a fetch begun before it is ignored. */
  generation = 0;

  private readonly saved: ReturnType<typeof savedStore<T>>;
  private readonly stopWatchingConnection: () => void;
  private cursors: Cursors = { changes: null, removals: null };
  private wasOffline: boolean;
  private holders = 0;
  private listeners: (() => void)[] = [];
  private documentsRead = 0;
  private commitTimer?: ReturnType<typeof setTimeout>;
  private saveTimer?: ReturnType<typeof setTimeout>;
  private lingerTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly session: Session,
    readonly source: Source<T>
  ) {
    const { offline } = session.connection;
    this.wasOffline = offline.get();
    this.stopWatchingConnection = offline.subscribe(() => {
      this.wasOffline = true;
      // A listener that is cut off never hears of a change that is undone, but a count may have.
      this.counts.expire();
    });

    this.saved = savedStore(session.mirror, source);
    this.saved
      .read()
      // A cache that cannot be read is only a slower start.
      .catch(() => null)
      .then(saved => {
        if (saved) {
          this.rows.load(saved);
          this.counts.load(saved.counts);
          this.cursors = saved.cursors;
        }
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

  /** Puts a document from the server among the rows. Returns it, or its bare fields if unreadable. */
  putDocument(document: StoredDocument): Row {
    this.documentsRead++;
    const fields = fieldsOf(document);
    const row = this.source.schema.safeParse(fields).data;
    const bare = { updatedAt: 0, ...fields };
    if (row) this.rows.put(row);
    else this.rows.putUnreadable(bare);
    return row ?? bare;
  }

  /** Tells readers about new rows, and saves them soon. */
  commit() {
    clearTimeout(this.commitTimer);
    this.commitTimer = undefined;
    this.documentsRead = 0;
    this.updated.emit();
    this.saveSoon();
  }

  /** Commits the server's answer: a short one at once, and a long one at the next turn. */
  commitAnswer() {
    if (this.documentsRead <= FEW_DOCUMENTS) this.commit();
    else this.commitTimer ??= setTimeout(() => this.commit());
  }

  saveSoon() {
    if (!this.session.ended) this.saveTimer ??= setTimeout(() => this.save(), SAVE_DELAY);
  }

  async save() {
    const { rows, counts, cursors, source } = this;
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    rows.trim(Math.max(source.keep, ROWS_IN_MEMORY));
    // Rows with no cursor could never be brought up to date.
    if (cursors.changes === null) return;
    await this.saved.write({ ...rows.save(source.keep), cursors, counts: counts.save() });
  }

  stop() {
    this.unfollow();
    this.stopWatchingConnection();
    clearTimeout(this.commitTimer);
    clearTimeout(this.saveTimer);
    clearTimeout(this.lingerTimer);
  }

  private unfollow() {
    this.listeners.splice(0).forEach(stop => stop());
    this.caughtUp = false;
    this.wasOffline = this.session.connection.offline.get();
  }

  private advance = (which: keyof Cursors) => (cursor: number) => {
    const isFirst = this.cursors[which] === null;
    const catchesUp = which === 'changes' && !this.caughtUp;
    // What was fetched before the first cursor may have changed in between, unheard. A fetch that
    // is still on its way shares the listener's stream, so its answer cannot be the older.
    if (isFirst && !this.rows.isBlank()) this.markGap();
    this.cursors[which] = cursor;
    this.caughtUp ||= catchesUp;
    if (isFirst || catchesUp) this.commitAnswer();
    else this.saveSoon();
  };

  private applyChanges(documents: StoredDocument[], gap: boolean) {
    if (gap) this.markGap();
    for (const document of documents) {
      const copy = this.rows.checked(document.id);
      const after = this.putDocument(document);
      // A copy that a page has already brought up to date does not show what the row was.
      const before = copy && copy.updatedAt < after.updatedAt ? copy : undefined;
      this.counts.noteChange(isBrandNew(after) && !copy ? null : before, after);
    }
    this.commitAnswer();
  }

  private markGap() {
    this.generation++;
    // When the first answer after a start finds the gap, nobody has had time to scroll.
    this.rows.markGap(this.caughtUp || this.wasOffline);
    this.counts.expire();
  }

  private follow() {
    const { session, source, rows, counts, cursors } = this;
    if (!this.opened || this.holders === 0 || this.listeners.length > 0 || session.ended) return;

    const inScope = { collection: source.collection, where: source.scope };
    this.listeners.push(
      followChanges(session, inScope, cursors.changes, {
        onCursor: this.advance('changes'),
        onChanges: (documents, gap) => this.applyChanges(documents, gap),
      })
    );

    const { clientAccountId } = session.user;
    if (!source.tombstones || !clientAccountId) return;
    const where: Source<T>['scope'] = [
      ['clientAccountId', '==', clientAccountId],
      ['collection', '==', source.collection],
    ];
    this.listeners.push(
      followChanges(session, { collection: 'tombstones', where, readAll: true }, cursors.removals, {
        onCursor: this.advance('removals'),
        onChanges: tombstones => {
          for (const tombstone of tombstones) {
            rows.remove(tombstone.get('rowId'), tombstone.get('updatedAt').toMillis());
          }
          counts.expire();
          this.commit();
        },
      })
    );
  }
}

export const liveStore = <T extends Row>(session: Session, source: Source<T>): LiveStore<T> =>
  session.own(`store/${source.name}`, () => new LiveStore(session, source));
