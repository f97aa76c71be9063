import { delay } from 'es-toolkit/promise/delay';

import type { CountedView } from '@/lib/live/counts';
import type { Filter } from '@/lib/live/query';
import { filtersOf, type Row } from '@/lib/live/view';

import { countOnServer } from './count-on-server';
import type { LiveStore } from './live-store';
import { createReader } from './reader';

/** Changes come in runs, and one count serves them all. */
const RECOUNT_DELAY = 400;

/** Beyond plain equalities a count needs an index, and in the list's order it shares the list's. */
export function countQuery(scope: Filter[], view: CountedView) {
  const where = [...scope, ...filtersOf(view)];
  const isPlain = where.every(([, test]) => test === '==' || test === 'in');
  return { where, orderBy: isPlain ? [] : view.orderBy };
}

/**
 * How many rows a view has on the server. It is counted again after a start, a gap or a change that
 * can alter it. Until then it is the server's last figure or, with none, that of the phone's rows.
 */
export function openCount<T extends Row>(store: LiveStore<T>, view: CountedView) {
  const { session, source, counts, rows } = store;
  const { where, orderBy } = countQuery(source.scope, view);
  const key = JSON.stringify([source.name, where]);
  // A tab's badge and its screen show the same count, and ask for it once.
  const running = session.own('running counts', () => new Map<string, Promise<() => void>>());

  async function count() {
    if (counts.has(view)) await delay(RECOUNT_DELAY);
    const finish = counts.begin(view);
    const value = await countOnServer(session.db, {
      collection: source.collection,
      where,
      orderBy,
    });
    return () => finish(value);
  }

  return createReader<T, number>(store, {
    // Counted any sooner, it would only be counted again for the changes that are on their way.
    needsFetch: () => store.caughtUp && !session.connection.offline.get() && !counts.holds(view),
    fetch() {
      const counting = running.get(key) ?? count().finally(() => running.delete(key));
      running.set(key, counting);
      return counting;
    },
    state: () => counts.best(view, rows.all),
    same: Object.is,
  });
}
