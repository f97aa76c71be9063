import type { Row, View } from '@/lib/live/view';

import { joinLists } from './join-lists';
import { openList, pageSizeOf } from './live-list';
import type { LiveStore } from './live-store';

/**
 * Views with no row in common, as one list, best first. They are read side by side, but those
 * after a view that has a page of rows and more to come wait until it has been read to its end.
 */
export function openRankedList<T extends Row>(store: LiveStore<T>, views: View<T>[]) {
  const lists = views.map(view => ({ ...openList(store, view), page: pageSizeOf(view) }));

  function inReach() {
    const long = lists.findIndex(list => {
      const { rows, complete, error } = list.get();
      return !complete && !error && rows.length >= list.page;
    });
    return long < 0 ? lists : lists.slice(0, long + 1);
  }

  const joined = joinLists(inReach, states => {
    const rows = states.flatMap(it => it.rows);
    return {
      // The lists hear of a change in turn, so a row that moves between two is briefly in both.
      rows: states.length > 1 ? [...new Map(rows.map(row => [row.id, row])).values()] : rows,
      complete: states.every(it => it.complete),
    };
  });
  return { ...joined, loadMore: () => inReach().forEach(list => list.loadMore()) };
}
