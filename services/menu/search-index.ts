import type { Menu, MenuScope } from '@/lib/menu/menu';
import { createMenuSearchInSlices, type MenuSearch } from '@/lib/menu/search';
import { createSignal } from '@/lib/signal';
import { nextTurn } from '@/lib/slices';
import type { Session } from '@/services/session/session';

/** The search that a session's screens share. The last one answers until the next is built. */
export const searchIndexOf = (session: Session, scope: MenuScope) =>
  session.own(`menu search/${scope}`, () => {
    const search = createSignal<MenuSearch | null>(null);
    let indexed: Menu | undefined;
    let building = new AbortController();
    return {
      get: search.get,
      subscribe: search.subscribe,
      stop: () => building.abort(),

      async cover(menu: Menu) {
        if (menu === indexed) return;
        indexed = menu;
        building.abort();
        building = new AbortController();
        const { signal } = building;
        // This turn has just drawn the menu.
        await nextTurn();
        // The search itself leaves out whatever is inactive.
        const tests = [...menu.values()].map(it =>
          scope === 'all' ? { ...it, active: true } : it
        );
        const built = await createMenuSearchInSlices(tests, { signal });
        if (built) search.set(built);
      },
    };
  });
