import { doc } from 'firebase/firestore';

import { backoff } from '@/lib/backoff';
import { toAppError, type AppError } from '@/lib/errors';
import type { LabTest } from '@/lib/menu/lab-test';
import { MENU_SUMMARY, type Menu } from '@/lib/menu/menu';
import { createSignal } from '@/lib/signal';
import { countOnServer } from '@/services/live/count-on-server';
import { listen } from '@/services/live/listen';
import type { Session } from '@/services/session/session';

import { fetchPage, hasReached, type Cursor } from './pages';
import { savedMenu } from './saved-menu';

interface MenuState {
  /** Whether the mirror has been read. */
  opened: boolean;
  /** Null until the phone has all of it: in half a menu, a search could find the wrong test. */
  menu: Menu | null;
  /** Whether it has every change that the server has told of. */
  current: boolean;
  /** How far the first copy has got. */
  progress: { done: number; total: number } | null;
  error: AppError | null;
}

/** Mirrors the whole menu. It listens to the summary alone, and fetches what that says is new. */
function syncMenu(session: Session) {
  const { db, connection } = session;
  const saved = savedMenu(session.mirror);
  const tests = new Map<string, LabTest>();
  const state = createSignal<MenuState>({
    opened: false,
    menu: null,
    current: false,
    progress: null,
    error: null,
  });
  let cursor: Cursor | undefined;
  let latest: number | undefined;
  let fetching = false;
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const update = (change: Partial<MenuState>) => state.set({ ...state.get(), ...change });
  const take = (arrived: LabTest[]) => arrived.forEach(test => tests.set(test.code, test));

  async function fetchUpTo(target: number) {
    // A revision only goes back when the database is restored from a backup.
    if (!cursor || cursor.revision > target) {
      cursor = { revision: target, copying: { after: null } };
      tests.clear();
    }
    const total = cursor.copying ? await countOnServer(db, { collection: 'tests' }) : 0;
    while (!hasReached(cursor, target) && !session.ended) {
      update({ error: null, progress: total ? { done: tests.size, total } : null });
      const page = await fetchPage(db, cursor, target);
      take(page.tests);
      cursor = page.next;
      // A phone that is out of space still has the menu until the app closes.
      await saved.save([...tests.values()], cursor).catch(() => {});
    }
    update({ menu: new Map(tests), progress: null });
  }

  async function catchUp() {
    if (fetching || latest === undefined || session.ended) return;
    clearTimeout(retryTimer);
    fetching = true;
    try {
      while (!hasReached(cursor, latest) && !session.ended) {
        update({ current: false });
        await fetchUpTo(latest);
      }
      failures = 0;
      update({ current: true });
    } catch (error) {
      update({ error: toAppError(error) });
      if (!session.ended) retryTimer = setTimeout(catchUp, backoff(++failures));
    }
    fetching = false;
  }

  const stops = [connection.offline.subscribe(catchUp), () => clearTimeout(retryTimer)];
  saved
    .load()
    // A damaged copy is fetched again.
    .catch(() => null)
    .then(found => {
      if (session.ended) return;
      take(found?.tests ?? []);
      cursor = found?.cursor;
      update({ opened: true, menu: cursor && !cursor.copying ? new Map(tests) : null });
      stops.push(
        listen(session, doc(db, MENU_SUMMARY), summary => {
          latest = summary.get('revision') ?? 0;
          catchUp();
        })
      );
    });

  return {
    get: state.get,
    subscribe: state.subscribe,
    stop: () => stops.forEach(stop => stop()),
    retry() {
      if (connection.offline.get()) connection.reconnect();
      catchUp();
    },
  };
}

/** It starts when a screen first asks for the menu, so it never holds up Samples. */
export const menuOf = (session: Session) => session.own('menu', () => syncMenu(session));
